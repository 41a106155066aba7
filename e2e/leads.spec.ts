import { readFile } from 'node:fs/promises';
import { createCompany, requestAs } from '../dev/testData';
import { pressByKeyboard } from './support/keyboard';
import { expect, test } from './support/test';

const getButton = (page, name) => page.getByRole('button', { name });

async function createLeadOfNewCompany() {
  const { admin } = await createCompany();
  const lead = await requestAs(admin, 'POST', '/leads', { companyName: 'Café Nord' });
  return { admin, lead };
}

test('the board moves a lead to another stage by keyboard alone', async ({ openAs }) => {
  const { admin } = await createLeadOfNewCompany();
  const page = await openAs(admin, '/leads');

  await pressByKeyboard(getButton(page, 'Move Café Nord'));
  await pressByKeyboard(page.getByRole('radio', { name: 'Won' }));

  await expect(page.getByRole('region', { name: 'Won' })).toContainText('Café Nord');
});

test('a lead is added and gets a note by keyboard alone', async ({ openAs }) => {
  const page = await openAs((await createCompany()).admin, '/leads');

  await pressByKeyboard(getButton(page, 'Add lead'));
  await expect(page.getByRole('textbox', { name: 'Company name' })).toBeFocused();
  await page.keyboard.type('Café Nord');
  await pressByKeyboard(getButton(page, 'Save as “Café Nord”'));
  await pressByKeyboard(getButton(page, 'Add note'));
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeFocused();
  await page.keyboard.type('Wants a quote');
  await pressByKeyboard(getButton(page, 'Save note'));

  await expect(page.getByRole('main').getByText('Wants a quote')).toBeVisible();
});

test('the search narrows every column of the board', async ({ openAs }) => {
  const { admin } = await createLeadOfNewCompany();
  await requestAs(admin, 'POST', '/leads', { companyName: 'Elbe Foods', stage: 'won' });
  const page = await openAs(admin, '/leads');
  const leadLinks = page.getByRole('region').getByRole('link');
  await expect(leadLinks).toHaveCount(2);

  await page.getByRole('textbox', { name: 'Search leads' }).fill('elbe');

  await expect(leadLinks).toHaveText([/Elbe Foods/]);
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
