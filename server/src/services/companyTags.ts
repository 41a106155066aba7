import { and, eq, inArray, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Database } from '../db/client.ts';
import { companyTags, tagCounts } from '../db/tables/companies.ts';
import { normalizeText } from '../lib/text.ts';

interface TaggedCompany {
  id: string;
  offerings: string[];
  needs: string[];
}

interface TagRow {
  normalizedTag: string;
}

async function updateTagCounts(
  database: Database,
  addedRows: TagRow[],
  removedRows: TagRow[],
): Promise<void> {
  const countUses = (rows: TagRow[], tag: string): number =>
    rows.filter(({ normalizedTag }) => normalizedTag === tag).length;
  // Sorted, so that concurrent transactions lock the rows in the same order.
  const tags = uniq([...addedRows, ...removedRows].map((row) => row.normalizedTag)).sort();
  const changes = tags
    .map((tag) => ({
      normalizedTag: tag,
      useCount: countUses(addedRows, tag) - countUses(removedRows, tag),
    }))
    .filter(({ useCount }) => useCount !== 0);
  if (changes.length === 0) return;

  await database
    .insert(tagCounts)
    .values(changes)
    .onConflictDoUpdate({
      target: tagCounts.normalizedTag,
      set: { useCount: sql`${tagCounts.useCount} + excluded.use_count` },
    });
  await database
    .delete(tagCounts)
    .where(and(inArray(tagCounts.normalizedTag, tags), eq(tagCounts.useCount, 0)));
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

  const removedRows = await database
    .delete(companyTags)
    .where(eq(companyTags.companyId, company.id))
    .returning();
  const addedRows =
    rows.length > 0
      ? await database.insert(companyTags).values(rows).onConflictDoNothing().returning()
      : [];
  await updateTagCounts(database, addedRows, removedRows);
}
