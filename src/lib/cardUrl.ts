/** A UUID, then the end of the path. */
const COMPANY_ID_PATTERN = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/?(?:$|[?#])/;

export function getCardUrl(webUrl: string, companyId: string): string {
  return `${webUrl}/companies/${companyId}`;
}

/** Returns the company id in `text`, or null unless `text` is a card URL under `webUrl`. */
export function parseCardUrl(webUrl: string, text: string): string | null {
  const prefix = getCardUrl(webUrl, '').toLowerCase();
  const url = text.trim().toLowerCase();
  if (!url.startsWith(prefix)) return null;
  return COMPANY_ID_PATTERN.exec(url.slice(prefix.length))?.[1] ?? null;
}
