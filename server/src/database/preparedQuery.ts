import type { Database } from './client.js';

/** Builds a query once per database. On a hot path, building the SQL costs more than running it. */
export function cachePreparedQuery<Query>(prepareQuery: (database: Database) => Query): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}
