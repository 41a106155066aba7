import { createHash, randomUUID } from 'node:crypto';
import { waitForEmailLink } from '../dev/emailLinks';
import { createCompany, createUser, requestAs, runSql } from '../dev/testData';
import { submitSignIn } from './support/signIn';
import { expect, test } from './support/test';

const NEW_PASSWORD = 'a new long passphrase';

test('a new user signs up and verifies their address', async ({ page }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/sign-up');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Ana Berg');
  await page.getByRole('textbox', { name: 'Work email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(NEW_PASSWORD);
  await page.keyboard.press('Enter');
  await page.waitForURL('/setup');

  await page.goto(await waitForEmailLink(email, '/verify-email'));

  await expect(page.getByRole('heading', { name: 'Your email is verified' })).toBeVisible();
});

test('a verification link in a signed-out browser completes after Sign in', async ({ page }) => {
  const user = await createUser();
  await requestAs(user, 'POST', '/auth/verify/resend');
  await page.goto(await waitForEmailLink(user.email, '/verify-email'));

  await submitSignIn(page, user);

  await expect(page.getByRole('heading', { name: 'Your email is verified' })).toBeVisible();
});

test('a forgotten password is replaced through the emailed link', async ({ page }) => {
  const { email } = await createUser();
  await page.goto('/forgot-password');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await page.goto(await waitForEmailLink(email, '/reset-password'));
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Set password' }).click();

  await page.getByRole('link', { name: 'Go to sign in' }).click();
  await submitSignIn(page, { email, password: NEW_PASSWORD });

  await expect(page).toHaveURL('/setup');
});

test('a password change signs the other browser out', async ({ page, openAs }) => {
  const { admin } = await createCompany();
  await page.goto('/settings/password');
  await submitSignIn(page, admin);
  const otherPage = await openAs(admin, '/settings');
  await otherPage.getByRole('heading', { name: 'Settings' }).waitFor();

  await page.getByRole('textbox', { name: 'Current password' }).fill(admin.password);
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Change password' }).click();

  await expect(otherPage.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(page).toHaveURL('/settings');
});

test('an account is deleted on the web', async ({ openAs }) => {
  const { admin } = await createCompany();
  const page = await openAs(admin, '/settings');
  await page.getByRole('link', { name: 'Delete account' }).click();

  await page.getByRole('textbox', { name: 'Your password' }).fill(admin.password);
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page).toHaveURL('/sign-in');
  expect(await runSql('SELECT id FROM users WHERE id = $1', [admin.userId])).toEqual([]);
});

test('a notification leads to its subject and leaves the badge', async ({ openAs }) => {
  const company = await createCompany();
  const requester = await createCompany();
  await requestAs(requester.admin, 'POST', '/links', { targetCompanyId: company.id });
  const page = await openAs(company.admin);
  await page.getByRole('link', { name: 'Notifications, 1 new' }).click();

  await page.getByRole('link', { name: `${requester.name} wants to link` }).click();

  await expect(page).toHaveURL('/network?tab=requests');
  await expect(page.getByRole('link', { name: 'Notifications', exact: true })).toBeVisible();
});

test('the unsubscribe link works without a session', async ({ page }) => {
  const { userId } = await createUser();
  const token = randomUUID();
  await runSql(
    'INSERT INTO unread_emails (unsubscribe_token_hash, user_id, sent_at) VALUES ($1, $2, now())',
    [createHash('sha256').update(token).digest('base64url'), userId],
  );
  await page.goto(`/unsubscribe?token=${token}`);

  await page.getByRole('button', { name: 'Unsubscribe' }).click();

  await expect(page.getByRole('heading', { name: 'You’re unsubscribed' })).toBeVisible();
});
