import { expect, test } from 'vitest';
import { createArticle, createCompanies, createCompany, createLink } from '../dev/factories.ts';
import { startTestServer } from './support/testServer.ts';

const { context, createClient } = await startTestServer();

const getNextSteps = async ({ admin }) => (await createClient(admin).get('/next-steps')).body;

test('the profile steps follow the fields that are filled in', async () => {
  const company = await createCompany(context, { offerings: ['Pumps'] });

  expect(await getNextSteps(company)).toMatchObject({
    hasLogo: false,
    hasDescription: false,
    hasTags: true,
  });
});

test.each([
  ['pending', false],
  ['unlinked', true],
])('a link that is %s gives hasLinked %s', async (status, hasLinked) => {
  const [own, other] = await createCompanies(context, 2);
  await createLink(context, other.id, own.id, { status });

  expect(await getNextSteps(own)).toMatchObject({ hasLinked });
});

test.each([
  ['draft', false],
  ['deleted', true],
])('an article with the status %s gives hasPublished %s', async (status, hasPublished) => {
  const company = await createCompany(context);
  await createArticle(context, company.admin, { status });

  expect(await getNextSteps(company)).toMatchObject({ hasPublished });
});
