import type { Context } from '../../src/services/context.ts';
import { callOperation, type OperationInput } from '../apiClient.ts';
import { createCompany, type TestCompany, type TestUser } from '../factories.ts';

type FixtureCompany = Pick<TestCompany, 'id'> & { admin: TestUser };

/** What a sample builds on. The resources that it creates belong to `own`. */
export interface Fixture {
  serverUrl: string;
  context: Pick<Context, 'database' | 'clock'>;
  own: FixtureCompany;
  /** A company with no relation to `own` yet. */
  other: FixtureCompany;
  /** Who will send the sample. */
  caller: TestUser;
}

/** Creates the rows that one operation needs, and returns a valid input for it. */
export type Sample = (fixture: Fixture) => OperationInput | Promise<OperationInput>;

export const getEmptyInput: Sample = () => ({});

export const getOtherCompanyInput: Sample = ({ other }) => ({ params: { companyId: other.id } });

/** Calls an operation as the admin of `company`, and returns the id in its response. */
export async function createResource(
  fixture: Fixture,
  company: FixtureCompany,
  operationId: string,
  input: OperationInput,
): Promise<string> {
  const resource = await callOperation<{ id: string }>(
    fixture.serverUrl,
    operationId,
    company.admin.token,
    input,
  );
  return resource.id;
}

export async function createFixture(
  serverUrl: string,
  context: Fixture['context'],
): Promise<Fixture> {
  const [own, other] = await Promise.all([createCompany(context), createCompany(context)]);
  return { serverUrl, context, own, other, caller: own.admin };
}
