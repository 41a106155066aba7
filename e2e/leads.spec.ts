import { readFile } from 'node:fs/promises';
import { createCompany, requestAs } from '../dev/testData';
import { expect, test } from './support/test';

const getButton = (page, name) => page.getByRole('button', { name });

async function createLeadOfNewCompany() {
  const { admin } = await createCompany();
  const lead = await requestAs(admin, 'POST', '/leads', { companyName: 'Café Nord' });
  return { admin, lead };
}

test('the board moves a lead to another stage', async ({ openAs }) => {
  const { admin } = await createLeadOfNewCompany();
  const page = await openAs(admin, '/leads');

  await getButton(page, 'Move Café Nord').click();
  await page.getByRole('radio', { name: 'Won' }).click();

  await expect(page.getByRole('region', { name: 'Won' })).toContainText('Café Nord');
});

test('a day picked in the calendar is stored as that day west of UTC', async ({ openAs }) => {
  const { admin, lead } = await createLeadOfNewCompany();
  const page = await openAs(admin, `/leads/${lead.id}`, { timezoneId: 'America/Los_Angeles' });
  await page.clock.setFixedTime('2031-02-10T12:00:00Z');

  await getButton(page, /^Follow-up/).click();
  await page.getByTestId('react-native-paper-dates-day-2031-1-20').click();

  await expect(getButton(page, /^Follow-up/)).toContainText('20 Feb');
  expect((await requestAs(admin, 'GET', `/leads/${lead.id}`)).followUpOn).toBe('2031-02-20');
});

test('Export CSV downloads a file with its byte order mark and accents', async ({ openAs }) => {
  const { admin } = await createLeadOfNewCompany();
  const page = await openAs(admin, '/leads');
  const download = page.waitForEvent('download');

  await getButton(page, 'Export CSV').click();

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/^\uFEFF.*"Café Nord"/s);
});
