import { describe, expect, test } from 'vitest';
import { createCompany, createMember, createUser } from '../dev/factories.ts';
import { DAY_MS } from '../src/lib/time.ts';
import { startTestServer } from './support/testServer.ts';

const EMAIL = 'jo@nordwell.example';

const { context, clock, emails, runDueJobs, createClient } = await startTestServer();

const postInvitation = (admin, email = EMAIL) =>
  createClient(admin).post('/invitations').send({ email });
const acceptInvitation = (user, token) =>
  createClient(user).post('/invitations/accept').send({ token });
const previewInvitation = (token) => createClient().post('/invitations/preview').send({ token });

/** Returns the invitation with the token of its emailed link. */
async function sendInvitation(admin, email = EMAIL) {
  const { body: invitation } = await postInvitation(admin, email).expect(201);
  await runDueJobs();
  const [, token] = emails
    .findLast(({ to }) => to === EMAIL)
    .text.match(/\/invitation\?token=(\S+)/);
  return { ...invitation, token };
}

async function createInvitedCompany(values = {}) {
  const company = await createCompany(context, values, { displayName: 'Ana Lindqvist' });
  return { company, invitation: await sendInvitation(company.admin) };
}

describe('sending', () => {
  test('the link shows the company and the sender without a session', async () => {
    const { company, invitation } = await createInvitedCompany();

    const response = await previewInvitation(invitation.token);

    expect(response.body).toMatchObject({
      email: EMAIL,
      senderName: 'Ana Lindqvist',
      company: { id: company.id },
    });
  });

  test('a company name stays text in the email', async () => {
    await createInvitedCompany({ name: '<script>x</script>' });

    expect(emails[0].html).not.toContain('<script>');
  });

  test('refuses the address of an active member', async () => {
    const company = await createCompany(context);
    await createMember(context, company.id, { email: EMAIL });

    const response = await postInvitation(company.admin);

    expect(response.body).toMatchObject({ status: 409, code: 'already_member' });
  });

  test('inviting an address again replaces the earlier link', async () => {
    const { company, invitation } = await createInvitedCompany();

    const replacement = await sendInvitation(company.admin);

    expect((await previewInvitation(invitation.token)).status).toBe(404);
    expect((await previewInvitation(replacement.token)).status).toBe(200);
  });

  test('sends no email for an invitation that is revoked before its job runs', async () => {
    const { admin } = await createCompany(context);
    const { body: invitation } = await postInvitation(admin);
    await createClient(admin).delete(`/invitations/${invitation.id}`).expect(204);

    await runDueJobs();

    expect(emails).toEqual([]);
  });

  test.each([
    ['one address', 3, () => EMAIL],
    ['different addresses', 50, (index) => `colleague${index}@nordwell.example`],
  ])('limits invitations to %s to %i a day', async (_name, maxCount, getEmail) => {
    const { admin } = await createCompany(context);
    for (let index = 0; index < maxCount; index++) {
      await postInvitation(admin, getEmail(index)).expect(201);
    }

    const response = await postInvitation(admin, getEmail(maxCount));

    expect(response.status).toBe(429);
  });

  test('the list omits expired invitations', async () => {
    const { company } = await createInvitedCompany();
    clock.advance(7 * DAY_MS);
    await postInvitation(company.admin, 'kim@nordwell.example');

    const response = await createClient(company.admin).get('/invitations');

    expect(response.body.items).toMatchObject([{ email: 'kim@nordwell.example' }]);
  });

  test("another company's admin cannot revoke an invitation", async () => {
    const { invitation } = await createInvitedCompany();
    const { admin } = await createCompany(context);

    const response = await createClient(admin).delete(`/invitations/${invitation.id}`);

    expect(response.status).toBe(404);
  });
});

describe('accepting', () => {
  test('grants the member role without an approval, however the address was typed', async () => {
    const company = await createCompany(context);
    const { token } = await sendInvitation(company.admin, ' Jo@Nordwell.example ');

    const response = await acceptInvitation(await createUser(context, { email: EMAIL }), token);

    expect(response.body).toMatchObject({
      companyId: company.id,
      role: 'member',
      status: 'active',
    });
  });

  test('verifies the address', async () => {
    const { invitation } = await createInvitedCompany();

    const response = await acceptInvitation(
      await createUser(context, { email: EMAIL }),
      invitation.token,
    );

    expect(response.body.user.isEmailVerified).toBe(true);
  });

  test('works once', async () => {
    const { invitation } = await createInvitedCompany();
    const user = await createUser(context, { email: EMAIL });

    const responses = await Promise.all([1, 2].map(() => acceptInvitation(user, invitation.token)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  test('refuses an account with another address', async () => {
    const { invitation } = await createInvitedCompany();

    const response = await acceptInvitation(await createUser(context), invitation.token);

    expect(response.body).toMatchObject({ status: 403, code: 'invitation_email_mismatch' });
  });

  test('approves a join request to the same company', async () => {
    const { company, invitation } = await createInvitedCompany();
    const applicant = await createMember(context, company.id, { email: EMAIL, status: 'pending' });

    const response = await acceptInvitation(applicant, invitation.token);

    expect(response.body).toMatchObject({ id: applicant.membershipId, status: 'active' });
  });

  test('replaces a join request to another company', async () => {
    const { company, invitation } = await createInvitedCompany();
    const otherCompany = await createCompany(context);
    const applicant = await createMember(context, otherCompany.id, {
      email: EMAIL,
      status: 'pending',
    });

    const response = await acceptInvitation(applicant, invitation.token);

    expect(response.body).toMatchObject({ companyId: company.id, status: 'active' });
  });

  test('refuses an active member of another company and keeps the invitation', async () => {
    const { invitation } = await createInvitedCompany();
    const { admin } = await createCompany(context, {}, { email: EMAIL });

    const response = await acceptInvitation(admin, invitation.token);

    expect(response.body).toMatchObject({ status: 409, code: 'membership_exists' });
    expect((await previewInvitation(invitation.token)).status).toBe(200);
  });

  test.each([
    ['7 days pass', () => clock.advance(7 * DAY_MS)],
    ['it is revoked', (client, { invitation }) => client.delete(`/invitations/${invitation.id}`)],
    [
      'its sender is demoted',
      (client, { company }) =>
        client.patch(`/memberships/${company.admin.membershipId}`).send({ role: 'member' }),
    ],
    [
      'its sender is removed',
      (client, { company }) => client.delete(`/memberships/${company.admin.membershipId}`),
    ],
  ])('is refused after %s', async (_name, endInvitation) => {
    const { company, invitation } = await createInvitedCompany();
    const otherAdmin = await createMember(context, company.id, { role: 'admin' });
    await endInvitation(createClient(otherAdmin), { company, invitation });

    const response = await acceptInvitation(
      await createUser(context, { email: EMAIL }),
      invitation.token,
    );

    expect(response.body).toMatchObject({ status: 404, code: 'invitation_invalid' });
  });
});
