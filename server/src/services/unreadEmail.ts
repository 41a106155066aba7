import { and, eq, isNotNull, isNull, max, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Config } from '../config.ts';
import { getOnlyRow } from '../db/client.ts';
import { users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { memberships } from '../db/tables/memberships.ts';
import { unreadEmails } from '../db/tables/notifications.ts';
import { renderEmail } from '../lib/emailLayout.ts';
import type { Email } from '../lib/mailer.ts';
import { generateToken, hashToken } from '../lib/secrets.ts';
import { HOUR_MS } from '../lib/time.ts';
import { UNREAD_EMAIL_DELAY_MS } from './alertQueue.ts';
import { runInTransaction, type Context } from './context.ts';
import { enqueueJob, type JobType } from './jobQueue.ts';
import { getUnsubscribePageUrl } from './notificationPreferences.ts';
import { loadUnreadItems, type UnreadItem } from './unreadItems.ts';

const MIN_EMAIL_INTERVAL_MS = HOUR_MS;
const MAX_LISTED_ITEM_COUNT = 10;

export const unreadEmailJobType: JobType<{ userId: string }> = {
  name: 'unread_email',
  payloadSchema: z.object({ userId: z.uuid() }),
};

const lastAcceptedEmailTime: SQL<Date | null> =
  sql`max(sent_at) FILTER (WHERE is_accepted)`.mapWith(unreadEmails.sentAt);

interface Recipient {
  userId: string;
  email: string;
  companyId: string;
  memberSince: Date;
}

/** Lists the active members with a verified address that match `condition`. */
function listRecipients(context: Context, condition: SQL): Promise<Recipient[]> {
  return context.database
    .select({
      userId: users.id,
      email: users.email,
      companyId: memberships.companyId,
      memberSince: memberships.createdAt,
    })
    .from(users)
    .innerJoin(memberships, and(eq(memberships.userId, users.id), eq(memberships.status, 'active')))
    .innerJoin(
      companies,
      and(eq(companies.id, memberships.companyId), eq(companies.status, 'active')),
    )
    .where(and(condition, isNotNull(users.emailVerifiedAt), isNull(users.suspendedAt)));
}

function enqueueUnreadEmail(context: Context, userId: string, delayMs = 0): Promise<void> {
  const options = { delayMs, deduplicationKey: `unread_email:${userId}` };
  return enqueueJob(context, unreadEmailJobType, { userId }, options);
}

/** Enqueues one job per member, so that one refused address does not delay the others. */
export async function enqueueUnreadEmails(context: Context, companyId: string): Promise<void> {
  const recipients = await listRecipients(context, eq(memberships.companyId, companyId));
  for (const { userId } of recipients) await enqueueUnreadEmail(context, userId);
}

/** One-click unsubscription (RFC 8058) is a POST to this server, so it needs `apiUrl`. */
function createUnsubscribeHeaders(config: Config, token: string): Record<string, string> {
  if (!config.apiUrl) return { 'List-Unsubscribe': `<${getUnsubscribePageUrl(config, token)}>` };
  return {
    'List-Unsubscribe': `<${config.apiUrl}/unsubscribe?token=${token}>`,
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
}

function renderUnreadEmail(
  config: Config,
  [oldestItem, ...otherItems]: [UnreadItem, ...UnreadItem[]],
  token: string,
): Omit<Email, 'to'> {
  const titles = otherItems.slice(0, MAX_LISTED_ITEM_COUNT).map(({ title }) => `• ${title}`);
  const omittedCount = otherItems.length - titles.length;
  if (omittedCount > 0) titles.push(`• ${omittedCount} more`);

  const content = renderEmail({
    subject: oldestItem.title,
    paragraphs: [
      'It’s waiting for you on Firmkin.',
      ...(titles.length > 0 ? ['Also unread:', ...titles] : []),
    ],
    action: { label: 'Open Firmkin', url: config.webUrl + oldestItem.path },
    footerLink: {
      label: 'Unsubscribe from these emails',
      url: getUnsubscribePageUrl(config, token),
    },
  });
  return { ...content, headers: createUnsubscribeHeaders(config, token) };
}

/**
 * Records and returns the email that is due for `userId`. When items are unread but not due yet, it
 * enqueues the job again for that time. The lock on the user keeps two jobs from recording one each.
 */
async function claimUnreadEmail(
  context: Context,
  userId: string,
  token: string,
): Promise<Email | undefined> {
  await context.database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  const [recipient] = await listRecipients(context, eq(users.id, userId));
  if (!recipient) return undefined;

  // The items of an email that was never accepted are reported again, within the hourly limit.
  const { lastSentAt, lastAcceptedAt } = getOnlyRow(
    await context.database
      .select({ lastSentAt: max(unreadEmails.sentAt), lastAcceptedAt: lastAcceptedEmailTime })
      .from(unreadEmails)
      .where(eq(unreadEmails.userId, userId)),
  );
  const now = context.clock.now();
  const [oldestItem, ...otherItems] = await loadUnreadItems(
    context,
    recipient,
    lastAcceptedAt ?? recipient.memberSince,
  );
  if (!oldestItem) return undefined;

  const dueTimeMs = Math.max(
    oldestItem.createdAt.getTime() + UNREAD_EMAIL_DELAY_MS,
    lastSentAt ? lastSentAt.getTime() + MIN_EMAIL_INTERVAL_MS : 0,
  );
  if (dueTimeMs > now.getTime()) {
    await enqueueUnreadEmail(context, userId, dueTimeMs - now.getTime());
    return undefined;
  }

  await context.database
    .insert(unreadEmails)
    .values({ unsubscribeTokenHash: hashToken(token), userId, sentAt: now });
  return {
    to: recipient.email,
    ...renderUnreadEmail(context.config, [oldestItem, ...otherItems], token),
  };
}

/** Sends outside the transaction, so that a slow SMTP server holds no database connection. */
export async function sendUnreadEmail(context: Context, userId: string): Promise<void> {
  const token = generateToken();
  const email = await runInTransaction(context, (context) =>
    claimUnreadEmail(context, userId, token),
  );
  if (!email) return;

  const isOwnRecord = eq(unreadEmails.unsubscribeTokenHash, hashToken(token));
  try {
    await context.mailer.send(email);
  } catch (error) {
    // Without its record, the job's retry does not wait for the hourly limit.
    await context.database.delete(unreadEmails).where(isOwnRecord);
    throw error;
  }
  await context.database.update(unreadEmails).set({ isAccepted: true }).where(isOwnRecord);
}
