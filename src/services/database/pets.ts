import type { Allergy, Attachment, Pet } from '@/domain/records';

import type { SqlReader, Transaction } from './Database';
import { getRecordTable, parseRecordRow, RECORD_TYPES, type RecordRow } from './recordRows';
import { selectRecords } from './records';

/** A pet always loads with its allergies, so that no screen can compute a verdict from an incomplete list. */
export interface PetProfile extends Pet {
  allergies: Allergy[];
  isReadOnly: boolean;
}

export async function listPetProfiles(reader: SqlReader): Promise<PetProfile[]> {
  const rows = await reader.getAllAsync<RecordRow>(
    'SELECT * FROM pets WHERE deletedAt IS NULL AND isAwaitingRecords = 0 ORDER BY createdAt, rowid',
    [],
  );
  const allergies = await selectRecords(reader, 'allergy', 'TRUE ORDER BY createdAt, rowid');
  return rows.map((row) => ({
    ...parseRecordRow('pet', row),
    allergies: allergies.filter((allergy) => allergy.petId === row.id),
    isReadOnly: row.isReadOnly === 1,
  }));
}

/**
 * Removes the rows that belong to a deleted or revoked pet. They need no tombstones, because the server deletes
 * them with the pet. Returns the attachments whose files the caller deletes after the commit.
 */
export async function purgePetRecords(transaction: Transaction, petId: string): Promise<Attachment[]> {
  const attachmentRows = await transaction.getAllAsync<RecordRow>('SELECT * FROM attachments WHERE petId = ?', [petId]);
  await transaction.runAsync(
    'DELETE FROM attachmentUploads WHERE attachmentId IN (SELECT id FROM attachments WHERE petId = ?)',
    [petId],
  );
  for (const table of RECORD_TYPES.map(getRecordTable)) {
    if (table.columns.includes('petId')) {
      await transaction.runAsync(`DELETE FROM ${table.name} WHERE petId = ?`, [petId]);
    }
  }
  return attachmentRows.map((row) => parseRecordRow('attachment', row));
}
