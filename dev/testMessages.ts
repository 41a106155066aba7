// Arranges messages in the UI test server.
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { getConversationId } from '../src/lib/conversationId';
import { createCompany, createUniqueName, runSql, type TestMember } from './testData';
import { getUiTestApiUrl } from './uiTestServer';

interface CompanyPair {
  ana: TestMember;
  ben: TestMember;
  benCompanyName: string;
  conversationId: string;
  threadPath: string;
}

/** Creates two unlinked companies. `ana` and `ben` are their admins. */
export async function createCompanyPair(): Promise<CompanyPair> {
  const first = await createCompany(
    { name: createUniqueName('Nordwell') },
    { displayName: 'Ana Lindqvist' },
  );
  const second = await createCompany(
    { name: createUniqueName('Brandt') },
    { displayName: 'Ben Okafor' },
  );
  const conversationId = getConversationId(first.id, second.id);
  return {
    ana: first.admin,
    ben: second.admin,
    benCompanyName: second.name,
    conversationId,
    threadPath: `/messages/${conversationId}`,
  };
}

/** Sends a message over a socket of its own, as another person's app does. */
export async function sendMessageAs(
  sender: TestMember,
  receiver: { companyId: string },
  fields: object,
): Promise<{ id: string }> {
  const socket = io(getUiTestApiUrl(), {
    transports: ['websocket'],
    auth: { token: sender.token },
    forceNew: true,
  });
  const acknowledgement = await socket.emitWithAck('message:send', {
    conversationId: getConversationId(sender.companyId, receiver.companyId),
    clientId: randomUUID(),
    text: '',
    ...fields,
  });
  socket.close();
  if (!acknowledgement.ok) throw new Error(`message:send was refused: ${acknowledgement.detail}`);
  return acknowledgement.message;
}

/** Appends "Message <sequence>" rows to an existing conversation, without any socket event. */
export async function insertMessages(
  sender: TestMember,
  conversationId: string,
  messageCount: number,
): Promise<void> {
  await runSql(
    `WITH conversation AS (
      UPDATE conversations SET last_sequence = last_sequence + $2 WHERE id = $1 RETURNING last_sequence
    )
    INSERT INTO messages (conversation_id, sequence, client_id, sender_user_id, sender_company_id, text, sent_at)
    SELECT $1, sequence, gen_random_uuid(), $3, $4, 'Message ' || sequence, now()
    FROM conversation, generate_series(last_sequence - $2 + 1, last_sequence) AS sequence`,
    [conversationId, messageCount, sender.userId, sender.companyId],
  );
}

export async function listStoredTexts(conversationId: string): Promise<string[]> {
  const rows = await runSql<{ text: string }>(
    'SELECT text FROM messages WHERE conversation_id = $1 ORDER BY sequence',
    [conversationId],
  );
  return rows.map(({ text }) => text);
}
