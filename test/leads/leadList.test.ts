import { screen, waitFor } from '@testing-library/react-native';
import {
  createCompany,
  createMember,
  createUniqueName,
  requestAs,
  runSql,
} from '../../dev/testData';
import { fillIn, press, renderApp, setAirplaneMode } from '../support/app';
import { interceptRequests } from '../support/connection';
import { createLead } from './support';

async function openLeadList() {
  const { admin } = await createCompany();
  await createLead(admin);
  await createLead(admin, { companyName: 'Elbe Foods', stage: 'won' });
  const { phone } = await renderApp({ user: admin, path: '/leads' });
  await screen.findByText('Elbe Foods');
  return { phone };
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

test('Add lead takes a company that is not on Firmkin and opens its lead', async () => {
  const companyName = createUniqueName('Paper Mill');
  await renderApp({ user: (await createCompany()).admin, path: '/leads' });
  await press('Add lead');
  await fillIn('Company name', companyName);

  await press(new RegExp(`Save as “${companyName}”`));

  expect(await screen.findByText('Saved as a lead')).toBeOnTheScreen();
});

test('Add lead does not call a company unlisted when the search has failed', async () => {
  const { phone } = await renderApp({ user: (await createCompany()).admin, path: '/leads' });
  await press('Add lead');
  setAirplaneMode(phone, true);

  await fillIn('Company name', 'Valvetta');

  expect(await screen.findByText('Couldn’t check whether it’s on Firmkin')).toBeOnTheScreen();
});

test('the stage filter lists only that stage', async () => {
  await openLeadList();

  await press('Won · 1', 'radio');

  await screen.findByText('Elbe Foods');
  expect(screen.queryByText('Café Nord')).not.toBeOnTheScreen();
});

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

test.each([
  ['the stage filter', () => press('New · 1', 'radio')],
  ['the search', () => fillIn('Search leads', 'nord cafe')],
])('%s works offline', async (_description, applyFilter) => {
  const { phone } = await openLeadList();
  setAirplaneMode(phone, true);

  await applyFilter();

  await waitFor(() => expect(screen.queryByText('Elbe Foods')).not.toBeOnTheScreen());
  expect(screen.getByText('Café Nord')).toBeOnTheScreen();
});

test('a listed lead that was never opened takes a draft note offline', async () => {
  const { phone } = await openLeadList();
  setAirplaneMode(phone, true);

  await press(/Elbe Foods/, 'link');
  await press('Add note');

  expect(await screen.findByText(/Your text stays here/)).toBeOnTheScreen();
});

test('a lead that was just added opens before its own request has a response', async () => {
  await renderApp({ user: (await createCompany()).admin, path: '/leads' });
  await press('Add lead');
  await fillIn('Company name', 'Café Nord');
  interceptRequests((request, sendRequest) =>
    request.method === 'GET' && request.url.includes('/leads')
      ? new Response(null, { status: 503 })
      : sendRequest(),
  );

  await press(/Save as “Café Nord”/);

  expect(await screen.findByRole('button', { name: 'Add note' })).toBeOnTheScreen();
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

test('a company that was saved before the 100 most recent ones opens its lead', async () => {
  const [own, other] = [await createCompany(), await createCompany()];
  await createLead(own.admin, { companyName: undefined, companyId: other.id });
  await insertNewerLeads(own.id, 100);

  await renderApp({ user: own.admin, path: `/companies/${other.id}` });

  expect(await screen.findByRole('link', { name: /^Open lead/ })).toBeOnTheScreen();
});

test('Export CSV shares a file with its byte order mark and accents', async () => {
  const { admin } = await createCompany();
  await createLead(admin);
  const { phone } = await renderApp({ user: admin, path: '/leads' });

  await press('Export CSV');

  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  expect(Buffer.from(phone.sharedFiles[0].content).toString()).toMatch(/^\uFEFF.*"Café Nord"/s);
});
