import { eq } from 'drizzle-orm';
import { invitations } from '../../src/db/tables/memberships.ts';
import { generateToken, hashToken } from '../../src/lib/secrets.ts';
import { createMember } from '../factories.ts';
import { createPng } from '../sampleImage.ts';
import {
  createResource,
  getEmptyInput,
  getOtherCompanyInput,
  type Sample,
  type Scene,
} from './scene.ts';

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

function createInvitation(scene: Scene): Promise<string> {
  const email = `${scene.own.id}@example.com`;
  return createResource(scene, scene.own, 'createInvitation', { body: { email } });
}

/** Addresses an invitation to the caller and gives it a token, as the email job does. */
const getInvitationTokenInput: Sample = async (scene) => {
  const token = generateToken();
  await scene.context.database
    .update(invitations)
    .set({ tokenHash: hashToken(token), email: scene.caller.email })
    .where(eq(invitations.id, await createInvitation(scene)));
  return { body: { token } };
};

async function createMembershipParams(
  { context, own }: Scene,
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
  getImage: async (scene) => ({
    params: {
      imageId: await createResource(scene, scene.own, 'uploadImage', {
        file: await createPng(96, 96),
      }),
    },
    query: { width: '96' },
  }),

  requestToJoin: getOtherCompanyInput,
  listMemberships: getEmptyInput,
  approveJoinRequest: async (scene) => ({ params: await createMembershipParams(scene, 'pending') }),
  updateMembership: async (scene) => ({
    params: await createMembershipParams(scene, 'active'),
    body: { role: 'admin', isDecisionMaker: true },
  }),
  endMembership: async (scene) => ({ params: await createMembershipParams(scene, 'active') }),

  createInvitation: ({ own }) => ({ body: { email: `${own.id}@example.com` } }),
  listInvitations: getEmptyInput,
  revokeInvitation: async (scene) => ({ params: { invitationId: await createInvitation(scene) } }),
  previewInvitation: getInvitationTokenInput,
  acceptInvitation: getInvitationTokenInput,
};
