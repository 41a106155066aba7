import { screen, waitFor } from '@testing-library/react-native';
import {
  createCompany,
  createMember,
  createUniqueName,
  requestAs,
  runSql,
} from '../../dev/testData';
import {
  fillIn,
  press,
  renderApp,
  restartApp,
  setAirplaneMode,
  waitUntilStored,
} from '../support/app';
import { interceptRequests } from '../support/connection';

function createLead(user, values = {}) {
  return requestAs(user, 'POST', '/leads', { companyName: 'Café Nord', ...values });
}

async function openNewLead() {
  const company = await createCompany();
  const lead = await createLead(company.admin);
  const { phone } = await renderApp({ user: company.admin, path: `/leads/${lead.id}` });
  return { lead, phone };
}

test('Add lead takes a company that is not on Firmkin and opens its lead', async () => {
  const companyName = createUniqueName('Paper Mill');
  await renderApp({ user: (await createCompany()).admin, path: '/leads' });
  await press('Add lead');
  await fillIn('Company name', companyName);

  await press(new RegExp(`Save as “${companyName}”`));

  expect(await screen.findByText('Saved as a lead')).toBeOnTheScreen();
});

test('the stage filter lists only that stage', async () => {
  const { admin } = await createCompany();
  await createLead(admin);
  await createLead(admin, { companyName: 'Elbe Foods', stage: 'won' });
  await renderApp({ user: admin, path: '/leads' });

  await press('Won · 1', 'radio');

  await screen.findByText('Elbe Foods');
  expect(screen.queryByText('Café Nord')).not.toBeOnTheScreen();
});

async function openLeadList() {
  const { admin } = await createCompany();
  await createLead(admin);
  await createLead(admin, { companyName: 'Elbe Foods' });
  await renderApp({ user: admin, path: '/leads' });
  await screen.findByText('Elbe Foods');
}

/** Delays the app's writes until the returned function is called. */
function pauseWrites() {
  let resumeWrites;
  const resumption = new Promise((resolve) => (resumeWrites = resolve));
  interceptRequests(async (request, sendRequest) => {
    if (request.method !== 'GET') await resumption;
    return sendRequest();
  });
  return resumeWrites;
}

/** Inserts leads about archived copies of the owner company, which no other test can find. */
function insertNewerLeads(ownerCompanyId, leadCount) {
  return runSql(
    `WITH saved_companies AS (
      INSERT INTO companies
      SELECT (jsonb_populate_record(companies, jsonb_build_object('id', gen_random_uuid(), 'status', 'archived'))).*
      FROM companies, generate_series(1, $2) WHERE id = $1
      RETURNING id, name
    )
    INSERT INTO leads (owner_company_id, company_id, company_name, stage, created_at, updated_at)
    SELECT $1, id, name, 'new', now() + interval '1 hour', now() FROM saved_companies`,
    [ownerCompanyId, leadCount],
  );
}

test('the search lists only the matching leads', async () => {
  await openLeadList();

  await fillIn('Search leads', 'cafe');

  await screen.findByRole('radio', { name: 'All · 1' });
  expect(screen.getByText('Café Nord')).toBeOnTheScreen();
  expect(screen.queryByText('Elbe Foods')).not.toBeOnTheScreen();
});

test('a search that the owner filter left empty can be widened to everyone', async () => {
  await openLeadList();
  await press('Owner: Everyone');
  await press('Unassigned', 'radio');
  await fillIn('Search leads', 'cafe');

  await press('Search everyone’s leads');

  expect(await screen.findByText('Café Nord')).toBeOnTheScreen();
});

test('Add lead does not call a company unlisted when the search has failed', async () => {
  const { phone } = await renderApp({ user: (await createCompany()).admin, path: '/leads' });
  await press('Add lead');
  setAirplaneMode(phone, true);

  await fillIn('Company name', 'Valvetta');

  expect(await screen.findByText('Couldn’t check whether it’s on Firmkin')).toBeOnTheScreen();
});

test('a company that was saved before the 100 most recent ones opens its lead', async () => {
  const [own, other] = [await createCompany(), await createCompany()];
  await createLead(own.admin, { companyName: undefined, companyId: other.id });
  await insertNewerLeads(own.id, 100);

  await renderApp({ user: own.admin, path: `/companies/${other.id}` });

  expect(await screen.findByRole('link', { name: /^Open lead/ })).toBeOnTheScreen();
});

