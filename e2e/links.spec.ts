import { createCompany, createLink, requestAs } from '../dev/testData';
import { pressByKeyboard } from './support/keyboard';
import { expect, test } from './support/test';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

test('acceptance 3: after a request and its acceptance, both companies list each other', async ({
  openAs,
}) => {
  const [companyA, companyB] = [await createCompany(), await createCompany()];
  const pageA = await openAs(companyA.admin, `/companies/${companyB.id}`);
  const pageB = await openAs(companyB.admin, '/network?tab=requests');

  await getButton(pageA, 'Request link').click();
  await getButton(pageA, 'Send request').click();
  await getButton(pageB, 'Accept').click();
  await pageA.getByText('Linked', { exact: true }).waitFor();
  await pageA.goto('/network?tab=connections');
  await pageB.getByRole('tab', { name: 'Connections' }).click();

  await expect(pageA.getByRole('link', { name: `Message ${companyB.name}` })).toBeVisible();
  await expect(pageB.getByRole('link', { name: `Message ${companyA.name}` })).toBeVisible();
});

test('a link request can be sent with the keyboard alone', async ({ openAs }) => {
  const [own, other] = [await createCompany(), await createCompany()];
  const page = await openAs(own.admin, `/companies/${other.id}`);

  await pressByKeyboard(getButton(page, 'Request link'));
  await pressByKeyboard(page.getByLabel('Note (optional)'));
  await page.keyboard.type('We met at stand B12.');
  await pressByKeyboard(getButton(page, 'Send request'));

  await expect(page.getByRole('main')).toContainText(/Request sent.*We met at stand B12/);
});

test('a link request can be declined with the keyboard alone', async ({ openAs }) => {
  const [own, other] = [await createCompany(), await createCompany()];
  await createLink(other.id, own.id, { status: 'pending' });
  const page = await openAs(own.admin, '/network');

  await pressByKeyboard(page.getByRole('tab', { name: 'Requests' }));
  await pressByKeyboard(getButton(page, 'Decline'));
  await pressByKeyboard(getButton(page, 'Decline request'));

  await expect(page.getByText('No requests to answer')).toBeVisible();
});

test('an incoming request updates the Network badge without a reload', async ({ openAs }) => {
  const [own, other] = [await createCompany(), await createCompany()];
  const page = await openAs(own.admin, '/network?tab=requests');
  await page.getByText('No requests to answer').waitFor();

  await requestAs(other.admin, 'POST', '/links', { targetCompanyId: own.id });

  await expect(page.getByRole('link', { name: 'Network, 1 new' })).toBeVisible();
});

test('the selected Network tab survives a reload', async ({ openAs }) => {
  const page = await openAs((await createCompany()).admin, '/network');
  await page.getByRole('tab', { name: 'Connections' }).click();
  await page.waitForURL('/network?tab=connections');

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Connections', selected: true })).toBeVisible();
});

test('an introduction reaches the target as a marked link request', async ({ openAs }) => {
  const [requester, target] = [await createCompany(), await createCompany()];
  const introducer = await createCompany();
  await createLink(requester.id, introducer.id);
  await createLink(introducer.id, target.id);
  const requesterPage = await openAs(requester.admin, `/companies/${target.id}`);
  const introducerPage = await openAs(introducer.admin, '/introductions');
  const targetPage = await openAs(target.admin, '/network?tab=requests');

  await getButton(requesterPage, 'Ask for introduction').click();
  await requesterPage.getByLabel('Your note').fill('Could you put in a word?');
  await getButton(requesterPage, 'Send').click();
  await getButton(introducerPage, 'Introduce').click();
  await introducerPage.getByLabel('Your words (optional)').fill('Reliable people.');
  await getButton(introducerPage, 'Send introduction').click();

  await expect(targetPage.getByText(`Introduced by ${introducer.name}`)).toBeVisible();
  await expect(targetPage.getByText('Reliable people.')).toBeVisible();
});

test('the button beside a member addresses the thread to them', async ({ openAs }) => {
  const own = await createCompany();
  const other = await createCompany({}, { displayName: 'Ben Okafor' });
  const page = await openAs(own.admin, `/companies/${other.id}`);

  await page.getByRole('link', { name: 'Message Ben Okafor' }).click();

  await expect(page).toHaveURL(new RegExp(`/messages/.+\\?recipient=${other.admin.userId}$`));
});
