import type { Page } from '@playwright/test';
import { createCompany, createLink, createMember, requestAs, runSql } from '../../testData';
import type { Scene, SceneUser } from '../scene';

const LONG_NAME =
  'Norddeutsche Wasseraufbereitungs- und Hochdruckpumpentechnik Beteiligungs GmbH KG';

/** Matches the start of the name, which `--long-text` extends. */
function getProfilePath(companyName: string): () => Promise<string> {
  return async () => {
    const [company] = await runSql<{ id: string }>(
      'SELECT id FROM companies WHERE starts_with(name, $1)',
      [companyName],
    );
    return `/companies/${company?.id}`;
  };
}

function pressButtons(...names: string[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).first().click();
  };
}

async function createNewAdmin(): Promise<SceneUser> {
  return (await createCompany({ name: 'Halvorsen Marine', city: 'Bergen' })).admin;
}

async function createAdminWithBlockedPerson(): Promise<SceneUser> {
  const admin = await createNewAdmin();
  const { admin: blockedUser } = await createCompany({}, { displayName: 'Victor Salas' });
  await requestAs(admin, 'PUT', `/user-blocks/${blockedUser.userId}`);
  return admin;
}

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

const unlinkedProfile = getProfilePath('Valvetta');
const linkedProfile = getProfilePath('Brauwerk Elbtal');
const COMPANY_OPTIONS = 'Options for this company';

export const scenes: Scene[] = [
  { name: 'links-profile-unlinked', path: unlinkedProfile },
  { name: 'links-profile-linked', path: linkedProfile },
  {
    name: 'links-profile-people',
    path: linkedProfile,
    interact: (page) =>
      page.getByRole('heading', { name: 'We offer' }).evaluate((node) => node.scrollIntoView()),
  },
  { name: 'links-profile-incoming', path: getProfilePath('Müllerhoff Anlagenbau') },
  { name: 'links-profile-outgoing', path: getProfilePath('Thermavik') },
  { name: 'links-profile-cooldown', path: getProfilePath('Granvik Minerals') },
  { name: 'links-profile-blocked', path: getProfilePath('Dealrush Trading') },
  { name: 'links-profile-own', path: getProfilePath('Nordwell Pumps') },
  { name: 'links-profile-long-text', user: createNewAdmin, path: createLongTextProfile },
  { name: 'links-request-sheet', path: unlinkedProfile, interact: pressButtons('Request link') },
  { name: 'links-unlink-sheet', path: linkedProfile, interact: pressButtons('Unlink') },
  { name: 'links-options-sheet', path: unlinkedProfile, interact: pressButtons(COMPANY_OPTIONS) },
  {
    name: 'links-report-sheet',
    path: unlinkedProfile,
    interact: pressButtons(COMPANY_OPTIONS, 'Report company'),
  },
  {
    name: 'links-block-sheet',
    path: unlinkedProfile,
    interact: pressButtons(COMPANY_OPTIONS, 'Block Valvetta'),
  },
  {
    name: 'links-ask-introduction-sheet',
    path: unlinkedProfile,
    interact: pressButtons('Ask for introduction'),
  },
  { name: 'links-requests-incoming', path: '/network?tab=requests' },
  { name: 'links-requests-outgoing', path: '/network?tab=requests&direction=outgoing' },
  { name: 'links-requests-empty', user: createNewAdmin, path: '/network?tab=requests' },
  { name: 'links-connections', path: '/network?tab=connections' },
  { name: 'links-connections-empty', user: createNewAdmin, path: '/network?tab=connections' },
  { name: 'links-introductions-incoming', path: '/introductions' },
  { name: 'links-introductions-outgoing', path: '/introductions?direction=outgoing' },
  { name: 'links-introductions-empty', user: createNewAdmin, path: '/introductions' },
  { name: 'links-introduce-sheet', path: '/introductions', interact: pressButtons('Introduce') },
  { name: 'links-blocked-companies', path: '/company-admin/blocked-companies' },
  {
    name: 'links-blocked-people',
    user: createAdminWithBlockedPerson,
    path: '/settings/blocked-people',
  },
  { name: 'links-blocked-people-empty', path: '/settings/blocked-people' },
];
