import { z } from 'zod';
import { MINUTE_MS } from '../lib/time.ts';
import type { Context } from './context.ts';
import { enqueueJob, type JobType } from './jobQueue.ts';

/** How long an item stays unread before an email reports it. */
export const UNREAD_EMAIL_DELAY_MS = 15 * MINUTE_MS;

export const notificationPushJobType: JobType<{ notificationIds: string[] }> = {
  name: 'notification_push',
  payloadSchema: z.object({ notificationIds: z.array(z.uuid()) }),
};

export const messagePushJobType: JobType<{ messageId: string; companyId: string }> = {
  name: 'message_push',
  payloadSchema: z.object({ messageId: z.uuid(), companyId: z.uuid() }),
};

export const unreadCheckJobType: JobType<{ companyId: string }> = {
  name: 'unread_check',
  payloadSchema: z.object({ companyId: z.uuid() }),
};

/** Schedules the check for what the members of `companyId` have left unread by then. */
export function enqueueUnreadCheck(
  context: Context,
  companyId: string,
  deduplicationKey?: string,
): Promise<void> {
  const options = { delayMs: UNREAD_EMAIL_DELAY_MS, deduplicationKey };
  return enqueueJob(context, unreadCheckJobType, { companyId }, options);
}
