import { screen, waitFor } from '@testing-library/react-native';
import { createCompany, createMember, requestAs } from '../../dev/testData';
import {
  fillIn,
  press,
  renderApp,
  restartApp,
  setAirplaneMode,
  waitUntilStored,
} from '../support/app';
import { interceptRequests } from '../support/connection';
import { createLead } from './support';

async function openNewLead() {
  const company = await createCompany();
  const lead = await createLead(company.admin);
  const { phone } = await renderApp({ user: company.admin, path: `/leads/${lead.id}` });
  return { lead, phone };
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

test('a follow-up can be cleared', async () => {
  const { admin } = await createCompany();
  const lead = await createLead(admin);
  await requestAs(admin, 'PATCH', `/leads/${lead.id}`, {
    followUp: { date: '2040-05-02', utcOffsetMinutes: 0 },
  });
  await renderApp({ user: admin, path: `/leads/${lead.id}` });
  await press(/Follow-up/);

  await press('Clear follow-up');

  expect(await screen.findByText('Not set')).toBeOnTheScreen();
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
  await screen.findByText('You’re offline. Try again when you’re connected.');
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
