import { collectPetIds } from './syncRecords';
import type { SyncRecord, SyncResponse } from './types';
import { deleteAttachmentFiles } from '../database/attachments';
import { JSON_LIST, type SqlReader, type SqlValue, type Transaction } from '../database/Database';
import { purgePetRecords } from '../database/pets';
import type { FileStorage } from '../files/FileStorage';

async function selectIds(reader: SqlReader, sql: string, parameters: SqlValue[] = []): Promise<string[]> {
  const rows = await reader.getAllAsync<{ id: string }>(sql, parameters);
  return rows.map((row) => row.id);
}

/** Returns the pets of which this phone holds any data. */
export function listKnownPetIds(reader: SqlReader): Promise<string[]> {
  return selectIds(reader, 'SELECT id FROM pets WHERE deletedAt IS NULL UNION SELECT petId FROM awaitedPets');
}

export function listStoredPetIds(reader: SqlReader): Promise<string[]> {
  return selectIds(reader, 'SELECT id FROM pets');
}

/** Returns the deleted pets that `syncRecords` are or belong to. */
export function findDeletedPetIds(reader: SqlReader, syncRecords: SyncRecord[]): Promise<string[]> {
  return selectIds(reader, `SELECT id FROM pets WHERE deletedAt IS NOT NULL AND id IN ${JSON_LIST}`, [
    JSON.stringify(collectPetIds(syncRecords)),
  ]);
}

/** Deletes a pet with its records and files. A tombstone stays, so that no older version can replace it. */
export async function purgePet(transaction: Transaction, files: FileStorage, petId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM pets WHERE id = ? AND deletedAt IS NULL', [petId]);
  // The files are deleted before the commit, because after it nothing would name them if the app stopped.
  await deleteAttachmentFiles(files, await purgePetRecords(transaction, petId));
}

/**
 * Hides each newly received pet until the last page, because any page may hold one of its allergies.
 * Returns whether a pet became visible.
 */
export async function updatePetVisibility(
  transaction: Transaction,
  { records, hasMore }: SyncResponse,
  previousPetIds: string[],
): Promise<boolean> {
  if (hasMore) {
    await transaction.runAsync(`UPDATE pets SET isAwaitingRecords = 1 WHERE id NOT IN ${JSON_LIST}`, [
      JSON.stringify(previousPetIds),
    ]);
    await transaction.runAsync('INSERT OR IGNORE INTO awaitedPets SELECT value FROM json_each(?)', [
      JSON.stringify(collectPetIds(records)),
    ]);
    return false;
  }
  await transaction.runAsync('DELETE FROM awaitedPets', []);
  const { changes } = await transaction.runAsync('UPDATE pets SET isAwaitingRecords = 0 WHERE isAwaitingRecords', []);
  return changes > 0;
}

/** Returns whether a flag changed. */
export async function updateReadOnlyFlags(transaction: Transaction, readOnlyPetIds: string[]): Promise<boolean> {
  const { changes } = await transaction.runAsync(
    `UPDATE pets SET isReadOnly = NOT isReadOnly WHERE isReadOnly != (id IN ${JSON_LIST})`,
    [JSON.stringify(readOnlyPetIds)],
  );
  return changes > 0;
}
