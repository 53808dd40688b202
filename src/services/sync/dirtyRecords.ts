import type { RecordType } from '@/domain/records';

import { groupRecordsByType, parseSyncRecord } from './syncRecords';
import type { SyncRecord, SyncRequest } from './types';
import type { SqlReader, Transaction } from '../database/Database';
import { getRecordTable, RECORD_TYPES, type RecordRow } from '../database/recordRows';

const MAX_BATCH_RECORD_COUNT = 500;
/** In UTF-16 code units. Each takes at most 3 bytes, which keeps a request under the server's 2 MB. */
const MAX_BATCH_JSON_LENGTH = 500_000;

const DIRTY_COUNTS_SQL = RECORD_TYPES.map(
  (type) => `SELECT '${type}' AS type, COUNT(*) AS count FROM ${getRecordTable(type).name} WHERE isDirty = 1`,
).join(' UNION ALL ');

/** Refused records are included. */
export async function countDirtyRecords(reader: SqlReader): Promise<Map<RecordType, number>> {
  const rows = await reader.getAllAsync<{ type: RecordType; count: number }>(DIRTY_COUNTS_SQL, []);
  return new Map(rows.map((row) => [row.type, row.count]));
}

/** Returns the next records to push, each parent before its children. */
export async function selectPushBatch(transaction: Transaction): Promise<SyncRecord[]> {
  const dirtyCounts = await countDirtyRecords(transaction);
  const batch: SyncRecord[] = [];
  let jsonLength = 0;
  for (const type of RECORD_TYPES) {
    if (dirtyCounts.get(type) === 0) continue;
    // The pets that the server receives first stay editable without Pro.
    const sortColumn = type === 'pet' ? 'createdAt' : 'updatedAt';
    const rows = await transaction.getAllAsync<RecordRow>(
      `SELECT * FROM ${getRecordTable(type).name}
       WHERE isDirty = 1 AND refusalCode IS NULL ORDER BY ${sortColumn} LIMIT ?`,
      [MAX_BATCH_RECORD_COUNT - batch.length],
    );
    for (const row of rows) {
      const syncRecord = parseSyncRecord(type, row);
      jsonLength += JSON.stringify(syncRecord).length;
      if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) return batch;
      batch.push(syncRecord);
    }
  }
  return batch;
}

/**
 * A record that exceeds the body limit by itself would fail every request. It is sent as an invalid record with the
 * same id, which the server refuses alone and answers with its stored version.
 */
export function replaceOversizedRecord(syncRecord: SyncRecord): SyncRequest['records'][number] {
  if (JSON.stringify(syncRecord).length <= MAX_BATCH_JSON_LENGTH) return syncRecord;
  return { type: syncRecord.type, record: { id: syncRecord.record.id, updatedAt: null } };
}

/** A record that was edited during the request has a greater `updatedAt`, and stays dirty. */
export async function clearDirtyFlags(transaction: Transaction, acceptedRecords: SyncRecord[]): Promise<void> {
  for (const [type, records] of groupRecordsByType(acceptedRecords)) {
    await transaction.runAsync(
      `UPDATE ${getRecordTable(type).name} SET isDirty = 0
       WHERE (id, updatedAt) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
      [JSON.stringify(records.map((record) => [record.id, record.updatedAt]))],
    );
  }
}

export async function markAllRecordsDirty(transaction: Transaction): Promise<void> {
  for (const table of RECORD_TYPES.map(getRecordTable)) {
    await transaction.runAsync(`UPDATE ${table.name} SET isDirty = 1`, []);
  }
}

/** Marks a pet that the server has lost, and its records. A dirty pet is only waiting for its first push. */
export async function markLostPetDirty(transaction: Transaction, petId: string): Promise<void> {
  const { changes } = await transaction.runAsync('UPDATE pets SET isDirty = 1 WHERE id = ? AND isDirty = 0', [petId]);
  if (changes === 0) return;
  for (const table of RECORD_TYPES.map(getRecordTable)) {
    if (table.columns.includes('petId')) {
      await transaction.runAsync(`UPDATE ${table.name} SET isDirty = 1 WHERE petId = ?`, [petId]);
    }
  }
}
