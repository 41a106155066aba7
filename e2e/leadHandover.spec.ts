import { publishArticle } from '../dev/articleTestData';
import { createCompany, createMember } from '../dev/testData';
import { expect, test } from './support/test';

const getButton = (page, name) => page.getByRole('button', { name });

test('a comment becomes a lead whose history outlasts its owner', async ({ openAs }) => {
  test.slow();
  const own = await createCompany();
  const owner = await createMember(own.id, { displayName: 'Jonas Berg' });
  const customer = await createCompany({}, { displayName: 'Clara Vogt' });
  const article = await publishArticle(own.admin, { title: 'Sizing a pump' });

  await test.step('a customer comments on an article', async () => {
    const page = await openAs(customer.admin, `/articles/${article.id}`);
    await page.getByRole('textbox', { name: 'Your comment' }).fill('Do you ship to Dresden?');
    await getButton(page, 'Post comment').click();
    await expect(page.getByRole('textbox', { name: 'Your comment' })).toBeEmpty();
    await page.close();
  });

  await test.step('a member saves the lead, adds a note and proposes a meeting', async () => {
    const page = await openAs(owner, '/leads?tab=interested');
    await expect(page.getByText('Commented on “Sizing a pump”')).toBeVisible();
    await getButton(page, 'Save as lead').click();
    await expect(page.getByText('No new interest')).toBeVisible();
    await page.getByRole('tab', { name: 'Pipeline' }).click();
    await page.getByRole('region', { name: 'New' }).getByRole('link').click();
    await getButton(page, 'Add note').click();
    await page.getByRole('textbox', { name: 'Note' }).fill('Needs three pumps by May');
    await getButton(page, 'Save note').click();
    await page.getByRole('radio', { name: 'Meeting' }).click();
    await expect(page.getByText('Moved to Meeting')).toBeVisible();
    await page.getByRole('link', { name: 'Message', exact: true }).click();
    await getButton(page, 'Propose meeting').click();
    await page.getByRole('textbox', { name: 'Place' }).fill('Hall 3');
    await getButton(page, 'Send proposal').click();
    await expect(page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
    await page.close();
  });

  await test.step('the customer accepts the meeting', async () => {
    const page = await openAs(customer.admin, '/meetings');
    await getButton(page, 'Accept').click();
    await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
    await page.close();
  });

  await test.step('an admin removes the owner', async () => {
    const page = await openAs(own.admin, '/company-admin/members');
    await getButton(page, 'Jonas Berg').click();
    await getButton(page, 'Remove from company').click();
    await getButton(page, /^Remove$/).click();
    await expect(page.getByText('Jonas Berg', { exact: true })).toHaveCount(0);
    await page.close();
  });

  const page = await openAs(await createMember(own.id), '/leads');
  await page.getByRole('radio', { name: 'Unassigned' }).click();
  await page.getByRole('region', { name: 'Meeting' }).getByRole('link').click();

  const history = [
    'Meeting proposedJonas Berg.*Accepted.*Hall 3',
    'Moved to Meeting',
    'Needs three pumps by May',
    'Saved as a lead',
    'Clara Vogt.*Do you ship to Dresden',
  ];
  await expect(page.getByRole('main')).toContainText(new RegExp(history.join('.*')));
});
