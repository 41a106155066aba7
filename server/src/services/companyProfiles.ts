import { and, eq, exists, ne, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../db/client.ts';
import { companies } from '../db/tables/companies.ts';
import { companyBlocks } from '../db/tables/safety.ts';
import { createNotFoundError } from '../lib/errors.ts';
import type { CompanyProfile, ProfileMember } from '../schemas/companyProfiles.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { decidingLinkColumns, selectDecidingLink, toLinkState } from './linkStatus.ts';
import { loadMatches } from './matchReasons.ts';
import { isCompanyReachable, isUserUnblocked } from './reachability.ts';
import { companyColumns } from './summaries.ts';

const MAX_LISTED_MEMBER_COUNT = 100;

const companyIdPlaceholder = sql.placeholder('companyId');
const ownCompanyIdPlaceholder = sql.placeholder('ownCompanyId');

const fromActiveMembers = sql`FROM memberships JOIN users ON users.id = memberships.user_id
  WHERE memberships.company_id = ${companyIdPlaceholder}
    AND memberships.status = 'active' AND users.suspended_at IS NULL`;

const listedMembers = sql<ProfileMember[]>`(
  SELECT coalesce(json_agg(member), '[]') FROM (
    SELECT users.id, display_name AS "displayName", title, is_decision_maker AS "isDecisionMaker",
      NOT ${isUserUnblocked(sql.placeholder('userId'), sql`users.id`)} AS "isBlocked"
    ${fromActiveMembers}
    ORDER BY is_decision_maker DESC, display_name, users.id
    LIMIT ${sql.raw(String(MAX_LISTED_MEMBER_COUNT))}
  ) AS member
)`;

const getProfileQuery = definePreparedQuery((database) => {
  const ownBlock = database
    .select()
    .from(companyBlocks)
    .where(
      and(
        eq(companyBlocks.companyId, ownCompanyIdPlaceholder),
        eq(companyBlocks.blockedCompanyId, companyIdPlaceholder),
      ),
    );
  return database
    .select({
      ...companyColumns,
      members: listedMembers,
      memberCount: sql`(SELECT count(*) ${fromActiveMembers})`.mapWith(Number),
      isReachable: isCompanyReachable(ownCompanyIdPlaceholder),
      isBlocked: exists(ownBlock).mapWith(Boolean),
      link: decidingLinkColumns,
    })
    .from(companies)
    .leftJoinLateral(selectDecidingLink(ownCompanyIdPlaceholder, companyIdPlaceholder), sql`true`)
    .where(and(eq(companies.id, companyIdPlaceholder), ne(companies.status, 'suspended')))
    .prepare('get_company_profile');
});

/** An archived or blocked company stays readable, without its members. A suspended one is a 404. */
export async function getCompanyProfile(
  context: Context,
  caller: Member,
  companyId: string,
): Promise<CompanyProfile> {
  const ownCompanyId = caller.companyId;
  const [[company], matches] = await Promise.all([
    getProfileQuery(context.database).execute({ ownCompanyId, companyId, userId: caller.userId }),
    loadMatches(context, ownCompanyId, companyId === ownCompanyId ? [] : [companyId]),
  ]);
  if (!company) throw createNotFoundError('company', companyId);

  const { link } = company;
  const linkState = toLinkState({ companyId, link }, ownCompanyId, context.clock.now());
  return company.isReachable
    ? { ...company, ...linkState, match: matches.get(companyId) ?? null }
    : { ...company, ...linkState, match: null, members: [], memberCount: 0 };
}
