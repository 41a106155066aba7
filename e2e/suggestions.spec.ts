import { createCompany, createUniqueName } from '../dev/testData';
import { pressByKeyboard } from './support/keyboard';
import { expect, test } from './support/test';

/** Opens Customers, which lists only the one company that needs the unique tag. */
async function openSuggestions(openAs) {
  const tag = createUniqueName('pumps');
  const supplier = await createCompany({ offerings: [tag] });
  const customer = await createCompany({ needs: [tag] });
  const page = await openAs(supplier.admin, '/network?filter=customers');
  return { page, customer };
}

const getDismissButton = (page, company) =>
  page.getByRole('button', { name: `Dismiss ${company.name}` });

test('a suggestion that was dismissed by keyboard stays hidden after a reload', async ({
  openAs,
}) => {
  const { page, customer } = await openSuggestions(openAs);
  await pressByKeyboard(getDismissButton(page, customer));
  await page.getByText('No customers to suggest').waitFor();

  await page.reload();

  await expect(page.getByText('No customers to suggest')).toBeVisible();
});

test('Undo brings back a dismissed suggestion', async ({ openAs }) => {
  const { page, customer } = await openSuggestions(openAs);
  await getDismissButton(page, customer).click();
  await page.getByText('No customers to suggest').waitFor();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getDismissButton(page, customer)).toBeVisible();
});

test('F6 moves the focus to Undo', async ({ openAs }) => {
  const { page, customer } = await openSuggestions(openAs);
  await pressByKeyboard(getDismissButton(page, customer));
  const undoButton = page.getByRole('button', { name: 'Undo' });
  await undoButton.waitFor();

  await page.keyboard.press('F6');

  await expect(undoButton).toBeFocused();
});
