import { and, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../database/client.js';
import { getOwnerIds, type RecordAccess } from '../records/access.js';
import { RECORD_TYPES, type RecordType, type SyncRecord } from '../records/recordTypes.js';
import { selectRecords } from '../records/service.js';

/** A page exceeds this count by the rows that share its last timestamp. */
const PAGE_ROW_COUNT = 1000;

export interface RecordPage {
  records: SyncRecord[];
  /** The timestamp of the page's last row, or undefined for an empty page. */
  lastTimestamp: Date | undefined;
  hasMore: boolean;
}

export const EMPTY_PAGE: RecordPage = { records: [], lastTimestamp: undefined, hasMore: false };

/** The lateral join reads at most one page from each owner's index range, so a first sync takes linear time. */
function buildTimestampQuery(type: RecordType, access: RecordAccess, since: Date): SQL {
  return sql`
    select ${type.name}::text as type_name, changed.synced_at
    from unnest(${sql.param(getOwnerIds(type, access))}::uuid[]) as owner (id)
    cross join lateral (
      select synced_at from ${type.table}
      where ${type.ownerColumn} = owner.id and synced_at > ${since.toISOString()}
      order by synced_at limit ${PAGE_ROW_COUNT}
    ) as changed`;
}

/** Returns the oldest records that changed after `since`. The caller holds the scope's lock. */
export async function pullRecords(transaction: Transaction, access: RecordAccess, since: Date): Promise<RecordPage> {
  const timestampQueries = RECORD_TYPES.map((type) => buildTimestampQuery(type, access, since));
  const { rows } = await transaction.execute<{ typeName: string; lastTimestamp: string }>(sql`
    select type_name as "typeName", max(synced_at) as "lastTimestamp"
    from (
      ${sql.join(timestampQueries, sql` union all `)}
      order by synced_at fetch first (${PAGE_ROW_COUNT}::integer) rows with ties
    ) as page
    group by type_name order by max(synced_at) desc`);
  if (!rows[0]) {
    return EMPTY_PAGE;
  }

  const lastTimestamp = new Date(rows[0].lastTimestamp);
  const changedTypes = RECORD_TYPES.filter((type) => rows.some((row) => row.typeName === type.name));
  const records: SyncRecord[] = [];
  for (const type of changedTypes) {
    const isInPage = and(gt(type.table.syncedAt, since), lte(type.table.syncedAt, lastTimestamp));
    const recordsOfType = await selectRecords(transaction, type, access, isInPage);
    records.push(...recordsOfType.map((record) => ({ type: type.name, record })));
  }
  return { records, lastTimestamp, hasMore: records.length >= PAGE_ROW_COUNT };
}
