import { createCompany } from '../dev/testData';
import { focusByKeyboard, pressByKeyboard } from './support/keyboard';
import { expect, test } from './support/test';

test('Skip to content passes the sidebar', async ({ openAs }) => {
  const page = await openAs((await createCompany()).admin);
  await page.getByRole('heading', { name: 'Home' }).waitFor();

  await pressByKeyboard(page.getByRole('button', { name: 'Skip to content' }));
  await page.keyboard.press('Tab');

  await expect(page.getByRole('main').locator(':focus')).toBeVisible();
});

test('Space selects a tab', async ({ openAs }) => {
  const page = await openAs((await createCompany()).admin, '/network');
  const tab = page.getByRole('tab', { name: 'Connections' });
  await focusByKeyboard(tab);

  await page.keyboard.press('Space');

  await expect(tab).toHaveAttribute('aria-selected', 'true');
});
