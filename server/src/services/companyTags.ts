import { eq } from 'drizzle-orm';
import type { Database } from '../db/client.ts';
import { companyTags } from '../db/tables/companies.ts';
import { normalizeText } from '../lib/text.ts';

interface TaggedCompany {
  id: string;
  offerings: string[];
  needs: string[];
}

/** Rebuilds the company's rows of the tag index. Call it whenever its offerings or needs change. */
export async function replaceCompanyTags(
  database: Database,
  company: TaggedCompany,
): Promise<void> {
  const { offerings, needs } = company;
  const rows = [
    ...offerings.map((label) => ({
      kind: 'offering' as const,
      label,
      listLength: offerings.length,
    })),
    ...needs.map((label) => ({ kind: 'need' as const, label, listLength: needs.length })),
  ].map((tag) => ({ ...tag, companyId: company.id, normalizedTag: normalizeText(tag.label) }));

  await database.delete(companyTags).where(eq(companyTags.companyId, company.id));
  if (rows.length > 0) await database.insert(companyTags).values(rows).onConflictDoNothing();
}
