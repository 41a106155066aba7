import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createCompany, createUser } from '../dev/factories.ts';
import { createPng } from '../dev/sampleImage.ts';
import { accountTokens, sessions } from '../src/db/tables/accounts.ts';
import { images } from '../src/db/tables/images.ts';
import { rateLimits } from '../src/db/tables/infrastructure.ts';
import { invitations } from '../src/db/tables/memberships.ts';
import { presencePings } from '../src/db/tables/presence.ts';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../src/lib/time.ts';
import { storeImage } from '../src/services/images.ts';
import { purgeExpiredRows, purgeUnusedImages } from '../src/services/purge.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock, createClient } = await startTestServer();
const { database } = context;

const expiringRows = [
  {
    name: 'a ping',
    table: presencePings,
    lifetimeMs: 30 * MINUTE_MS,
    async createRow() {
      const { admin } = await createCompany(context);
      await createClient(admin).post('/presence').send({ lat: 52.3, lng: 9.8 });
    },
  },
  {
    name: 'an idle session',
    table: sessions,
    lifetimeMs: 30 * DAY_MS,
    createRow: () => createUser(context),
  },
  {
    name: 'a reset token',
    table: accountTokens,
    lifetimeMs: HOUR_MS,
    async createRow() {
      const { userId } = await createUser(context);
      const expiresAt = addMilliseconds(clock.now(), HOUR_MS);
      await database
        .insert(accountTokens)
        .values({ userId, tokenHash: randomUUID(), purpose: 'password_reset', expiresAt });
    },
  },
  {
    name: 'an invitation',
    table: invitations,
    lifetimeMs: 7 * DAY_MS,
    async createRow() {
      const { admin } = await createCompany(context);
      await createClient(admin).post('/invitations').send({ email: 'ben@example.com' });
    },
  },
  {
    name: 'a rate limit counter',
    table: rateLimits,
    lifetimeMs: HOUR_MS,
    createRow: () =>
      context.rateLimiter.consume({ name: 'test', maxCount: 1, windowMs: HOUR_MS }, 'key'),
  },
];

describe.each(expiringRows)('$name', ({ table, lifetimeMs, createRow }) => {
  test.each([
    ['is kept a minute before it expires', -MINUTE_MS, 1],
    ['is deleted a minute after it expires', MINUTE_MS, 0],
  ])('%s', async (_title, offsetMs, expectedCount) => {
    await createRow();
    clock.advance(lifetimeMs + offsetMs);

    await purgeExpiredRows(context);

    expect(await database.$count(table)).toBe(expectedCount);
  });
});

describe('an image', () => {
  async function countImagesAfterPurge(ageInDays) {
    clock.advance(ageInDays * DAY_MS);
    await purgeUnusedImages(context);
    return database.$count(images);
  }

  const createImage = async () => storeImage(context, await createPng(), null);

  async function postArticle(values) {
    const { admin } = await createCompany(context);
    await createClient(admin)
      .post('/articles')
      .send({ title: 'Our new line', bodyMd: 'Text', ...values })
      .expect(201);
  }

  test('is kept for 30 days without a reference', async () => {
    await createImage();

    expect(await countImagesAfterPurge(29)).toBe(1);
  });

  test('is deleted after 30 days without a reference', async () => {
    await createImage();

    expect(await countImagesAfterPurge(31)).toBe(0);
  });

  test('is kept as a logo', async () => {
    await createCompany(context, { logoImageId: (await createImage()).id });

    expect(await countImagesAfterPurge(31)).toBe(1);
  });

  test('is kept as a cover', async () => {
    await postArticle({ coverImageId: (await createImage()).id });

    expect(await countImagesAfterPurge(31)).toBe(1);
  });

  test('is kept wherever an article body names it, in any letter case', async () => {
    const [first, second] = [await createImage(), await createImage()];
    await postArticle({
      bodyMd: `![Pump](${first.url})\n\n![Valve](/images/${second.id.toUpperCase()})`,
    });

    expect(await countImagesAfterPurge(31)).toBe(2);
  });
});
