/** Returns the form in which typed text is compared: no case, accents or extra spaces. */
export function normalizeText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** True when each word of `query` occurs in one of `texts`, as in the server's searches. */
export function containsEveryWord(texts: (string | undefined)[], query: string): boolean {
  const normalizedText = normalizeText(texts.join(' '));
  return normalizeText(query)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}

export interface SearchOption {
  label: string;
  /** Other names by which the option is found. */
  keywords?: string[];
}

/** Returns the options that contain `query`: exact matches, then prefix matches, then the rest. */
export function filterOptions<Option extends SearchOption>(
  options: Option[],
  query: string,
): Option[] {
  const normalizedQuery = normalizeText(query);
  if (!normalizedQuery) return options;

  function findOptions(isMatch: (name: string) => boolean): Option[] {
    return options.filter(({ label, keywords = [] }) =>
      [label, ...keywords].map(normalizeText).some(isMatch),
    );
  }

  return [
    ...new Set([
      ...findOptions((name) => name === normalizedQuery),
      ...findOptions((name) => name.startsWith(normalizedQuery)),
      ...findOptions((name) => name.includes(normalizedQuery)),
    ]),
  ];
}
