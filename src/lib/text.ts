/** Counts as the server does, so that an emoji is one character. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

export function formatNumber(value: number): string {
  // The first use of `toLocaleString` loads locale data, which would delay the first screen.
  return value < 1000 ? String(value) : value.toLocaleString('en-US');
}

/** Returns "1 company" or "1,200 companies". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns the first letter of each of the first two words. */
export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [name];
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

/** Joins the parts that are not empty with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
