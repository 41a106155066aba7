import type { Page } from '@playwright/test';
import { getThreadHref } from '../../../src/lib/conversationId';
import { createCompany, requestAs, runSql, type TestMember } from '../../testData';
import { createCompanyPair, sendMessageAs } from '../../testMessages';
import type { Scene, SceneUser } from '../scene';

const HOUR_MS = 3_600_000;
const LONG_TEXT =
  'Internationale Hochdruckpumpen- und Dichtungstechnik Verwaltungsgesellschaft mbH';

async function createUserWithoutMessages(): Promise<SceneUser> {
  return (await createCompany()).admin;
}

/** Returns the path of the user's thread whose company name contains `name`. */
async function getThreadPath(user: SceneUser, name = ''): Promise<string> {
  const { items } = await requestAs<{ items: { id: string; company: { name: string } }[] }>(
    user,
    'GET',
    '/conversations',
  );
  return `/messages/${items.find(({ company }) => company.name.includes(name))?.id}`;
}

/** Creates a thread with a removed message, the longest names and overlapping proposals. */
async function createUserWithLongThread(): Promise<TestMember> {
  const { ana, ben } = await createCompanyPair();
  await runSql('UPDATE companies SET name = $1 WHERE id = $2', [LONG_TEXT, ben.companyId]);
  await runSql('UPDATE users SET title = $1 WHERE id = $2', [LONG_TEXT, ben.userId]);
  const meetingAt = new Date(Date.now() + 26 * HOUR_MS);
  await sendMessageAs(ana, ben, { meetingAt, meetingPlace: 'Hall 3' });
  const { id } = await sendMessageAs(ben, ana, { text: 'Buy followers' });
  await runSql('UPDATE messages SET removed_at = now() WHERE id = $1', [id]);
  await sendMessageAs(ben, ana, {
    text: `https://example.com/${'a'.repeat(60)}`,
    recipientUserId: ana.userId,
  });
  await sendMessageAs(ben, ana, {
    meetingAt,
    meetingPlace: LONG_TEXT,
    meetingTimeZone: 'America/New_York',
  });
  return ana;
}

async function sendRefusedMessage(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill('Could you send us a price list?');
  const conversationId = new URL(page.url()).pathname.replace('/messages/', '');
  await runSql(
    "UPDATE companies SET status = 'archived' WHERE id::text IN (SELECT unnest(string_to_array($1, '_'))) AND name = $2",
    [conversationId, LONG_TEXT],
  );
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
}

const getDemoThreadPath = (user: SceneUser): Promise<string> => getThreadPath(user, 'Brauwerk');

export const scenes: Scene[] = [
  { name: 'messaging-list', path: '/messages' },
  { name: 'messaging-list-empty', user: createUserWithoutMessages, path: '/messages' },
  { name: 'messaging-thread', path: getDemoThreadPath },
  {
    name: 'messaging-thread-empty',
    async path(user) {
      const { membership } = await requestAs<{ membership: { company: { id: string } } }>(
        user,
        'GET',
        '/me',
      );
      const { id, admin } = await createCompany({ name: 'Brandt Valves' });
      return getThreadHref(membership.company.id, id, admin.userId);
    },
  },
  { name: 'messaging-thread-long-text', user: createUserWithLongThread, path: getThreadPath },
  {
    name: 'messaging-thread-refused',
    user: createUserWithLongThread,
    path: getThreadPath,
    interact: sendRefusedMessage,
  },
  {
    name: 'messaging-recipients',
    path: getDemoThreadPath,
    interact: (page) => page.getByRole('button', { name: 'Address to a person' }).click(),
  },
  {
    name: 'messaging-proposal',
    path: getDemoThreadPath,
    interact: (page) => page.getByRole('button', { name: 'Propose meeting' }).click(),
  },
  {
    name: 'messaging-proposal-later',
    path: getDemoThreadPath,
    async interact(page) {
      await page.getByRole('button', { name: 'Propose meeting' }).click();
      await page.getByRole('radio', { name: 'Later' }).click();
    },
  },
  { name: 'messaging-meetings', path: '/meetings' },
  {
    name: 'messaging-meetings-cancel-sheet',
    path: '/meetings',
    interact: (page) => page.getByRole('button', { name: 'Cancel', exact: true }).first().click(),
  },
  { name: 'messaging-meetings-overlap', user: createUserWithLongThread, path: '/meetings' },
  { name: 'messaging-meetings-empty', user: createUserWithoutMessages, path: '/meetings' },
];
