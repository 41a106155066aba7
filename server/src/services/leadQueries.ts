import { and, count, desc, eq, isNotNull, isNull, like, or, sql, type SQL } from 'drizzle-orm';
import { isBeforeCursor } from '../db/cursors.ts';
import { users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { leadNotes, leads } from '../db/tables/leads.ts';
import { createNotFoundError } from '../lib/errors.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import { escapeLikePattern, normalizeText } from '../lib/text.ts';
import type {
  Lead,
  LeadListQuery,
  LeadPage,
  SavedCompany,
  SavedCompanyQuery,
} from '../schemas/leads.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { companySummaryColumns, userSummaryColumns } from './summaries.ts';

/** Every read of a lead goes through this function, which restricts it to the caller's company. */
export async function loadLeads(
  context: Context,
  caller: Member,
  condition?: SQL,
  limit?: number,
): Promise<Lead[]> {
  const query = context.database
    .select({
      id: leads.id,
      company: companySummaryColumns,
      companyName: sql<string>`coalesce(${companies.name}, ${leads.companyName})`,
      stage: leads.stage,
      owner: userSummaryColumns,
      followUpOn: leads.followUpOn,
      noteCount: context.database.$count(leadNotes, eq(leadNotes.leadId, leads.id)),
      createdAt: leads.createdAt,
      updatedAt: leads.updatedAt,
    })
    .from(leads)
    .leftJoin(companies, eq(companies.id, leads.companyId))
    .leftJoin(users, eq(users.id, leads.ownerUserId))
    .where(and(eq(leads.ownerCompanyId, caller.companyId), condition))
    .orderBy(desc(leads.updatedAt), desc(leads.id));
  return await (limit === undefined ? query : query.limit(limit));
}

export async function getLead(context: Context, caller: Member, leadId: string): Promise<Lead> {
  const [lead] = await loadLeads(context, caller, eq(leads.id, leadId));
  if (!lead) throw createNotFoundError('lead', leadId);
  return lead;
}

/** Needs `companies` joined on the lead's company. */
function matchesQuery(query: string | undefined): SQL | undefined {
  const words = query ? normalizeText(query).split(' ') : [];
  const columns = [companies.normalizedName, companies.normalizedCity, leads.normalizedCompanyName];
  return and(
    ...words.map((word) =>
      or(...columns.map((column) => like(column, `%${escapeLikePattern(word)}%`))),
    ),
  );
}

export async function listLeads(
  context: Context,
  caller: Member,
  { stage, owner, query, limit, cursor }: LeadListQuery,
): Promise<LeadPage> {
  const hasOwner = {
    anyone: undefined,
    me: eq(leads.ownerUserId, caller.userId),
    nobody: isNull(leads.ownerUserId),
  }[owner];
  const isCounted = and(hasOwner, matchesQuery(query));
  const condition = and(
    isCounted,
    stage && eq(leads.stage, stage),
    isBeforeCursor([leads.updatedAt, leads.id], cursor),
  );
  const rows = await loadLeads(context, caller, condition, limit + 1);
  const stageCounts = await context.database
    .select({ stage: leads.stage, leadCount: count() })
    .from(leads)
    .leftJoin(companies, eq(companies.id, leads.companyId))
    .where(and(eq(leads.ownerCompanyId, caller.companyId), isCounted))
    .groupBy(leads.stage)
    .orderBy(leads.stage);
  return { ...createPage(rows, limit, (lead) => [lead.updatedAt, lead.id]), stageCounts };
}

export async function listSavedCompanies(
  context: Context,
  caller: Member,
  { companyId, limit, cursor }: SavedCompanyQuery,
): Promise<Page<SavedCompany>> {
  const rows = await context.database
    .select({
      companyId: sql<string>`${leads.companyId}`,
      leadId: leads.id,
      createdAt: leads.createdAt,
    })
    .from(leads)
    .where(
      and(
        eq(leads.ownerCompanyId, caller.companyId),
        companyId ? eq(leads.companyId, companyId) : isNotNull(leads.companyId),
        isBeforeCursor([leads.createdAt, leads.id], cursor),
      ),
    )
    .orderBy(desc(leads.createdAt), desc(leads.id))
    .limit(limit + 1);
  return createPage(rows, limit, (row) => [row.createdAt, row.leadId]);
}
