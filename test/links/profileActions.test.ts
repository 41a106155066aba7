import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { publishArticle } from '../../dev/articleTestData';
import { createCompany, createLink, createMember, requestAs } from '../../dev/testData';
import { fillIn, press, restartApp, setAirplaneMode, waitUntilStored } from '../support/app';
import { createCompanies, openProfile } from './support';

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

test('pulling to refresh shows a newly published article', async () => {
  const [own, other] = await createCompanies();
  await publishArticle(other.admin, { title: 'The older article' });
  await openProfile(own.admin, other);
  await screen.findByText('The older article');
  await publishArticle(other.admin, { title: 'The newer article' });

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('The newer article')).toBeOnTheScreen();
});

describe('People', () => {
  /** Opens the profile of a company of `memberCount` people, of whom Zora Lind is listed last. */
  async function openProfileWithMembers(memberCount) {
    const own = await createCompany();
    const other = await createCompany({}, { displayName: 'Zora Lind', isDecisionMaker: false });
    for (let index = 1; index < memberCount; index++)
      await createMember(other.id, { displayName: `Member ${index}` });
    await openProfile(own.admin, other);
  }

  test('expands a small team in place', async () => {
    await openProfileWithMembers(6);

    await press('Show all 6 people');

    expect(screen.getByText('Zora Lind')).toBeOnTheScreen();
  });

  test('finds a person beyond the first hundred', async () => {
    await openProfileWithMembers(101);
    await press('Show all 101 people', 'link');

    await fillIn('Search people', 'zora');

    expect(await screen.findByText('Zora Lind')).toBeOnTheScreen();
  });
});
