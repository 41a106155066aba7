import { clientEvents } from '../../src/socket/events.ts';
import type { OperationInput } from '../apiClient.ts';
import { createUser } from '../factories.ts';
import { accountSamples } from './accounts.ts';
import { articleSamples } from './articles.ts';
import { companySamples } from './companies.ts';
import { leadSamples } from './leads.ts';
import { messageSamples } from './messages.ts';
import { networkSamples } from './network.ts';
import type { Sample, Fixture } from './fixture.ts';

// One valid call of each operation and socket event. The authorization test, the invalid-input
// test and the benchmark all start from these, so a new route needs a sample here.

const samples: Record<string, Sample> = {
  ...accountSamples,
  ...articleSamples,
  ...companySamples,
  ...leadSamples,
  ...messageSamples,
  ...networkSamples,
};

const OPERATIONS_WITHOUT_COMPANY = ['createCompany', 'requestToJoin', 'acceptInvitation'];

export function isSocketEvent(operationId: string): boolean {
  return clientEvents.some((event) => event.name === operationId);
}

export async function createSampleInput(
  operationId: string,
  fixture: Fixture,
): Promise<OperationInput> {
  const sample = samples[operationId];
  if (!sample) throw new Error(`dev/samples has no sample for ${operationId}`);
  return sample(fixture);
}

/** Returns an input, and the token of a caller for whom it succeeds. */
export async function createValidCall(
  operationId: string,
  fixture: Fixture,
): Promise<{ token: string; input: OperationInput }> {
  const caller = OPERATIONS_WITHOUT_COMPANY.includes(operationId)
    ? await createUser(fixture.context)
    : fixture.own.admin;
  return {
    token: caller.token,
    input: await createSampleInput(operationId, { ...fixture, caller }),
  };
}
