import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtEmail {
  to: string;
  subject: string;
  text: string;
}

export interface MailCatcher {
  smtpUrl: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that delivers nothing and passes each email to `onEmail`. */
export async function startMailCatcher(
  onEmail: (email: CaughtEmail) => void,
): Promise<MailCatcher> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) onEmail({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
