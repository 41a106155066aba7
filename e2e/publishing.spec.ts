import { publishArticle } from '../dev/articleTestData';
import { createCompany, createLink, createMember, requestAs, runSql } from '../dev/testData';
import { focusByKeyboard, pressByKeyboard } from './support/keyboard';
import { expect, test } from './support/test';

const waitForPost = (page, pathSuffix) =>
  page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith(pathSuffix),
  );

async function openArticle(openAs, bodyMd) {
  const { admin } = await createCompany();
  const { id } = await publishArticle(admin, { bodyMd });
  return (await openAs(admin, `/articles/${id}`)).getByRole('article');
}

test("acceptance 9: a published article reaches a linked company's feed and counts its view and like", async ({
  openAs,
}) => {
  const [companyA, companyB] = [await createCompany(), await createCompany()];
  await createLink(companyA.id, companyB.id);
  const authorPage = await openAs(companyA.admin);
  await authorPage.getByRole('link', { name: 'New article' }).click();
  await authorPage.getByRole('textbox', { name: 'Title' }).fill('Five lessons from the fair');
  await authorPage.getByRole('textbox', { name: 'Body' }).fill('Bring samples.');
  await authorPage.getByRole('button', { name: 'Publish' }).click();
  await expect(authorPage.getByText(/^Published\./)).toBeVisible();

  const readerPage = await openAs(await createMember(companyB.id));
  const viewResponse = waitForPost(readerPage, '/views');
  await readerPage.getByRole('link', { name: /Five lessons from the fair/ }).click();
  await viewResponse;
  const likeResponse = readerPage.waitForResponse(
    (response) => response.request().method() === 'PUT',
  );
  await readerPage.getByRole('button', { name: 'Like, 0 likes' }).click();
  await likeResponse;
  await authorPage.getByRole('link', { name: 'Article Stats' }).click();

  const row = authorPage.getByRole('row').filter({ hasText: 'Five lessons from the fair' });
  await expect(row.getByRole('cell')).toHaveText([/Five lessons/, /\d/, '1', '1', '0']);
});

test('acceptance 10: two views of a profile within one hour list the viewer once', async ({
  openAs,
}) => {
  const [companyA, companyB] = [await createCompany(), await createCompany()];
  const viewerPage = await openAs(await createMember(companyB.id));
  for (let index = 0; index < 2; index++) {
    await Promise.all([
      waitForPost(viewerPage, '/views'),
      viewerPage.goto(`/companies/${companyA.id}`),
    ]);
  }

  const page = await openAs(companyA.admin, '/profile-viewers');

  await expect(page.getByText(companyB.name)).toHaveCount(1);
  await expect(page.getByText('1 view', { exact: true })).toBeVisible();
});

test('a shorter period excludes an older profile view', async ({ openAs }) => {
  const [viewed, viewer] = [await createCompany(), await createCompany()];
  await requestAs(viewer.admin, 'POST', `/companies/${viewed.id}/views`);
  await runSql(
    "UPDATE profile_views SET viewed_at = viewed_at - interval '8 days' WHERE viewed_company_id = $1",
    [viewed.id],
  );
  const page = await openAs(viewed.admin, '/profile-viewers');
  await expect(page.getByText(viewer.name)).toBeVisible();

  await page.getByRole('radio', { name: '7 days' }).click();

  await expect(page.getByText('No views yet')).toBeVisible();
});

test('the selected period survives a reload', async ({ openAs }) => {
  const page = await openAs((await createCompany()).admin, '/profile-viewers');
  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(page).toHaveURL(/days=90/);

  await page.reload();

  await expect(page.getByRole('radio', { name: '90 days' })).toBeChecked();
});

test('Article Stats counts a new view on the next visit', async ({ openAs }) => {
  const [{ admin }, reader] = [await createCompany(), await createCompany()];
  const { id, title } = await publishArticle(admin);
  const page = await openAs(admin, '/statistics');
  await page.getByRole('link', { name: title }).click();
  await expect(page.getByRole('heading', { name: 'Comments' })).toBeVisible();
  await requestAs(reader.admin, 'POST', `/articles/${id}/views`);

  await page.goBack();

  await expect(page.getByRole('group', { name: 'Total views: 1' })).toBeVisible();
});

test('a profile viewer can be saved as a lead', async ({ openAs }) => {
  const [viewed, viewer] = [await createCompany(), await createCompany()];
  await requestAs(viewer.admin, 'POST', `/companies/${viewed.id}/views`);
  const page = await openAs(viewed.admin, '/profile-viewers');

  await page.getByRole('button', { name: `Save as lead: ${viewer.name}` }).click();

  await expect(page.getByRole('link', { name: `Open lead: ${viewer.name}` })).toBeVisible();
});

