import { randomUUID } from 'node:crypto';
import { conversations, messages } from '../../src/db/tables/messages.ts';
import { companyBlocks } from '../../src/db/tables/safety.ts';
import { getConversationId } from '../../src/lib/conversationId.ts';

/** Follows `nextCursor` to the end of a list and returns the items of every page. */
export async function listAllItems(client, path, query = {}) {
  const items = [];
  let cursor;
  do {
    const { body } = await client
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

export async function insertBlock(context, company, blockedCompany) {
  await context.database.insert(companyBlocks).values({
    companyId: company.id,
    blockedCompanyId: blockedCompany.id,
    createdAt: context.clock.now(),
  });
}

/** Starts the conversation of the two companies with one message from `senderCompany`. */
export async function insertFirstMessage(context, senderCompany, recipientCompany, values = {}) {
  const now = context.clock.now();
  const conversationId = getConversationId(senderCompany.id, recipientCompany.id);
  const [companyAId, companyBId] = conversationId.split('_');
  await context.database.insert(conversations).values({
    id: conversationId,
    companyAId,
    companyBId,
    starterCompanyId: senderCompany.id,
    wasUnlinkedAtStart: true,
    lastSequence: 1,
    lastMessageAt: now,
    createdAt: now,
  });
  await context.database.insert(messages).values({
    conversationId,
    sequence: 1,
    clientId: randomUUID(),
    senderUserId: senderCompany.admin.userId,
    senderCompanyId: senderCompany.id,
    text: 'Hello',
    sentAt: now,
    ...values,
  });
}
