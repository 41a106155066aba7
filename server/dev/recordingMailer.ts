import type { Email, Mailer } from '../src/lib/mailer.ts';

export interface RecordingMailer extends Mailer {
  emails: Email[];
}

export function createRecordingMailer(): RecordingMailer {
  const emails: Email[] = [];
  return {
    emails,
    send(email) {
      emails.push(email);
      return Promise.resolve();
    },
  };
}
