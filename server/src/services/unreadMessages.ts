import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { messages } from '../db/tables/messages.ts';
import { isUserUnblocked } from './reachability.ts';

/** Literal ids, columns or placeholders. */
interface Reader {
  userId: string | SQLWrapper;
  companyId: string | SQLWrapper;
}

/**
 * True for the `messages` rows that are unread for `reader`: sent by the other company after the
 * reader's read position, and not hidden from them. The query must itself be limited to
 * conversations of `reader.companyId`. Passing an outer query's `conversationId` lets the read
 * position bound an index scan.
 */
export function isMessageUnread(
  reader: Reader,
  conversationId: string | SQLWrapper = messages.conversationId,
): SQL<boolean> {
  return sql`(${messages.conversationId} = ${conversationId}
    AND ${messages.sequence} > coalesce((
      SELECT last_read_sequence FROM conversation_reads
      WHERE conversation_reads.user_id = ${reader.userId}
        AND conversation_reads.conversation_id = ${conversationId}
    ), 0)
    AND ${messages.senderCompanyId} <> ${reader.companyId}
    AND ${messages.removedAt} IS NULL
    AND ${isUserUnblocked(reader.userId, messages.senderUserId)})`;
}
