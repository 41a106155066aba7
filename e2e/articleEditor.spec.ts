import { createDraft, publishArticle } from '../dev/articleTestData';
import { createCompany, createMember, requestAs, runSql } from '../dev/testData';
import { submitSignIn } from './support/signIn';
import { expect, test } from './support/test';

const getField = (page, name) => page.getByRole('textbox', { name });
const getPreview = (page) => page.getByRole('region', { name: 'Preview' });
const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const loadArticle = (user, { id }) => requestAs(user, 'GET', `/articles/${id}`);

async function openNewArticle(openAs, bodyMd = 'Bring samples.') {
  const { admin } = await createCompany();
  const page = await openAs(admin, '/articles/new');
  await getField(page, 'Title').fill('Five lessons from the fair');
  await getField(page, 'Body').fill(bodyMd);
  return { admin, page };
}

async function uploadFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Presses `key` until `locator` has the focus. */
async function moveFocusTo(locator, key) {
  await locator.waitFor();
  while (!(await locator.evaluate((element) => element === document.activeElement)))
    await locator.page().keyboard.press(key);
}

/** Edits a draft in the browser while a colleague saves it, then tries to save. */
async function createConflict(openAs) {
  const { admin } = await createCompany();
  const colleague = await createMember(admin.companyId, { role: 'admin' });
  const draft = await createDraft(admin);
  const page = await openAs(admin, `/articles/${draft.id}/edit`);
  await getField(page, 'Body').fill('My text');
  await requestAs(colleague, 'PATCH', `/articles/${draft.id}`, { bodyMd: 'Their text' });
  await clickButton(page, 'Save draft');
  await expect(page.getByText(/Not saved, because another admin/)).toBeVisible();
  return { admin, draft, page };
}

test('a saved draft is listed under Drafts', async ({ openAs }) => {
  const { page } = await openNewArticle(openAs);

  await clickButton(page, 'Save draft');
  await expect(page).toHaveURL(/\/edit$/);
  await page.getByRole('link', { name: 'Articles', exact: true }).click();
  await page.getByRole('tab', { name: 'Drafts' }).click();

  await expect(page.getByRole('link', { name: /^Five lessons from the fair/ })).toBeVisible();
});

test('the toolbar formats the selection and typing continues inside it', async ({ openAs }) => {
  const { page } = await openNewArticle(openAs, 'Bring it');
  await page.keyboard.press('Shift+ArrowLeft');
  await page.keyboard.press('Shift+ArrowLeft');

  await clickButton(page, 'Bold');
  await page.keyboard.type('samples');

  await expect(getField(page, 'Body')).toHaveValue('Bring **samples**');
});

test('Ctrl+B makes the selection bold', async ({ openAs }) => {
  const { page } = await openNewArticle(openAs, 'Samples');
  await page.keyboard.press('ControlOrMeta+a');

  await page.keyboard.press('Control+b');

  await expect(getField(page, 'Body')).toHaveValue('**Samples**');
});

test('a toolbar button shows its name on hover', async ({ openAs }) => {
  const { page } = await openNewArticle(openAs);

  await page.getByRole('button', { name: 'Quote' }).hover();

  await expect(page.getByRole('toolbar').getByText('Quote')).toBeVisible();
});

test('an article can be written and published with the keyboard alone', async ({ openAs }) => {
  const { admin } = await createCompany();
  const page = await openAs(admin, '/articles');
  await moveFocusTo(page.getByRole('link', { name: 'New article' }), 'Tab');
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Title')).toBeFocused();
  await page.keyboard.type('Five lessons from the fair');
  await moveFocusTo(getField(page, 'Body'), 'Tab');
  await page.keyboard.type('Bring samples.');
  await moveFocusTo(page.getByRole('button', { name: 'Publish' }), 'Shift+Tab');

  await page.keyboard.press('Enter');

  await expect(page.getByText(/^Published\./)).toBeVisible();
});

test('the preview follows the text', async ({ openAs }) => {
  const { page } = await openNewArticle(openAs, '## What to bring');

  await expect(getPreview(page).getByRole('heading', { name: 'What to bring' })).toBeVisible();
});

test('an uploaded cover and body image are published', async ({ openAs }) => {
  const { page } = await openNewArticle(openAs);
  await uploadFile(page, 'Upload cover', 'assets/icon.png');
  await uploadFile(page, 'Image', 'assets/icon.png');
  await expect(getPreview(page).locator('img')).toHaveCount(2);

  await clickButton(page, 'Publish');

  await expect(page.getByRole('heading', { name: 'Comments' })).toBeVisible();
  await expect(page.getByRole('article').locator('img[src*="/images/"]')).toHaveCount(2);
});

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
    const { items } = await requestAs(admin, 'GET', '/articles');
    expect(items).toMatchObject([{ excerpt: 'Bring more samples.' }]);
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
  const { admin } = await createCompany();
  const draft = await createDraft(admin);
  const page = await openAs(admin, `/articles/${draft.id}/edit`);
  await getField(page, 'Body').fill('My text');
  // The server commits the editor's text, and the editor gets no response.
  await requestAs(admin, 'PATCH', `/articles/${draft.id}`, { bodyMd: 'My text' });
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

    await clickButton(page, 'Load their version');

    await expect(getField(page, 'Body')).toHaveValue('Their text');
  });

  test('can replace the other version', async ({ openAs }) => {
    const { admin, draft, page } = await createConflict(openAs);

    await clickButton(page, 'Replace it with mine');

    await expect(page.getByText('Draft saved.')).toBeVisible();
    expect((await loadArticle(admin, draft)).bodyMd).toBe('My text');
  });
});

test.describe('bad input names its cause and keeps the text', () => {
  const oversizedTable = `${'|a'.repeat(200)}|\n${'|-'.repeat(200)}|\n${'|x|\n'.repeat(300)}`;
  const cases = [
    ['Title', 'a'.repeat(151), 'Use at most 150 characters.'],
    ['Body', 'a '.repeat(10_001), 'Use at most 20,000 characters.'],
    ['Body', oversizedTable, 'Tables can have at most 1,000 cells in all.'],
  ];
  for (const [fieldName, text, message] of cases) {
    test(message, async ({ openAs }) => {
      const { page } = await openNewArticle(openAs);
      await getField(page, fieldName).fill(text);

      await clickButton(page, 'Publish');

      await expect(page.getByText(message)).toBeVisible();
      await expect(getField(page, fieldName)).toHaveValue(text);
    });
  }

  test('an unsupported cover', async ({ openAs }) => {
    const { page } = await openNewArticle(openAs);
    const file = { name: 'cover.png', mimeType: 'image/png', buffer: Buffer.from('plain text') };

    await uploadFile(page, 'Upload cover', file);

    await expect(page.getByText(/Choose a JPEG, PNG or WebP image/)).toBeVisible();
    await expect(getField(page, 'Body')).toHaveValue('Bring samples.');
  });
});

test('a deleted article leaves the list', async ({ openAs }) => {
  const { admin } = await createCompany();
  const { title } = await publishArticle(admin);
  const page = await openAs(admin, '/articles');

  await clickButton(page, `Delete ${title}`);
  await clickButton(page, 'Delete article');

  await expect(page.getByText('Nothing published yet')).toBeVisible();
});
