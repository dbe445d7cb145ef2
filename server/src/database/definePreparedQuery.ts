import type { Queryable } from './database.js';

type PlaceholderValues = Record<string, unknown>;

type PreparedQuery<Result> = { execute(values: PlaceholderValues): Promise<Result> };

/**
 * Returns a function that runs a query with values for its `sql.placeholder`s. Building and planning a
 * small query costs several times as much as running it, so both happen once for each `Queryable`.
 * `name` must be unique in the server, within its first 63 characters.
 */
export function definePreparedQuery<Result>(
  name: string,
  buildQuery: (database: Queryable) => { prepare(name: string): PreparedQuery<Result> },
): (database: Queryable, values: PlaceholderValues) => Promise<Result> {
  const preparedQueries = new WeakMap<Queryable, PreparedQuery<Result>>();
  return (database, values) => {
    const query = preparedQueries.get(database) ?? buildQuery(database).prepare(name);
    preparedQueries.set(database, query);
    return query.execute(values);
  };
}
