import { requestAs, type TestUser } from './testData';

interface TestArticle {
  id: string;
  title: string;
  version: number;
  publishedAt: string | null;
}

type Author = Pick<TestUser, 'token'>;

export function createDraft(admin: Author, values: object = {}): Promise<TestArticle> {
  const body = { title: 'Why pump seals fail', bodyMd: 'Most of them ran dry.', ...values };
  return requestAs(admin, 'POST', '/articles', body);
}

export async function publishArticle(admin: Author, values: object = {}): Promise<TestArticle> {
  const { id } = await createDraft(admin, values);
  return requestAs(admin, 'POST', `/articles/${id}/publish`);
}
