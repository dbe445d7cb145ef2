import { Column, is, type SQL, sql } from 'drizzle-orm';
import { ISO_TIMESTAMP_TYPE } from './columns.js';

const toJsonValue = (value: Column | SQL) =>
  is(value, Column) && value.getSQLType() === ISO_TIMESTAMP_TYPE
    ? sql`to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : value;

/** Selects `values` as one JSON object, which decodes several times faster than a column for each. */
export function selectJson<Value>(values: Record<string, Column | SQL>): SQL<Value> {
  const aliases = Object.entries(values).map(
    ([name, value]) => sql`${toJsonValue(value)} as ${sql.identifier(name)}`,
  );
  return sql`(select row_to_json(object) from (select ${sql.join(aliases, sql`, `)}) as object)`;
}
