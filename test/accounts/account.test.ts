import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { waitForEmailLink } from '../../dev/emailLinks';
import { createCompany, createMember, createUser, requestAs, runSql } from '../../dev/testData';
import {
  fillIn,
  press,
  readStorage,
  renderApp,
  submitSignIn,
  waitUntilStored,
} from '../support/app';
import { interceptRequests } from '../support/connection';

const NEW_PASSWORD = 'a new long passphrase';
const MEMBER_PAGE_SIZE = 100;

async function submitSignUp({ email, password = NEW_PASSWORD }) {
  await fillIn('Full name', 'Ana Berg');
  await fillIn('Work email', email);
  await fillIn('Password', password);
  await press('Create account');
}

async function submitDeletion({ password }) {
  await fillIn('Your password', password);
  await press('Delete my account');
}

describe('sign-up', () => {
  test('leads to Company Setup', async () => {
    const { getPathname } = await renderApp({ path: '/sign-up' });

    await submitSignUp({ email: `${randomUUID()}@example.com` });

    await waitFor(() => expect(getPathname()).toBe('/setup'));
  });

  test('reports an email that has an account, and keeps the input', async () => {
    const { email } = await createUser();
    await renderApp({ path: '/sign-up' });

    await submitSignUp({ email: email.toUpperCase() });

    await screen.findByText('This email already has an account. Sign in instead.');
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Berg');
  });

  test('names the minimum length of a password', async () => {
    await renderApp({ path: '/sign-up' });

    await submitSignUp({ email: 'ana@example.com', password: 'too short' });

    expect(await screen.findByText('Use at least 12 characters.')).toBeOnTheScreen();
  });

  test("opens the operator's privacy policy", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp({ path: '/sign-up' });

    await press('Privacy policy', 'link');

    expect(openUrl).toHaveBeenCalledWith('https://firmkin.example/privacy');
  });
});

test('the reset form starts with the address typed on Sign in', async () => {
  await renderApp({ path: '/sign-in' });
  await fillIn('Email', 'ana+fair@example.com');

  await press('Forgot password?', 'link');
  await press('Send reset link');

  expect(await screen.findByText(/If ana\+fair@example.com has an account/)).toBeOnTheScreen();
});

test("Sign in links to the operator's support", async () => {
  await renderApp({ path: '/sign-in' });

  expect(await screen.findByRole('link', { name: 'Support' })).toBeOnTheScreen();
});

