import { API_URL } from '../dev/browser';
import { createCompany } from '../dev/testData';
import { expect, test } from './support/test';

test('a conversation list that failed to load offers Try again', async ({ openAs }) => {
  const page = await openAs((await createCompany()).admin);
  const isListUrl = (url) => url.origin === API_URL && url.pathname === '/conversations';
  await page.route(isListUrl, (route) =>
    route.fulfill({ status: 500, json: { status: 500, code: 'internal_error' } }),
  );

  await page.goto('/messages');

  const list = page.getByRole('navigation', { name: 'Conversations' });
  await expect(list.getByRole('button', { name: 'Try again' })).toBeVisible();
});
