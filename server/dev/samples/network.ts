import { createCompany, createLink } from '../factories.ts';
import {
  createResource,
  getEmptyInput,
  getOtherCompanyInput,
  type Sample,
  type Fixture,
} from './fixture.ts';

export const SAMPLE_POSITION = { lat: 52.520817, lng: 13.409419 };

const getDiscoveryInput: Sample = () => ({
  query: { radius: '5' },
  headers: { 'geo-position': `${SAMPLE_POSITION.lat};${SAMPLE_POSITION.lng}` },
});

const getOtherUserInput: Sample = ({ other }) => ({ params: { userId: other.admin.userId } });

const getIncomingRequestInput: Sample = async ({ context, own, other }) => ({
  params: { linkId: (await createLink(context, other.id, own.id, { status: 'pending' })).id },
});

const getLinkInput: Sample = async ({ context, own, other }) => ({
  params: { linkId: (await createLink(context, own.id, other.id)).id },
});

/** Links `own` and `other`, and returns a request for `introducer` to introduce a new company. */
async function createIntroductionBody(
  { context, own, other }: Fixture,
  introducer: Fixture['own'],
): Promise<object> {
  const target = await createCompany(context);
  await createLink(context, own.id, other.id);
  await createLink(context, introducer.id, target.id);
  return {
    introducerCompanyId: introducer.id,
    targetCompanyId: target.id,
    note: 'We supply shipyards.',
  };
}

async function createIntroduction(
  fixture: Fixture,
  requester: Fixture['own'],
  introducer: Fixture['own'],
): Promise<Record<string, string>> {
  const body = await createIntroductionBody(fixture, introducer);
  return {
    introductionId: await createResource(fixture, requester, 'requestIntroduction', { body }),
  };
}

export const networkSamples: Record<string, Sample> = {
  requestLink: ({ other }) => ({ body: { targetCompanyId: other.id, note: 'We met in hall 14.' } }),
  listLinkRequests: getEmptyInput,
  getLink: getLinkInput,
  acceptLink: getIncomingRequestInput,
  declineLink: getIncomingRequestInput,
  cancelLink: async ({ context, own, other }) => ({
    params: { linkId: (await createLink(context, own.id, other.id, { status: 'pending' })).id },
  }),
  unlinkCompany: getLinkInput,
  getNetworkCounts: getEmptyInput,
  listConnections: getEmptyInput,
  listConnectionsSharedWith: getOtherCompanyInput,
  listSharedConnections: getEmptyInput,
  listSuggestions: getEmptyInput,
  dismissSuggestion: getOtherCompanyInput,
  restoreSuggestion: getOtherCompanyInput,

  requestIntroduction: async (fixture) => ({
    body: await createIntroductionBody(fixture, fixture.other),
  }),
  listIntroductions: getEmptyInput,
  acceptIntroduction: async (fixture) => ({
    params: await createIntroduction(fixture, fixture.other, fixture.own),
    body: { note: 'A reliable supplier.' },
  }),
  declineIntroduction: async (fixture) => ({
    params: await createIntroduction(fixture, fixture.other, fixture.own),
  }),
  cancelIntroduction: async (fixture) => ({
    params: await createIntroduction(fixture, fixture.own, fixture.other),
  }),

  savePing: () => ({ body: SAMPLE_POSITION }),
  deletePing: getEmptyInput,
  listNearbyCompanies: getDiscoveryInput,
  listNearbyPeople: getDiscoveryInput,

  listCompanyBlocks: getEmptyInput,
  blockCompany: getOtherCompanyInput,
  unblockCompany: getOtherCompanyInput,
  listUserBlocks: getEmptyInput,
  blockUser: getOtherUserInput,
  unblockUser: getOtherUserInput,
  createReport: ({ other }) => ({
    body: { subjectType: 'company', subjectId: other.id, reason: 'spam', details: 'Daily offers.' },
  }),
};
