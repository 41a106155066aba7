import { screen, waitFor } from '@testing-library/react-native';
import * as messageBubbleModule from '@/screens/messages/MessageBubble';
import { createLink, createMember, requestAs } from '../../dev/testData';
import { createCompanyPair, sendMessageAs } from '../../dev/testMessages';
import { fillIn, press, renderApp, setAirplaneMode, waitUntilStored } from '../support/app';
import { openThread, sendText } from './support';

afterEach(() => jest.restoreAllMocks());

test('acceptance 7: a new member sees the full thread after the member who wrote has left', async () => {
  const { ana, ben, benCompanyName } = await createCompanyPair();
  await createLink(ana.companyId, ben.companyId);
  const formerMember = await createMember(ana.companyId, { displayName: 'Lea Winter' });
  await sendMessageAs(formerMember, ben, { text: 'Can you deliver in May?' });
  await sendMessageAs(ben, formerMember, { text: 'Yes, in week 19.' });
  await requestAs(formerMember, 'DELETE', `/memberships/${formerMember.membershipId}`);
  await renderApp({ user: await createMember(ana.companyId), path: '/messages' });

  await press(new RegExp(benCompanyName), 'link');

  expect(await screen.findByText('Can you deliver in May?')).toBeOnTheScreen();
  expect(screen.getByText('Yes, in week 19.')).toBeOnTheScreen();
  expect(screen.getByText('Lea Winter')).toBeOnTheScreen();
});

test('a new message appears in the list as unread', async () => {
  const { ana, ben } = await createCompanyPair();
  await renderApp({ user: ana, path: '/messages' });
  await screen.findByText('No conversations yet');

  await sendMessageAs(ben, ana, { text: 'Are you at the fair?' });

  expect(await screen.findByText('Ben: Are you at the fair?')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 unread')).toBeOnTheScreen();
});

test('opening a thread clears the badge', async () => {
  const { ana, ben, benCompanyName } = await createCompanyPair();
  await sendMessageAs(ben, ana, { text: 'Hello' });
  await renderApp({ user: ana, path: '/messages' });
  await screen.findByLabelText('Messages, 1 new');

  await press(new RegExp(benCompanyName), 'link');
  await screen.findByText('Hello');
  await press('Back');

  expect(await screen.findByLabelText('Messages')).toBeOnTheScreen();
});

test('an unread thread that was only listed is readable offline', async () => {
  const { ana, ben, benCompanyName } = await createCompanyPair();
  await sendMessageAs(ben, ana, { text: 'We are at stand B12.' });
  await sendMessageAs(ben, ana, { text: 'Come at two.' });
  const { phone } = await renderApp({ user: ana, path: '/messages' });
  await waitUntilStored('We are at stand B12.');
  setAirplaneMode(phone, true);

  await press(new RegExp(benCompanyName), 'link');

  expect(await screen.findByText('We are at stand B12.')).toBeOnTheScreen();
});

test('a first message is addressed to the person in the link', async () => {
  const { ana, ben, threadPath } = await createCompanyPair();
  await renderApp({ user: ana, path: `${threadPath}?recipient=${ben.userId}` });
  await screen.findByLabelText('Remove recipient Ben Okafor');

  await sendText('Do you have five minutes?');

  await screen.findByLabelText('Sent');
  expect(screen.getByText('For Ben Okafor')).toBeOnTheScreen();
});

test("blocking the sender hides that person's messages", async () => {
  await openThread();

  await press('Options for this message');
  await press('Block Ben Okafor');
  await press('Block person');

  await screen.findByText('Message from a person you blocked');
  expect(screen.queryByText('Hello')).not.toBeOnTheScreen();
});

test('typing renders no message row', async () => {
  await openThread();
  await screen.findByLabelText('Address to a person');
  const bubbleSpy = jest.spyOn(messageBubbleModule, 'MessageBubble');

  await fillIn('Message', 'Good');
  await fillIn('Message', 'Good morning');
  const renderCountWhileTyping = bubbleSpy.mock.calls.length;
  await press('Send');

  expect(renderCountWhileTyping).toBe(0);
  await waitFor(() => expect(bubbleSpy).toHaveBeenCalled());
});

test('a message over the limit is kept and cannot be sent', async () => {
  await openThread();

  await fillIn('Message', 'a'.repeat(4001));

  expect(screen.getByText('Use at most 4,000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
