import { expect, test } from 'vitest';
import { createCompanies, createCompany, createLink, createMember } from '../dev/factories.ts';
import { introductions, links } from '../src/db/tables/links.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock, createClient } = await startTestServer();

const deleteOnlyMember = ({ admin }) =>
  createClient(admin).delete('/me').send({ password: admin.password }).expect(204);

test('archiving rejects the pending join requests', async () => {
  const company = await createCompany(context);
  const applicant = await createMember(context, company.id, { status: 'pending' });

  await deleteOnlyMember(company);

  const response = await createClient(applicant).get('/me');
  expect(response.body).toMatchObject({
    membership: null,
    endedMembership: { endReason: 'rejected' },
  });
});

test.each([
  ['pending', 'cancelled'],
  ['accepted', 'accepted'],
])('after archiving, a link that was %s is %s', async (status, expectedStatus) => {
  const company = await createCompany(context);
  const partner = await createCompany(context);
  await createLink(context, partner.id, company.id, { status });

  await deleteOnlyMember(company);

  expect(await context.database.select().from(links)).toMatchObject([{ status: expectedStatus }]);
});

test('archiving cancels the introductions that the company was asked for', async () => {
  const [requester, introducer, target] = await createCompanies(context, 3);
  await context.database.insert(introductions).values({
    requesterCompanyId: requester.id,
    introducerCompanyId: introducer.id,
    targetCompanyId: target.id,
    note: '',
    status: 'pending',
    createdAt: clock.now(),
  });

  await deleteOnlyMember(introducer);

  expect(await context.database.select().from(introductions)).toMatchObject([
    { status: 'cancelled' },
  ]);
});
