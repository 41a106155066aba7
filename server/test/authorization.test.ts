import { expect, test } from 'vitest';
import { createCompany, createMember, createUser } from '../dev/factories.ts';
import { createSampleInput } from '../dev/samples/index.ts';
import { createFixture } from '../dev/samples/fixture.ts';
import { authorizationTable } from './support/authorizationTable.ts';
import { operations, performOperation } from './support/operations.ts';
import { startTestServer } from './support/testServer.ts';

const { url, context } = await startTestServer();

const callerFactories = {
  anonymous: () => createUser(context),
  withoutCompany: () => createUser(context),
  pending: (company) => createMember(context, company.id, { status: 'pending' }),
  removed: (company) => createMember(context, company.id, { status: 'removed', role: 'admin' }),
  member: (company) => createMember(context, company.id),
  admin: (company) => company.admin,
  otherAdmin: async () => (await createCompany(context)).admin,
};

/** Each call gets its own companies, so that one caller's write cannot affect the next. */
async function getResultCode(operationId, callerKind) {
  const fixture = await createFixture(url, context);
  const caller = await callerFactories[callerKind](fixture.own);
  const input = await createSampleInput(operationId, { ...fixture, caller });
  const token = callerKind === 'anonymous' ? undefined : caller.token;
  return (await performOperation(url, operationId, token, input)).code;
}

test('the table has one row for each operation and socket event', () => {
  const operationIds = operations.map(({ operationId }) => operationId);

  expect(Object.keys(authorizationTable).sort()).toEqual(operationIds.sort());
});

test.each(Object.entries(authorizationTable))(
  '%s admits only its callers',
  async (operationId, expectedCodes) => {
    const entries = await Promise.all(
      Object.keys(callerFactories).map(async (callerKind) => [
        callerKind,
        await getResultCode(operationId, callerKind),
      ]),
    );

    expect(Object.fromEntries(entries)).toEqual(expectedCodes);
  },
);
