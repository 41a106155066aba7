import { createCompany, runSql } from '../dev/testData';
import { submitSignIn } from './support/signIn';
import { expect, test } from './support/test';

test('a signed-out visitor reaches the requested route after signing in', async ({ page }) => {
  const { admin } = await createCompany();
  await page.goto('/network?tab=connections');

  await submitSignIn(page, admin);

  await expect(page).toHaveURL('/network?tab=connections');
});

test('the session survives a reload', async ({ page }) => {
  const { admin } = await createCompany();
  await page.goto('/menu');
  await submitSignIn(page, admin);
  await page.getByRole('heading', { name: 'Menu' }).waitFor();

  await page.reload();

  await expect(page).toHaveTitle('Menu · Firmkin');
});

test('the token is not written to storage that scripts can read', async ({ page }) => {
  const { admin } = await createCompany();
  await page.goto('/menu');
  const loginResponse = page.waitForResponse('**/auth/login');
  await submitSignIn(page, admin);
  const { token } = await (await loginResponse).json();
  await page.getByRole('heading', { name: 'Menu' }).waitFor();

  const readableText = await page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage, document.cookie]),
  );

  expect(readableText).not.toContain(token);
});

test('a revoked session leads to Sign in with an explanation', async ({ openAs }) => {
  const { admin } = await createCompany();
  await runSql('DELETE FROM sessions WHERE user_id = $1', [admin.userId]);

  const page = await openAs(admin, '/menu');

  await expect(page.getByText('Your sign-in has expired')).toBeVisible();
});

test('the sidebar marks Discovery as available on mobile', async ({ openAs }) => {
  const { admin } = await createCompany();

  const page = await openAs(admin);

  await expect(page.getByRole('link', { name: 'Discovery' })).toContainText('Available on mobile');
});

test('signing in after a revoked session returns to the same route', async ({ openAs }) => {
  const { admin } = await createCompany();
  await runSql('DELETE FROM sessions WHERE user_id = $1', [admin.userId]);
  const page = await openAs(admin, '/network?tab=connections');

  await submitSignIn(page, admin);

  await expect(page).toHaveURL('/network?tab=connections');
});
