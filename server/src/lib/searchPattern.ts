import { escapeLikePattern } from './text.ts';

const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;
/** One or two characters of these scripts are a whole word. */
const IDEOGRAPH_PATTERN = /[\p{Script=Han}\p{Script=Hangul}]/u;

export function createPrefixPattern(normalizedQuery: string): string {
  return `${escapeLikePattern(normalizedQuery)}%`;
}

/** False for a query that is too short for a trigram index and would match almost anything. */
export function isSubstringQuery(normalizedQuery: string): boolean {
  return TRIGRAM_PATTERN.test(normalizedQuery) || IDEOGRAPH_PATTERN.test(normalizedQuery);
}

/** Returns a LIKE pattern that matches a substring, or only a prefix if the query is short. */
export function createSearchPattern(normalizedQuery: string): string {
  const prefixPattern = createPrefixPattern(normalizedQuery);
  return isSubstringQuery(normalizedQuery) ? `%${prefixPattern}` : prefixPattern;
}
