import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createCompanies,
  createCompany,
  createIntroductionParties,
  createLink,
  createMember,
  createUser,
} from '../dev/factories.ts';
import { listLinkStatuses } from './support/links.ts';
import { startTestServer } from './support/testServer.ts';

const { context, pool, createClient, listItems } = await startTestServer();

const blockCompany = (own, other) => createClient(own.admin).put(`/blocks/${other.id}`);
const unblockCompany = (own, other) => createClient(own.admin).delete(`/blocks/${other.id}`);
const requestLink = (own, other) =>
  createClient(own.admin).post('/links').send({ targetCompanyId: other.id });

describe('blocking a company', () => {
  test('lists it once, however often it is blocked', async () => {
    const [own, other] = await createCompanies(context, 2);
    await blockCompany(own, other).expect(204);
    await blockCompany(own, other).expect(204);

    expect(await listItems(own.admin, '/blocks')).toMatchObject([{ company: { id: other.id } }]);
  });

  test('is not listed for the blocked company', async () => {
    const [own, other] = await createCompanies(context, 2);
    await blockCompany(own, other);

    expect(await listItems(other.admin, '/blocks')).toEqual([]);
  });

  test.each([
    ['accepted', 'unlinked'],
    ['pending', 'cancelled'],
  ] as const)('makes a link that is %s %s', async (status, expectedStatus) => {
    const [own, other] = await createCompanies(context, 2);
    await createLink(context, other.id, own.id, { status });

    await blockCompany(own, other);

    expect(await listLinkStatuses(pool)).toEqual([expectedStatus]);
  });

  test('cancels its pending introduction to the blocking company', async () => {
    const { requester, introducer, target } = await createIntroductionParties(context);
    await createClient(requester.admin)
      .post('/introductions')
      .send({ introducerCompanyId: introducer.id, targetCompanyId: target.id, note: 'Please' })
      .expect(201);

    await blockCompany(target, requester);

    expect(await listItems(introducer.admin, '/introductions')).toEqual([]);
  });

  test('leaves no open link when a request arrives concurrently', async () => {
    for (let trial = 0; trial < 20; trial++) {
      const [own, other] = await createCompanies(context, 2);

      await Promise.all([blockCompany(own, other), requestLink(other, own)]);
    }

    expect(await listLinkStatuses(pool)).not.toContain('pending');
  });

  test('needs the admin role', async () => {
    const [own, other] = await createCompanies(context, 2);

    const response = await blockCompany({ admin: await createMember(context, own.id) }, other);

    expect(response.status).toBe(403);
  });

  test('is refused for the own company', async () => {
    const own = await createCompany(context);

    expect((await blockCompany(own, own)).body.code).toBe('own_company');
  });

  test('is refused for an unknown company', async () => {
    const own = await createCompany(context);

    expect((await blockCompany(own, { id: randomUUID() })).status).toBe(404);
  });
});

describe('unblocking a company', () => {
  test('allows link requests again', async () => {
    const [own, other] = await createCompanies(context, 2);
    await blockCompany(own, other);

    await unblockCompany(own, other);

    expect((await requestLink(other, own)).status).toBe(201);
  });

  test('does not remove the block that the other company made', async () => {
    const [own, other] = await createCompanies(context, 2);
    await blockCompany(other, own);

    await unblockCompany(own, other);

    expect((await requestLink(own, other)).body.code).toBe('company_unavailable');
  });
});

describe('blocking a person', () => {
  test('lists them without their email address', async () => {
    const [user, other] = [await createUser(context), await createUser(context)];

    await createClient(user).put(`/user-blocks/${other.userId}`).expect(204);

    const [block] = await listItems(user, '/user-blocks');
    expect(block.user).toEqual({ id: other.userId, displayName: other.displayName, title: '' });
  });

  test('can be undone', async () => {
    const [user, other] = [await createUser(context), await createUser(context)];
    await createClient(user).put(`/user-blocks/${other.userId}`);

    await createClient(user).delete(`/user-blocks/${other.userId}`);

    expect(await listItems(user, '/user-blocks')).toEqual([]);
  });

  test('is refused for the own account', async () => {
    const user = await createUser(context);

    const response = await createClient(user).put(`/user-blocks/${user.userId}`);

    expect(response.body).toMatchObject({ status: 409, code: 'own_account' });
  });
});
