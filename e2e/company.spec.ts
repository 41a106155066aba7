import { readFileSync } from 'node:fs';
import {
  createCompany,
  createMember,
  createUniqueName,
  createUser,
  listEmails,
} from '../dev/testData';
import { submitSignIn } from './support/signIn';
import { expect, test } from './support/test';

const EMPTY_FEED_TEXT = 'Link with companies to see their updates';

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function chooseByKeyboard(page, fieldLabel, query) {
  await page.getByRole('button', { name: fieldLabel }).press('Enter');
  await page.getByLabel('Search the list').fill(query);
  await page.keyboard.press('Enter');
}

async function pickLogo(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Add logo');
  await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

test('acceptance 1: creating a company makes the user its admin and opens the empty feed', async ({
  openAs,
}) => {
  const page = await openAs(await createUser());
  await page.getByRole('link', { name: 'Create a company' }).click();
  await page.getByLabel('Company name').fill('Nordwell Pumps');
  await chooseByKeyboard(page, 'Country', 'deutschland');
  await page.getByLabel('City').fill('Hamburg');
  await chooseByKeyboard(page, 'Industry', 'manu');
  await clickButton(page, 'Size');
  await page.getByRole('radio', { name: '11–50 employees' }).click();

  await clickButton(page, 'Create company');

  await expect(page.getByText(EMPTY_FEED_TEXT)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Company Admin' })).toBeVisible();
});

test('acceptance 2: a join request is pending until an admin approves, and then the feed opens', async ({
  openAs,
}) => {
  const company = await createCompany({ name: createUniqueName('Brauwerk') });
  const adminPage = await openAs(company.admin, '/company-admin');
  const page = await openAs(await createUser({ displayName: 'Jo Berg' }));
  await page.getByRole('link', { name: 'Join a company' }).click();
  await page.getByLabel('Company name').fill(company.name);
  await page.getByRole('button', { name: company.name }).click();
  await clickButton(page, 'Request to join');
  await expect(page.getByRole('heading', { name: 'Pending approval' })).toBeVisible();

  await clickButton(adminPage, 'Approve Jo Berg');
  await clickButton(adminPage, 'Approve anyway');

  await expect(page.getByText(EMPTY_FEED_TEXT)).toBeVisible();
});

test('a removed member loses the open app at once', async ({ openAs }) => {
  const company = await createCompany();
  const memberPage = await openAs(await createMember(company.id, { displayName: 'Jo Berg' }));
  await memberPage.getByText(EMPTY_FEED_TEXT).waitFor();
  const page = await openAs(company.admin, '/company-admin/members');
  await page.getByRole('button', { name: 'Jo Berg' }).click();

  await clickButton(page, 'Remove from company');
  await clickButton(page, 'Remove');

  await expect(memberPage.getByText(`An admin removed you from ${company.name}.`)).toBeVisible();
});

test('an uploaded logo appears in Company Admin', async ({ openAs }) => {
  const page = await openAs((await createCompany()).admin, '/company-admin/profile');
  await pickLogo(page, readFileSync('assets/icon.png'));
  await page.getByRole('button', { name: 'Remove logo' }).waitFor();

  await clickButton(page, 'Save changes');

  await expect(page).toHaveURL('/company-admin');
  await expect(page.getByRole('main').locator('img[src*="/images/"]')).toBeVisible();
});

test('a file that the browser cannot decode is refused with the accepted formats named', async ({
  openAs,
}) => {
  const page = await openAs(await createUser(), '/setup/create');

  await pickLogo(page, Buffer.from('not an image'));

  await expect(page.getByRole('alert')).toContainText('JPEG, PNG or WebP');
});

test('Enter adds a tag and keeps the focus in its field', async ({ openAs }) => {
  const page = await openAs(await createUser(), '/setup/create');
  const input = page.getByRole('textbox', { name: 'We offer' });
  await input.fill('Pumps');

  await input.press('Enter');

  await expect(page.getByRole('button', { name: 'Remove Pumps' })).toBeVisible();
  await expect(input).toBeFocused();
});

test('an invited colleague signs in from the emailed link and joins', async ({ openAs, page }) => {
  const invitee = await createUser();
  const adminPage = await openAs((await createCompany()).admin, '/company-admin/invitations');
  await adminPage.getByLabel('Colleague’s email').fill(invitee.email);
  await clickButton(adminPage, 'Send invitation');
  await expect.poll(() => listEmails(invitee.email)).toHaveLength(1);
  const [{ text }] = await listEmails(invitee.email);

  await page.goto(text.match(/http\S+/)[0]);
  await clickButton(page, 'I already have an account');
  await submitSignIn(page, invitee);
  await clickButton(page, 'Accept invitation');

  await expect(page.getByText(EMPTY_FEED_TEXT)).toBeVisible();
});
