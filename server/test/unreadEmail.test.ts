import { describe, expect, test } from 'vitest';
import { createMember, markMessageRead } from '../dev/factories.ts';
import { MINUTE_MS } from '../src/lib/time.ts';
import { sendUnreadEmail } from '../src/services/unreadEmail.ts';
import { getEmailToken } from './support/emails.ts';
import {
  BLOCK_CASES,
  createMessageWithAlerts,
  createSenderAndRecipient,
  notifyLinkRequest,
  notifyMeetingProposal,
} from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock, pool, emails, createClient, runDueJobs } = await startTestServer();

const sendMessage = ({ sender, recipient }) =>
  createMessageWithAlerts(context, sender.admin, recipient.id);
const getSubjects = () => emails.map(({ subject }) => subject);

async function advanceMinutes(minuteCount) {
  clock.advance(minuteCount * MINUTE_MS);
  // The company's check enqueues the members' emails, which the second run sends.
  await runDueJobs();
  await runDueJobs();
}

async function createUnreadMessage() {
  const pair = await createSenderAndRecipient(context);
  return { pair, admin: pair.recipient.admin, message: await sendMessage(pair) };
}

describe('timing', () => {
  test('nothing is sent before 15 minutes', async () => {
    await createUnreadMessage();

    await advanceMinutes(14);

    expect(emails).toEqual([]);
  });

  test('a message that is unread after 15 minutes is reported with a link to its thread', async () => {
    const { admin, message } = await createUnreadMessage();

    await advanceMinutes(15);

    expect(emails).toMatchObject([
      {
        to: admin.email,
        subject: 'Halden Valves sent you a message',
        text: expect.stringContaining(`/messages/${message.conversationId}`),
      },
    ]);
  });

  test('a message that was read is not reported', async () => {
    const { admin, message } = await createUnreadMessage();
    await markMessageRead(context, admin, message);

    await advanceMinutes(15);

    expect(emails).toEqual([]);
  });

  test('a later message gets its own 15 minutes when the first was read', async () => {
    const { pair, admin, message } = await createUnreadMessage();
    await markMessageRead(context, admin, message);
    await advanceMinutes(10);
    await sendMessage(pair);

    await advanceMinutes(14);
    const earlyEmailCount = emails.length;
    await advanceMinutes(2);

    expect([earlyEmailCount, emails.length]).toEqual([0, 1]);
  });

  test('the next email waits for an hour and reports only what is new', async () => {
    const { pair } = await createUnreadMessage();
    await advanceMinutes(15);
    await notifyLinkRequest(context, pair);

    await advanceMinutes(59);
    const earlyEmailCount = emails.length;
    await advanceMinutes(2);

    expect(earlyEmailCount).toBe(1);
    expect(getSubjects()).toEqual([
      'Halden Valves sent you a message',
      'Halden Valves wants to link with you',
    ]);
  });

  test('an email whose process crashed before sending is sent an hour later', async () => {
    const { admin } = await createUnreadMessage();
    clock.advance(15 * MINUTE_MS);
    // The send never settles, so the job stops between its record and the SMTP server.
    await new Promise((resolve) => {
      const mailer = { send: (email) => new Promise(() => resolve(email)) };
      void sendUnreadEmail({ ...context, mailer }, admin.userId);
    });

    await advanceMinutes(61);

    expect(getSubjects()).toEqual(['Halden Valves sent you a message']);
  });

  test('concurrent jobs send one email', async () => {
    const { admin } = await createUnreadMessage();
    clock.advance(15 * MINUTE_MS);

    await Promise.all(Array.from({ length: 8 }, () => sendUnreadEmail(context, admin.userId)));

    expect(emails).toHaveLength(1);
  });
});

