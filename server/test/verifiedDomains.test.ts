import { expect, test } from 'vitest';
import { createCompany, createMember, createUser } from '../dev/factories.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock, createClient, getAccount } = await startTestServer();

const getVerifiedDomain = async (member) =>
  (await getAccount(member)).membership.company.verifiedDomain;

async function promoteVerifiedMember({ id, admin }, email) {
  const member = await createMember(context, id, { email, emailVerifiedAt: clock.now() });
  await createClient(admin)
    .patch(`/memberships/${member.membershipId}`)
    .send({ role: 'admin' })
    .expect(200);
  return member;
}

test.each([
  ['ana@nordwell.example', true, 'nordwell.example'],
  ['ana@nordwell.example', false, null],
  ['ana@gmail.com', true, null],
  ['ana@fastmail.com', true, null],
])(
  'a company created by %s (verified: %s) has the badge %s',
  async (email, isVerified, expectedDomain) => {
    const user = await createUser(context, {
      email,
      emailVerifiedAt: isVerified ? clock.now() : null,
    });

    const response = await createClient(user).post('/companies').send({
      name: 'Nordwell Pumps',
      industry: 'manufacturing',
      sizeBand: '11-50',
      country: 'DE',
      city: 'Hamburg',
      description: '',
      offerings: [],
      needs: [],
    });

    expect(response.body.verifiedDomain).toBe(expectedDomain);
  },
);

test('promoting a verified member adds the badge', async () => {
  const company = await createCompany(context);

  await promoteVerifiedMember(company, 'jo@nordwell.example');

  expect(await getVerifiedDomain(company.admin)).toBe('nordwell.example');
});

test('a later admin with another domain does not replace the badge', async () => {
  const company = await createCompany(context);
  await promoteVerifiedMember(company, 'jo@nordwell.example');

  await promoteVerifiedMember(company, 'kim@agency.example');

  expect(await getVerifiedDomain(company.admin)).toBe('nordwell.example');
});

test.each([
  ['is demoted', (client, path) => client.patch(path).send({ role: 'member' })],
  ['is removed', (client, path) => client.delete(path)],
])('the badge is removed when its admin %s', async (_name, revokeRole) => {
  const company = await createCompany(context);
  const verifiedAdmin = await promoteVerifiedMember(company, 'jo@nordwell.example');

  await revokeRole(createClient(company.admin), `/memberships/${verifiedAdmin.membershipId}`);

  expect(await getVerifiedDomain(company.admin)).toBeNull();
});
