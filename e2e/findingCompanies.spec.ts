import { createCompany, createLink, createUniqueName } from '../dev/testData';
import { focusByKeyboard, pressByKeyboard } from './support/keyboard';
import { expect, test } from './support/test';

async function createChain() {
  const [own, shared, candidate] = await Promise.all([1, 2, 3].map(() => createCompany()));
  await createLink(own.id, shared.id);
  await createLink(shared.id, candidate.id);
  return { own, shared, candidate };
}

test('acceptance 11: Shared Connections lists C with B as the shared connection', async ({
  openAs,
}) => {
  const { own, shared, candidate } = await createChain();

  const page = await openAs(own.admin, '/shared-connections');

  await expect(page.getByRole('main')).toContainText(
    new RegExp(`${candidate.name}.*1 shared connection.*${shared.name}`),
  );
});

test('a link can be requested from Shared Connections', async ({ openAs }) => {
  const { own } = await createChain();
  const page = await openAs(own.admin, '/shared-connections');

  await page.getByRole('button', { name: 'Request link' }).click();
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByRole('link', { name: 'Requested' })).toBeVisible();
});

test('Shared Connections marks a requested introduction', async ({ openAs }) => {
  const { own } = await createChain();
  const page = await openAs(own.admin, '/shared-connections');

  await page.getByRole('button', { name: 'Ask for introduction' }).click();
  await page.getByLabel('Your note').fill('We build the pumps that they need.');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByText('Introduction requested')).toBeVisible();
});

test('the right panel of Home shows a link request and the best suggestion', async ({ openAs }) => {
  const tag = createUniqueName('pumps');
  const own = await createCompany({ offerings: [tag] });
  const customer = await createCompany({ needs: [tag] });
  const requester = await createCompany();
  await createLink(requester.id, own.id, { status: 'pending' });

  const page = await openAs(own.admin, '/', { viewport: { width: 1440, height: 900 } });

  await expect(page.getByRole('link', { name: requester.name })).toContainText('Wants to link');
  await expect(page.getByRole('link', { name: customer.name })).toContainText(`Needs ${tag}`);
});

test('a search and its filter survive a reload', async ({ openAs }) => {
  const tag = createUniqueName('Dichtungen für Öl');
  const swedishCompany = await createCompany({ offerings: [tag], country: 'SE' });
  const { admin } = await createCompany({ offerings: [tag], country: 'DE' });
  const page = await openAs(admin, '/search');
  await page.getByRole('textbox', { name: 'Search companies' }).pressSequentially(tag);
  await page.getByRole('button', { name: 'Country' }).click();
  await page.getByRole('textbox', { name: 'Search the list' }).fill('sweden');
  await page.getByRole('radio', { name: 'Sweden' }).click();
  await expect(page).toHaveURL(/country=SE/);

  await page.reload();

  await expect(page.getByRole('main').getByRole('link')).toHaveText([
    new RegExp(swedishCompany.name),
  ]);
});

test('a company can be searched, filtered and opened with the keyboard alone', async ({
  openAs,
}) => {
  const tag = createUniqueName('gaskets');
  const swedishCompany = await createCompany({ offerings: [tag], country: 'SE' });
  const page = await openAs((await createCompany()).admin, '/search');
  await expect(page.getByRole('textbox', { name: 'Search companies' })).toBeFocused();
  await page.keyboard.type(tag);
  await pressByKeyboard(page.getByRole('button', { name: 'Country' }));
  await focusByKeyboard(page.getByRole('textbox', { name: 'Search the list' }));
  await page.keyboard.type('sweden\n');
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressByKeyboard(page.getByRole('link', { name: swedishCompany.name }));

  await expect(page.getByRole('heading', { name: swedishCompany.name })).toBeVisible();
});
