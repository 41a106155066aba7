import { createDraft } from '../dev/articleTestData';
import { createCompany, createMember, requestAs, runSql } from '../dev/testData';
import { clickButton, getField, openNewArticle } from './support/articleEditor';
import { submitSignIn } from './support/signIn';
import { expect, test } from './support/test';

const loadArticle = (user, { id }) => requestAs(user, 'GET', `/articles/${id}`);
const listArticles = async (user) => (await requestAs(user, 'GET', '/articles')).items;
const saveBody = (user, { id, version }, bodyMd) =>
  requestAs(user, 'PATCH', `/articles/${id}`, { bodyMd, version });

/** Opens a saved draft in the editor. */
async function openDraft(openAs) {
  const { admin } = await createCompany();
  const draft = await createDraft(admin);
  const page = await openAs(admin, `/articles/${draft.id}/edit`);
  await expect(page.getByText('All changes saved')).toBeVisible();
  return { admin, draft, page };
}

/** Clicks Publish, which saves the text and then fails to publish it. */
async function failToPublish(page) {
  await page.route('**/publish', (route) => route.abort(), { times: 1 });
  const failedRequest = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/publish'),
  );
  await clickButton(page, 'Publish');
  await failedRequest;
}

/** Edits a draft in the browser while a colleague saves it, then tries to save. */
async function createConflict(openAs) {
  const { admin, draft, page } = await openDraft(openAs);
  await getField(page, 'Body').fill('My text');
  await saveBody(await createMember(admin.companyId, { role: 'admin' }), draft, 'Their text');
  await clickButton(page, 'Save draft');
  await expect(page.getByText(/^Not saved, because/)).toBeVisible();
  return { admin, draft, page };
}

test.describe('unsaved text', () => {
  test('survives a reload', async ({ openAs }) => {
    const { page } = await openNewArticle(openAs);

    await page.reload();

    await expect(getField(page, 'Body')).toHaveValue('Bring samples.');
  });

  test('survives a failed save, and Retry saves the latest text', async ({ openAs }) => {
    const { admin, page } = await openNewArticle(openAs);
    await page.route('**/articles/*', (route) => route.abort(), { times: 1 });
    await clickButton(page, 'Save draft');
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await getField(page, 'Body').fill('Bring more samples.');

    await clickButton(page, 'Retry');

    await expect(page.getByText('Draft saved.')).toBeVisible();
    expect(await listArticles(admin)).toMatchObject([{ excerpt: 'Bring more samples.' }]);
  });

  test('survives an expired sign-in', async ({ openAs }) => {
    const { admin, page } = await openNewArticle(openAs);
    await runSql('DELETE FROM sessions WHERE user_id = $1', [admin.userId]);
    await clickButton(page, 'Save draft');

    await submitSignIn(page, admin);

    await expect(getField(page, 'Body')).toHaveValue('Bring samples.');
  });
});

test('editing after a save whose response was lost is no conflict', async ({ openAs }) => {
  const { admin, draft, page } = await openDraft(openAs);
  await getField(page, 'Body').fill('My text');
  // The server commits the editor's text, and the editor gets no response.
  await saveBody(admin, draft, 'My text');
  await expect(page.getByText('All changes saved')).toBeVisible();
  await getField(page, 'Body').fill('My longer text');

  await clickButton(page, 'Save draft');

  await expect(page.getByText('Draft saved.')).toBeVisible();
});

test.describe('a conflicting save', () => {
  test('overwrites nothing and keeps the text', async ({ openAs }) => {
    const { admin, draft, page } = await createConflict(openAs);

    await expect(getField(page, 'Body')).toHaveValue('My text');
    expect((await loadArticle(admin, draft)).bodyMd).toBe('Their text');
  });

  test('can be dropped for the other version', async ({ openAs }) => {
    const { page } = await createConflict(openAs);

    await clickButton(page, 'Load the newer version');

    await expect(getField(page, 'Body')).toHaveValue('Their text');
  });

  test('can replace the other version', async ({ openAs }) => {
    const { admin, draft, page } = await createConflict(openAs);

    await clickButton(page, 'Replace it with mine');

    await expect(page.getByText('Draft saved.')).toBeVisible();
    expect((await loadArticle(admin, draft)).bodyMd).toBe('My text');
  });
});

test.describe('a new article whose Publish failed', () => {
  test('is published with the edits made between the attempts', async ({ openAs }) => {
    const { admin, page } = await openNewArticle(openAs);
    await failToPublish(page);
    await getField(page, 'Body').fill('Second text');
    await failToPublish(page);
    await getField(page, 'Body').fill('Third text');

    await clickButton(page, 'Publish');

    await expect(page.getByText(/^Published\./)).toBeVisible();
    expect(await listArticles(admin)).toMatchObject([
      { status: 'published', excerpt: 'Third text' },
    ]);
  });

  test('can replace a version that was saved elsewhere', async ({ openAs }) => {
    const { admin, page } = await openNewArticle(openAs);
    await failToPublish(page);
    const [{ id }] = await listArticles(admin);
    await saveBody(admin, { id, version: 1 }, 'Their text');
    await getField(page, 'Body').fill('My text');
    await clickButton(page, 'Publish');

    await clickButton(page, 'Replace it with mine');

    await expect(page.getByText('Draft saved.')).toBeVisible();
    expect(await listArticles(admin)).toMatchObject([{ id, excerpt: 'My text' }]);
  });

  test('is not overwritten by the article written after Discard', async ({ openAs }) => {
    const { admin, page } = await openNewArticle(openAs);
    await failToPublish(page);
    await clickButton(page, 'Discard');
    await getField(page, 'Title').fill('Another subject');

    await clickButton(page, 'Save draft');

    await expect(page.getByText('Draft saved.')).toBeVisible();
    expect(await listArticles(admin)).toHaveLength(2);
  });
});

test.describe('an article that is deleted while it is open', () => {
  test('can be saved as a new draft', async ({ openAs }) => {
    const { admin, draft, page } = await openDraft(openAs);
    await getField(page, 'Body').fill('My text');
    await requestAs(admin, 'DELETE', `/articles/${draft.id}`);
    await clickButton(page, 'Save draft');

    await clickButton(page, 'Save as new draft');

    await expect(page.getByText('All changes saved')).toBeVisible();
    expect(await listArticles(admin)).toMatchObject([{ excerpt: 'My text' }]);
  });

  test('is reported as not available when nothing is unsaved', async ({ openAs }) => {
    const { admin, draft, page } = await openDraft(openAs);

    await requestAs(admin, 'DELETE', `/articles/${draft.id}`);

    await expect(page.getByText('Not available')).toBeVisible();
  });
});
