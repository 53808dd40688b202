import type { Attachment, RecordType } from '@/domain/records';

import { reconcileAttachmentFiles } from './attachmentTransfers';
import { purgePet } from './petAccess';
import type { AnyRecord, SyncRecord } from './types';
import { deleteAttachmentFiles } from '../database/attachments';
import type { Transaction } from '../database/Database';
import { getRecordTable, upsertRecordRow } from '../database/recordRows';
import { deleteRecord, selectRecords, updateRecord } from '../database/records';
import type { FileStorage } from '../files/FileStorage';

/** Without its content the attachment would stay a placeholder on the other phones, so it is deleted everywhere. */
async function discardRefusedUpload(
  transaction: Transaction,
  files: FileStorage,
  attachment: Attachment,
): Promise<void> {
  const { changes } = await transaction.runAsync(
    'DELETE FROM attachmentUploads WHERE attachmentId = ? AND refusalCode IS NOT NULL',
    [attachment.id],
  );
  if (changes === 0) return;
  for (const pet of await selectRecords(transaction, 'pet', 'photoAttachmentId = ?', [attachment.id])) {
    await updateRecord(transaction, 'pet', pet.id, { photoAttachmentId: null });
  }
  for (const finding of await selectRecords(transaction, 'finding', 'INSTR(attachmentIds, ?)', [attachment.id])) {
    const attachmentIds = finding.attachmentIds.filter((id) => id !== attachment.id);
    await updateRecord(transaction, 'finding', finding.id, { attachmentIds });
  }
  await deleteRecord(transaction, 'attachment', attachment.id);
  await deleteAttachmentFiles(files, [attachment]);
}

async function restoreServerVersion(
  transaction: Transaction,
  files: FileStorage,
  type: RecordType,
  record: AnyRecord,
): Promise<void> {
  await upsertRecordRow(transaction, type, record, { isDirty: false });
  if (type === 'attachment') await reconcileAttachmentFiles(transaction, files, [record.id]);
}

async function deleteLocalVersion(
  transaction: Transaction,
  files: FileStorage,
  { type, record }: SyncRecord,
): Promise<void> {
  await transaction.runAsync(`DELETE FROM ${getRecordTable(type).name} WHERE id = ?`, [record.id]);
  if (type === 'pet') await purgePet(transaction, files, record.id);
  if (type === 'attachment') await deleteAttachmentFiles(files, [record]);
}

/** Returns a refused record to the server's version, or deletes it if the server has none. */
export async function discardRefusal(transaction: Transaction, files: FileStorage, refusal: SyncRecord): Promise<void> {
  const { type, record } = refusal;
  // There is no row if the record was edited or synced after the user saw the refusal.
  const row = await transaction.getFirstAsync<{ serverRecord: string | null }>(
    `SELECT serverRecord FROM refusedRecords JOIN ${getRecordTable(type).name} USING (id)
     WHERE refusedRecords.type = ? AND id = ? AND refusalCode IS NOT NULL`,
    [type, record.id],
  );
  if (row?.serverRecord) {
    await restoreServerVersion(transaction, files, type, JSON.parse(row.serverRecord) as AnyRecord);
  } else if (row) {
    await deleteLocalVersion(transaction, files, refusal);
  } else if (type === 'attachment') {
    await discardRefusedUpload(transaction, files, record);
  }
}
