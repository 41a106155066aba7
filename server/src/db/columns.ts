import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** A timestamp with millisecond precision, so that a JavaScript Date in a cursor compares equal. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
