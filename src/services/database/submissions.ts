import type { SqlReader } from './Database';

/** Counts the submissions whose text or photo exists only on this phone. */
export async function countUnsentSubmissions(reader: SqlReader): Promise<number> {
  const row = await reader.getFirstAsync<{ count: number }>(
    `SELECT COUNT(*) AS count FROM submissions WHERE status IN ('queued', 'refused') OR photoFileName IS NOT NULL`,
    [],
  );
  return row?.count ?? 0;
}
