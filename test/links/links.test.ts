import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { createCompany, createLink, createMember, requestAs, runSql } from '../../dev/testData';
import {
  fillIn,
  press,
  renderApp,
  restartApp,
  setAirplaneMode,
  waitUntilStored,
} from '../support/app';
import { interceptRequests } from '../support/connection';

const createCompanies = async () => [await createCompany(), await createCompany()];

const openProfile = (user, company) => renderApp({ user, path: `/companies/${company.id}` });

const listConnectionNames = async (user) =>
  (await requestAs(user, 'GET', '/connections')).items.map(({ company }) => company.name);

const listLinkStatuses = async (company) => {
  const text = 'SELECT status FROM links WHERE $1 IN (requester_company_id, target_company_id)';
  return (await runSql(text, [company.id])).map(({ status }) => status);
};

describe('Company Profile', () => {
  test('sends a link request with a note', async () => {
    const [own, other] = await createCompanies();
    await openProfile(own.admin, other);

    await press('Request link');
    await fillIn('Note (optional)', 'We met at stand B12.');
    await press('Send request');

    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
    expect((await requestAs(other.admin, 'GET', '/links')).items).toMatchObject([
      { note: 'We met at stand B12.' },
    ]);
  });

  test('keeps the note of a request that fails offline', async () => {
    const [own, other] = await createCompanies();
    const { phone } = await openProfile(own.admin, other);
    await press('Request link');
    await fillIn('Note (optional)', 'We met at stand B12.');
    setAirplaneMode(phone, true);

    await press('Send request');

    await screen.findByText('You’re offline. Try again when you’re connected.');
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('We met at stand B12.');
  });

  test('restores an unsent note after a restart', async () => {
    const [own, other] = await createCompanies();
    const { phone } = await openProfile(own.admin, other);
    await press('Request link');
    await fillIn('Note (optional)', 'We met at stand B12.');
    await waitUntilStored('We met at stand B12.');

    await restartApp(phone, `/companies/${other.id}`);
    await press('Request link');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('We met at stand B12.');
  });

  test('cancels an outgoing request after a confirmation', async () => {
    const [own, other] = await createCompanies();
    await createLink(own.id, other.id, { status: 'pending' });
    await openProfile(own.admin, other);

    await press('Cancel request');
    await screen.findByText('Cancel this request?');
    await press('Cancel request');

    expect(await screen.findByRole('button', { name: 'Request link' })).toBeOnTheScreen();
  });

  test('unlinks after a confirmation', async () => {
    const [own, other] = await createCompanies();
    await createLink(own.id, other.id);
    await openProfile(own.admin, other);

    await press('Unlink');
    await screen.findByText(`Unlink from ${other.name}?`);
    await press('Unlink');

    expect(await screen.findByRole('button', { name: 'Request link' })).toBeOnTheScreen();
  });

  test('hides Accept from a non-admin', async () => {
    const [own, other] = await createCompanies();
    await createLink(other.id, own.id, { status: 'pending' });

    await openProfile(await createMember(own.id), other);

    await screen.findByText('An admin of your company can answer this.');
    expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
  });

  test('shows a declined company the date of its next request', async () => {
    const [own, other] = await createCompanies();
    await createLink(own.id, other.id, { status: 'declined' });

    await openProfile(own.admin, other);

    await screen.findByText(/^Your request was declined\. You can send another on \d+ \w+/);
    expect(screen.queryByRole('button', { name: 'Request link' })).not.toBeOnTheScreen();
  });

  test('opens from the cache after a restart in airplane mode', async () => {
    const own = await createCompany();
    const other = await createCompany({ description: 'We build bottling lines.' });
    const { phone } = await openProfile(own.admin, other);
    await waitUntilStored('We build bottling lines.');
    setAirplaneMode(phone, true);

    await restartApp(phone, `/companies/${other.id}`);

    expect(await screen.findByText('We build bottling lines.')).toBeOnTheScreen();
  });
});

describe('Network', () => {
  test('acceptance 3: an accepted request lists each company in the Connections of the other', async () => {
    const [companyA, companyB] = await createCompanies();
    await requestAs(companyA.admin, 'POST', '/links', { targetCompanyId: companyB.id });
    await renderApp({ user: companyB.admin, path: '/network?tab=requests' });

    await press('Accept');
    await screen.findByText('No requests to answer');
    await press('Connections', 'tab');

    expect(await screen.findByText(companyA.name)).toBeOnTheScreen();
    expect(await listConnectionNames(companyA.admin)).toEqual([companyB.name]);
  });

  test('acceptance 4: a request that crosses a pending one links at once, with no duplicate', async () => {
    const [companyA, companyB] = await createCompanies();
    await openProfile(companyB.admin, companyA);
    // The profile offers Accept once it knows of A's request, so that one arrives just ahead of B's.
    interceptRequests(async (request, sendRequest) => {
      if (request.method === 'POST' && request.url.endsWith('/links'))
        await createLink(companyA.id, companyB.id, { status: 'pending' });
      return sendRequest();
    });

    await press('Request link');
    await press('Send request');

    expect(await screen.findByText('Linked')).toBeOnTheScreen();
    expect(await listLinkStatuses(companyA)).toEqual(['accepted']);
  });

  test('declines a request after a confirmation', async () => {
    const [own, other] = await createCompanies();
    await createLink(other.id, own.id, { status: 'pending' });
    await renderApp({ user: own.admin, path: '/network?tab=requests' });

    await press('Decline');
    await press('Decline request');

    await screen.findByText('No requests to answer');
    expect(await listLinkStatuses(own)).toEqual(['declined']);
  });

  test('lists the requests from the cache after a restart in airplane mode', async () => {
    const [own, other] = await createCompanies();
    await createLink(other.id, own.id, { status: 'pending', note: 'We need two pumps.' });
    const { phone } = await renderApp({ user: own.admin, path: '/network?tab=requests' });
    await waitUntilStored('We need two pumps.');
    setAirplaneMode(phone, true);

    await restartApp(phone, '/network?tab=requests');

    expect(await screen.findByText('We need two pumps.')).toBeOnTheScreen();
  });

  test('searches the connections without regard to accents', async () => {
    const [own, other] = await createCompanies();
    await createLink(own.id, other.id);
    await createLink(own.id, (await createCompany({ name: 'Jäger Getriebe' })).id);
    await renderApp({ user: own.admin, path: '/network?tab=connections' });
    await screen.findByText(other.name);

    await fillIn('Search connections', 'jager');

    await waitForElementToBeRemoved(() => screen.queryByText(other.name));
    expect(screen.getByText('Jäger Getriebe')).toBeOnTheScreen();
  });
});

