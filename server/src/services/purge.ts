import { and, eq, lt, notExists, sql } from 'drizzle-orm';
import { accountTokens } from '../db/tables/accounts.ts';
import { articles } from '../db/tables/articles.ts';
import { companies } from '../db/tables/companies.ts';
import { images } from '../db/tables/images.ts';
import { rateLimits } from '../db/tables/infrastructure.ts';
import { invitations } from '../db/tables/memberships.ts';
import { presencePings } from '../db/tables/presence.ts';
import { addMilliseconds, DAY_MS } from '../lib/time.ts';
import type { Context } from './context.ts';
import { getPingCutoff } from './presence.ts';
import { isSessionExpired, revokeSessions } from './sessions.ts';

/** Long enough for an upload to wait in an unsaved form or draft. */
const UNUSED_IMAGE_RETENTION_MS = 30 * DAY_MS;

export async function purgeExpiredRows(context: Context): Promise<void> {
  const { database } = context;
  const now = context.clock.now();
  await database.delete(presencePings).where(lt(presencePings.updatedAt, getPingCutoff(context)));
  await revokeSessions(context, isSessionExpired(now));
  await database.delete(accountTokens).where(lt(accountTokens.expiresAt, now));
  await database.delete(invitations).where(lt(invitations.expiresAt, now));
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}

/** Deletes old images that no logo, cover or article body references. It reads every article. */
export async function purgeUnusedImages({ database, clock }: Context): Promise<void> {
  const isAbsentFromBodies = sql`NOT EXISTS (
    SELECT FROM articles, regexp_matches(body_md, '/images/([0-9a-f-]{36})', 'gi') AS image_path
    WHERE body_md ILIKE '%/images/%' AND lower(image_path[1]) = ${images.id}::text
  )`;
  await database
    .delete(images)
    .where(
      and(
        lt(images.createdAt, addMilliseconds(clock.now(), -UNUSED_IMAGE_RETENTION_MS)),
        notExists(
          database
            .select({ id: companies.id })
            .from(companies)
            .where(eq(companies.logoImageId, images.id)),
        ),
        notExists(
          database
            .select({ id: articles.id })
            .from(articles)
            .where(eq(articles.coverImageId, images.id)),
        ),
        isAbsentFromBodies,
      ),
    );
}
