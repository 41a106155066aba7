import { range } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { describe, expect, test } from 'vitest';
import { createCompany } from '../dev/factories.ts';
import { createPng } from '../dev/sampleImage.ts';
import { createValidCall } from '../dev/samples/index.ts';
import { createFixture } from '../dev/samples/fixture.ts';
import { performOperation } from './support/operations.ts';
import { startTestServer } from './support/testServer.ts';

const { url, context, pool, createClient } = await startTestServer();

async function performSample(operationId, fixture, changeInput = (input) => input) {
  const { token, input } = await createValidCall(operationId, fixture);
  return performOperation(url, operationId, token, changeInput(input));
}

async function getCodeWithValue(operationId, path, value) {
  const fixture = await createFixture(url, context);
  return (
    await performSample(operationId, fixture, (input) => set(structuredClone(input), path, value))
  ).code;
}

describe.each([
  ['signUp', 'body.displayName', 80],
  ['signUp', 'body.password', 128],
  ['updateProfile', 'body.title', 80],
  ['createCompany', 'body.name', 80],
  ['createCompany', 'body.city', 80],
  ['createCompany', 'body.description', 2000],
  ['createCompany', 'body.offerings.0', 40],
  ['requestLink', 'body.note', 300],
  ['createArticle', 'body.title', 150],
  ['createArticle', 'body.bodyMd', 20_000],
  ['createComment', 'body.body', 1000],
  ['message:send', 'body.text', 4000],
  ['message:send', 'body.meetingPlace', 200],
])('%s %s', (operationId, path, maxLength) => {
  test.each([
    [maxLength, 'ok'],
    [maxLength + 1, 'validation_failed'],
  ])('with %i code points gives %s', async (length, expectedCode) => {
    expect(await getCodeWithValue(operationId, path, '🤝'.repeat(length))).toBe(expectedCode);
  });
});

test.each([
  ['a page size of 100', 'listFeed', 'query.limit', () => '100', 'ok'],
  ['a page size of 101', 'listFeed', 'query.limit', () => '101', 'validation_failed'],
  [
    'a JSON body above 512 KB',
    'createArticle',
    'body.bodyMd',
    () => 'a'.repeat(512 * 1024),
    'payload_too_large',
  ],
  [
    'an image above 20 MB',
    'uploadImage',
    'file',
    () => Buffer.alloc(20 * 2 ** 20 + 1),
    'image_too_large',
  ],
  [
    'an image above 64 megapixels',
    'uploadImage',
    'file',
    () => createPng(8200, 8200),
    'image_too_large',
  ],
  [
    'an SVG image',
    'uploadImage',
    'file',
    () => Buffer.from('<svg width="9" height="9"/>'),
    'unsupported_image',
  ],
])(
  '%s gives the documented result',
  async (_name, operationId, path, createValue, expectedCode) => {
    expect(await getCodeWithValue(operationId, path, await createValue())).toBe(expectedCode);
  },
);

test.each([
  ['signUp', 'sign_ups', 500],
  ['message:send', 'messages', 120],
  ['createComment', 'comments', 120],
  ['uploadImage', 'uploads', 120],
  ['listNearbyCompanies', 'discovery', 120],
  ['listNearbyPeople', 'discovery', 120],
])('%s is refused after the %s counter reaches %i', async (operationId, counterName, maxCount) => {
  const fixture = await createFixture(url, context);
  await performSample(operationId, fixture);
  await pool.query('UPDATE rate_limits SET points = $1 WHERE starts_with(key, $2)', [
    maxCount - 1,
    counterName,
  ]);

  const results = [
    await performSample(operationId, fixture),
    await performSample(operationId, fixture),
  ];

  expect(results).toMatchObject([
    { code: 'ok' },
    { code: 'rate_limited', retryAt: expect.any(String) },
  ]);
});

test('the 101st link request of a day is refused', async () => {
  const { admin } = await createCompany(context);
  const requestLink = async () =>
    createClient(admin)
      .post('/links')
      .send({ targetCompanyId: (await createCompany(context)).id });
  await Promise.all(range(100).map(requestLink));

  const response = await requestLink();

  expect(response.body).toMatchObject({ status: 429, code: 'link_limit_reached' });
});
