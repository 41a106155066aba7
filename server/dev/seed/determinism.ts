import { createHash } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/lib/time.ts';
import type { Context } from '../../src/services/context.ts';
import type { CompanySlug, PersonKey } from './content/companies.ts';

// Ids and random values derive from keys, so every run of the seed gives the same data and URLs.

export type SeedContext = Pick<Context, 'database' | 'clock'>;

type Key = (string | number)[];

function hashKey(key: Key): string {
  return createHash('sha256').update(key.join('/')).digest('hex');
}

/** Returns a UUID in version 4 format. */
export function getDemoId(...key: Key): string {
  return hashKey(key).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** Returns a uniformly distributed number in [0, 1). */
export function getRandomFraction(...key: Key): number {
  return parseInt(hashKey(key).slice(0, 8), 16) / 2 ** 32;
}

export function getCompanyId(slug: CompanySlug): string {
  return getDemoId('company', slug);
}

export function getUserId(person: PersonKey): string {
  return getDemoId('user', ...person);
}

export function getTimeHoursAgo(context: SeedContext, hourCount: number): Date {
  return addMilliseconds(context.clock.now(), -hourCount * HOUR_MS);
}

export function getTimeDaysAgo(context: SeedContext, dayCount: number): Date {
  return addMilliseconds(context.clock.now(), -dayCount * DAY_MS);
}
