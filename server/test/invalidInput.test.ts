import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createValidCall } from '../dev/samples/index.ts';
import { createFixture } from '../dev/samples/fixture.ts';
import { createReplacementArbitrary, listFields } from './support/invalidInput.ts';
import { operations, performOperation } from './support/operations.ts';
import { startTestServer } from './support/testServer.ts';

const SEED = 20_270_111;
const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 12);

// Rate limits are off, so that every generated input reaches its handler.
const { url, context } = await startTestServer();
context.rateLimiter.consume = async () => undefined;

/** Returns a function that sends a valid call with `value` at `path`. */
function createSender(operationId) {
  let call;
  return async (path, value) => {
    call ??= await createValidCall(operationId, await createFixture(url, context));
    const input = set(structuredClone(call.input), path, value);
    const result = await performOperation(url, operationId, call.token, input);
    // A successful write can use up its resource, so the next input gets a new one.
    if (result.code === 'ok' && !/^(get|list|count|search)/.test(operationId)) call = undefined;
    return result;
  };
}

test.each(operations)('$operationId never fails on generated input', async (operation) => {
  const sendWithValue = createSender(operation.operationId);
  const { replacementArbitrary, fieldCount } = createReplacementArbitrary(operation);

  await fc.assert(
    fc.asyncProperty(replacementArbitrary, async ({ path, value }) => {
      const { code } = await sendWithValue(path, value);

      expect(['internal_error', 'service_unavailable']).not.toContain(code);
    }),
    { seed: SEED, numRuns: fieldCount === 1 ? 2 : RUNS_PER_FIELD * fieldCount },
  );
});

describe.each([
  ['a NUL character', ({ type }) => type === 'string', () => 'valid\0text-2027'],
  [
    'one character above maxLength',
    ({ maxLength }) => maxLength,
    ({ maxLength }) => 'a'.repeat(maxLength + 1),
  ],
  ['a number above maximum', ({ maximum }) => maximum, ({ maximum }) => maximum + 1],
])('%s is refused with the field named', (_name, isApplicable, createValue) => {
  const cases = operations.flatMap((operation) =>
    listFields(operation)
      .filter(({ path, schema }) => path[0] !== 'headers' && isApplicable(schema))
      .map((field) => ({
        ...field,
        operationId: operation.operationId,
        name: field.path.slice(1).join('.'),
      })),
  );

  test.each(cases)('in $name of $operationId', async ({ operationId, path, schema, name }) => {
    const { code, errors } = await createSender(operationId)(path, createValue(schema));

    expect({ code, field: errors?.[0].field }).toEqual({ code: 'validation_failed', field: name });
  });
});
