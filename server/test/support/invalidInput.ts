import fc from 'fast-check';
import { resolveSchema } from './operations.ts';

const INPUT_KEY_BY_LOCATION = { path: 'params', query: 'query', header: 'headers' };
const UNKNOWN_ID = '3f0c8a52-7d1e-4b6a-9c35-2e8f41d7a690';

/** Strings that break parsers, queries and column types. */
const BOUNDARY_STRINGS = [
  ...['', ' ', 'a\0b', '%', '\\', '_', "'; --", '{"a"}', '<script>', '__proto__', 'null', '\u0301'],
  ...['-1', '0', '1.5', '1e309', 'NaN', '2147483648', '99999999999999999999', '91;181', '90;180'],
  ...['0000-01-01', '2027-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-14:00'],
  ...[UNKNOWN_ID, `${UNKNOWN_ID}_${UNKNOWN_ID}`, 'ﷺ'.repeat(40), 'ﷺ'.repeat(80)],
];
const BOUNDARY_NUMBERS = [-1, 0, 0.5, 90, 180, 2 ** 31, 2 ** 53 - 1, -(2 ** 53), 1e308, 1e-320];
const BOUNDARY_VALUES = [
  ...BOUNDARY_STRINGS,
  ...BOUNDARY_NUMBERS,
  ...[null, undefined, true, [], {}, [null], ['a\0b'], ['ﷺ'.repeat(40)], '\ud800'],
];

const stringArbitrary = fc.oneof(
  fc.constantFrom(...BOUNDARY_STRINGS),
  fc.string({ unit: 'binary' }),
);
const valueArbitrary = fc.oneof(
  fc.constantFrom(...BOUNDARY_VALUES),
  stringArbitrary,
  fc.jsonValue({ maxDepth: 2 }),
);

/** Well-formed cursors, whose values reach the queries when their types happen to fit. */
const cursorArbitrary = fc
  .tuple(
    fc.array(
      fc.constantFrom(
        ...BOUNDARY_NUMBERS,
        '2027-01-01T00:00:00Z',
        '0000-01-01T00:00:00Z',
        'a\0b',
        'a',
        null,
      ),
      { minLength: 1, maxLength: 2 },
    ),
    fc.constantFrom([], [UNKNOWN_ID], [UNKNOWN_ID], ['a\0b']),
  )
  .map((parts) => Buffer.from(JSON.stringify(parts.flat())).toString('base64url'));

/** Returns each parameter, body property and nested property, with its path in an operation's input. */
export function listFields({ parameters, bodySchema }) {
  const listProperties = (schema, path) =>
    [schema, ...(schema.anyOf ?? [])]
      .flatMap((variant) => Object.entries(resolveSchema(variant).properties ?? {}))
      .flatMap(([name, property]) => [
        { path: [...path, name], schema: resolveSchema(property) },
        ...listProperties(resolveSchema(property), [...path, name]),
      ]);
  return [
    ...parameters.map((parameter) => ({
      path: [INPUT_KEY_BY_LOCATION[parameter.in], parameter.name],
      schema: resolveSchema(parameter.schema),
    })),
    ...(bodySchema ? listProperties(bodySchema, ['body']) : []),
  ];
}

function getValueArbitrary([location, name]) {
  if (name === 'cursor') {
    return fc.oneof({ arbitrary: cursorArbitrary, weight: 5 }, stringArbitrary);
  }
  // Node's HTTP client refuses other characters in a header.
  if (location === 'headers') return stringArbitrary.filter((text) => /^[ -~]*$/.test(text));
  return location === 'body' ? valueArbitrary : stringArbitrary;
}

/** Generates one replacement in a valid input: of a field, the body, the file or an unknown parameter. */
export function createReplacementArbitrary(operation) {
  const paths = listFields(operation).map(({ path }) => path);
  paths.push(operation.bodySchema ? ['body'] : ['query', 'unknown']);
  const arbitraries = paths.map((path) =>
    fc.record({ path: fc.constant(path), value: getValueArbitrary(path) }),
  );
  if (operation.operationId === 'uploadImage') {
    arbitraries.push(
      fc.record({ path: fc.constant(['file']), value: fc.uint8Array().map(Buffer.from) }),
    );
  }
  return { replacementArbitrary: fc.oneof(...arbitraries), fieldCount: arbitraries.length };
}
