import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { publishArticle } from '../../dev/articleTestData';
import { createCompany, requestAs, runSql } from '../../dev/testData';
import {
  fillIn,
  press,
  renderApp,
  restartApp,
  setAirplaneMode,
  waitUntilStored,
} from '../support/app';
import { interceptRequests } from '../support/connection';

async function createArticleWithReader(values = {}) {
  const [{ admin: author }, { admin: reader }] = [await createCompany(), await createCompany()];
  const article = await publishArticle(author, values);
  return { author, reader, article, path: `/articles/${article.id}` };
}

const addComment = (user, path) =>
  requestAs(user, 'POST', `${path}/comments`, { body: 'Very useful.' });

test('opening an article counts a view', async () => {
  const { author, reader, path } = await createArticleWithReader();

  await renderApp({ user: reader, path });

  await waitFor(async () =>
    expect((await requestAs(author, 'GET', '/article-stats')).totals.viewCount).toBe(1),
  );
});

test('an opened article stays readable after a restart in airplane mode', async () => {
  const { reader, path } = await createArticleWithReader({ bodyMd: '## What to check' });
  const { phone } = await renderApp({ user: reader, path });
  await waitUntilStored('## What to check');
  setAirplaneMode(phone, true);

  await restartApp(phone, path);

  expect(await screen.findByText('What to check')).toBeOnTheScreen();
});

test('a deleted article is reported as not available', async () => {
  const { author, reader, path } = await createArticleWithReader();
  await requestAs(author, 'DELETE', path);

  await renderApp({ user: reader, path });

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

test('a numbered list inside a bulleted one keeps its numbers', async () => {
  const { reader, path } = await createArticleWithReader({
    bodyMd: '- Steps\n  1. Stop\n  2. Drain',
  });

  await renderApp({ user: reader, path });

  expect(await screen.findByText('2.')).toBeOnTheScreen();
});

describe('comments', () => {
  test('a posted comment is listed and leaves the field empty', async () => {
    const { reader, path } = await createArticleWithReader();
    await renderApp({ user: reader, path });

    await fillIn('Your comment', 'Do you ship to Norway?');
    await press('Post comment');

    await screen.findByText('1 comment');
    expect(await screen.findByText('Do you ship to Norway?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('');
  });

  test('pulling to refresh updates their count', async () => {
    const { author, reader, path } = await createArticleWithReader();
    await renderApp({ user: reader, path });
    await screen.findByText(/No comments yet/);
    await addComment(author, path);

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('1 comment')).toBeOnTheScreen();
  });

  test('an over-long comment names the limit and cannot be posted', async () => {
    const { reader, path } = await createArticleWithReader();
    await renderApp({ user: reader, path });

    await fillIn('Your comment', 'a'.repeat(1001));

    await screen.findByText('Use at most 1,000 characters.');
    expect(screen.getByRole('button', { name: 'Post comment' })).toBeDisabled();
  });

  test('a retry after a lost response adds no second comment', async () => {
    const { reader, path } = await createArticleWithReader();
    await renderApp({ user: reader, path });
    await fillIn('Your comment', 'Do you ship to Norway?');
    interceptRequests(async (request, sendRequest) => {
      const response = await sendRequest();
      if (request.method !== 'POST' || !request.url.endsWith('/comments')) return response;
      interceptRequests(null);
      throw new TypeError('Network request failed');
    });
    await press('Post comment');

    await press('Retry');

    await waitFor(() => expect(screen.getByLabelText('Your comment')).toHaveDisplayValue(''));
    expect((await requestAs(reader, 'GET', `${path}/comments`)).items).toHaveLength(1);
  });

  test('an unsent comment survives a restart', async () => {
    const { reader, path } = await createArticleWithReader();
    const { phone } = await renderApp({ user: reader, path });
    await fillIn('Your comment', 'Half a thought');
    await waitUntilStored('Half a thought');

    await restartApp(phone, path);

    expect(await screen.findByLabelText('Your comment')).toHaveDisplayValue('Half a thought');
  });

  test('a user deletes their own comment', async () => {
    const { reader, path } = await createArticleWithReader();
    await addComment(reader, path);
    await renderApp({ user: reader, path });

    await press('Options for this comment');
    await press('Delete comment');
    await press('Delete');

    expect(await screen.findByText(/No comments yet/)).toBeOnTheScreen();
  });

  test("a deleted account's comment shows Deleted user", async () => {
    const { author, reader, path } = await createArticleWithReader();
    await addComment(reader, path);
    await runSql('DELETE FROM users WHERE id = $1', [reader.userId]);

    await renderApp({ user: author, path });

    expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
  });
});
