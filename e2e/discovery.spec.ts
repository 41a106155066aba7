import { randomUUID } from 'node:crypto';
import { createCompany, createUniqueName } from '../dev/testData';
import { expect, test } from './support/test';

async function signUp(page) {
  await page.getByRole('link', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Noah Berg');
  await page.getByRole('textbox', { name: 'Work email' }).fill(`${randomUUID()}@example.com`);
  await page.getByRole('textbox', { name: 'Password' }).fill('a long passphrase');
  await page.keyboard.press('Enter');
}

async function chooseOption(page, fieldName, optionName) {
  await page.getByRole('button', { name: fieldName }).click();
  await page.getByRole('radio', { name: optionName }).click();
}

async function setUpCompany(page) {
  await page.getByRole('link', { name: 'Create a company' }).click();
  await page.getByLabel('Company name').fill(createUniqueName('Berg Valves'));
  await chooseOption(page, 'Country', 'Albania');
  await page.getByLabel('City').fill('Tirana');
  await chooseOption(page, 'Industry', 'Automotive');
  await chooseOption(page, 'Size', '11–50 employees');
  await page.getByRole('button', { name: 'Create company' }).click();
}

test("a QR card's link leads through sign-up to the company's profile", async ({
  page,
  openAs,
}) => {
  const company = await createCompany();
  const cardPage = await openAs(company.admin, '/qr-card');
  const cardUrl = await cardPage.getByText(/^http/).innerText();

  await page.goto(cardUrl);
  await signUp(page);
  await setUpCompany(page);

  await expect(page).toHaveURL(`/companies/${company.id}`);
  await expect(page.getByRole('heading', { name: company.name }).first()).toBeVisible();
});

test('Copy link puts the address of the card on the clipboard', async ({ openAs }) => {
  const company = await createCompany();
  const page = await openAs(company.admin, '/qr-card', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await page.getByRole('button', { name: 'Copy link' }).click();

  await page.getByText('Link copied.').waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `/companies/${company.id}`,
  );
});

for (const path of ['/discovery', '/scan']) {
  test(`${path} reads "Available on mobile"`, async ({ openAs }) => {
    const { admin } = await createCompany();

    const page = await openAs(admin, path);

    await expect(page.getByRole('heading', { name: 'Available on mobile' })).toBeVisible();
  });
}
