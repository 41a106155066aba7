import { createCompany } from '../dev/testData';
import { expect, test } from './support/test';

async function openFromSidebar(page, name) {
  await page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
  await page.getByRole('heading', { name, level: 1 }).waitFor();
}

test('a link opens its screen without loading the page again', async ({ openAs }) => {
  const page = await openAs((await createCompany()).admin);
  const timeOrigin = await page.evaluate(() => performance.timeOrigin);

  await openFromSidebar(page, 'Leads');

  expect(await page.evaluate(() => performance.timeOrigin)).toBe(timeOrigin);
});

test('the browser’s Back retraces tabs and other screens in order', async ({ openAs }) => {
  const page = await openAs((await createCompany()).admin);
  for (const name of ['Network', 'Leads', 'Messages', 'Settings', 'Home'])
    await openFromSidebar(page, name);

  for (const name of ['Settings', 'Messages', 'Leads', 'Network', 'Home']) {
    await page.goBack();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }
});

test('signing out in one tab signs out the others', async ({ openAs }) => {
  const page = await openAs((await createCompany()).admin);
  await page.getByRole('heading', { name: 'Home' }).waitFor();
  const otherPage = await page.context().newPage();
  await otherPage.goto('/settings');

  await otherPage.getByRole('button', { name: 'Sign out' }).click();
  await otherPage.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
