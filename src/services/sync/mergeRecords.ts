import type { RecordType } from '@/domain/records';

import type { AnyRecord } from './types';
import { JSON_LIST, type Transaction } from '../database/Database';
import { getRecordTable } from '../database/recordRows';

type RecordVersion = Pick<AnyRecord, 'id' | 'updatedAt' | 'deletedAt'>;

function isLocalVersionKept(type: RecordType, local: RecordVersion | undefined, remote: RecordVersion): boolean {
  if (!local) return false;
  // A pet's deletion is final, so it wins whatever the `updatedAt`.
  if (type === 'pet' && (local.deletedAt || remote.deletedAt)) return !remote.deletedAt;
  return local.updatedAt > remote.updatedAt;
}

/** One statement stores all rows, because each statement is a round trip to the native module. */
async function storeRemoteVersions(transaction: Transaction, type: RecordType, records: AnyRecord[]): Promise<void> {
  const table = getRecordTable(type);
  const columns = ['createdAt', 'updatedAt', 'deletedAt', ...table.columns];
  const values = columns.map((column) => `value ->> '${column}'`);
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  // Without a WHERE clause SQLite would parse ON CONFLICT as a join constraint.
  await transaction.runAsync(
    `INSERT INTO ${table.name} (id, isDirty, ${columns.join(', ')})
     SELECT value ->> 'id', 0, ${values.join(', ')} FROM json_each(?) WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET isDirty = 0, refusalCode = NULL, ${assignments.join(', ')}`,
    [JSON.stringify(records)],
  );
}

async function keepLocalVersion(transaction: Transaction, type: RecordType, remote: AnyRecord): Promise<void> {
  // The local version is already dirty, unless the server has lost it in a restore.
  await transaction.runAsync(`UPDATE ${getRecordTable(type).name} SET isDirty = 1 WHERE id = ?`, [remote.id]);
  await transaction.runAsync('UPDATE refusedRecords SET serverRecord = ? WHERE type = ? AND id = ?', [
    JSON.stringify(remote),
    type,
    remote.id,
  ]);
  if ('ownerScope' in remote) {
    await transaction.runAsync('UPDATE pets SET ownerScope = ? WHERE id = ?', [
      JSON.stringify(remote.ownerScope),
      remote.id,
    ]);
  }
}

/** Stores each of the server's `records` unless the local version wins. */
export async function mergeRecords(transaction: Transaction, type: RecordType, records: AnyRecord[]): Promise<void> {
  const localVersions = await transaction.getAllAsync<RecordVersion>(
    `SELECT id, updatedAt, deletedAt FROM ${getRecordTable(type).name} WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(records.map((record) => record.id))],
  );
  const localVersionsById = new Map(localVersions.map((version) => [version.id, version]));
  const winningRecords: AnyRecord[] = [];
  for (const record of records) {
    if (isLocalVersionKept(type, localVersionsById.get(record.id), record)) {
      await keepLocalVersion(transaction, type, record);
    } else {
      winningRecords.push(record);
    }
  }
  await storeRemoteVersions(transaction, type, winningRecords);
}
