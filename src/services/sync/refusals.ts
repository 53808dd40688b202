import type { RecordType } from '@/domain/records';
import type { ApiSchemas } from '@/types/ApiSchemas';

import { collectPetIds, getPetId, parseSyncRecord } from './syncRecords';
import type { SyncRecord } from './types';
import type { SqlReader, Transaction } from '../database/Database';
import { getRecordTable, type RecordRow } from '../database/recordRows';

export type UploadRefusalCode = 'storage_full' | 'payload_too_large' | 'unsupported_media_type';

/** A local change that the server refused. `record` is the local version, and may be a tombstone. */
export type Refusal = SyncRecord & { petId: string | null; code: ApiSchemas['RefusalCode'] | UploadRefusalCode };

type RefusedResult = Extract<ApiSchemas['PushResult'], { status: 'refused' }>;

const PARENT_TYPES: RecordType[] = ['pet', 'eliminationPlan', 'reminder'];

function isAwaitingParent(type: RecordType, code: Refusal['code']): boolean {
  return type !== 'pet' && (code === 'pet_not_found' || code === 'parent_not_found');
}

function parseRefusal(type: RecordType, row: RecordRow): Refusal {
  const syncRecord = parseSyncRecord(type, row);
  return { ...syncRecord, petId: getPetId(syncRecord), code: row.code as Refusal['code'] };
}

async function listRefusedTypes(reader: SqlReader): Promise<RecordType[]> {
  const rows = await reader.getAllAsync<{ type: RecordType }>('SELECT DISTINCT type FROM refusedRecords', []);
  return rows.map((row) => row.type);
}

/** Returns the refused records, and the attachments whose content was refused. */
export async function listRefusals(reader: SqlReader): Promise<Refusal[]> {
  const refusalsByType: Refusal[][] = [];
  for (const type of await listRefusedTypes(reader)) {
    const rows = await reader.getAllAsync<RecordRow>(
      `SELECT *, refusalCode AS code FROM ${getRecordTable(type).name}
       WHERE isDirty = 1 AND refusalCode IS NOT NULL ORDER BY updatedAt`,
      [],
    );
    refusalsByType.push(rows.map((row) => parseRefusal(type, row)));
  }
  const uploadRows = await reader.getAllAsync<RecordRow>(
    `SELECT attachments.*, attachmentUploads.refusalCode AS code
     FROM attachmentUploads JOIN attachments ON id = attachmentId WHERE code IS NOT NULL AND deletedAt IS NULL`,
    [],
  );
  return [...refusalsByType.flat(), ...uploadRows.map((row) => parseRefusal('attachment', row))];
}

/** Excludes the pushed version from later pushes. An edit made during the request is pushed as usual. */
export async function storeRefusal(
  transaction: Transaction,
  { type, record }: SyncRecord,
  { code, stored }: RefusedResult,
): Promise<void> {
  const table = getRecordTable(type);
  // The user has deleted a record that the server could never store, so nothing is left to resolve.
  if (record.deletedAt && !stored && !isAwaitingParent(type, code)) {
    await transaction.runAsync(`DELETE FROM ${table.name} WHERE id = ? AND updatedAt = ?`, [
      record.id,
      record.updatedAt,
    ]);
    return;
  }
  await transaction.runAsync(`UPDATE ${table.name} SET refusalCode = ? WHERE id = ? AND updatedAt = ?`, [
    code,
    record.id,
    record.updatedAt,
  ]);
  await transaction.runAsync('INSERT OR REPLACE INTO refusedRecords VALUES (?, ?, ?)', [
    type,
    record.id,
    stored ? JSON.stringify(stored.record) : null,
  ]);
}

/** Queues the refused record, or the refused content of an attachment, again. */
export async function retryRefusal(transaction: Transaction, { type, record }: SyncRecord): Promise<void> {
  await transaction.runAsync(`UPDATE ${getRecordTable(type).name} SET refusalCode = NULL WHERE id = ?`, [record.id]);
  if (type === 'attachment') {
    await transaction.runAsync('UPDATE attachmentUploads SET refusalCode = NULL WHERE attachmentId = ?', [record.id]);
  }
}

/** Queues the records whose pet is editable again, or whose missing parent may be among `confirmedRecords`. */
export async function retryObsoleteRefusals(
  transaction: Transaction,
  confirmedRecords: SyncRecord[],
  readOnlyPetIds: string[],
): Promise<void> {
  const confirmedPetIds = collectPetIds(confirmedRecords.filter(({ type }) => PARENT_TYPES.includes(type)));
  for (const refusal of await listRefusals(transaction)) {
    const { type, code, petId } = refusal;
    if (petId === null) continue;
    const isEditable = code === 'pet_read_only' && !readOnlyPetIds.includes(petId);
    const hasNewParent = isAwaitingParent(type, code) && confirmedPetIds.includes(petId);
    if (isEditable || hasNewParent) await retryRefusal(transaction, refusal);
  }
}

/** Deletes the saved server versions of the records that are no longer refused, or no longer exist. */
export async function pruneRefusedRecords(transaction: Transaction): Promise<void> {
  for (const type of await listRefusedTypes(transaction)) {
    await transaction.runAsync(
      `DELETE FROM refusedRecords WHERE type = ?
       AND id NOT IN (SELECT id FROM ${getRecordTable(type).name} WHERE isDirty = 1 AND refusalCode IS NOT NULL)`,
      [type],
    );
  }
}
