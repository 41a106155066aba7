import { introductions, links, suggestionDismissals } from '../../src/db/tables/links.ts';
import { companyBlocks } from '../../src/db/tables/safety.ts';
import type { CompanySlug } from './content/companies.ts';
import {
  getCompanyId,
  getDemoId,
  getRandomFraction,
  getTimeDaysAgo,
  getUserId,
  type SeedContext,
} from './determinism.ts';
import { getActorColumns, seedNotifications } from './notifications.ts';

type LinkRow = typeof links.$inferInsert;

interface DemoRequest {
  requester: CompanySlug;
  target: CompanySlug;
  status: LinkRow['status'];
  ageDays: number;
  note?: string;
  introduction?: { introducer: CompanySlug; note: string };
}

interface DemoIntroduction {
  requester: CompanySlug;
  introducer: CompanySlug;
  target: CompanySlug;
  status: (typeof introductions.$inferInsert)['status'];
  ageDays: number;
  note: string;
}

/** Each requester with the targets that accepted its request more than a month ago. */
const ESTABLISHED_LINKS: [CompanySlug, CompanySlug[]][] = [
  [
    'nordwell',
    [
      'brauwerk',
      'skarven',
      'kestrelway',
      'voltaro',
      'aquaverne',
      'ostraforge',
      'lumora',
      'cobaltfinch',
    ],
  ],
  ['greenfurrow', ['nordwell', 'sunmere', 'hansefilter', 'voltaro']],
  [
    'brauwerk',
    ['muellerhoff', 'hansefilter', 'calorwerk', 'solvenna', 'kestrelway', 'valvetta', 'cratewood'],
  ],
  ['skarven', ['nordlys', 'tidemark', 'valvetta', 'tornero', 'corrovent']],
  [
    'kestrelway',
    ['polderveld', 'solvenna', 'cratewood', 'calorwerk', 'keelstone', 'voltaro', 'muellerhoff'],
  ],
  ['voltaro', ['ostraforge', 'tracepoint', 'sunmere', 'cellwright']],
  [
    'aquaverne',
    ['hansefilter', 'solvenna', 'stonecourse', 'lumora', 'loomhaven', 'valvetta', 'thermavik'],
  ],
  ['ostraforge', ['rheinlauf', 'tornero', 'granvik', 'attestia']],
  ['tidemark', ['corrovent', 'cellwright', 'nordlys', 'baltbridge']],
  ['lumora', ['gaugeline', 'tracepoint', 'nordlys', 'purevault']],
  ['cobaltfinch', ['wordspan', 'ardenholt', 'stonecourse', 'brightpitch']],
  ['helvane', ['purevault', 'attestia']],
  ['harborlight', ['ardenholt', 'brauwerk']],
];

const RECENT_REQUESTS: DemoRequest[] = [
  {
    requester: 'muellerhoff',
    target: 'nordwell',
    status: 'pending',
    ageDays: 0.1,
    note: 'We are planning two dairy lines for next autumn and want a pump supplier in Hamburg.',
  },
  {
    requester: 'solvenna',
    target: 'nordwell',
    status: 'pending',
    ageDays: 0.8,
    note: 'We are replacing the dosing skids in our Antwerp blending hall.',
    introduction: {
      introducer: 'aquaverne',
      note: 'Solvenna has supplied our plants for eight years and has never missed a delivery.',
    },
  },
  {
    requester: 'polderveld',
    target: 'nordwell',
    status: 'pending',
    ageDays: 3,
    note: 'Your article on oversized pumps described our whey line a little too well.',
  },
  {
    requester: 'nordwell',
    target: 'thermavik',
    status: 'pending',
    ageDays: 2,
    note: 'Good to meet you in Malmö. Our hot-water test bay is ready for your duty points.',
  },
  { requester: 'nordwell', target: 'helvane', status: 'pending', ageDays: 6 },
  { requester: 'nordwell', target: 'tidemark', status: 'accepted', ageDays: 5 },
  { requester: 'nordwell', target: 'granvik', status: 'declined', ageDays: 12 },
  { requester: 'brightpitch', target: 'nordwell', status: 'declined', ageDays: 20 },
  { requester: 'nordwell', target: 'keelstone', status: 'cancelled', ageDays: 40 },
  { requester: 'baltbridge', target: 'nordwell', status: 'unlinked', ageDays: 150 },
  {
    requester: 'gaugeline',
    target: 'brauwerk',
    status: 'pending',
    ageDays: 1.5,
    note: 'Three breweries already plan their maintenance with us.',
  },
];

