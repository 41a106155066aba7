/** Both companies derive the same id, so a first message needs no request before it is queued. */
export function getConversationId(companyId: string, otherCompanyId: string): string {
  return [companyId, otherCompanyId].sort().join('_');
}

/** Returns the route of the thread between two companies, optionally addressed to one person. */
export function getThreadHref(
  companyId: string,
  otherCompanyId: string,
  recipientUserId?: string,
): string {
  const path = `/messages/${getConversationId(companyId, otherCompanyId)}`;
  return recipientUserId ? `${path}?recipient=${recipientUserId}` : path;
}
