import {
  createResource,
  getEmptyInput,
  getOtherCompanyInput,
  type Sample,
  type Scene,
} from './scene.ts';

const articleFields = {
  title: 'Our new pump line',
  bodyMd: '## Output\n\nIt has **doubled** since March.',
};
const commentFields = { body: 'Congratulations on the launch.' };

async function createDraft(scene: Scene, company: Scene['own']): Promise<Record<string, string>> {
  return {
    articleId: await createResource(scene, company, 'createArticle', { body: articleFields }),
  };
}

async function createPublishedArticle(
  scene: Scene,
  company: Scene['own'],
): Promise<Record<string, string>> {
  const params = await createDraft(scene, company);
  await createResource(scene, company, 'publishArticle', { params });
  return params;
}

const getDraftInput: Sample = async (scene) => ({ params: await createDraft(scene, scene.own) });

const getOtherArticleInput: Sample = async (scene) => ({
  params: await createPublishedArticle(scene, scene.other),
});

export const articleSamples: Record<string, Sample> = {
  listFeed: getEmptyInput,
  listCompanyArticles: ({ own }) => ({ params: { companyId: own.id } }),
  listOwnArticles: getEmptyInput,
  createArticle: () => ({ body: articleFields }),
  getArticle: getOtherArticleInput,
  updateArticle: async (scene) => ({
    ...(await getDraftInput(scene)),
    body: { ...articleFields, version: 1 },
  }),
  deleteArticle: getDraftInput,
  publishArticle: getDraftInput,
  recordArticleView: getOtherArticleInput,
  likeArticle: getOtherArticleInput,
  unlikeArticle: getOtherArticleInput,

  listComments: getOtherArticleInput,
  createComment: async (scene) => ({ ...(await getOtherArticleInput(scene)), body: commentFields }),
  async deleteComment(scene) {
    const input = { params: await createPublishedArticle(scene, scene.own), body: commentFields };
    return {
      params: { commentId: await createResource(scene, scene.other, 'createComment', input) },
    };
  },

  listArticleStats: getEmptyInput,
  listDailyViews: getEmptyInput,
  recordProfileView: getOtherCompanyInput,
  listProfileViewers: () => ({ query: { days: '90' } }),
};
