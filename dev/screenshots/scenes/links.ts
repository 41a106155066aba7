import type { Page } from '@playwright/test';
import { createCompany, requestAs } from '../../testData';
import { getProfilePath } from '../profilePath';
import type { Scene, SceneUser } from '../scene';

function pressButtons(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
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

const unlinkedProfile = getProfilePath('Valvetta');
const linkedProfile = getProfilePath('Brauwerk Elbtal');
const COMPANY_OPTIONS = 'Options for this company';

export const scenes: Scene[] = [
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
    interact: pressButtons(COMPANY_OPTIONS, /^Block Valvetta/),
  },
  {
    name: 'links-ask-introduction-sheet',
    path: unlinkedProfile,
    interact: pressButtons('Ask for introduction'),
  },
  { name: 'links-requests-incoming', path: '/network?tab=requests' },
  { name: 'links-requests-outgoing', path: '/network?tab=requests&direction=outgoing' },
  { name: 'links-requests-empty', user: createNewAdmin, path: '/network?tab=requests' },
  {
    name: 'links-requests-decline-sheet',
    path: '/network?tab=requests',
    interact: pressButtons('Decline'),
  },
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
