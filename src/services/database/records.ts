import type { RecordsByType, RecordType, Timestamp } from '@/domain/records';

import type { SqlReader, SqlValue, Transaction } from './Database';
import { getRecordTable, parseRecordRow, type RecordRow, upsertRecordRow } from './recordRows';

/** A record as a form produces it. The repository sets the timestamps. */
export type RecordDraft<Type extends RecordType> = Omit<
  RecordsByType[Type],
  'createdAt' | 'updatedAt' | 'deletedAt'
> & {
  id: string;
};

/** Returns the undeleted records that match `condition`, which may end with ORDER BY and LIMIT clauses. */
export async function selectRecords<Type extends RecordType>(
  reader: SqlReader,
  type: Type,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<RecordsByType[Type][]> {
  const sql = `SELECT * FROM ${getRecordTable(type).name} WHERE deletedAt IS NULL AND ${condition}`;
  const rows = await reader.getAllAsync<RecordRow>(sql, parameters);
  return rows.map((row) => parseRecordRow(type, row));
}

export async function findRecord<Type extends RecordType>(
  reader: SqlReader,
  type: Type,
  id: string,
): Promise<RecordsByType[Type] | null> {
  const [record] = await selectRecords(reader, type, 'id = ?', [id]);
  return record ?? null;
}

/** An edit must beat the version it was made from, also when this phone's clock is behind. */
function computeUpdatedAt(transaction: Transaction, previousUpdatedAt: Timestamp | undefined): Timestamp {
  const minimumTime = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(transaction.startTime, minimumTime)).toISOString();
}

/** Creates or replaces a record and marks it for sync. Saving a deleted record restores it. */
export async function saveRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  draft: RecordDraft<Type>,
): Promise<RecordsByType[Type]> {
  const previous = await transaction.getFirstAsync<{ createdAt: Timestamp; updatedAt: Timestamp }>(
    `SELECT createdAt, updatedAt FROM ${getRecordTable(type).name} WHERE id = ?`,
    [draft.id],
  );
  const updatedAt = computeUpdatedAt(transaction, previous?.updatedAt);
  const record = {
    ...draft,
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
    deletedAt: null,
  } as unknown as RecordsByType[Type];
  await upsertRecordRow(transaction, type, record, { isDirty: true });
  return record;
}

/** Changes some fields of an undeleted record and keeps the stored values of the others. */
export async function updateRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  id: string,
  changes: Partial<RecordDraft<Type>>,
): Promise<RecordsByType[Type]> {
  const record = await findRecord(transaction, type, id);
  if (!record) throw new Error(`No ${type} record has id ${id}`);
  return saveRecord(transaction, type, { ...record, ...changes });
}

/** Replaces a record with its tombstone, which sync delivers to the other phones. */
export async function deleteRecord(transaction: Transaction, type: RecordType, id: string): Promise<void> {
  const record = await findRecord(transaction, type, id);
  if (!record) return;
  const updatedAt = computeUpdatedAt(transaction, record.updatedAt);
  await upsertRecordRow(transaction, type, { ...record, updatedAt, deletedAt: updatedAt }, { isDirty: true });
}
