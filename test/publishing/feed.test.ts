import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { formatAge } from '@/lib/dates';
import { publishArticle } from '../../dev/articleTestData';
import { createCompany, createLink, requestAs } from '../../dev/testData';
import { press, renderApp, restartApp, setAirplaneMode, waitUntilStored } from '../support/app';
import { interceptRequests } from '../support/connection';

// Each render of a card formats its article's time once.
jest.mock('@/lib/dates', () => {
  const dates = jest.requireActual('@/lib/dates');
  return { ...dates, formatAge: jest.fn(dates.formatAge) };
});

/** A like as it appears in the persisted query cache. */
const STORED_LIKE = '\\"isLiked\\":true';

async function createLinkedAdmins() {
  const [author, reader] = [await createCompany(), await createCompany()];
  await createLink(author.id, reader.id);
  return { author: author.admin, reader: reader.admin };
}

/** Defers requests to `pathSuffix` until the returned function is called with their handler. */
function deferRequests(pathSuffix) {
  let release;
  const handler = new Promise((resolve) => (release = resolve));
  interceptRequests(async (request, sendRequest) =>
    request.url.endsWith(pathSuffix) ? (await handler)(sendRequest) : sendRequest(),
  );
  return release;
}

const findButton = (name) => screen.findByRole('button', { name });
const getStoredLikeCount = async (user, { id }) =>
  (await requestAs(user, 'GET', `/articles/${id}`)).likeCount;

test('an empty feed leads to the Network tab', async () => {
  const { admin } = await createCompany();
  const { getPathname } = await renderApp({ user: admin });
  await screen.findByText('Link with companies to see their updates');

  await press('Find companies', 'link');

  await waitFor(() => expect(getPathname()).toBe('/network'));
});

test('pulling to refresh shows a newly published article', async () => {
  const { author, reader } = await createLinkedAdmins();
  await renderApp({ user: reader });
  await screen.findByText('Link with companies to see their updates');
  const { title } = await publishArticle(author);

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const { author, reader } = await createLinkedAdmins();
  await publishArticle(author, { title: 'The oldest article' });
  for (let index = 0; index < 20; index++) await publishArticle(author);

  // The test viewport is taller than one page, so its end is reached without scrolling.
  await renderApp({ user: reader });

  expect(await screen.findByText('The oldest article')).toBeOnTheScreen();
});

test('a like shows before the response and rolls back on failure', async () => {
  const { author, reader } = await createLinkedAdmins();
  await publishArticle(author);
  await renderApp({ user: reader });
  const releaseLikes = deferRequests('/like');

  await press('Like, 0 likes');
  await findButton('Unlike, 1 like');
  releaseLikes(() => new Response('', { status: 503 }));

  expect(await findButton('Like, 0 likes')).toBeOnTheScreen();
});

test('a like and an unlike in quick succession reach the server in order', async () => {
  const { author, reader } = await createLinkedAdmins();
  const article = await publishArticle(author);
  await renderApp({ user: reader });
  const releaseLikes = deferRequests('/like');
  const responses = [];

  await press('Like, 0 likes');
  await press('Unlike, 1 like');
  releaseLikes(async (sendRequest) => {
    const response = await sendRequest();
    responses.push(response);
    return response;
  });

  await waitFor(() => expect(responses).toHaveLength(2));
  expect(await getStoredLikeCount(reader, article)).toBe(0);
});

test('a like during a slow refresh does not cancel the refresh', async () => {
  const { author, reader } = await createLinkedAdmins();
  await publishArticle(author);
  await renderApp({ user: reader });
  await findButton('Like, 0 likes');
  await publishArticle(author, { title: 'The newer article' });
  const releaseFeed = deferRequests('/feed');
  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await press('Like, 0 likes');
  await waitUntilStored(STORED_LIKE);
  releaseFeed((sendRequest) => sendRequest());

  expect(await screen.findByText('The newer article')).toBeOnTheScreen();
});

test('liking one article re-renders no other row', async () => {
  const { author, reader } = await createLinkedAdmins();
  await publishArticle(author, { title: 'The other article' });
  const likedArticle = await publishArticle(author, { title: 'The liked article' });
  await renderApp({ user: reader });
  const [likeButton] = await screen.findAllByRole('button', { name: 'Like, 0 likes' });
  formatAge.mockClear();

  await fireEventAsync.press(likeButton);
  await waitUntilStored(STORED_LIKE);

  expect(new Set(formatAge.mock.calls.flat())).toEqual(new Set([likedArticle.publishedAt]));
});

test('acceptance 12: in airplane mode the cached feed shows and a like is refused', async () => {
  const { author, reader } = await createLinkedAdmins();
  const { title } = await publishArticle(author);
  const { phone } = await renderApp({ user: reader });
  await waitUntilStored(title);
  setAirplaneMode(phone, true);
  await restartApp(phone);
  await screen.findByText(title);
  await screen.findByText('Offline');

  await press('Like, 0 likes');

  await screen.findByText('You’re offline. Try again when you’re connected.');
  expect(await findButton('Retry')).toBeOnTheScreen();
  expect(await findButton('Like, 0 likes')).toBeOnTheScreen();
});

test('Retry sends a like that was refused offline', async () => {
  const { author, reader } = await createLinkedAdmins();
  const article = await publishArticle(author);
  const { phone } = await renderApp({ user: reader });
  await screen.findByText(article.title);
  setAirplaneMode(phone, true);
  await press('Like, 0 likes');
  await findButton('Retry');
  setAirplaneMode(phone, false);

  await press('Retry');

  await waitFor(async () => expect(await getStoredLikeCount(reader, article)).toBe(1));
  expect(await findButton('Unlike, 1 like')).toBeOnTheScreen();
});

test.each(['/articles', '/articles/new', '/statistics', '/profile-viewers'])(
  '%s reads "Available on web" on a phone',
  async (path) => {
    const { admin } = await createCompany();

    await renderApp({ user: admin, path });

    expect(await screen.findByText('Available on web')).toBeOnTheScreen();
  },
);
