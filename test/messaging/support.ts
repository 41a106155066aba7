import { screen, waitFor } from '@testing-library/react-native';
import { getSocket } from '@/api/socket';
import { createCompanyPair, sendMessageAs } from '../../dev/testMessages';
import { fillIn, press, renderApp } from '../support/app';

/** Opens the thread as Ana, after Ben has sent "Hello". */
export async function openThread() {
  const pair = await createCompanyPair();
  await sendMessageAs(pair.ben, pair.ana, { text: 'Hello' });
  const { phone } = await renderApp({ user: pair.ana, path: pair.threadPath });
  await screen.findByText('Hello');
  await waitFor(() => expect(getSocket().connected).toBe(true));
  return { ...pair, phone };
}

export async function sendText(text) {
  await fillIn('Message', text);
  await press('Send');
}
