import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createCompany, requestAs, runSql } from '../../dev/testData';
import { createPhone, press, renderApp, setAirplaneMode } from '../support/app';

async function createLinkRequest(company) {
  const requester = await createCompany();
  await requestAs(requester.admin, 'POST', '/links', { targetCompanyId: company.id });
  return requester;
}

async function renderWithPermission(permission, path) {
  const { admin } = await createCompany();
  const phone = createPhone();
  phone.push.permission = permission;
  return { admin, ...(await renderApp({ user: admin, path, phone })) };
}

const countUnread = async (user) =>
  (await requestAs(user, 'GET', '/notifications/unread-count')).unreadCount;

function waitUntilRegistered(phone) {
  return waitFor(async () =>
    expect(
      await runSql('SELECT platform FROM push_tokens WHERE token = $1', [phone.push.token]),
    ).toHaveLength(1),
  );
}

describe('list', () => {
  test('the bell counts a link request as it arrives', async () => {
    const company = await createCompany();
    await renderApp({ user: company.admin, path: '/menu' });
    await screen.findByRole('link', { name: 'Notifications' });

    await createLinkRequest(company);

    expect(await screen.findByRole('link', { name: 'Notifications, 1 new' })).toBeOnTheScreen();
  });

  test('a notification opens its subject and becomes read', async () => {
    const company = await createCompany();
    await createLinkRequest(company);
    const { getPathname } = await renderApp({ user: company.admin, path: '/notifications' });

    await press(/^Unread.*wants to link with you/, 'link');

    await waitFor(() => expect(getPathname()).toBe('/network'));
    await waitFor(async () => expect(await countUnread(company.admin)).toBe(0));
  });

  test('"Mark all as read" keeps the notifications listed', async () => {
    const company = await createCompany();
    const requester = await createLinkRequest(company);
    await renderApp({ user: company.admin, path: '/notifications' });

    await press('Mark all as read');

    expect(
      await screen.findByRole('link', { name: new RegExp(`^${requester.name} wants`) }),
    ).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  test('a switch saves its category for the selected channel', async () => {
    const { admin } = await renderWithPermission('askable', '/settings/notifications');
    await press('Email', 'radio');

    await fireEventAsync(await screen.findByLabelText('Meetings'), 'valueChange', false);

    await waitFor(async () =>
      expect(
        await runSql('SELECT category, channel FROM notification_opt_outs WHERE user_id = $1', [
          admin.userId,
        ]),
      ).toEqual([{ category: 'meetings', channel: 'email' }]),
    );
  });

  test('a switch returns to its value when the save fails', async () => {
    const { phone } = await renderWithPermission('askable', '/settings/notifications');
    await screen.findByLabelText('Meetings');
    setAirplaneMode(phone, true);

    await fireEventAsync(screen.getByLabelText('Meetings'), 'valueChange', false);

    await screen.findByText(/You’re offline/);
    const valueProp = Platform.select({ android: 'on', ios: 'value' });
    await waitFor(() => expect(screen.getByLabelText('Meetings')).toHaveProp(valueProp, true));
  });
});

describe('push', () => {
  test('the system prompt waits until the user accepts the offer', async () => {
    const { phone } = await renderWithPermission('askable', '/notifications');
    await screen.findByText('Don’t miss a reply');
    expect(phone.push.promptCount).toBe(0);

    await press('Turn on push');

    await waitUntilRegistered(phone);
  });

  test('"Not now" removes the offer', async () => {
    await renderWithPermission('askable', '/notifications');

    await press('Not now');

    expect(screen.queryByText('Don’t miss a reply')).not.toBeOnTheScreen();
  });

  test('a permitted phone registers its token at start', async () => {
    const { phone } = await renderWithPermission('granted', '/menu');

    await waitUntilRegistered(phone);
  });

  test("a blocked permission leads to the phone's settings", async () => {
    const { phone } = await renderWithPermission('blocked', '/settings/notifications');
    await press('Push', 'radio');

    await press('Open phone settings');

    expect(phone.push.settingsOpenCount).toBe(1);
  });

  test('a tapped push opens its screen', async () => {
    const { phone, getPathname } = await renderWithPermission('granted', '/menu');
    await waitUntilRegistered(phone);

    phone.push.tap({ path: '/network?tab=requests' });

    await waitFor(() => expect(getPathname()).toBe('/network'));
  });
});
