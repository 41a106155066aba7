const CONVERSATION_ID_PATTERN =
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

/** Returns `<smallerCompanyId>_<largerCompanyId>`. */
export function getConversationId(companyId: string, otherCompanyId: string): string {
  return [companyId, otherCompanyId].sort().join('_');
}

/**
 * Returns the company in `conversationId` that is not `ownCompanyId`, or undefined unless the id
 * is canonical and holds `ownCompanyId` and one other company.
 */
export function findOtherCompanyId(
  conversationId: string,
  ownCompanyId: string,
): string | undefined {
  if (!CONVERSATION_ID_PATTERN.test(conversationId)) return undefined;
  return conversationId
    .split('_')
    .find((id) => id !== ownCompanyId && getConversationId(ownCompanyId, id) === conversationId);
}
