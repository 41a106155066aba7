import { expect, test } from 'vitest';
import { createCompany } from '../dev/factories.ts';
import { createNotificationHelpers, notifyMeetingProposal } from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer();
const { context, createClient } = server;
const { listNotifications, countUnread, createLinkRequestNotification } =
  createNotificationHelpers(server);

const setPreference = (user, path, isEnabled) =>
  createClient(user).put(`/notification-preferences/${path}`).send({ isEnabled });

test('preferences are all enabled except the one that was turned off', async () => {
  const { admin } = await createCompany(context);

  await setPreference(admin, 'meetings/push', false).expect(204);

  const { body } = await createClient(admin).get('/notification-preferences');
  expect(body.preferences.filter(({ isEnabled }) => !isEnabled)).toEqual([
    { category: 'meetings', channel: 'push', isEnabled: false },
  ]);
});

test('preferences hide only the category that is turned off in the app', async () => {
  const { pair, admin } = await createLinkRequestNotification();
  await notifyMeetingProposal(context, pair);

  await setPreference(admin, 'links/in_app', false);

  expect(await listNotifications(admin)).toMatchObject([{ category: 'meetings' }]);
  expect(await countUnread(admin)).toBe(1);
});

test('a preference can be turned on again', async () => {
  const { admin } = await createLinkRequestNotification();
  await setPreference(admin, 'links/in_app', false);

  await setPreference(admin, 'links/in_app', true);

  expect(await countUnread(admin)).toBe(1);
});

test('comments have no email channel', async () => {
  const { admin } = await createCompany(context);

  expect((await setPreference(admin, 'comments/email', true)).status).toBe(404);
});
