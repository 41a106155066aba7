import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { accountTokens, users } from '../../src/db/tables/accounts.ts';
import { notifications, unreadEmails } from '../../src/db/tables/notifications.ts';
import { generateToken, hashToken } from '../../src/lib/secrets.ts';
import { addMilliseconds, HOUR_MS } from '../../src/lib/time.ts';
import { createDevConfig } from '../devConfig.ts';
import { createMember } from '../factories.ts';
import { getEmptyInput, type Fixture, type Sample } from './fixture.ts';

export const SAMPLE_PASSWORD = 'a new long passphrase';

async function createAccountToken(
  { context, caller }: Fixture,
  purpose: 'email_verification' | 'password_reset',
): Promise<string> {
  const token = generateToken();
  await context.database.insert(accountTokens).values({
    tokenHash: hashToken(token),
    userId: caller.userId,
    purpose,
    expiresAt: addMilliseconds(context.clock.now(), HOUR_MS),
  });
  return token;
}

export const accountSamples: Record<string, Sample> = {
  checkHealth: getEmptyInput,
  getSupportLinks: getEmptyInput,
  signUp: () => ({
    body: { email: `${randomUUID()}@example.com`, password: SAMPLE_PASSWORD, displayName: 'Ana' },
  }),
  signIn: ({ caller }) => ({ body: { email: caller.email, password: caller.password } }),
  restoreSession: ({ caller }) => ({
    headers: { origin: createDevConfig({}).webUrl, cookie: `firmkin_session=${caller.token}` },
  }),
  signOut: getEmptyInput,
  verifyEmail: async (fixture) => ({
    body: { token: await createAccountToken(fixture, 'email_verification') },
  }),
  resendVerificationEmail: getEmptyInput,
  requestPasswordReset: ({ caller }) => ({ body: { email: caller.email } }),
  confirmPasswordReset: async (fixture) => ({
    body: { token: await createAccountToken(fixture, 'password_reset'), password: SAMPLE_PASSWORD },
  }),
  changePassword: ({ caller }) => ({
    body: { currentPassword: caller.password, newPassword: SAMPLE_PASSWORD },
  }),
  async changeEmail({ context, caller }) {
    // Only an unverified address can change.
    await context.database
      .update(users)
      .set({ emailVerifiedAt: null })
      .where(eq(users.id, caller.userId));
    return { body: { email: `${randomUUID()}@example.com`, password: caller.password } };
  },
  getAccount: getEmptyInput,
  previewAccountDeletion: getEmptyInput,
  updateProfile: () => ({ body: { displayName: 'Ana Berg', title: 'Buyer' } }),
  async deleteAccount({ context, own, caller }) {
    // With a second admin, the caller needs no successor.
    await createMember(context, own.id, { role: 'admin' });
    return { body: { password: caller.password } };
  },

  listNotifications: getEmptyInput,
  countUnreadNotifications: getEmptyInput,
  markAllNotificationsRead: getEmptyInput,
  async markNotificationRead({ context, own, caller }) {
    const id = randomUUID();
    await context.database.insert(notifications).values({
      id,
      userId: caller.userId,
      companyId: own.id,
      type: 'join_approved',
      subjectId: randomUUID(),
      createdAt: context.clock.now(),
    });
    return { params: { notificationId: id } };
  },
  getNotificationPreferences: getEmptyInput,
  updateNotificationPreference: () => ({
    params: { category: 'messages', channel: 'email' },
    body: { isEnabled: false },
  }),
  openUnsubscribePage: () => ({ query: { token: generateToken() } }),
  async unsubscribe({ context, caller }) {
    const token = generateToken();
    await context.database.insert(unreadEmails).values({
      unsubscribeTokenHash: hashToken(token),
      userId: caller.userId,
      sentAt: context.clock.now(),
    });
    return { query: { token } };
  },
  registerPushToken: () => ({ body: { token: generateToken(), platform: 'ios' } }),
};
