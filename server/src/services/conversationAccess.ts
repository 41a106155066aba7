import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { companies } from '../db/tables/companies.ts';
import { conversations } from '../db/tables/messages.ts';
import { findOtherCompanyId } from '../lib/conversationId.ts';
import { createNotFoundError } from '../lib/errors.ts';
import type { CompanySummary } from '../schemas/summaries.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { isCompanyReachable } from './reachability.ts';
import { companySummaryColumns } from './summaries.ts';

/** The threads of an archived or blocked company stay readable; those of a suspended one do not. */
export const isCompanyReadable = sql<boolean>`${companies.status} <> 'suspended'`;

/** True for the `conversations` rows of `companyId`. */
export function isConversationOf(companyId: string | SQLWrapper): SQL | undefined {
  return or(eq(conversations.companyAId, companyId), eq(conversations.companyBId, companyId));
}

/** The id of the company in a `conversations` row that is not `ownCompanyId`. */
export function selectOtherCompanyId(ownCompanyId: string | SQLWrapper): SQL<string> {
  return sql`CASE WHEN ${conversations.companyAId} = ${ownCompanyId}
    THEN ${conversations.companyBId} ELSE ${conversations.companyAId} END`;
}

/** Throws a 404 unless `conversationId` is canonical and holds the caller's company. */
export function getOtherCompanyId(caller: Member, conversationId: string): string {
  const otherCompanyId = findOtherCompanyId(conversationId, caller.companyId);
  if (!otherCompanyId) throw createNotFoundError('conversation', conversationId);
  return otherCompanyId;
}

interface ConversationAccess {
  company: CompanySummary;
  canSend: boolean;
  /** 0 until the first message creates the conversation. */
  lastSequence: number;
}

/** Throws a 404 unless the caller can read `conversationId`, which need not exist yet. */
export async function authorizeConversation(
  context: Context,
  caller: Member,
  conversationId: string,
): Promise<ConversationAccess> {
  const [access] = await context.database
    .select({
      company: companySummaryColumns,
      canSend: isCompanyReachable(caller.companyId),
      lastSequence: sql<number>`coalesce(${conversations.lastSequence}, 0)`,
    })
    .from(companies)
    .leftJoin(conversations, eq(conversations.id, conversationId))
    .where(and(eq(companies.id, getOtherCompanyId(caller, conversationId)), isCompanyReadable));
  if (!access) throw createNotFoundError('conversation', conversationId);
  return access;
}
