import { randomUUID } from 'node:crypto';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { waitForEmailLink } from '../../dev/emailLinks';
import { createCompany, createMember, createUser, requestAs } from '../../dev/testData';
import { fillIn, press, renderApp, submitSignIn } from '../support/app';

const EMPTY_FEED_TEXT = 'Link with companies to see their updates';

const getMembership = async (user) => (await requestAs(user, 'GET', '/me')).membership;

async function createTeam(memberValues = {}) {
  const company = await createCompany();
  const member = await createMember(company.id, { displayName: 'Jo Berg', ...memberValues });
  return { company, admin: company.admin, member };
}

async function setSwitch(label, value) {
  await fireEventAsync(await screen.findByLabelText(label), 'valueChange', value);
}

/** Returns the path of the link that a new company's admin has emailed to `email`. */
async function sendInvitation(email) {
  const { admin } = await createCompany();
  await requestAs(admin, 'POST', '/invitations', { email });
  return waitForEmailLink(email, '/invitation');
}

describe('join requests', () => {
  test('approving an unverified address asks first', async () => {
    const { admin, member } = await createTeam({ status: 'pending' });
    await renderApp({ user: admin, path: '/company-admin' });

    await press('Approve Jo Berg');
    await press('Approve anyway');

    await screen.findByText('Jo Berg is now a member.');
    expect(await getMembership(member)).toMatchObject({ status: 'active' });
  });

  test('rejecting removes the request', async () => {
    const { admin } = await createTeam({ status: 'pending' });
    await renderApp({ user: admin, path: '/company-admin' });

    await press('Reject Jo Berg');
    await press('Reject request');

    expect(await screen.findByText('No one is waiting')).toBeOnTheScreen();
  });
});

describe('members', () => {
  test.each([
    ['Admin', { role: 'admin' }],
    ['Decision maker', { isDecisionMaker: true }],
  ])('the %s switch changes the membership', async (label, expectedValues) => {
    const { admin, member } = await createTeam();
    await renderApp({ user: admin, path: '/company-admin/members' });
    await press(/Jo Berg/);

    await setSwitch(label, true);

    await waitFor(async () => expect(await getMembership(member)).toMatchObject(expectedValues));
  });

  test('a search narrows Members', async () => {
    const { admin } = await createTeam();
    await renderApp({ user: admin, path: '/company-admin/members' });
    await screen.findByText(/\(you\)/);

    await fillIn('Search members', 'berg');

    await waitFor(() => expect(screen.queryByText(/\(you\)/)).not.toBeOnTheScreen());
    expect(screen.getByText('Jo Berg')).toBeOnTheScreen();
  });

  test('the last admin is told why the Admin switch is locked', async () => {
    const { admin } = await createTeam();
    await renderApp({ user: admin, path: '/company-admin/members' });

    await press(/\(you\)/);

    expect(await screen.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
  });

  test('the last admin who tries to leave is led to Members', async () => {
    const { admin } = await createTeam();
    await renderApp({ user: admin, path: '/company-admin' });

    await press('Leave company');
    await press('Choose an admin');

    expect(await screen.findByRole('heading', { name: 'Members' })).toBeOnTheScreen();
  });

  test('the only member who tries to leave is led to Invitations', async () => {
    const { admin } = await createCompany();
    await renderApp({ user: admin, path: '/settings' });

    await press('Leave company');
    await press('Invite a colleague');

    expect(await screen.findByRole('heading', { name: 'Invitations' })).toBeOnTheScreen();
  });

  test('a member who leaves lands on Company Setup', async () => {
    const { company, member } = await createTeam();
    await renderApp({ user: member, path: '/company-admin' });

    await press('Leave company');
    await press('Leave');

    expect(await screen.findByText(`You left ${company.name}.`)).toBeOnTheScreen();
  });

  test("a removed member's open app lands on Company Setup", async () => {
    const { company, admin, member } = await createTeam();
    await renderApp({ user: member });
    await screen.findByText(EMPTY_FEED_TEXT);

    await requestAs(admin, 'DELETE', `/memberships/${member.membershipId}`);

    expect(await screen.findByText(`An admin removed you from ${company.name}.`)).toBeOnTheScreen();
  });
});

test("Menu lists Company Admin before the company's web-only entries", async () => {
  const { admin } = await createCompany();

  await renderApp({ user: admin, path: '/menu' });

  const [firstEntry] = await screen.findAllByText(/^(Company Admin|Articles)$/);
  expect(firstEntry).toHaveTextContent('Company Admin');
});

describe('Team', () => {
  test('marks an admin', async () => {
    const { member } = await createTeam();

    await renderApp({ user: member, path: '/company-admin' });

    expect(await screen.findByText('Admin')).toBeOnTheScreen();
  });

  test('a search without a match leads back to everyone', async () => {
    const { member } = await createTeam();
    await renderApp({ user: member, path: '/company-admin' });
    await fillIn('Search members', 'nobody');

    await press('Show everyone');

    expect(await screen.findByText('Jo Berg (you)')).toBeOnTheScreen();
  });
});

describe('editing the profile', () => {
  test('saving keeps a field that another admin changed in the meantime', async () => {
    const { id, admin } = await createCompany();
    await renderApp({ user: admin, path: '/company-admin/profile' });
    await fillIn('City', 'Kiel');
    await requestAs(admin, 'PATCH', `/companies/${id}`, { description: 'Since 1921' });

    await press('Save changes');

    await screen.findByRole('heading', { name: 'Company Admin' });
    expect(await requestAs(admin, 'GET', `/companies/${id}`)).toMatchObject({
      city: 'Kiel',
      description: 'Since 1921',
    });
  });

  test('going back with unsaved changes asks first', async () => {
    const { admin } = await createCompany();
    await renderApp({ user: admin, path: '/company-admin' });
    await press(/Edit profile/, 'link');
    await fillIn('City', 'Kiel');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('City')).toHaveDisplayValue('Kiel');
  });
});

