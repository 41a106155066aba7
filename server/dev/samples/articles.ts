import {
  createResource,
  getEmptyInput,
  getOtherCompanyInput,
  type Sample,
  type Fixture,
} from './fixture.ts';

const articleFields = {
  title: 'Our new pump line',
  bodyMd: '## Output\n\nIt has **doubled** since March.',
};
const commentFields = { body: 'Congratulations on the launch.' };

async function createDraft(
  fixture: Fixture,
  company: Fixture['own'],
): Promise<Record<string, string>> {
  return {
    articleId: await createResource(fixture, company, 'createArticle', { body: articleFields }),
  };
}

async function createPublishedArticle(
  fixture: Fixture,
  company: Fixture['own'],
): Promise<Record<string, string>> {
  const params = await createDraft(fixture, company);
  await createResource(fixture, company, 'publishArticle', { params });
  return params;
}

const getDraftInput: Sample = async (fixture) => ({
  params: await createDraft(fixture, fixture.own),
});

const getOtherArticleInput: Sample = async (fixture) => ({
  params: await createPublishedArticle(fixture, fixture.other),
});

export const articleSamples: Record<string, Sample> = {
  listFeed: getEmptyInput,
  listCompanyArticles: ({ own }) => ({ params: { companyId: own.id } }),
  listOwnArticles: getEmptyInput,
  createArticle: () => ({ body: articleFields }),
  getArticle: getOtherArticleInput,
  updateArticle: async (fixture) => ({
    ...(await getDraftInput(fixture)),
    body: { ...articleFields, version: 1 },
  }),
  deleteArticle: getDraftInput,
  publishArticle: getDraftInput,
  recordArticleView: getOtherArticleInput,
  likeArticle: getOtherArticleInput,
  unlikeArticle: getOtherArticleInput,

  listComments: getOtherArticleInput,
  createComment: async (fixture) => ({
    ...(await getOtherArticleInput(fixture)),
    body: commentFields,
  }),
  async deleteComment(fixture) {
    const input = {
      params: await createPublishedArticle(fixture, fixture.own),
      body: commentFields,
    };
    return {
      params: { commentId: await createResource(fixture, fixture.other, 'createComment', input) },
    };
  },

  listArticleStats: getEmptyInput,
  listDailyViews: getEmptyInput,
  recordProfileView: getOtherCompanyInput,
  listProfileViewers: () => ({ query: { days: '90' } }),
};
