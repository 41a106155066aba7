import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import { isBeforeCursor } from '../db/cursors.ts';
import { companies } from '../db/tables/companies.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import { addMilliseconds, DAY_MS } from '../lib/time.ts';
import type { InterestedCompany } from '../schemas/leads.ts';
import type { PageQuery, TimeCursor } from '../schemas/pagination.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { isCompanyReachable, isUserUnblocked } from './reachability.ts';
import { companySummaryColumns } from './summaries.ts';

const INTEREST_PERIOD_MS = 30 * DAY_MS;

/** Selects the company, type, time and article title of each activity after `startTime`. */
function selectActivities({ companyId, userId, role }: Member, startTime: Date): SQL {
  const isOwnArticle = sql`articles.company_id = ${companyId} AND articles.status = 'published'`;
  return sql`
    SELECT likes.company_id, 'like', likes.created_at, title
    FROM articles JOIN likes ON article_id = articles.id
    WHERE ${isOwnArticle} AND likes.created_at > ${startTime}
    UNION ALL
    SELECT comments.company_id, 'comment', comments.created_at, title
    FROM articles JOIN comments ON article_id = articles.id AND NOT deleted
    WHERE ${isOwnArticle} AND comments.created_at > ${startTime}
      AND ${isUserUnblocked(userId, sql`comments.user_id`)}
    UNION ALL
    SELECT sender_company_id, 'message', sent_at, NULL
    FROM conversations, LATERAL (
      SELECT sender_company_id, sent_at FROM messages
      WHERE conversation_id = conversations.id AND sender_company_id <> ${companyId}
        AND removed_at IS NULL AND ${isUserUnblocked(userId, sql`sender_user_id`)}
      ORDER BY sequence DESC LIMIT 1
    ) AS last_received_message
    WHERE ${companyId} IN (company_a_id, company_b_id)
      AND last_message_at > ${startTime} AND sent_at > ${startTime}
    UNION ALL
    SELECT viewer_company_id, 'profile_view', viewed_at, NULL FROM profile_views
    WHERE ${role === 'admin'} AND viewed_company_id = ${companyId} AND viewed_at > ${startTime}`;
}

/** Lists the companies with recent activity towards the caller's that are not its leads. */
export async function listInterestedCompanies(
  context: Context,
  caller: Member,
  { limit, cursor }: PageQuery<TimeCursor>,
): Promise<Page<InterestedCompany>> {
  const startTime = addMilliseconds(context.clock.now(), -INTEREST_PERIOD_MS);
  const interest = sql`(
    SELECT company_id, max(occurred_at) AS last_activity_at, json_agg(
      json_build_object('type', type, 'articleTitle', article_title) ORDER BY occurred_at DESC
    ) AS reasons
    FROM (
      SELECT DISTINCT ON (company_id, type) *
      FROM (${selectActivities(caller, startTime)})
        AS activities (company_id, type, occurred_at, article_title)
      ORDER BY company_id, type, occurred_at DESC
    ) AS latest_activities
    GROUP BY company_id
  ) AS interest`;
  const lastActivityAt = sql`interest.last_activity_at`.mapWith(companies.createdAt);

  const rows = await context.database
    .select({
      company: companySummaryColumns,
      lastActivityAt,
      reasons: sql<InterestedCompany['reasons']>`interest.reasons`,
    })
    .from(interest)
    .innerJoin(companies, eq(companies.id, sql`interest.company_id`))
    .where(
      and(
        ne(companies.id, caller.companyId),
        isCompanyReachable(caller.companyId),
        sql`NOT EXISTS (
          SELECT FROM leads
          WHERE owner_company_id = ${caller.companyId} AND leads.company_id = ${companies.id}
        )`,
        isBeforeCursor([lastActivityAt, companies.id], cursor),
      ),
    )
    .orderBy(desc(lastActivityAt), desc(companies.id))
    .limit(limit + 1);
  return createPage(rows, limit, (row) => [row.lastActivityAt, row.company.id]);
}
