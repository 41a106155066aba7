import { screen, waitFor } from '@testing-library/react-native';
import { getConversationId } from '@/lib/conversationId';
import { createCompany, requestAs } from '../../dev/testData';
import { listStoredTexts, sendMessageAs } from '../../dev/testMessages';
import { fillIn, press, renderApp } from '../support/app';
import { createLocatedPhone, createNearbyCompany } from './support';

test('a user finds a company nearby, requests a link, writes, and sees the reply live', async () => {
  const phone = createLocatedPhone();
  const partner = await createNearbyCompany(phone);
  const { admin: user } = await createCompany();
  await renderApp({ user, phone });

  await press('Discovery', 'tab');
  await press(new RegExp(`^${partner.name}`), 'link');
  await press('Request link');
  await fillIn('Note (optional)', 'We are two stands apart.');
  await press('Send request');
  await screen.findByRole('button', { name: 'Cancel request' });

  await press('Message', 'link');
  await screen.findByRole('button', { name: 'Send' });
  await fillIn('Message', 'Coffee at two?');
  await press('Send');
  const conversationId = getConversationId(user.companyId, partner.id);
  await waitFor(async () =>
    expect(await listStoredTexts(conversationId)).toEqual(['Coffee at two?']),
  );

  const { items: requests } = await requestAs(partner.admin, 'GET', '/links?direction=incoming');
  expect(requests).toMatchObject([{ note: 'We are two stands apart.' }]);
  await requestAs(partner.admin, 'POST', `/links/${requests[0].id}/accept`);
  await sendMessageAs(partner.admin, user, { text: 'See you at our stand.' });

  expect(await screen.findByText('See you at our stand.')).toBeOnTheScreen();
});
