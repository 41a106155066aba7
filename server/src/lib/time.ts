export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function addMilliseconds(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}

/** Returns the UTC day of `date` as YYYY-MM-DD. */
export function formatUtcDay(date: Date): string {
  return date.toISOString().slice(0, 10);
}
