import { expect, test } from 'vitest';
import { createUser } from '../dev/factories.ts';
import { startTestServer } from './support/testServer.ts';

const { context, createClient } = await startTestServer();

test('a user without a company changes their name and title', async () => {
  const client = createClient(await createUser(context));

  const response = await client.patch('/me').send({ displayName: ' Ana  Müller ', title: 'Buyer' });

  expect(response.body.user).toMatchObject({ displayName: 'Ana Müller', title: 'Buyer' });
});

test('an omitted profile field keeps its value', async () => {
  const client = createClient(await createUser(context, { displayName: 'Ana', title: 'Buyer' }));

  const response = await client.patch('/me').send({ title: '' });

  expect(response.body.user).toMatchObject({ displayName: 'Ana', title: '' });
});

test.each([
  ['displayName', ' '],
  ['displayName', 'Ana\u001b[2J'],
  ['title', 'a'.repeat(81)],
])('a profile change names the field %s when it is %j', async (field, value) => {
  const response = await createClient(await createUser(context))
    .patch('/me')
    .send({ [field]: value });

  expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
});

test('the support links come from the configuration', async () => {
  const response = await createClient().get('/support-links');

  expect(response.body).toEqual({
    webUrl: 'http://localhost:8081',
    termsUrl: 'https://firmkin.example/terms',
    privacyUrl: 'https://firmkin.example/privacy',
    supportEmail: 'support@firmkin.example',
  });
});
