import { publishArticle } from '../dev/articleTestData';
import { createCompany } from '../dev/testData';
import { clickButton, getField, openNewArticle } from './support/articleEditor';
import { focusByKeyboard, pressByKeyboard } from './support/keyboard';
import { expect, test } from './support/test';

const getPreview = (page) => page.getByRole('region', { name: 'Preview' });

const LONG_BODY = `First paragraph.\n\n${'A paragraph.\n\n'.repeat(80)}Last paragraph.`;

async function uploadFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

test('a saved draft is listed under Drafts', async ({ openAs }) => {
  const { page } = await openNewArticle(openAs);

  await clickButton(page, 'Save draft');
  await expect(page).toHaveURL(/\/edit$/);
  await page.getByRole('link', { name: 'Articles', exact: true }).click();
  await page.getByRole('tab', { name: 'Drafts' }).click();

  await expect(page.getByRole('link', { name: /^Five lessons from the fair/ })).toBeVisible();
});

test('the selected tab of the list survives a reload', async ({ openAs }) => {
  const page = await openAs((await createCompany()).admin, '/articles');
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await expect(page).toHaveURL(/status=draft/);

  await page.reload();

  await expect(page.getByText('No drafts')).toBeVisible();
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

test('Undo reverts a format from the toolbar', async ({ openAs }) => {
  const { page } = await openNewArticle(openAs, 'Samples');
  await clickButton(page, 'Heading');
  await expect(getField(page, 'Body')).toHaveValue('## Samples');

  await page.keyboard.press('ControlOrMeta+z');

  await expect(getField(page, 'Body')).toHaveValue('Samples');
});

test('a toolbar button shows its name on hover', async ({ openAs }) => {
  const { page } = await openNewArticle(openAs);

  await page.getByRole('button', { name: 'Quote' }).hover();

  await expect(page.getByRole('toolbar').getByText('Quote')).toBeVisible();
});

test('an article can be written and published with the keyboard alone', async ({ openAs }) => {
  const { admin } = await createCompany();
  const page = await openAs(admin, '/articles');
  await pressByKeyboard(page.getByRole('link', { name: 'New article' }));
  await expect(getField(page, 'Title')).toBeFocused();
  await page.keyboard.type('Five lessons from the fair');
  await focusByKeyboard(getField(page, 'Body'));
  await page.keyboard.type('Bring samples.');

  await pressByKeyboard(page.getByRole('button', { name: 'Publish' }));

  await expect(page.getByText(/^Published\./)).toBeVisible();
});

test('the preview follows the text', async ({ openAs }) => {
  const { page } = await openNewArticle(openAs, '## What to bring');

  await expect(getPreview(page).getByRole('heading', { name: 'What to bring' })).toBeVisible();
});

test('the preview shows the end of a long article while it is typed', async ({ openAs }) => {
  const { page } = await openNewArticle(openAs, LONG_BODY);

  await page.keyboard.type('\n\nOne more.');

  await expect(getPreview(page).getByText('One more.')).toBeInViewport();
});

test('the preview scrolls with the body', async ({ openAs }) => {
  const { page } = await openNewArticle(openAs, LONG_BODY);
  await expect(getPreview(page).getByText('Last paragraph.')).toBeInViewport();
  await getField(page, 'Body').hover();

  await page.mouse.wheel(0, -10_000);

  await expect(getPreview(page).getByText('First paragraph.')).toBeInViewport();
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
