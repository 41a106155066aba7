import { expect, test } from 'vitest';
import { createCompanies, createLink } from '../dev/factories.ts';
import { addMilliseconds, DAY_MS } from '../src/lib/time.ts';
import { loadLinkState, loadLinkStates } from '../src/services/linkStatus.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock } = await startTestServer();

test.each([
  ['pending', 'outgoing', 'incoming'],
  ['accepted', 'linked', 'linked'],
  ['declined', 'cooldown', 'none'],
  ['cancelled', 'none', 'none'],
  ['unlinked', 'none', 'none'],
] as const)(
  'a %s link is %s for the requester and %s for the target',
  async (status, expectedForRequester, expectedForTarget) => {
    const [requester, target] = await createCompanies(context, 2);
    await createLink(context, requester.id, target.id, { status });

    const requesterState = await loadLinkState(context, requester.id, target.id);
    const targetState = await loadLinkState(context, target.id, requester.id);

    expect(requesterState.linkStatus).toBe(expectedForRequester);
    expect(targetState.linkStatus).toBe(expectedForTarget);
  },
);

test('returns a state for the own company and for a company without links', async () => {
  const [own, other] = await createCompanies(context, 2);

  const states = await loadLinkStates(context, own.id, [own.id, other.id]);

  expect([own, other].map(({ id }) => states.get(id).linkStatus)).toEqual(['own', 'none']);
});

test('a later link ends the cooldown of an earlier decline', async () => {
  const [own, other] = await createCompanies(context, 2);
  const createdAt = addMilliseconds(clock.now(), -DAY_MS);
  await createLink(context, own.id, other.id, { status: 'declined', createdAt });
  await createLink(context, other.id, own.id, { status: 'unlinked' });

  const state = await loadLinkState(context, own.id, other.id);

  expect(state.linkStatus).toBe('none');
});