test('a column heading sorts the statistics, also by keyboard', async ({ openAs }) => {
  const { admin } = await createCompany();
  const { id } = await publishArticle(admin, { title: 'Older and liked' });
  await publishArticle(admin, { title: 'Newer article' });
  await requestAs(admin, 'PUT', `/articles/${id}/like`);
  const page = await openAs(admin, '/statistics');

  await pressByKeyboard(page.getByRole('button', { name: 'Likes' }));

  await expect(page.getByRole('table').getByRole('link')).toHaveText([
    'Older and liked',
    'Newer article',
  ]);
});

test('the arrow keys select a day of the chart', async ({ openAs }) => {
  const [{ admin }, reader] = [await createCompany(), await createCompany()];
  const { id } = await publishArticle(admin);
  await requestAs(reader.admin, 'POST', `/articles/${id}/views`);
  await runSql('UPDATE article_views SET day = day - 1 WHERE article_id = $1', [id]);
  const page = await openAs(admin, '/statistics');
  await focusByKeyboard(page.getByRole('img', { name: /1 view on/ }));

  await page.keyboard.press('ArrowLeft');

  await expect(page.getByText(/^1 view on/)).toBeVisible();
});

test("a card's comment count opens a long article at its comments", async ({ openAs }) => {
  const { admin } = await createCompany();
  const { id } = await publishArticle(admin, { bodyMd: 'A paragraph.\n\n'.repeat(80) });
  await requestAs(admin, 'POST', `/articles/${id}/comments`, { body: 'Very useful.' });
  const page = await openAs(admin);

  await page.getByRole('link', { name: '1 comment' }).click();

  await expect(page.getByText('Very useful.')).toBeInViewport();
});

test('Comment on a card without comments focuses the comment field', async ({ openAs }) => {
  const { admin } = await createCompany();
  await publishArticle(admin);
  const page = await openAs(admin);

  await page.getByRole('link', { name: 'Comment', exact: true }).click();

  await expect(page.getByRole('textbox', { name: 'Your comment' })).toBeFocused();
});

test('an article can be opened and commented on with the keyboard alone', async ({ openAs }) => {
  const { admin } = await createCompany();
  const { title } = await publishArticle(admin);
  const page = await openAs(admin);
  await pressByKeyboard(page.getByRole('link', { name: title }));
  await focusByKeyboard(page.getByRole('textbox', { name: 'Your comment' }));
  await page.keyboard.type('Very useful.');

  await pressByKeyboard(page.getByRole('button', { name: 'Post comment' }));

  await expect(page.getByRole('heading', { name: '1 comment' })).toBeVisible();
});

test('an article that is deleted while it is read can no longer be edited', async ({ openAs }) => {
  const { admin } = await createCompany();
  const { id } = await publishArticle(admin);
  const page = await openAs(admin, `/articles/${id}`);
  await expect(page.getByRole('link', { name: 'Edit' })).toBeVisible();

  await requestAs(admin, 'DELETE', `/articles/${id}`);

  await expect(page.getByText('Not available')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Edit' })).toBeHidden();
});

test.describe('Markdown', () => {
  test('HTML stays text', async ({ openAs }) => {
    const html = '<script>document.body.remove()</script> <b>bold</b>';

    const article = await openArticle(openAs, html);

    await expect(article.getByText(html)).toBeVisible();
  });

  test('only https, http and mailto addresses become links', async ({ openAs }) => {
    const urls = [
      'HTTPS://a.example',
      'mailto:a@a.example',
      'javascript:void(0)',
      'tel:1',
      '/menu',
    ];

    const article = await openArticle(openAs, urls.map((url) => `[Open ${url}](${url})`).join(' '));

    await expect(article.getByRole('link', { name: /^Open/ })).toHaveText([
      'Open HTTPS://a.example',
      'Open mailto:a@a.example',
    ]);
  });

  test('a plain address becomes a link', async ({ openAs }) => {
    const article = await openArticle(openAs, 'See notes.md at https://a.example/fair.');

    await expect(article.getByRole('link', { name: /notes|fair/ })).toHaveText([
      'https://a.example/fair',
    ]);
  });

  test('a remote image shows its description and is not loaded', async ({ openAs }) => {
    const article = await openArticle(openAs, '![Price chart](https://a.example/chart.png)');

    await expect(article.getByText('Price chart')).toBeVisible();
    await expect(article.locator('img')).toHaveCount(0);
  });
});

test('the scripts of Home do not contain the Markdown parser', async ({ openAs }) => {
  const { admin } = await createCompany();
  const { title } = await publishArticle(admin);
  const page = await openAs(admin);
  await expect(page.getByText(title)).toBeVisible();

  const scripts = await page.evaluate(() =>
    Promise.all(
      performance
        .getEntriesByType('resource')
        .filter(({ name }) => name.endsWith('.js'))
        .map(async ({ name }) => (await fetch(name)).text()),
    ),
  );

  // An option name of markdown-it, which minification keeps.
  expect(scripts.some((script) => script.includes('typographer'))).toBe(false);
  expect(scripts.some((script) => script.includes('see their updates'))).toBe(true);
});
