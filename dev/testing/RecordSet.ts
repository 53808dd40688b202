import type { RecordsByType, RecordType } from '@/domain/records';
import type { Transaction } from '@/services/database/Database';
import { RECORD_TYPES, upsertRecordRow } from '@/services/database/recordRows';

export type RecordSet = { [Type in RecordType]?: RecordsByType[Type][] };

/** Lists each parent before its children. */
export function listRecords(recordSet: RecordSet): { type: RecordType; record: RecordsByType[RecordType] }[] {
  return RECORD_TYPES.flatMap((type) => (recordSet[type] ?? []).map((record) => ({ type, record })));
}

/** Stores the records as already synced. */
export async function storeRecords(transaction: Transaction, recordSet: RecordSet): Promise<void> {
  for (const { type, record } of listRecords(recordSet)) {
    await upsertRecordRow(transaction, type, record, { isDirty: false });
  }
}
