import { runSql } from '../dev/testData';
import {
  createCompanyPair,
  insertMessages,
  listStoredTexts,
  sendMessageAs,
} from '../dev/testMessages';
import { pressByKeyboard } from './support/keyboard';
import { expect, test } from './support/test';

const getComposer = (page) => page.getByRole('textbox', { name: 'Message' });
const getBubble = (page, text) => page.getByText(text, { exact: true });
const getDeliveryMarks = (page, name) => page.getByRole('img', { name, exact: true });

async function sendText(page, text) {
  await getComposer(page).fill(text);
  await getComposer(page).press('Enter');
}

test('two users talk live', async ({ openAs }) => {
  const { ana, ben, threadPath } = await createCompanyPair();
  const anaPage = await openAs(ana, threadPath);
  const benPage = await openAs(ben, '/messages');
  await expect(benPage.getByText('No conversations yet')).toBeVisible();

  await sendText(anaPage, 'Do you stock <b>seals</b>?');
  await benPage.getByRole('link', { name: /Nordwell.*1 unread/ }).click();
  await expect(getBubble(benPage, 'Do you stock <b>seals</b>?')).toBeVisible();
  await sendText(benPage, 'Yes, in all sizes.');

  await expect(getBubble(anaPage, 'Yes, in all sizes.')).toBeVisible();
});

test.describe('two tabs', () => {
  /** Opens the thread in two tabs whose sockets stay connecting, and queues a message in each. */
  async function queueInTwoTabs(openAs) {
    const { ana, conversationId, threadPath } = await createCompanyPair();
    const context = (await openAs(ana, 'about:blank')).context();
    let allowSockets;
    const socketsAllowed = new Promise((resolve) => (allowSockets = resolve));
    await context.routeWebSocket(/socket\.io/, async (socket) => {
      await socketsAllowed;
      socket.connectToServer();
    });
    const tabs = [await context.newPage(), await context.newPage()];
    for (const tab of tabs) {
      await tab.goto(threadPath);
      await expect(tab.getByText('Start the conversation')).toBeVisible();
    }
    await sendText(tabs[0], 'First tab');
    await expect(getDeliveryMarks(tabs[1], 'Queued')).toHaveCount(1);
    // The tabs share the draft too.
    await expect(getComposer(tabs[1])).toHaveValue('');
    await sendText(tabs[1], 'Second tab');
    await expect(getDeliveryMarks(tabs[0], 'Queued')).toHaveCount(2);
    return { tabs, conversationId, allowSockets };
  }

  test('a message queued in each tab is delivered once', async ({ openAs }) => {
    const { tabs, conversationId, allowSockets } = await queueInTwoTabs(openAs);

    allowSockets();

    for (const tab of tabs) await expect(getDeliveryMarks(tab, 'Sent')).toHaveCount(2);
    expect(await listStoredTexts(conversationId)).toEqual(['First tab', 'Second tab']);
  });

  test('a message queued in a closed tab is delivered by the other', async ({ openAs }) => {
    const { tabs, conversationId, allowSockets } = await queueInTwoTabs(openAs);

    await tabs[0].close();
    allowSockets();

    await expect(getDeliveryMarks(tabs[1], 'Sent')).toHaveCount(2);
    expect(await listStoredTexts(conversationId)).toEqual(['First tab', 'Second tab']);
  });
});

test('a thread is opened and a meeting is proposed by keyboard alone', async ({ openAs }) => {
  const { ana, ben, benCompanyName } = await createCompanyPair();
  await sendMessageAs(ben, ana, { text: 'When can we meet?' });
  const page = await openAs(ana, '/messages');

  await pressByKeyboard(page.getByRole('link', { name: benCompanyName }));
  await pressByKeyboard(page.getByRole('button', { name: 'Propose meeting' }));
  await pressByKeyboard(page.getByRole('radio', { name: 'Later' }));
  await pressByKeyboard(page.getByRole('button', { name: 'Next day' }));
  await pressByKeyboard(page.getByRole('radio', { name: 'Hour 09' }));
  await pressByKeyboard(page.getByRole('radio', { name: '09:30' }));
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await page.keyboard.type('Hall 3');
  await page.keyboard.press('Enter');

  await expect(page.getByText('09:30–10:00')).toBeVisible();
});

test('only a web address in a message is a link', async ({ openAs }) => {
  const { ana, ben, threadPath } = await createCompanyPair();
  await sendMessageAs(ben, ana, {
    text: 'See https://example.com/a?b=1, not javascript:alert(1).',
  });

  const page = await openAs(ana, threadPath);

  await expect(page.getByText(/^See /).getByRole('link')).toHaveAttribute(
    'href',
    'https://example.com/a?b=1',
  );
});

test('the list beside a thread switches to another thread', async ({ openAs }) => {
  const { ana, ben, threadPath } = await createCompanyPair();
  const other = await createCompanyPair();
  await sendMessageAs(ben, ana, { text: 'First thread' });
  await sendMessageAs(other.ben, ana, { text: 'Second thread' });
  const page = await openAs(ana, threadPath);

  await page.getByRole('button', { name: other.benCompanyName }).click();
  await expect(page).toHaveURL(new RegExp(`/messages/[^?]*${other.ben.companyId}[^?]*$`));
  await page.reload();

  await expect(getBubble(page, 'Second thread')).toBeVisible();
});

test('a long thread opens at its end and scrolls back to its first message', async ({ openAs }) => {
  const { ana, ben, conversationId, threadPath } = await createCompanyPair();
  await sendMessageAs(ben, ana, { text: 'The first message' });
  await insertMessages(ben, conversationId, 119);
  const page = await openAs(ana, threadPath);
  await expect(getBubble(page, 'Message 120')).toBeInViewport();
  await getBubble(page, 'Message 120').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getBubble(page, 'The first message')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('10:00 in Berlin on the day that the clocks change is 05:00 in New York', async ({
  openAs,
}) => {
  const { ana, ben, conversationId, threadPath } = await createCompanyPair();
  const berlinPage = await openAs(ana, threadPath, { timezoneId: 'Europe/Berlin' });
  const newYorkPage = await openAs(ben, threadPath, { timezoneId: 'America/New_York' });
  await berlinPage.clock.setFixedTime('2027-10-30T12:00:00+02:00');

  await berlinPage.getByRole('button', { name: 'Propose meeting' }).click();
  await berlinPage.getByRole('radio', { name: 'Later' }).click();
  await berlinPage.getByRole('button', { name: 'Next day' }).click();
  await berlinPage.getByRole('radio', { name: 'Hour 10' }).click();
  await berlinPage.getByRole('textbox', { name: 'Place' }).fill('Hall 3');
  await berlinPage.getByRole('button', { name: 'Send proposal' }).click();

  await expect(newYorkPage.getByText('05:00–05:30')).toBeVisible();
  await expect(newYorkPage.getByText('10:00 in Berlin')).toBeVisible();
  expect(
    await runSql('SELECT meeting_at FROM messages WHERE conversation_id = $1', [conversationId]),
  ).toEqual([{ meeting_at: '2027-10-31T09:00:00.000Z' }]);
});
