import { and, asc, desc, eq, exists, gt, lt, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database, type PreparedQuery } from '../db/client.ts';
import { users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { messages } from '../db/tables/messages.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import { MAX_SEQUENCE, type HistoryQuery, type Message } from '../schemas/messages.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import {
  authorizeConversation,
  getOtherCompanyId,
  isCompanyReadable,
} from './conversationAccess.ts';
import { messageColumns, redactMessage, selectHiddenReason } from './messageViews.ts';

function prepareHistoryQuery(
  database: Database,
  direction: 'older' | 'newer',
): PreparedQuery<Message> {
  const [compare, order] = direction === 'older' ? [lt, desc] : [gt, asc];
  const readableCompany = database
    .select({ id: companies.id })
    .from(companies)
    .where(and(eq(companies.id, sql.placeholder('otherCompanyId')), isCompanyReadable));
  return database
    .select({ ...messageColumns, hiddenReason: selectHiddenReason(sql.placeholder('userId')) })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.senderUserId))
    .where(
      and(
        eq(messages.conversationId, sql.placeholder('conversationId')),
        compare(messages.sequence, sql.placeholder('sequence')),
        exists(readableCompany),
      ),
    )
    .orderBy(order(messages.sequence))
    .limit(sql.placeholder('rowLimit'))
    .prepare(`list_${direction}_messages`);
}

const getOlderQuery = definePreparedQuery((database) => prepareHistoryQuery(database, 'older'));
const getNewerQuery = definePreparedQuery((database) => prepareHistoryQuery(database, 'newer'));

/** Lists newest first, or with `afterSequence` oldest first. */
export async function listMessages(
  context: Context,
  caller: Member,
  conversationId: string,
  { limit, cursor, afterSequence }: HistoryQuery,
): Promise<Page<Message>> {
  const getQuery = afterSequence === undefined ? getOlderQuery : getNewerQuery;
  const rows = await getQuery(context.database).execute({
    conversationId,
    otherCompanyId: getOtherCompanyId(caller, conversationId),
    userId: caller.userId,
    sequence: cursor?.[0] ?? afterSequence ?? MAX_SEQUENCE,
    rowLimit: limit + 1,
  });
  // No rows can also mean that the other company is missing or suspended.
  if (rows.length === 0) await authorizeConversation(context, caller, conversationId);
  return createPage(rows.map(redactMessage), limit, ({ sequence }) => [sequence]);
}
