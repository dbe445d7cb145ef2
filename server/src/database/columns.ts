import { type Column, type SQLWrapper, sql } from 'drizzle-orm';
import { bigint, customType } from 'drizzle-orm/pg-core';

const ISO_TIMESTAMP_TYPE = 'timestamp (3) with time zone';

/** A `timestamptz` column that is an ISO 8601 string in TypeScript, as it is on the wire. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => ISO_TIMESTAMP_TYPE,
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Milliseconds since the Unix epoch. */
export const epochMilliseconds = (name: string) => bigint(name, { mode: 'number' });

/** The expression that gives `column` its TypeScript value when PostgreSQL writes it as JSON. */
export const toJsonValue = (column: Column): SQLWrapper =>
  column.getSQLType() === ISO_TIMESTAMP_TYPE
    ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;
