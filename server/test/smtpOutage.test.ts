import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createSmtpMailer } from '../src/lib/mailer.ts';
import { MINUTE_MS } from '../src/lib/time.ts';
import { createSenderAndRecipient, notifyLinkRequest } from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

const receivedEmails = [];
let isSmtpDown = true;

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onConnect: (_session, respond) =>
    respond(
      isSmtpDown
        ? Object.assign(new Error('Service not available'), { responseCode: 421 })
        : undefined,
    ),
  async onData(stream, _session, respond) {
    receivedEmails.push(await simpleParser(stream));
    respond();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

const mailer = createSmtpMailer(
  `smtp://127.0.0.1:${smtpServer.server.address().port}`,
  'hello@firmkin.example',
);
const { context, clock, createClient, runDueJobs } = await startTestServer({ mailer });
const logError = vi.spyOn(context.logger, 'error').mockImplementation(() => undefined);

beforeEach(() => {
  receivedEmails.length = 0;
  isSmtpDown = true;
  logError.mockClear();
});

async function runJobsAfterRecovery() {
  isSmtpDown = false;
  clock.advance(MINUTE_MS);
  await runDueJobs();
}

test('sign-up succeeds while SMTP is down, and its email is sent when SMTP returns', async () => {
  await createClient()
    .post('/auth/signup')
    .send({ email: 'ana@example.com', password: 'a long passphrase', displayName: 'Ana' })
    .expect(201);
  await runDueJobs();
  expect(logError).toHaveBeenCalledWith(
    expect.objectContaining({ job: 'verification_email' }),
    'job failed',
  );

  await runJobsAfterRecovery();

  expect(receivedEmails).toMatchObject([
    { to: { text: 'ana@example.com' }, subject: 'Verify your email address' },
  ]);
});

test('an unread email that failed is sent once when SMTP returns', async () => {
  await notifyLinkRequest(context, await createSenderAndRecipient(context));
  clock.advance(15 * MINUTE_MS);
  await runDueJobs();
  await runDueJobs();
  expect(logError).toHaveBeenCalledWith(
    expect.objectContaining({ job: 'unread_email' }),
    'job failed',
  );

  await runJobsAfterRecovery();

  expect(receivedEmails).toMatchObject([{ subject: 'Halden Valves wants to link with you' }]);
});
