import { expect, test } from 'vitest';
import { createUser } from '../dev/factories.ts';
import { startTestServer } from './support/testServer.ts';

const { url, context } = await startTestServer();

async function sendProfileChange(body, contentType = 'application/json') {
  const { token } = await createUser(context);
  const response = await fetch(`${url}/me`, {
    method: 'PATCH',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': contentType },
    body,
  });
  return response.json();
}

test('a syntax error is reported with its position', async () => {
  const problem = await sendProfileChange('{"title":"Buyer",}');

  expect(problem).toMatchObject({ status: 400, detail: expect.stringContaining('position 17') });
});

test('JSON under another media type is refused, not ignored', async () => {
  const problem = await sendProfileChange('{"title":"Buyer"}', 'text/plain');

  expect(problem).toMatchObject({ status: 415, detail: expect.stringContaining('text/plain') });
});

test('JSON in Latin-1 is refused, not stored with replacement characters', async () => {
  const problem = await sendProfileChange(Buffer.from('{"title":"Käufer"}', 'latin1'));

  expect(problem).toMatchObject({ status: 415, detail: expect.stringContaining('UTF-8') });
});

test('a byte order mark is ignored', async () => {
  const account = await sendProfileChange('\uFEFF{"title":"Käufer"}');

  expect(account.user.title).toBe('Käufer');
});

test('a name of zero-width spaces is empty', async () => {
  const problem = await sendProfileChange(JSON.stringify({ displayName: '\u200B \u200B' }));

  expect(problem.errors).toMatchObject([{ field: 'displayName', code: 'too_small' }]);
});

test('the soft hyphens of a pasted text are removed', async () => {
  const account = await sendProfileChange(JSON.stringify({ title: 'Ein\u00ADkäu\u00ADfer' }));

  expect(account.user.title).toBe('Einkäufer');
});
