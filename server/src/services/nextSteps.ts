import { eq, sql } from 'drizzle-orm';
import { getOnlyRow } from '../db/client.ts';
import { companies } from '../db/tables/companies.ts';
import type { NextSteps } from '../schemas/suggestions.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';

/** A step stays done after its link is ended or its article is deleted. */
export async function getNextSteps(context: Context, { companyId }: Member): Promise<NextSteps> {
  return getOnlyRow(
    await context.database
      .select({
        hasLogo: sql<boolean>`${companies.logoImageId} IS NOT NULL`,
        hasDescription: sql<boolean>`${companies.description} <> ''`,
        hasTags: sql<boolean>`cardinality(${companies.offerings} || ${companies.needs}) > 0`,
        hasLinked: sql<boolean>`EXISTS (
          SELECT FROM links
          WHERE requester_company_id = ${companyId} AND links.status IN ('accepted', 'unlinked')
          UNION ALL
          SELECT FROM links
          WHERE target_company_id = ${companyId} AND links.status IN ('accepted', 'unlinked')
        )`,
        hasPublished: sql<boolean>`EXISTS (
          SELECT FROM articles WHERE articles.company_id = ${companyId} AND published_at IS NOT NULL
        )`,
      })
      .from(companies)
      .where(eq(companies.id, companyId)),
  );
}
