import { randomUUID } from 'node:crypto';
import { waitForEmailLink } from '../dev/emailLinks';
import {
  createCompany,
  createLink,
  createMember,
  createUniqueName,
  requestAs,
} from '../dev/testData';
import { focusByKeyboard, pressByKeyboard } from './support/keyboard';
import { expect, test } from './support/test';

const PASSWORD = 'a long passphrase';

const activateControl = (page, role, name) => pressByKeyboard(page.getByRole(role, { name }));

async function typeText(page, name, text) {
  await focusByKeyboard(page.getByLabel(name, { exact: true }).filter({ visible: true }));
  await page.keyboard.type(text);
}

async function chooseOption(page, fieldName, query) {
  await activateControl(page, 'button', fieldName);
  await typeText(page, 'Search the list', query);
  await page.keyboard.press('Enter');
}

test('a founder signs up, creates a company and invites a colleague by keyboard', async ({
  page,
}) => {
  test.slow();
  const colleagueEmail = `${randomUUID()}@example.com`;
  await page.goto('/');

  await activateControl(page, 'link', 'Create an account');
  await typeText(page, 'Full name', 'Ana Berg');
  await typeText(page, 'Work email', `${randomUUID()}@example.com`);
  await typeText(page, 'Password', PASSWORD);
  await page.keyboard.press('Enter');

  await activateControl(page, 'link', 'Create a company');
  await typeText(page, 'Company name', createUniqueName('Halden'));
  await chooseOption(page, 'Country', 'norway');
  await typeText(page, 'City', 'Bergen');
  await chooseOption(page, 'Industry', 'manu');
  await activateControl(page, 'button', 'Size');
  await activateControl(page, 'radio', '11–50 employees');
  await activateControl(page, 'button', 'Create company');

  await activateControl(page, 'link', 'Company Admin');
  await activateControl(page, 'link', 'Invitations');
  await typeText(page, 'Colleague’s email', colleagueEmail);
  await page.keyboard.press('Enter');

  await expect(page.getByText(`Invitation sent to ${colleagueEmail}.`)).toBeVisible();
});

test('an invited new hire finds the connection that their predecessor made', async ({ page }) => {
  const [company, partner] = await Promise.all([createCompany(), createCompany()]);
  const predecessor = await createMember(company.id);
  await createLink(company.id, partner.id, { requestedBy: predecessor.userId });
  await requestAs(predecessor, 'DELETE', `/memberships/${predecessor.membershipId}`);
  const email = `${randomUUID()}@example.com`;
  await requestAs(company.admin, 'POST', '/invitations', { email });

  await page.goto(await waitForEmailLink(email, '/invitation'));
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Jo Berg');
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('button', { name: 'Accept invitation' }).click();
  await page.waitForURL('/');
  await page.goto('/network?tab=connections');

  await expect(page.getByRole('link', { name: partner.name }).first()).toBeVisible();
});
