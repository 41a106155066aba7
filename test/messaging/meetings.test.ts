import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';
import { startOfToday } from 'date-fns/startOfToday';
import { requestAs } from '../../dev/testData';
import { createCompanyPair, sendMessageAs } from '../../dev/testMessages';
import {
  fillIn,
  press,
  renderApp,
  restartApp,
  setAirplaneMode,
  waitUntilStored,
} from '../support/app';
import { interceptRequests } from '../support/connection';
import { openThread } from './support';

const proposeAs = (sender, receiver) =>
  sendMessageAs(sender, receiver, { meetingAt: addHours(new Date(), 1), meetingPlace: 'Hall 3' });

test("a proposal shows the other company's answer live", async () => {
  const { ben } = await openThread();
  await press('Propose meeting');
  await press('Now', 'radio');
  await fillIn('Place', 'Stand B12');
  await press('Send proposal');
  await screen.findByLabelText('Sent');
  const { items } = await requestAs(ben, 'GET', '/meetings');

  await requestAs(ben, 'POST', `/meetings/${items[0].message.id}/accept`);

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

test('another time replaces the proposal and keeps its place', async () => {
  const { ana, ben } = await openThread();
  await proposeAs(ben, ana);

  await press('Other time');
  await press('In 15 minutes', 'radio');
  await press('Send proposal');

  await screen.findByText('Rescheduled');
  expect(screen.getAllByText('Hall 3')).toHaveLength(2);
});

test('a later start is picked by day, hour and minute', async () => {
  const { ben } = await openThread();
  await press('Propose meeting');
  await press('Later', 'radio');
  await press(/^Day: /);
  await press('Tomorrow', 'radio');
  await press('Next day');
  await press('Hour 09', 'radio');
  await press('09:45', 'radio');
  await fillIn('Place', 'Stand B12');

  await press('Send proposal');

  await screen.findByLabelText('Sent');
  const { items } = await requestAs(ben, 'GET', '/meetings');
  const expectedStart = set(addDays(startOfToday(), 2), { hours: 9, minutes: 45 });
  expect(items[0].message.meetingAt).toBe(expectedStart.toISOString());
});

/** Submits a proposal for 00:00 today. */
async function submitPastProposal() {
  await openThread();
  await press('Propose meeting');
  await press('Later', 'radio');
  await press('Next day');
  await press('Hour 00', 'radio');
  await press(/^Day: /);
  await press('Today', 'radio');
  await fillIn('Place', 'Stand B12');
  await press('Send proposal');
}

test('a time that has passed is reported beside the picker', async () => {
  await submitPastProposal();

  expect(await screen.findByText('This time has passed.')).toBeOnTheScreen();
});

test('a quick choice replaces a time that has passed', async () => {
  await submitPastProposal();
  await screen.findByText('This time has passed.');

  await press('Now', 'radio');
  await press('Send proposal');

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
});

test('closing the proposal keeps the typed place', async () => {
  await openThread();
  await press('Propose meeting');
  await fillIn('Place', 'Stand B12');

  await press('Close');
  await press('Propose meeting');

  expect(screen.getByLabelText('Place')).toHaveDisplayValue('Stand B12');
});

test('another time for a proposal that was cancelled meanwhile can be sent as new', async () => {
  const { ana, ben, phone } = await openThread();
  const { id } = await proposeAs(ben, ana);
  await press('Other time');
  setAirplaneMode(phone, true);
  await press('Send proposal');
  await requestAs(ben, 'POST', `/meetings/${id}/cancel`);
  setAirplaneMode(phone, false);

  await press('Send as new');

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
});

test('Meetings warns of overlapping meetings', async () => {
  const { ana, ben } = await createCompanyPair();
  await proposeAs(ben, ana);
  await proposeAs(ana, ben);

  await renderApp({ user: ana, path: '/meetings' });

  expect(await screen.findAllByText('Overlaps another meeting')).toHaveLength(2);
});

test('an accepted meeting is shared as a calendar file', async () => {
  const { ana, ben } = await createCompanyPair();
  await proposeAs(ben, ana);
  const { phone } = await renderApp({ user: ana, path: '/meetings' });
  await press('Accept');

  await press('Add to calendar');

  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  expect(Buffer.from(phone.sharedFiles[0].content).toString()).toContain('STATUS:CONFIRMED');
});

test('Messages counts only the proposals that the company has to answer', async () => {
  const { ana, ben } = await createCompanyPair();
  await proposeAs(ben, ana);
  await proposeAs(ana, ben);

  await renderApp({ user: ana, path: '/messages' });

  expect(await screen.findByLabelText('Meetings, 1 new')).toBeOnTheScreen();
});

test('Meetings shows offline although only Messages has been opened', async () => {
  const { ana, ben } = await createCompanyPair();
  await proposeAs(ben, ana);
  const { phone } = await renderApp({ user: ana, path: '/messages' });
  await waitUntilStored('hasOverlap');
  setAirplaneMode(phone, true);

  await restartApp(phone, '/meetings');

  expect(await screen.findByText('Hall 3')).toBeOnTheScreen();
});

test('Meetings omits a meeting that has ended since it was loaded', async () => {
  const { ana, ben } = await createCompanyPair();
  await proposeAs(ben, ana);
  const page = await requestAs(ana, 'GET', '/meetings');
  page.items[0].message.meetingAt = addHours(new Date(), -1).toISOString();
  interceptRequests((request, sendRequest) =>
    new URL(request.url).pathname === '/meetings' ? Response.json(page) : sendRequest(),
  );

  await renderApp({ user: ana, path: '/meetings' });

  expect(await screen.findByText('No upcoming meetings')).toBeOnTheScreen();
});

test('a proposal is declined after a confirmation', async () => {
  const { ana, ben } = await openThread();
  await proposeAs(ben, ana);

  await press('Decline');
  await press('Decline meeting');

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});

test('the proposer cancels a meeting after a confirmation', async () => {
  const { ana, ben } = await openThread();
  await proposeAs(ana, ben);

  await press('Cancel');
  await press('Cancel meeting');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
