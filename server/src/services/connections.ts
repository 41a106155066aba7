import { and, eq, inArray, like, ne, or, type SQL } from 'drizzle-orm';
import { isAfterCursor } from '../db/cursors.ts';
import { companies } from '../db/tables/companies.ts';
import { connections } from '../db/tables/links.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import { escapeLikePattern, normalizeText } from '../lib/text.ts';
import type {
  Connection,
  ConnectionListQuery,
  ConnectionPageQuery,
} from '../schemas/connections.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { isCompanyUnblocked } from './reachability.ts';
import { companySummaryColumns } from './summaries.ts';

async function loadConnections(
  context: Context,
  caller: Member,
  condition: SQL | undefined,
  { cursor, limit }: ConnectionPageQuery,
): Promise<Page<Connection>> {
  const { normalizedName } = companies;
  const rows = await context.database
    .select({ company: companySummaryColumns, linkId: connections.linkId, normalizedName })
    .from(connections)
    .innerJoin(companies, eq(companies.id, connections.connectedCompanyId))
    .where(
      and(
        eq(connections.companyId, caller.companyId),
        condition,
        isAfterCursor([normalizedName, companies.id], cursor),
      ),
    )
    .orderBy(normalizedName, companies.id)
    .limit(limit + 1);
  return createPage(rows, limit, (row) => [row.normalizedName, row.company.id]);
}

/** Lists linked companies by name. Each word of `query` must occur in the name or the city. */
export function listConnections(
  context: Context,
  caller: Member,
  { query, ...pageQuery }: ConnectionListQuery,
): Promise<Page<Connection>> {
  const words = query ? normalizeText(query).split(' ') : [];
  const wordConditions = words
    .map((word) => `%${escapeLikePattern(word)}%`)
    .map((pattern) =>
      or(like(companies.normalizedName, pattern), like(companies.normalizedCity, pattern)),
    );
  const condition = and(ne(companies.status, 'suspended'), ...wordConditions);
  return loadConnections(context, caller, condition, pageQuery);
}

/** Lists the caller's connections that `companyId` is also linked with. */
export function listConnectionsSharedWith(
  context: Context,
  caller: Member,
  companyId: string,
  pageQuery: ConnectionPageQuery,
): Promise<Page<Connection>> {
  const connectedCompanyIds = context.database
    .select({ id: connections.connectedCompanyId })
    .from(connections)
    .where(eq(connections.companyId, companyId));
  const condition = and(
    eq(companies.status, 'active'),
    inArray(companies.id, connectedCompanyIds),
    isCompanyUnblocked(caller.companyId, companyId),
  );
  return loadConnections(context, caller, condition, pageQuery);
}