test('a stage is selected while its request is pending', async () => {
  await openNewLead();
  const resumeWrites = pauseWrites();

  await press('Contacted', 'radio');

  expect(await screen.findByRole('radio', { name: 'Contacted', checked: true })).toBeOnTheScreen();
  resumeWrites();
});

test('a later stage wins over an earlier one whose request is slow', async () => {
  await openNewLead();
  const resumeWrites = pauseWrites();
  await press('Contacted', 'radio');
  interceptRequests(null);
  await press('Won', 'radio');

  resumeWrites();

  await screen.findByText('Moved to Contacted');
  await screen.findByText('Moved to Won');
  expect(screen.getByRole('radio', { name: 'Won' })).toBeChecked();
});

test('the follow-up sheet closes while its request is pending', async () => {
  await openNewLead();
  await press(/Follow-up/);
  const resumeWrites = pauseWrites();

  await press('Tomorrow');

  expect(screen.queryByRole('button', { name: 'In a week' })).not.toBeOnTheScreen();
  resumeWrites();
});

test('a change of stage appears in the timeline', async () => {
  await openNewLead();

  await press('Contacted', 'radio');

  expect(await screen.findByText('Moved to Contacted')).toBeOnTheScreen();
});

test('a follow-up can be set for tomorrow', async () => {
  await openNewLead();
  await press(/Follow-up/);

  await press('Tomorrow');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Follow-up' })).toHaveTextContent(/Tomorrow/),
  );
});

test('a lead can be handed to a colleague', async () => {
  const company = await createCompany();
  await createMember(company.id, { displayName: 'Jonas Berg' });
  const lead = await createLead(company.admin);
  await renderApp({ user: company.admin, path: `/leads/${lead.id}` });
  await press(/Owner/);

  await press('Jonas Berg', 'radio');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Owner' })).toHaveTextContent(/Jonas Berg/),
  );
});

test('Take over in the list makes the user the owner of an unassigned lead', async () => {
  const company = await createCompany();
  const successor = await createMember(company.id);
  const lead = await createLead(company.admin);
  await requestAs(company.admin, 'PATCH', `/leads/${lead.id}`, { ownerUserId: null });
  await renderApp({ user: successor, path: '/leads?owner=nobody' });

  await press('Take over Café Nord');

  await screen.findByText('No unassigned leads');
  expect((await requestAs(successor, 'GET', `/leads/${lead.id}`)).owner.id).toBe(successor.userId);
});

test('an unsaved note is restored after a restart', async () => {
  const { lead, phone } = await openNewLead();
  await press('Add note');
  await fillIn('Note', 'Wants a quote');
  await waitUntilStored('Wants a quote');

  await restartApp(phone, `/leads/${lead.id}`);
  await press('Finish note');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wants a quote');
});

test('saving a note deletes its draft', async () => {
  await openNewLead();
  await press('Add note');
  await fillIn('Note', 'Wants a quote');

  await press('Save note');

  expect(await screen.findByRole('button', { name: 'Add note' })).toBeOnTheScreen();
});

test('a note that failed offline keeps its text and is saved by Retry', async () => {
  const { phone } = await openNewLead();
  await press('Add note');
  await fillIn('Note', 'Wants a quote');
  setAirplaneMode(phone, true);
  await press('Save note');
  await screen.findByText(/You’re offline/);
  setAirplaneMode(phone, false);

  await press('Retry');

  expect(await screen.findByText('Wants a quote')).toBeOnTheScreen();
});

test('deleting a lead returns to the list', async () => {
  await openNewLead();
  await press('Delete lead');

  await press('Delete lead');

  expect(await screen.findByText('No leads yet')).toBeOnTheScreen();
});

test('Export CSV shares a file with its byte order mark and accents', async () => {
  const { admin } = await createCompany();
  await createLead(admin);
  const { phone } = await renderApp({ user: admin, path: '/leads' });

  await press('Export CSV');

  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  expect(Buffer.from(phone.sharedFiles[0].content).toString()).toMatch(/^\uFEFF.*"Café Nord"/s);
});
