import { bigint, customType } from 'drizzle-orm/pg-core';

export const ISO_TIMESTAMP_TYPE = 'timestamp (3) with time zone';

/** A `timestamptz` column that is an ISO 8601 string in TypeScript, as it is on the wire. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => ISO_TIMESTAMP_TYPE,
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Milliseconds since the Unix epoch. */
export const createEpochMillisecondsColumn = (name: string) => bigint(name, { mode: 'number' });
