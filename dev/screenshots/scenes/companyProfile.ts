import { createCompany, createLink, createMember, requestAs } from '../../testData';
import { getProfilePath } from '../profilePath';
import type { Scene, SceneUser } from '../scene';

const LONG_NAME =
  'Norddeutsche Wasseraufbereitungs- und Hochdruckpumpentechnik Beteiligungs GmbH KG';

/** Creates a company with the longest allowed text, which asks `user`'s company for a link. */
async function createLongTextProfile(user: SceneUser): Promise<string> {
  const { membership } = await requestAs<{ membership: { companyId: string } }>(user, 'GET', '/me');
  const company = await createCompany({
    name: LONG_NAME,
    city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    verifiedDomain: 'wasseraufbereitung-hochdruckpumpentechnik.example',
    description: 'We design, build and service water treatment plants. '.repeat(37),
    offerings: ['Hochdruckpumpeninstandhaltungsvertraege', 'Filters'],
  });
  await createMember(company.id, {
    displayName: 'Maximiliane Wolfeschlegelsteinhausenbergerdorff',
    title: 'Senior vice president of strategic procurement and supplier development',
    isDecisionMaker: true,
  });
  const note = 'We met in hall 3 and would like to continue the conversation. '.repeat(4);
  await createLink(company.id, membership.companyId, { status: 'pending', note });
  return `/companies/${company.id}`;
}

async function createLargeTeamPath(): Promise<string> {
  const company = await createCompany({ name: 'Halden Steelworks' }, { isDecisionMaker: true });
  for (const firstName of ['Anna', 'Bruno', 'Carla', 'David'])
    for (const lastName of ['Berg', 'Costa', 'Novak', 'Weiss'])
      await createMember(company.id, { displayName: `${firstName} ${lastName}`, title: 'Buyer' });
  return `/companies/${company.id}`;
}

const linkedProfile = getProfilePath('Brauwerk Elbtal');

export const scenes: Scene[] = [
  { name: 'profile-unlinked', path: getProfilePath('Valvetta') },
  { name: 'profile-linked', path: linkedProfile },
  {
    name: 'profile-people',
    path: linkedProfile,
    interact: (page) =>
      page.getByRole('heading', { name: 'We offer' }).evaluate((node) => node.scrollIntoView()),
  },
  {
    name: 'profile-articles',
    path: getProfilePath('Nordwell Pumps'),
    interact: (page) =>
      page.getByRole('button', { name: 'Show more articles' }).scrollIntoViewIfNeeded(),
  },
  { name: 'profile-large-team', path: createLargeTeamPath },
  { name: 'profile-all-people', path: async () => `${await createLargeTeamPath()}/people` },
  { name: 'profile-incoming', path: getProfilePath('Müllerhoff Anlagenbau') },
  { name: 'profile-outgoing', path: getProfilePath('Thermavik') },
  { name: 'profile-cooldown', path: getProfilePath('Granvik Minerals') },
  { name: 'profile-blocked', path: getProfilePath('Dealrush Trading') },
  { name: 'profile-own', path: getProfilePath('Nordwell Pumps') },
  {
    name: 'profile-long-text',
    user: async () => (await createCompany()).admin,
    path: createLongTextProfile,
  },
];