test('a user whose account fails to load can sign out', async () => {
  interceptRequests((request, sendRequest) =>
    request.url.endsWith('/me')
      ? Response.json({ status: 500, code: 'internal_error' }, { status: 500 })
      : sendRequest(),
  );
  await renderApp({ user: await createUser() });

  await press('Sign out');
  await press('Sign out');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('changing an unverified email', () => {
  async function submitEmailChange(email) {
    const user = await createUser();
    await renderApp({ user, path: '/settings' });
    await press('Change email', 'link');
    await fillIn('Work email', email);
    await fillIn('Your password', user.password);
    await press('Change email');
  }

  test('Settings shows the new address', async () => {
    const email = `${randomUUID()}@example.com`;

    await submitEmailChange(email);

    expect(await screen.findByText(email)).toBeOnTheScreen();
  });

  test('the address of another account is reported beside its field', async () => {
    await submitEmailChange((await createUser()).email);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This email already has an account.',
    );
  });
});

describe('links from email', () => {
  test('the link that Settings sends verifies the address', async () => {
    const user = await createUser();
    await renderApp({ user, path: '/settings' });
    await press('Send a new link');
    const path = await waitForEmailLink(user.email, '/verify-email');
    await screen.unmountAsync();

    await renderApp({ user, path });

    expect(await screen.findByText('Your email is verified')).toBeOnTheScreen();
  });

  test('an invalid verification link offers a new one', async () => {
    await renderApp({ user: await createUser(), path: '/verify-email?token=unknown' });

    await screen.findByText('This link doesn’t work');
    expect(screen.getByRole('button', { name: 'Send a new link' })).toBeOnTheScreen();
  });

  test('an invalid reset link offers a new one', async () => {
    await renderApp({ path: '/reset-password?token=unknown' });

    await fillIn('New password', NEW_PASSWORD);
    await press('Set password');

    expect(await screen.findByRole('link', { name: 'Request a new link' })).toBeOnTheScreen();
  });

  test('an invalid reset link leads a signed-in user to "Forgot password?"', async () => {
    await renderApp({ user: await createUser(), path: '/reset-password' });

    await press('Request a new link', 'link');

    expect(await screen.findByRole('button', { name: 'Forgot password?' })).toBeOnTheScreen();
  });

  test('a reset on a signed-in phone leads through Sign in with the new password', async () => {
    const { admin } = await createCompany();
    await requestAs(admin, 'POST', '/auth/reset', { email: admin.email });
    await renderApp({ user: admin, path: await waitForEmailLink(admin.email, '/reset-password') });
    await fillIn('New password', NEW_PASSWORD);
    await press('Set password');

    await press('Go to sign in', 'link');
    await submitSignIn({ email: admin.email, password: NEW_PASSWORD });

    expect(await screen.findByRole('tab', { name: 'Menu' })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('shows a new title to a user without a company', async () => {
    await renderApp({ user: await createUser(), path: '/settings' });
    await press(/edit name and title/, 'link');

    await fillIn('Job title', 'Head of Sales');
    await press('Save');

    expect(await screen.findByText('Head of Sales')).toBeOnTheScreen();
  });

  test('asks before it discards an edited title', async () => {
    await renderApp({ user: await createUser(), path: '/settings' });
    await press(/edit name and title/, 'link');
    await fillIn('Job title', 'Head of Sales');

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('stores the chosen theme', async () => {
    await renderApp({ user: await createUser(), path: '/settings' });

    await press('Dark', 'radio');

    await waitFor(async () => expect(await readStorage()).toMatch(/theme\W+dark/));
  });

  test('reports a wrong current password beside its field', async () => {
    await renderApp({ user: await createUser(), path: '/settings/password' });
    await fillIn('Current password', 'wrong');
    await fillIn('New password', NEW_PASSWORD);

    await press('Change password');

    expect(await screen.findByText('This password is wrong.')).toBeOnTheScreen();
  });

  test("leaves none of the user's data on the phone after sign-out", async () => {
    const company = await createCompany();
    await renderApp({ user: company.admin, path: '/settings' });
    await waitUntilStored(company.name);

    await press('Sign out');
    await press('Sign out');

    await screen.findByRole('heading', { name: 'Sign in' });
    expect(await readStorage()).not.toContain(company.admin.userId);
  });
});

describe('account deletion', () => {
  test('warns the only member that the company is archived', async () => {
    const company = await createCompany();

    await renderApp({ user: company.admin, path: '/settings/delete-account' });

    expect(await screen.findByText(`${company.name} will be archived`)).toBeOnTheScreen();
  });

  test('makes the last admin choose a successor', async () => {
    const company = await createCompany();
    await createMember(company.id);
    await renderApp({ user: company.admin, path: '/settings/delete-account' });

    await submitDeletion(company.admin);

    expect(await screen.findByText('Choose a new admin.')).toBeOnTheScreen();
  });

  test('offers a successor beyond the first page of members', async () => {
    const company = await createCompany();
    for (let index = 0; index < MEMBER_PAGE_SIZE; index += 1)
      await createMember(company.id, { displayName: 'Ana Berg' });
    await createMember(company.id, { displayName: 'Zoe Zander' });
    await renderApp({ user: company.admin, path: '/settings/delete-account' });

    await press('New admin');
    await fillIn('Search the list', 'zander');

    expect(await screen.findByRole('radio', { name: /Zoe Zander/ })).toBeOnTheScreen();
  });

  test('hands the company to the successor and returns to Sign in', async () => {
    const company = await createCompany();
    const successor = await createMember(company.id, { displayName: 'Lena Brandt' });
    await renderApp({ user: company.admin, path: '/settings/delete-account' });

    await press('New admin');
    await press(/Lena Brandt/, 'radio');
    await submitDeletion(company.admin);

    await screen.findByRole('heading', { name: 'Sign in' });
    expect(
      await runSql('SELECT id, role FROM memberships WHERE company_id = $1', [company.id]),
    ).toEqual([{ id: successor.membershipId, role: 'admin' }]);
  });
});
