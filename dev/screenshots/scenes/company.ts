import { createHash, randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  createCompany,
  createMember,
  createUser,
  requestAs,
  runSql,
  type TestMember,
} from '../../testData';
import type { Scene, SceneUser } from '../scene';

const NEW_USER_EMAIL = 'new@firmkin.example';

function createEmail(name: string): string {
  return `${name}.${randomUUID().slice(0, 4)}@halden.example`;
}

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

async function createAdmin(): Promise<TestMember> {
  const company = await createCompany({ name: 'Halden Marine' }, { email: createEmail('ana') });
  return company.admin;
}

async function createRemovedMember(): Promise<SceneUser> {
  const admin = await createAdmin();
  const member = await createMember(admin.companyId, { email: createEmail('jo') });
  await requestAs(admin, 'DELETE', `/memberships/${member.membershipId}`);
  return member;
}

async function createAdminWithInvitations(): Promise<SceneUser> {
  const admin = await createAdmin();
  for (const email of [
    'jo.berg@halden.example',
    'maximiliane.schoenberger@procurement.halden.example',
  ])
    await requestAs(admin, 'POST', '/invitations', { email });
  return admin;
}

/** Invites `user`, or a new address for a signed-out visitor, and returns the link's path. */
async function createInvitationPath({ userId }: SceneUser): Promise<string> {
  const { companyId, membershipId } = await createAdmin();
  const token = randomUUID();
  await runSql(
    `INSERT INTO invitations (company_id, sender_membership_id, email, token_hash, created_at, expires_at)
     VALUES ($1, $2, coalesce((SELECT email FROM users WHERE id::text = $3), 'jo@halden.example'), $4, now(), now() + '7 days')`,
    [companyId, membershipId, userId, createHash('sha256').update(token).digest('base64url')],
  );
  return `/invitation?token=${token}`;
}

export const scenes: Scene[] = [
  { name: 'company-setup', user: NEW_USER_EMAIL, path: '/setup' },
  { name: 'company-setup-removed', user: createRemovedMember, path: '/setup' },
  { name: 'company-pending', user: 'lena@nordwell.example', path: '/setup' },
  { name: 'company-create', user: NEW_USER_EMAIL, path: '/setup/create' },
  {
    name: 'company-create-errors',
    user: NEW_USER_EMAIL,
    path: '/setup/create',
    interact: (page) => clickButton(page, 'Create company'),
  },
  {
    name: 'company-create-country',
    user: NEW_USER_EMAIL,
    path: '/setup/create',
    interact: (page) => clickButton(page, 'Country'),
  },
  {
    name: 'company-create-size',
    user: NEW_USER_EMAIL,
    path: '/setup/create',
    interact: (page) => clickButton(page, 'Size'),
  },
  {
    name: 'company-create-same-name',
    user: NEW_USER_EMAIL,
    path: '/setup/create?name=Nordwell%20Pumps',
    async interact(page) {
      await clickButton(page, 'Country');
      await page.getByLabel('Search the list').fill('Germany');
      await page.getByRole('radio', { name: 'Germany' }).click();
      await page.getByRole('button', { name: 'Join it instead' }).first().waitFor();
    },
  },
  { name: 'company-join-empty', user: NEW_USER_EMAIL, path: '/setup/join' },
  {
    name: 'company-join',
    user: NEW_USER_EMAIL,
    path: '/setup/join',
    async interact(page) {
      await page.getByLabel('Company name').fill('werk');
      await page.getByRole('button', { name: /·/ }).first().waitFor();
    },
  },
  {
    name: 'company-join-similar',
    user: NEW_USER_EMAIL,
    path: '/setup/join',
    async interact(page) {
      await page.getByLabel('Company name').fill('Nordvell');
      await page.getByText('These names are similar').waitFor();
    },
  },
  {
    name: 'company-join-request',
    user: NEW_USER_EMAIL,
    path: '/setup/join',
    async interact(page) {
      await page.getByLabel('Company name').fill('Nordwell');
      await clickButton(page, /Nordwell Pumps/);
    },
  },
  { name: 'company-admin', path: '/company-admin' },
  {
    name: 'company-admin-reject',
    path: '/company-admin',
    interact: (page) => clickButton(page, /^Reject/),
  },
  { name: 'company-admin-new', user: createAdmin, path: '/company-admin' },
  { name: 'company-admin-profile', path: '/company-admin/profile' },
  {
    name: 'company-admin-tags',
    path: '/company-admin/profile',
    async interact(page) {
      await page.getByRole('textbox', { name: 'We need' }).fill('val');
      await page.getByRole('button', { name: 'Save changes' }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'company-admin-members', path: '/company-admin/members' },
  {
    name: 'company-admin-member',
    path: '/company-admin/members',
    interact: (page) => clickButton(page, /sales@/),
  },
  {
    name: 'company-admin-member-last-admin',
    user: createAdmin,
    path: '/company-admin/members',
    async interact(page) {
      await clickButton(page, /\(you\)/);
      await page.getByText('A company needs an admin').waitFor();
    },
  },
  {
    name: 'company-admin-members-no-match',
    path: '/company-admin/members',
    async interact(page) {
      await page.getByLabel('Search members').fill('xyz');
      await page.getByText('No members found').waitFor();
    },
  },
  {
    name: 'company-admin-invitations',
    user: createAdminWithInvitations,
    path: '/company-admin/invitations',
  },
  {
    name: 'company-admin-invitations-empty',
    user: createAdmin,
    path: '/company-admin/invitations',
  },
  { name: 'company-team', user: 'sales@nordwell.example', path: '/company-admin' },
  {
    name: 'company-leave',
    user: 'sales@nordwell.example',
    path: '/company-admin',
    interact: (page) => clickButton(page, 'Leave company'),
  },
  {
    name: 'company-leave-sole-member',
    user: createAdmin,
    path: '/company-admin',
    async interact(page) {
      await clickButton(page, 'Leave company');
      await page.getByRole('button', { name: 'Invite a colleague', exact: true }).waitFor();
    },
  },
  { name: 'company-invitation-signed-out', user: null, path: createInvitationPath },
  {
    name: 'company-invitation',
    user: () => createUser({ email: createEmail('jo') }),
    path: createInvitationPath,
  },
  { name: 'company-invitation-invalid', user: null, path: '/invitation?token=unknown' },
];
