import { range } from 'es-toolkit';
import { profileViews } from '../../src/db/tables/profileViews.ts';
import { addMilliseconds, DAY_MS } from '../../src/lib/time.ts';
import { companySlugs, type CompanySlug } from './content/companies.ts';
import {
  getCompanyId,
  getRandomFraction,
  getTimeDaysAgo,
  getUserId,
  type SeedContext,
} from './determinism.ts';

const VIEWED_SLUGS: CompanySlug[] = ['nordwell', 'brauwerk'];
const HISTORY_DAYS = 90;
/** A pair has at most one view per interval, in its first half, so 24-hour windows never overlap. */
const INTERVAL_DAYS = 3;

function listViewAges(viewed: CompanySlug, viewer: CompanySlug): number[] {
  const viewProbability = 0.45 * getRandomFraction('interest', viewed, viewer) ** 2;
  return range(0, HISTORY_DAYS, INTERVAL_DAYS)
    .filter((ageDays) => getRandomFraction('visit', viewed, viewer, ageDays) < viewProbability)
    .map(
      (ageDays) => ageDays + (INTERVAL_DAYS / 2) * getRandomFraction('visit time', viewer, ageDays),
    );
}

export async function seedProfileViews(context: SeedContext): Promise<void> {
  for (const viewed of VIEWED_SLUGS) {
    const viewers = companySlugs.filter((slug) => slug !== viewed && slug !== 'dealrush');
    const rows = viewers.flatMap((viewer) =>
      listViewAges(viewed, viewer).map((ageDays) => {
        const viewedAt = getTimeDaysAgo(context, ageDays);
        return {
          viewedCompanyId: getCompanyId(viewed),
          viewerCompanyId: getCompanyId(viewer),
          viewerUserId: getUserId([viewer, 0]),
          viewedAt,
          windowEndsAt: addMilliseconds(viewedAt, DAY_MS),
        };
      }),
    );
    await context.database.insert(profileViews).values(rows);
  }
}