describe('invitations', () => {
  test('a sent invitation can be revoked', async () => {
    const { admin } = await createCompany();
    await renderApp({ user: admin, path: '/company-admin/invitations' });
    await fillIn('Colleague’s email', ' Jo@Example.com');
    await press('Send invitation');

    await press('Revoke the invitation of jo@example.com');
    await press('Revoke');

    expect(await screen.findByText('No open invitations')).toBeOnTheScreen();
  });

  test('someone without an account signs up and accepts', async () => {
    await renderApp({ path: await sendInvitation(`${randomUUID()}@example.com`) });
    await press('Create an account');
    await fillIn('Full name', 'Jo Berg');
    await fillIn('Password', 'a long passphrase');
    await press('Create account');

    await press('Accept invitation');

    expect(await screen.findByText(EMPTY_FEED_TEXT)).toBeOnTheScreen();
  });

  test('someone who is signed in with another address switches accounts and accepts', async () => {
    const invitee = await createUser();
    await renderApp({ user: await createUser(), path: await sendInvitation(invitee.email) });
    await press('Sign out');
    await press('I already have an account');
    await submitSignIn(invitee);

    await press('Accept invitation');

    expect(await screen.findByText(EMPTY_FEED_TEXT)).toBeOnTheScreen();
  });

  test('Sign up names the invitation as the next step', async () => {
    await renderApp({ path: await sendInvitation(`${randomUUID()}@example.com`) });

    await press('Create an account');

    expect(await screen.findByText('Next, you’ll accept your invitation.')).toBeOnTheScreen();
  });

  test('Sign in starts with the invited address', async () => {
    const { email } = await createUser();
    await renderApp({ path: await sendInvitation(email) });

    await press('I already have an account');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(email);
  });

  test('a signed-in invitee can leave without accepting', async () => {
    const invitee = await createUser();
    await renderApp({ user: invitee, path: await sendInvitation(invitee.email) });

    await press('Not now');

    expect(await screen.findByRole('heading', { name: 'Company Setup' })).toBeOnTheScreen();
  });

  test('an unknown token is explained', async () => {
    await renderApp({ path: '/invitation?token=unknown' });

    expect(await screen.findByText('This invitation no longer works')).toBeOnTheScreen();
  });
});
