import { deburr } from 'es-toolkit';

/** Returns the form in which names, cities and tags are compared: no case, accents or extra spaces. */
export function normalizeText(text: string): string {
  return deburr(text.normalize('NFKC').toLowerCase()).replace(/\s+/g, ' ').trim();
}

/** Escapes the wildcards of a SQL LIKE pattern. */
export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** True when each word of `query` occurs in one of `texts`, compared in normalized form. */
export function includesEveryWord(texts: string[], query: string): boolean {
  const normalizedText = normalizeText(texts.join(' '));
  return normalizeText(query)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}
