import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { usePresenceStore } from '@/store/presence';
import { publishArticle } from '../dev/articleTestData';
import {
  createCompany,
  createLink,
  createMember,
  createUniqueName,
  requestAs,
  runSql,
} from '../dev/testData';
import { createCompanyPair, listStoredTexts } from '../dev/testMessages';
import {
  fillIn,
  press,
  renderApp,
  restartApp,
  setAirplaneMode,
  submitSignIn,
  waitUntilStored,
} from './support/app';

const CONNECTIONS_PATH = '/network?tab=connections';

/** Creates a company that has one connection. */
async function createLinkedCompany() {
  const company = await createCompany();
  const partner = await createCompany({ name: createUniqueName('Partner') });
  await createLink(company.id, partner.id);
  return { ...company, partnerName: partner.name };
}

async function moveMember(member, company) {
  await requestAs(member, 'DELETE', `/memberships/${member.membershipId}`);
  const { id } = await requestAs(member, 'POST', `/companies/${company.id}/join-requests`);
  await requestAs(company.admin, 'POST', `/memberships/${id}/approve`);
}

function deleteSessions({ userId }) {
  return runSql('DELETE FROM sessions WHERE user_id = $1', [userId]);
}

async function signOut() {
  router.navigate('/settings');
  await press('Sign out');
  await press('Sign out');
  await screen.findByRole('heading', { name: 'Sign in' });
}

async function signInAndOpen(user, path) {
  await submitSignIn(user);
  await screen.findByRole('tab', { name: 'Home' });
  router.navigate(path);
}

test("a member who changed companies while the app was closed sees only the new one's feed", async () => {
  const formerCompany = await createCompany();
  const newCompany = await createCompany();
  await publishArticle(formerCompany.admin, { title: 'Former article' });
  await publishArticle(newCompany.admin, { title: 'New article' });
  const member = await createMember(formerCompany.id);
  const { phone } = await renderApp({ user: member });
  await waitUntilStored('Former article');
  await screen.unmountAsync();
  await moveMember(member, newCompany);

  await renderApp({ phone });

  await waitFor(() => expect(screen.getByText('New article')).toBeOnTheScreen());
  expect(screen.queryByText('Former article')).not.toBeOnTheScreen();
});

describe('after an expired sign-in', () => {
  test('another user sees only their own data', async () => {
    const firstCompany = await createLinkedCompany();
    const secondCompany = await createLinkedCompany();
    const { phone } = await renderApp({ user: firstCompany.admin, path: CONNECTIONS_PATH });
    await waitUntilStored(firstCompany.partnerName);
    await deleteSessions(firstCompany.admin);
    await restartApp(phone, CONNECTIONS_PATH);
    await screen.findByText(/Your sign-in has expired/);

    await submitSignIn(secondCompany.admin);

    await waitFor(() => expect(screen.getByText(secondCompany.partnerName)).toBeOnTheScreen());
    expect(screen.queryByText(firstCompany.partnerName)).not.toBeOnTheScreen();
  });

  test('the same user returns to their article while the queued message is sent', async () => {
    const { ana, ben, conversationId, threadPath } = await createCompanyPair();
    const article = await publishArticle(ben, { bodyMd: 'Check the flush plan first.' });
    const { phone, getPathname } = await renderApp({ user: ana, path: threadPath });
    await fillIn('Message', 'Still there?');
    setAirplaneMode(phone, true);
    await press('Send');
    router.navigate(`/articles/${article.id}`);
    await waitFor(() => expect(getPathname()).toBe(`/articles/${article.id}`));
    await deleteSessions(ana);
    setAirplaneMode(phone, false);
    await screen.findByText(/Your sign-in has expired/);

    await submitSignIn(ana);

    await screen.findByText('Check the flush plan first.');
    await waitFor(async () =>
      expect(await listStoredTexts(conversationId)).toEqual(['Still there?']),
    );
  });
});

describe('after sign-out', () => {
  test("a colleague does not see the first user's draft", async () => {
    const { ana, threadPath } = await createCompanyPair();
    const colleague = await createMember(ana.companyId);
    await renderApp({ user: ana, path: threadPath });
    await fillIn('Message', 'Private draft');
    await waitUntilStored('Private draft');
    await signOut();

    await signInAndOpen(colleague, threadPath);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  });

  test('"Visible nearby" is off at the next sign-in', async () => {
    const { admin } = await createCompany();
    await renderApp({ user: admin, path: '/discovery' });
    await fireEventAsync(await screen.findByLabelText('Visible nearby'), 'valueChange', true);
    await waitFor(() => expect(usePresenceStore.getState().isVisible).toBe(true));
    await signOut();

    await signInAndOpen(admin, '/discovery');

    await screen.findByLabelText('Visible nearby');
    expect(usePresenceStore.getState().isVisible).toBe(false);
  });
});
