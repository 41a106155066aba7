import type { Page } from '@playwright/test';
import { createCompany, createMember, createUser, type TestUser } from '../../testData';
import type { Scene } from '../scene';

const LONG_NAME = 'Maximiliane Theodora von Hohenzollern-Sigmaringen und Wittgenstein-Berleburg';

function clickControl(role: 'button' | 'radio', name: string): (page: Page) => Promise<void> {
  return (page) => page.getByRole(role, { name, exact: true }).click();
}

async function createSoleMember(): Promise<TestUser> {
  return (await createCompany({ name: 'Aldermoor Castings' })).admin;
}

async function createLastAdmin(): Promise<TestUser> {
  const { id, admin } = await createCompany({ name: 'Aldermoor Castings' });
  await createMember(id, { displayName: 'Lena Brandt', title: 'Head of Sales' });
  await createMember(id, { displayName: 'Tomas Novak', title: 'Buyer' });
  return admin;
}

export const scenes: Scene[] = [
  { name: 'accounts-sign-up', user: null, path: '/sign-up' },
  {
    name: 'accounts-sign-up-errors',
    user: null,
    path: '/sign-up',
    interact: clickControl('button', 'Create account'),
  },
  { name: 'accounts-forgot-password', user: null, path: '/forgot-password' },
  {
    name: 'accounts-forgot-password-sent',
    user: null,
    path: '/forgot-password',
    async interact(page) {
      await page.getByRole('textbox', { name: 'Email' }).fill('ana@aldermoor.example');
      await page.getByRole('button', { name: 'Send reset link' }).click();
      await page.getByText('Check your email').waitFor();
    },
  },
  { name: 'accounts-reset-password', user: null, path: '/reset-password?token=sample' },
  { name: 'accounts-reset-password-invalid', user: null, path: '/reset-password' },
  { name: 'accounts-email-verified', path: '/verify-email?token=sample' },
  {
    name: 'accounts-email-link-invalid',
    user: () => createUser(),
    path: '/verify-email?token=sample',
  },
  { name: 'accounts-unsubscribe', user: null, path: '/unsubscribe?token=sample' },
  { name: 'accounts-settings', path: '/settings' },
  {
    name: 'accounts-settings-no-company',
    user: () => createUser({ displayName: LONG_NAME }),
    path: '/settings',
  },
  { name: 'accounts-sign-out', path: '/settings', interact: clickControl('button', 'Sign out') },
  { name: 'accounts-profile', path: '/settings/profile' },
  { name: 'accounts-email', user: () => createUser(), path: '/settings/email' },
  {
    name: 'accounts-load-failure',
    path: '/',
    prepare: (page) =>
      page.route('**/me', (route) =>
        route.fulfill({ status: 500, json: { status: 500, code: 'internal_error' } }),
      ),
  },
  { name: 'accounts-password', path: '/settings/password' },
  { name: 'accounts-delete-sole-member', user: createSoleMember, path: '/settings/delete-account' },
  {
    name: 'accounts-delete-last-admin',
    user: createLastAdmin,
    path: '/settings/delete-account',
    interact: clickControl('button', 'New admin'),
  },
  { name: 'accounts-notifications', path: '/notifications' },
  { name: 'accounts-notifications-empty', user: createSoleMember, path: '/notifications' },
  { name: 'accounts-preferences', path: '/settings/notifications' },
  {
    name: 'accounts-preferences-push',
    path: '/settings/notifications',
    interact: clickControl('radio', 'Push'),
  },
  {
    name: 'accounts-preferences-email',
    user: createSoleMember,
    path: '/settings/notifications',
    interact: clickControl('radio', 'Email'),
  },
];
