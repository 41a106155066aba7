import { screen, waitFor } from '@testing-library/react-native';
import {
  createCompany,
  createMember,
  createUniqueName,
  createUser,
  requestAs,
  runSql,
} from '../../dev/testData';
import { fillIn, press, renderApp } from '../support/app';
import { interceptRequests } from '../support/connection';

const EMPTY_FEED_TEXT = 'Link with companies to see their updates';

async function chooseOption(fieldLabel, optionLabel) {
  await press(fieldLabel);
  await fillIn('Search the list', optionLabel);
  await press(optionLabel, 'radio');
}

/** Opens the form as a new user and fills in its required fields. */
async function fillCompanyForm(name = createUniqueName('Nordwell')) {
  const user = await createUser();
  const { phone } = await renderApp({ user });
  await press('Create a company', 'link');
  await fillIn('Company name', name);
  await chooseOption('Country', 'Germany');
  await fillIn('City', 'Hamburg');
  await chooseOption('Industry', 'Manufacturing');
  await press('Size');
  await press('11–50 employees', 'radio');
  return { user, phone, name };
}

async function submitCompanyForm(user) {
  await press('Create company');
  await screen.findByText(EMPTY_FEED_TEXT);
  const { membership } = await requestAs(user, 'GET', '/me');
  return {
    role: membership.role,
    company: await requestAs(user, 'GET', `/companies/${membership.companyId}`),
  };
}

async function openPendingApproval() {
  const company = await createCompany();
  const applicant = await createMember(company.id, { status: 'pending' });
  await renderApp({ user: applicant });
  await screen.findByText('Pending approval');
  return { company, applicant };
}

test('acceptance 1: creating a company makes the user its admin and opens the empty feed', async () => {
  const { user } = await fillCompanyForm('Nordwell Pumps');

  const result = await submitCompanyForm(user);

  expect(result).toMatchObject({ role: 'admin', company: { name: 'Nordwell Pumps' } });
  expect(screen.getByText(EMPTY_FEED_TEXT)).toBeOnTheScreen();
});

test('acceptance 2: a join request is pending until an admin approves, and then the feed opens', async () => {
  const company = await createCompany({ name: createUniqueName('Brauwerk') });
  await renderApp({ user: await createUser() });
  await press('Join a company', 'link');
  await fillIn('Company name', company.name);
  await press(new RegExp(company.name));
  await press('Request to join');
  await screen.findByText('Pending approval');

  const { items } = await requestAs(company.admin, 'GET', '/memberships?status=pending');
  await requestAs(company.admin, 'POST', `/memberships/${items[0].id}/approve`);

  expect(await screen.findByText(EMPTY_FEED_TEXT)).toBeOnTheScreen();
});

test('missing fields are named and the typed text is kept', async () => {
  await renderApp({ user: await createUser(), path: '/setup/create' });
  await fillIn('City', 'Hamburg');

  await press('Create company');

  await screen.findByText('Choose a country.');
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Hamburg');
});

test('a suggested tag, a pasted list and a tag that was only typed are all saved', async () => {
  const suggestedTag = createUniqueName('Gaskets');
  await createCompany({ needs: [suggestedTag] });
  const { user } = await fillCompanyForm();
  await fillIn('We offer', suggestedTag.slice(0, -1).toLowerCase());
  await press(`Add ${suggestedTag}`);
  await fillIn('We offer', 'Pumps, valves; PUMPS');
  await fillIn('We offer', 'Seals');

  const { company } = await submitCompanyForm(user);

  expect(company.offerings).toEqual([suggestedTag, 'Pumps', 'valves', 'Seals']);
});

test('tags beyond the limit stay in the input beside a message', async () => {
  await renderApp({ user: await createUser(), path: '/setup/create' });

  await fillIn('We need', 'a,b,c,d,e,f,g,h,i,j,k');

  await screen.findByText('Use at most 10 tags.');
  expect(screen.getByLabelText('We need')).toHaveDisplayValue('a,b,c,d,e,f,g,h,i,j,k');
});

test('a picked logo is saved with the company', async () => {
  const { user } = await fillCompanyForm();
  await press('Add logo');
  await screen.findByRole('button', { name: 'Remove logo' });

  const { company } = await submitCompanyForm(user);

  expect(company.logoUrl).toMatch(/^\/images\//);
});

test('a file that is not an image is refused with the accepted formats named', async () => {
  const { phone } = await renderApp({ user: await createUser(), path: '/setup/create' });
  phone.imagePicker.file = new Blob(['not an image'], { type: 'image/jpeg' });

  await press('Add logo');

  expect(await screen.findByRole('alert')).toHaveTextContent(/JPEG, PNG or WebP/);
});

test('a retry after a lost response creates no second company', async () => {
  const { name } = await fillCompanyForm();
  const statuses = [];
  interceptRequests(async (request, sendRequest) => {
    // Otherwise the socket's event would open Home before the retry.
    if (request.url.endsWith('/me') && statuses.length < 2) return new Promise(() => undefined);
    const response = await sendRequest();
    if (request.method !== 'POST') return response;
    statuses.push(response.status);
    if (statuses.length === 1) throw new TypeError('Network request failed');
    return response;
  });
  await press('Create company');

  await press('Retry');

  await waitFor(() => expect(statuses).toEqual([201, 201]));
  expect(await runSql('SELECT id FROM companies WHERE name = $1', [name])).toHaveLength(1);
});

test('"Join it instead" requests to join the company of the same name', async () => {
  const company = await createCompany({ name: createUniqueName('Müller') });
  await fillCompanyForm(company.name.replace('Müller', 'muller'));

  await press('Join it instead');
  await press('Request to join');

  await screen.findByText('Pending approval');
  expect(screen.getByText(company.name)).toBeOnTheScreen();
});

test('a company of the same name can still be created', async () => {
  const existingCompany = await createCompany();
  const { user } = await fillCompanyForm(existingCompany.name);
  await screen.findByText('Join it instead');

  const { company } = await submitCompanyForm(user);

  expect(company.id).not.toBe(existingCompany.id);
});

test('a search that finds only similar names offers to create the company', async () => {
  await createCompany({ name: createUniqueName('Quellwerk') });
  await renderApp({ user: await createUser(), path: '/setup/join' });
  await fillIn('Company name', 'Quelwerk');
  await screen.findByText(/These names are similar/);

  await press('Create a company', 'link');

  await screen.findByRole('heading', { name: 'Create a company' });
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Quelwerk');
});

test('Pending approval names the support address for a company without an admin', async () => {
  await openPendingApproval();

  expect(await screen.findByText(/only admin left the company\? Write to \S+@/)).toBeOnTheScreen();
});

test('withdrawing returns to Company Setup, which says so', async () => {
  const { company } = await openPendingApproval();

  await press('Withdraw request');
  await press('Withdraw');

  expect(
    await screen.findByText(`You withdrew your request to join ${company.name}.`),
  ).toBeOnTheScreen();
});

test('a rejection returns to Company Setup, which says so', async () => {
  const { company, applicant } = await openPendingApproval();

  await requestAs(company.admin, 'DELETE', `/memberships/${applicant.membershipId}`);

  expect(
    await screen.findByText(`${company.name} declined your request to join.`),
  ).toBeOnTheScreen();
});