const INTRODUCTIONS: DemoIntroduction[] = [
  {
    requester: 'lumora',
    introducer: 'nordwell',
    target: 'brauwerk',
    status: 'pending',
    ageDays: 0.3,
    note: 'Their new cellar would suit our wireless sensors. Would you put in a word?',
  },
  {
    requester: 'nordwell',
    introducer: 'skarven',
    target: 'nordlys',
    status: 'pending',
    ageDays: 1,
    note: 'We hear that they are building a second farm. Could you introduce us to Sigrid?',
  },
  {
    requester: 'nordwell',
    introducer: 'voltaro',
    target: 'cellwright',
    status: 'declined',
    ageDays: 9,
    note: 'We have a compact coolant pump that may fit their marine packs.',
  },
  {
    requester: 'solvenna',
    introducer: 'aquaverne',
    target: 'nordwell',
    status: 'accepted',
    ageDays: 1.8,
    note: 'Who built the dosing skids that we saw at your Lyon plant?',
  },
];

/** The time between a request and its answer. */
const DECISION_DELAY_DAYS = 1;
const UNLINK_AGE_DAYS = 45;

function createLinkRow(context: SeedContext, request: DemoRequest): LinkRow {
  const { requester, target, status, ageDays, note, introduction } = request;
  return {
    id: getDemoId('link', requester, target),
    requesterCompanyId: getCompanyId(requester),
    targetCompanyId: getCompanyId(target),
    requestedBy: getUserId([requester, 0]),
    status,
    note,
    introducerCompanyId: introduction && getCompanyId(introduction.introducer),
    introducerNote: introduction?.note,
    createdAt: getTimeDaysAgo(context, ageDays),
    decidedAt: status === 'pending' ? null : getTimeDaysAgo(context, ageDays - DECISION_DELAY_DAYS),
    unlinkedAt: status === 'unlinked' ? getTimeDaysAgo(context, UNLINK_AGE_DAYS) : null,
  };
}

async function seedRequestNotification(context: SeedContext, request: DemoRequest): Promise<void> {
  const { requester, target, status, ageDays } = request;
  const subjectId = getDemoId('link', requester, target);
  if (status === 'pending') {
    await seedNotifications(context, [[target, 0]], {
      type: 'link_requested',
      subjectId,
      ...getActorColumns([requester, 0]),
      createdAt: getTimeDaysAgo(context, ageDays),
    });
  } else if (status === 'accepted') {
    await seedNotifications(context, [[requester, 0]], {
      type: 'link_accepted',
      subjectId,
      ...getActorColumns([target, 0]),
      createdAt: getTimeDaysAgo(context, ageDays - DECISION_DELAY_DAYS),
    });
  }
}

async function seedIntroduction(
  context: SeedContext,
  introduction: DemoIntroduction,
): Promise<void> {
  const { requester, introducer, target, status, ageDays, note } = introduction;
  const id = getDemoId('introduction', requester, target);
  const createdAt = getTimeDaysAgo(context, ageDays);
  await context.database.insert(introductions).values({
    id,
    requesterCompanyId: getCompanyId(requester),
    introducerCompanyId: getCompanyId(introducer),
    targetCompanyId: getCompanyId(target),
    requestedBy: getUserId([requester, 0]),
    note,
    status,
    createdAt,
    decidedAt: status === 'pending' ? null : getTimeDaysAgo(context, ageDays - DECISION_DELAY_DAYS),
  });
  await seedNotifications(context, [[introducer, 0]], {
    type: 'introduction_requested',
    subjectId: id,
    ...getActorColumns([requester, 0]),
    createdAt,
  });
}

export async function seedLinks(context: SeedContext): Promise<void> {
  const establishedRequests = ESTABLISHED_LINKS.flatMap(([requester, targets]) =>
    targets.map((target): DemoRequest => ({
      requester,
      target,
      status: 'accepted',
      ageDays: 40 + 140 * getRandomFraction('link', requester, target),
    })),
  );
  await context.database
    .insert(links)
    .values(
      [...establishedRequests, ...RECENT_REQUESTS].map((request) =>
        createLinkRow(context, request),
      ),
    );
  for (const request of RECENT_REQUESTS) await seedRequestNotification(context, request);
  for (const introduction of INTRODUCTIONS) await seedIntroduction(context, introduction);

  const companyId = getCompanyId('nordwell');
  const createdAt = getTimeDaysAgo(context, 25);
  await context.database
    .insert(companyBlocks)
    .values({ companyId, blockedCompanyId: getCompanyId('dealrush'), createdAt });
  await context.database
    .insert(suggestionDismissals)
    .values({ companyId, dismissedCompanyId: getCompanyId('baltbridge'), dismissedAt: createdAt });
}