describe('content', () => {
  test('one email lists every unread item', async () => {
    const { pair } = await createUnreadMessage();
    await sendMessage(pair);
    await notifyMeetingProposal(context, pair);

    await advanceMinutes(15);

    expect(emails).toMatchObject([
      {
        subject: 'Halden Valves sent you 2 messages',
        text: expect.stringContaining('Halden Valves proposed a meeting'),
      },
    ]);
  });

  test('a request that a colleague has decided is not reported', async () => {
    await notifyLinkRequest(context, await createSenderAndRecipient(context));
    await pool.query("UPDATE links SET status = 'accepted'");

    await advanceMinutes(15);

    expect(emails).toEqual([]);
  });

  test('markup in a company name stays text', async () => {
    const { pair } = await createUnreadMessage();
    await pool.query("UPDATE companies SET name = '<script>x</script>' WHERE id = $1", [
      pair.sender.id,
    ]);

    await advanceMinutes(15);

    expect(emails[0].html).toContain('&lt;script&gt;x&lt;/script&gt; sent you a message');
  });
});

describe('recipients', () => {
  test('an unverified address gets no email', async () => {
    const { pair, admin } = await createUnreadMessage();
    await createMember(context, pair.recipient.id, { emailVerifiedAt: null });
    await sendMessage(pair);

    await advanceMinutes(16);

    expect(emails.map(({ to }) => to)).toEqual([admin.email]);
  });

  test('a removed member gets no email', async () => {
    const { admin } = await createUnreadMessage();
    await pool.query("UPDATE memberships SET status = 'removed' WHERE id = $1", [
      admin.membershipId,
    ]);

    await advanceMinutes(15);

    expect(emails).toEqual([]);
  });

  test('a category that is turned off is left out', async () => {
    const { pair, admin } = await createUnreadMessage();
    await notifyMeetingProposal(context, pair);
    await createClient(admin)
      .put('/notification-preferences/messages/email')
      .send({ isEnabled: false });

    await advanceMinutes(15);

    expect(getSubjects()).toEqual(['Halden Valves proposed a meeting']);
  });

  test.each(BLOCK_CASES)('no email is sent when %s', async (_description, block) => {
    const { pair } = await createUnreadMessage();
    await block(context, pair);

    await advanceMinutes(15);

    expect(emails).toEqual([]);
  });
});

describe('unsubscribe', () => {
  test('the email has the one-click headers of RFC 8058', async () => {
    await createUnreadMessage();

    await advanceMinutes(15);

    expect(emails[0].headers).toEqual({
      'List-Unsubscribe': expect.stringMatching(
        /^<http:\/\/localhost:4000\/unsubscribe\?token=[\w-]{43}>$/,
      ),
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    });
  });

  test('without API_URL the header names the web page and offers no one-click', async () => {
    const { admin } = await createUnreadMessage();
    clock.advance(15 * MINUTE_MS);

    await sendUnreadEmail(
      { ...context, config: { ...context.config, apiUrl: null } },
      admin.userId,
    );

    expect(emails[0].headers).toEqual({
      'List-Unsubscribe': expect.stringContaining('<http://localhost:8081/unsubscribe?token='),
    });
  });

  test("a mail client's anonymous POST stops further emails", async () => {
    const { pair } = await createUnreadMessage();
    await advanceMinutes(15);
    const { pathname, search } = new URL(emails[0].headers['List-Unsubscribe'].slice(1, -1));

    await createClient()
      .post(pathname + search)
      .type('form')
      .send('List-Unsubscribe=One-Click')
      .expect(204);
    await sendMessage(pair);
    await notifyLinkRequest(context, pair);
    await advanceMinutes(120);

    expect(emails).toHaveLength(1);
  });

  test('the link in the body carries a valid token', async () => {
    await createUnreadMessage();
    await advanceMinutes(15);

    const response = await createClient()
      .post('/unsubscribe')
      .query({ token: getEmailToken(emails[0]) });

    expect(response.status).toBe(204);
  });

  test("a GET of the header's URL redirects to the web page", async () => {
    const response = await createClient().get('/unsubscribe').query({ token: 'a&b' }).expect(303);

    expect(response.headers.location).toBe('http://localhost:8081/unsubscribe?token=a%26b');
  });

  test('an unknown token is refused', async () => {
    const response = await createClient().post('/unsubscribe').query({ token: 'unknown' });

    expect(response.body).toMatchObject({ status: 410, code: 'invalid_token' });
  });
});
