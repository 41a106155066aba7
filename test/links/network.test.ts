import { screen, waitFor } from '@testing-library/react-native';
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
import { createCompanies, openProfile } from './support';

const waitUntilRemoved = (text) =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

const listConnectionNames = async (user) =>
  (await requestAs(user, 'GET', '/connections')).items.map(({ company }) => company.name);

const listLinkStatuses = async (company) => {
  const text = 'SELECT status FROM links WHERE $1 IN (requester_company_id, target_company_id)';
  return (await runSql(text, [company.id])).map(({ status }) => status);
};

describe('requests and connections', () => {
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

    await waitUntilRemoved(other.name);
    expect(screen.getByText('Jäger Getriebe')).toBeOnTheScreen();
  });

  test('names the company of a thread that is opened from the connections offline', async () => {
    const [own, other] = await createCompanies();
    await createLink(own.id, other.id);
    const { phone } = await renderApp({ user: own.admin, path: '/network?tab=connections' });
    await screen.findByText(other.name);
    setAirplaneMode(phone, true);

    await press(`Message ${other.name}`, 'link');

    expect(await screen.findByRole('heading', { name: other.name })).toBeOnTheScreen();
  });

  test('searches the stored connections offline', async () => {
    const [own, other] = await createCompanies();
    await createLink(own.id, other.id);
    await createLink(own.id, (await createCompany({ name: 'Jäger Getriebe' })).id);
    const { phone } = await renderApp({ user: own.admin, path: '/network?tab=connections' });
    await screen.findByText(other.name);
    setAirplaneMode(phone, true);

    await fillIn('Search connections', 'jager');

    await waitUntilRemoved(other.name);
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
