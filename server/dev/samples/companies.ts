import { randomUUID } from 'node:crypto';
import { invitations } from '../../src/db/tables/memberships.ts';
import { generateToken, hashToken } from '../../src/lib/secrets.ts';
import { addMilliseconds, DAY_MS } from '../../src/lib/time.ts';
import { createMember } from '../factories.ts';
import { createPng } from '../sampleImage.ts';
import {
  createResource,
  getEmptyInput,
  getOtherCompanyInput,
  type Sample,
  type Fixture,
} from './fixture.ts';

const companyFields = {
  name: 'Nordwell Pumps',
  industry: 'manufacturing',
  sizeBand: '11-50',
  country: 'DE',
  city: 'Hamburg',
  description: 'Pumps for shipyards.',
  offerings: ['marine pumps', 'pump repair'],
  needs: ['steel castings'],
};

/** Inserts an invitation to the caller. Through the API, only the email would hold its token. */
async function insertInvitation({
  context,
  own,
  caller,
}: Fixture): Promise<{ id: string; token: string }> {
  const sender = await createMember(context, own.id, { role: 'admin' });
  const [id, token, now] = [randomUUID(), generateToken(), context.clock.now()];
  await context.database.insert(invitations).values({
    id,
    companyId: own.id,
    senderMembershipId: sender.membershipId,
    email: caller.email,
    tokenHash: hashToken(token),
    createdAt: now,
    expiresAt: addMilliseconds(now, DAY_MS),
  });
  return { id, token };
}

const getInvitationTokenInput: Sample = async (fixture) => ({
  body: { token: (await insertInvitation(fixture)).token },
});

async function createMembershipParams(
  { context, own }: Fixture,
  status: 'pending' | 'active',
): Promise<Record<string, string>> {
  const { membershipId } = await createMember(context, own.id, { status });
  return { membershipId };
}

export const companySamples: Record<string, Sample> = {
  createCompany: () => ({ body: companyFields }),
  updateCompany: ({ own }) => ({ params: { companyId: own.id }, body: companyFields }),
  getCompanyProfile: getOtherCompanyInput,
  searchCompanies: () => ({ query: { query: 'nord' } }),
  listSameNameCompanies: () => ({ query: { name: 'Nordwell Pumps', country: 'DE' } }),
  listTagSuggestions: () => ({ query: { query: 'ste' } }),
  getNextSteps: getEmptyInput,

  uploadImage: async () => ({ file: await createPng() }),
  getImage: async (fixture) => ({
    params: {
      imageId: await createResource(fixture, fixture.own, 'uploadImage', {
        file: await createPng(96, 96),
      }),
    },
    query: { width: '96' },
  }),

  requestToJoin: getOtherCompanyInput,
  listCompanyMembers: getOtherCompanyInput,
  listMemberships: getEmptyInput,
  approveJoinRequest: async (fixture) => ({
    params: await createMembershipParams(fixture, 'pending'),
  }),
  updateMembership: async (fixture) => ({
    params: await createMembershipParams(fixture, 'active'),
    body: { role: 'admin', isDecisionMaker: true },
  }),
  endMembership: async (fixture) => ({ params: await createMembershipParams(fixture, 'active') }),

  createInvitation: ({ own }) => ({ body: { email: `${own.id}@example.com` } }),
  listInvitations: getEmptyInput,
  revokeInvitation: async (fixture) => ({
    params: { invitationId: (await insertInvitation(fixture)).id },
  }),
  previewInvitation: getInvitationTokenInput,
  acceptInvitation: getInvitationTokenInput,
};
