import { sql } from 'drizzle-orm';
import type { Page } from '../lib/pagination.ts';
import { createSearchPattern } from '../lib/searchPattern.ts';
import { normalizeText } from '../lib/text.ts';
import type { TagQuery, TagSuggestion } from '../schemas/companySearch.ts';
import type { Context } from './context.ts';

/** Returns the most used tags that contain `query`, each as one active company spells it. */
export async function listTagSuggestions(
  context: Context,
  { query, limit }: TagQuery,
): Promise<Page<TagSuggestion>> {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') return { items: [], nextCursor: null };

  const { rows } = await context.database.execute<TagSuggestion>(sql`
    SELECT spelling.label
    FROM (
      SELECT normalized_tag, use_count FROM tag_counts
      WHERE normalized_tag LIKE ${createSearchPattern(normalizedQuery)}
      ORDER BY use_count DESC, normalized_tag
      LIMIT ${limit}
    ) AS popular_tags
    CROSS JOIN LATERAL (
      SELECT label FROM company_tags
      JOIN companies ON companies.id = company_tags.company_id AND companies.status = 'active'
      WHERE company_tags.normalized_tag = popular_tags.normalized_tag
      ORDER BY company_tags.kind, company_tags.company_id
      LIMIT 1
    ) AS spelling
    ORDER BY use_count DESC, normalized_tag`);
  return { items: rows, nextCursor: null };
}
