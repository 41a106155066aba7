import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Config } from '../config.ts';
import {
  notificationCategory,
  notificationChannel,
  notificationOptOuts,
  unreadEmails,
  type NotificationCategory,
  type NotificationChannel,
} from '../db/tables/notifications.ts';
import { ApiError, createNotFoundError } from '../lib/errors.ts';
import { hashToken } from '../lib/secrets.ts';
import type { NotificationPreference, NotificationPreferences } from '../schemas/notifications.ts';
import type { SignedInUser } from './access.ts';
import { emitUserChange } from './changeEvents.ts';
import type { Context } from './context.ts';

const EMAILED_CATEGORIES: NotificationCategory[] = ['messages', 'meetings', 'links', 'team'];

function isChannelUsed(category: NotificationCategory, channel: NotificationChannel): boolean {
  return channel !== 'email' || EMAILED_CATEGORIES.includes(category);
}

/** True unless `userId` has turned `channel` off for `category`. */
export function isChannelEnabled(
  userId: string | SQLWrapper,
  category: NotificationCategory | SQLWrapper,
  channel: NotificationChannel,
): SQL {
  return sql`NOT EXISTS (
    SELECT FROM notification_opt_outs AS opt_outs
    WHERE opt_outs.user_id = ${userId} AND opt_outs.category = ${category} AND opt_outs.channel = ${channel}
  )`;
}

export async function getPreferences(
  context: Context,
  caller: SignedInUser,
): Promise<NotificationPreferences> {
  const optOuts = await context.database
    .select()
    .from(notificationOptOuts)
    .where(eq(notificationOptOuts.userId, caller.userId));
  const preferences = notificationCategory.enumValues.flatMap((category) =>
    notificationChannel.enumValues
      .filter((channel) => isChannelUsed(category, channel))
      .map((channel) => ({
        category,
        channel,
        isEnabled: !optOuts.some((row) => row.category === category && row.channel === channel),
      })),
  );
  return { preferences, isPushAvailable: context.pushSender !== null };
}

export async function updatePreference(
  context: Context,
  { userId }: SignedInUser,
  { category, channel, isEnabled }: NotificationPreference,
): Promise<void> {
  if (!isChannelUsed(category, channel)) {
    throw createNotFoundError('preference', `${category}/${channel}`);
  }
  if (isEnabled) {
    await context.database
      .delete(notificationOptOuts)
      .where(
        and(
          eq(notificationOptOuts.userId, userId),
          eq(notificationOptOuts.category, category),
          eq(notificationOptOuts.channel, channel),
        ),
      );
  } else {
    await context.database
      .insert(notificationOptOuts)
      .values({ userId, category, channel })
      .onConflictDoNothing();
  }
  emitUserChange(context, [userId], ['notifications']);
}

export function getUnsubscribePageUrl(config: Config, token: string): string {
  return `${config.webUrl}/unsubscribe?token=${encodeURIComponent(token)}`;
}

/** Turns email off in every category for the recipient of the email that carried `token`. */
export async function unsubscribe(context: Context, token: string): Promise<void> {
  const [email] = await context.database
    .select({ userId: unreadEmails.userId })
    .from(unreadEmails)
    .where(eq(unreadEmails.unsubscribeTokenHash, hashToken(token)));
  if (!email) throw new ApiError(410, 'invalid_token', 'token is unknown or expired');

  const { userId } = email;
  await context.database
    .insert(notificationOptOuts)
    .values(EMAILED_CATEGORIES.map((category) => ({ userId, category, channel: 'email' as const })))
    .onConflictDoNothing();
}