describe('introductions', () => {
  async function createParties() {
    const [requester, target] = await createCompanies();
    const introducer = await createCompany();
    await createLink(requester.id, introducer.id);
    await createLink(introducer.id, target.id);
    return { requester, introducer, target };
  }

  test('a member asks a shared connection from the profile', async () => {
    const { requester, introducer, target } = await createParties();
    await openProfile(await createMember(requester.id), target);

    await press('Ask for introduction');
    await fillIn('Your note', 'Could you put in a word?');
    await press('Send');

    expect(
      await screen.findByText(`Waiting for ${introducer.name} to introduce you.`),
    ).toBeOnTheScreen();
  });

  test('a company that was already asked is not offered again', async () => {
    const { requester, introducer, target } = await createParties();
    const otherIntroducer = await createCompany();
    await createLink(requester.id, otherIntroducer.id);
    await createLink(otherIntroducer.id, target.id);
    const body = { introducerCompanyId: introducer.id, targetCompanyId: target.id, note: 'Please' };
    await requestAs(requester.admin, 'POST', '/introductions', body);
    await openProfile(requester.admin, target);

    await press('Ask another company');

    expect(screen.getByRole('radio')).toHaveTextContent(otherIntroducer.name, { exact: false });
  });

  test("the introducer's words reach the target", async () => {
    const { requester, introducer, target } = await createParties();
    const body = { introducerCompanyId: introducer.id, targetCompanyId: target.id, note: 'Please' };
    await requestAs(requester.admin, 'POST', '/introductions', body);
    await renderApp({ user: introducer.admin, path: '/introductions' });

    await press('Introduce');
    await fillIn('Your words (optional)', 'Reliable people.');
    await press('Send introduction');

    await screen.findByText('No introductions to make');
    expect((await requestAs(target.admin, 'GET', '/links')).items).toMatchObject([
      { introducerNote: 'Reliable people.' },
    ]);
  });
});

describe('safety', () => {
  test('an admin blocks a company from its profile', async () => {
    const [own, other] = await createCompanies();
    await openProfile(own.admin, other);

    await press('Options for this company');
    await press(`Block ${other.name}`);
    await press('Block company');

    expect(await screen.findByText(`Your company has blocked ${other.name}.`)).toBeOnTheScreen();
  });

  test('a non-admin is not offered to block a company', async () => {
    const [own, other] = await createCompanies();
    await openProfile(await createMember(own.id), other);

    await press('Options for this company');

    await screen.findByText('Report company');
    expect(screen.queryByText(`Block ${other.name}`)).not.toBeOnTheScreen();
  });

  test('a user blocks a person from the profile', async () => {
    const [own, other] = await createCompanies();
    await openProfile(own.admin, other);

    await press(`Options for ${other.admin.displayName}`);
    await press(`Block ${other.admin.displayName}`);
    await press('Block person');

    expect(await screen.findByText('Blocked')).toBeOnTheScreen();
  });

  test('a report carries its reason', async () => {
    const [own, other] = await createCompanies();
    await openProfile(own.admin, other);

    await press('Options for this company');
    await press('Report company');
    await press('Pretending to be someone else', 'radio');
    await press('Send report');

    await screen.findByText('Report sent. Thank you.');
    expect(await runSql('SELECT reason FROM reports WHERE subject_id = $1', [other.id])).toEqual([
      { reason: 'impersonation' },
    ]);
  });

  test('an admin unblocks a company in the list', async () => {
    const [own, other] = await createCompanies();
    await requestAs(own.admin, 'PUT', `/blocks/${other.id}`);
    await renderApp({ user: own.admin, path: '/company-admin/blocked-companies' });

    await press(`Unblock ${other.name}`);

    expect(await screen.findByText('No blocked companies')).toBeOnTheScreen();
  });

  test('a user unblocks a person in the list', async () => {
    const [own, other] = await createCompanies();
    await requestAs(own.admin, 'PUT', `/user-blocks/${other.admin.userId}`);
    await renderApp({ user: own.admin, path: '/settings/blocked-people' });

    await press(`Unblock ${other.admin.displayName}`);

    expect(await screen.findByText('No blocked people')).toBeOnTheScreen();
  });
});
