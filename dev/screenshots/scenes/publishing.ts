import { createDraft, publishArticle } from '../../articleTestData';
import { createCompany, requestAs, runSql } from '../../testData';
import type { Scene, SceneUser } from '../scene';

const FORMATTED_BODY = `Seals fail for **three reasons**, and only _one_ is wear. See [our guide](https://example.com/guide) or run \`seal-check\`.

## What to check

1. Dry running
   - Low tank level
   - A closed inlet valve
2. Misalignment

> We have not changed a seal in two years.

| Pump | Flow | Hours between failures |
| --- | --: | --: |
| NW 40 | 120 | 9,000 |
| NW 65 | 340 | 14,500 |

\`\`\`
flow = area × velocity
\`\`\`

![A chart on another site](https://example.com/chart.png)`;

async function createAdmin(): Promise<SceneUser> {
  return (await createCompany()).admin;
}

async function getOwnArticlePath(user: SceneUser): Promise<string> {
  const { items } = await requestAs<{ items: { article: { id: string } }[] }>(
    user,
    'GET',
    '/article-stats?sort=commentCount',
  );
  return `/articles/${items[0]?.article.id}`;
}

export const scenes: Scene[] = [
  { name: 'publishing-home', path: '/' },
  { name: 'publishing-home-empty', user: createAdmin, path: '/' },
  { name: 'publishing-article', path: getOwnArticlePath },
  {
    name: 'publishing-article-comments',
    path: async (user) => `${await getOwnArticlePath(user)}?section=comments`,
  },
  {
    name: 'publishing-article-formatting',
    user: createAdmin,
    path: async (user) =>
      `/articles/${(await publishArticle(user, { bodyMd: FORMATTED_BODY })).id}`,
  },
  {
    name: 'publishing-article-draft',
    user: createAdmin,
    path: async (user) => `/articles/${(await createDraft(user)).id}`,
  },
  {
    name: 'publishing-article-comment-menu',
    path: async (user) => `${await getOwnArticlePath(user)}?section=comments`,
    interact: (page) =>
      page.getByRole('button', { name: 'Options for this comment' }).first().click(),
  },
  { name: 'publishing-list', path: '/articles' },
  { name: 'publishing-list-empty', onlyOn: 'web', user: createAdmin, path: '/articles' },
  {
    name: 'publishing-list-delete',
    onlyOn: 'web',
    path: '/articles',
    interact: (page) =>
      page
        .getByRole('button', { name: /^Delete/ })
        .first()
        .click(),
  },
  {
    name: 'publishing-editor',
    onlyOn: 'web',
    path: async (user) => `${await getOwnArticlePath(user)}/edit`,
  },
  {
    name: 'publishing-editor-tooltip',
    onlyOn: 'web',
    path: '/articles/new',
    interact: (page) => page.getByRole('button', { name: 'Numbered list' }).hover(),
  },
  {
    name: 'publishing-editor-errors',
    onlyOn: 'web',
    path: '/articles/new',
    interact: (page) => page.getByRole('button', { name: 'Publish' }).click(),
  },
  {
    name: 'publishing-editor-conflict',
    onlyOn: 'web',
    user: createAdmin,
    path: async (user) =>
      `/articles/${(await publishArticle(user, { bodyMd: FORMATTED_BODY })).id}/edit`,
    async interact(page) {
      await page.getByRole('textbox', { name: 'Title' }).fill('Why pump seals fail early');
      const articleId = page.url().split('/').at(-2);
      await runSql('UPDATE articles SET version = version + 1 WHERE id = $1', [articleId]);
      await page.getByRole('button', { name: 'Save changes' }).click();
    },
  },
  {
    name: 'publishing-editor-narrow',
    onlyOn: 'web',
    prepare: (page) => page.setViewportSize({ width: 390, height: 844 }),
    path: '/articles/new',
    interact: (page) => page.getByRole('textbox', { name: 'Title' }).fill('Why pump seals fail'),
  },
  {
    name: 'publishing-list-narrow',
    onlyOn: 'web',
    prepare: (page) => page.setViewportSize({ width: 390, height: 844 }),
    path: '/articles',
  },
  { name: 'publishing-stats', onlyOn: 'web', path: '/statistics' },
  {
    name: 'publishing-stats-tooltip',
    onlyOn: 'web',
    path: '/statistics?days=90',
    interact: (page) => page.getByRole('img', { name: /views on/ }).press('ArrowLeft'),
  },
  { name: 'publishing-stats-empty', onlyOn: 'web', user: createAdmin, path: '/statistics' },
  { name: 'publishing-viewers', onlyOn: 'web', path: '/profile-viewers' },
  { name: 'publishing-viewers-empty', onlyOn: 'web', user: createAdmin, path: '/profile-viewers' },
];
