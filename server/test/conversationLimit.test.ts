import { countBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createCompanies, createLink, createMember } from '../dev/factories.ts';
import { DAY_MS } from '../src/lib/time.ts';
import { createMessagingHelpers } from './support/messaging.ts';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer();
const { context, clock } = server;
const { createCompanyPair, sendMessage } = createMessagingHelpers(server);

/** Sends first messages to `count` new companies at once and returns the acknowledgements. */
async function startConversations(sender, count) {
  const companies = await createCompanies(context, count);
  return Promise.all(companies.map(({ admin }) => sendMessage(sender, admin)));
}

test('exactly 20 of 26 concurrent first messages are accepted', async () => {
  const { ana } = await createCompanyPair();

  const acknowledgements = await startConversations(ana, 26);

  expect(countBy(acknowledgements, ({ code }) => code ?? 'ok')).toEqual({
    ok: 20,
    conversation_limit_reached: 6,
  });
});

test("a colleague's refusal says when the oldest conversation stops counting", async () => {
  const { ana, ben } = await createCompanyPair();
  const [oldest] = await startConversations(ana, 1);
  await startConversations(ana, 19);

  const { retryAt } = await sendMessage(await createMember(context, ana.companyId), ben);

  expect(Date.parse(retryAt)).toBe(Date.parse(oldest.message.sentAt) + DAY_MS);
});

test('a conversation stops counting after 24 hours', async () => {
  const { ana, ben } = await createCompanyPair();
  await startConversations(ana, 20);
  clock.advance(DAY_MS);

  expect(await sendMessage(ana, ben)).toMatchObject({ ok: true });
});

test('a reply is not limited', async () => {
  const { ana, ben } = await createCompanyPair();
  await startConversations(ana, 20);
  await sendMessage(ben, ana);

  expect(await sendMessage(ana, ben)).toMatchObject({ ok: true });
});

test('a first message to a linked company is not limited', async () => {
  const { ana, ben } = await createCompanyPair();
  await createLink(context, ben.companyId, ana.companyId);
  await startConversations(ana, 20);

  expect(await sendMessage(ana, ben)).toMatchObject({ ok: true });
});

test('a conversation with a linked company does not count', async () => {
  const { ana, ben } = await createCompanyPair();
  await createLink(context, ana.companyId, ben.companyId);
  await sendMessage(ana, ben);

  const acknowledgements = await startConversations(ana, 20);

  expect(acknowledgements.filter(({ ok }) => ok)).toHaveLength(20);
});

test('concurrent messages can both open the twentieth conversation', async () => {
  const { ana, ben } = await createCompanyPair();
  await startConversations(ana, 19);

  const acknowledgements = await Promise.all(range(4).map(() => sendMessage(ana, ben)));

  expect(acknowledgements.filter(({ ok }) => ok)).toHaveLength(4);
});
