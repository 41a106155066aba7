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

test.describe('after 15 links', () => {
  const NAMES = Array(5).fill(['Leads', 'Settings', 'Network']).flat();

  async function followLinks(openAs) {
    const page = await openAs((await createCompany()).admin);
    for (const name of NAMES) await openFromSidebar(page, name);
    return page;
  }

  test('at most 10 screens stay in the page', async ({ openAs }) => {
    const page = await followLinks(openAs);

    await expect.poll(() => page.locator('main').count()).toBeLessThanOrEqual(10);
  });

  test('Back still shows every earlier screen', async ({ openAs }) => {
    const page = await followLinks(openAs);

    for (const name of ['Home', ...NAMES].reverse().slice(1)) {
      await page.goBack();
      await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    }
  });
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
