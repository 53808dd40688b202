import type { Attachment } from '@/domain/records';

import type { UploadRefusalCode } from './refusals';
import { type AppError, createAppError } from '../api/AppError';
import { getStoredFileName } from '../database/attachments';
import { type Database, JSON_LIST, type Transaction } from '../database/Database';
import { parseRecordRow, type RecordRow } from '../database/recordRows';
import { findRecord } from '../database/records';
import type { FileStorage } from '../files/FileStorage';
import type { SessionResources } from '../UserSession';

/** It allows 10 MB at about 140 kbit/s. */
const TRANSFER_TIMEOUT_MS = 10 * 60_000;

type QueueTable = 'attachmentUploads' | 'attachmentDownloads';

interface Transfer {
  sequenceNumber: number;
  attachment: Attachment;
}

/** An attachment that is already queued gets a new `sequenceNumber`, so a running transfer cannot dequeue it. */
export async function enqueueTransfer(
  transaction: Transaction,
  table: QueueTable,
  attachmentId: string,
): Promise<void> {
  await transaction.runAsync(`INSERT OR REPLACE INTO ${table} (attachmentId) VALUES (?)`, [attachmentId]);
}

/** Deletes the files of the deleted attachments among `ids`, and queues the download of the missing ones. */
export async function reconcileAttachmentFiles(
  transaction: Transaction,
  files: FileStorage,
  ids: string[],
): Promise<void> {
  const rows = await transaction.getAllAsync<RecordRow>(`SELECT * FROM attachments WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
  for (const attachment of rows.map((row) => parseRecordRow('attachment', row))) {
    const fileName = getStoredFileName(attachment);
    if (attachment.deletedAt) {
      await files.deleteFile(fileName);
    } else if (!(await files.findUri(fileName))) {
      await enqueueTransfer(transaction, 'attachmentDownloads', attachment.id);
    }
  }
}

async function findNextTransfer(database: Database, table: QueueTable, condition: string): Promise<Transfer | null> {
  const row = await database.getFirstAsync<RecordRow>(
    `SELECT sequenceNumber, attachments.* FROM ${table} JOIN attachments ON id = attachmentId
     WHERE deletedAt IS NULL AND ${condition} ORDER BY sequenceNumber LIMIT 1`,
    [],
  );
  return row && { sequenceNumber: Number(row.sequenceNumber), attachment: parseRecordRow('attachment', row) };
}

async function drainQueue(
  database: Database,
  table: QueueTable,
  condition: string,
  transferContent: (attachment: Attachment) => Promise<UploadRefusalCode | void>,
): Promise<void> {
  let transfer = await findNextTransfer(database, table, condition);
  while (transfer) {
    const { attachment, sequenceNumber } = transfer;
    try {
      const refusalCode = await transferContent(attachment);
      await database.runTransaction((transaction) =>
        refusalCode
          ? transaction.runAsync(`UPDATE ${table} SET refusalCode = ? WHERE sequenceNumber = ?`, [
              refusalCode,
              sequenceNumber,
            ])
          : transaction.runAsync(`DELETE FROM ${table} WHERE sequenceNumber = ?`, [sequenceNumber]),
      );
    } catch (error) {
      // It moves to the end of the queue, so that a file that always fails blocks no other.
      await database.runTransaction((transaction) => enqueueTransfer(transaction, table, attachment.id));
      throw error;
    }
    transfer = await findNextTransfer(database, table, condition);
  }
}

function getUploadRefusalCode({ status, code }: AppError): UploadRefusalCode | undefined {
  if (status === 413) return code === 'storage_full' ? code : 'payload_too_large';
  // An empty file gets status 400.
  return status === 400 || status === 415 ? 'unsupported_media_type' : undefined;
}

async function uploadContent(
  { files, http }: SessionResources,
  attachment: Attachment,
): Promise<UploadRefusalCode | void> {
  const fileName = getStoredFileName(attachment);
  // After a restore the server also asks for content that this phone never downloaded.
  if (!(await files.findUri(fileName))) return;
  try {
    await http.put(`/attachments/${attachment.id}/content`, await files.readBytes(fileName), {
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: TRANSFER_TIMEOUT_MS,
    });
  } catch (error) {
    const appError = createAppError(error);
    const refusalCode = getUploadRefusalCode(appError);
    // After a 404 the next sync either deletes the attachment, or pushes it and queues its upload again.
    if (refusalCode || appError.code === 'attachment_not_found') return refusalCode;
    throw error;
  }
}

async function downloadContent({ database, files, http }: SessionResources, attachment: Attachment): Promise<void> {
  const { status, data } = await http.get<ArrayBuffer>(`/attachments/${attachment.id}/content`, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
    validateStatus: (responseStatus) => responseStatus === 200 || responseStatus === 404,
  });
  // The content is not uploaded yet. Its upload makes the server deliver the record again.
  if (status === 404) return;
  await database.runTransaction(async (transaction) => {
    // The attachment may have been deleted or revoked during the download.
    if (await findRecord(transaction, 'attachment', attachment.id)) {
      await files.writeBytes(getStoredFileName(attachment), new Uint8Array(data));
    }
  });
}

/** Uploads the queued files whose record the server has accepted. */
export function uploadAttachments(session: SessionResources): Promise<void> {
  const condition = 'isDirty = 0 AND attachmentUploads.refusalCode IS NULL';
  return drainQueue(session.database, 'attachmentUploads', condition, (attachment) =>
    uploadContent(session, attachment),
  );
}

export function downloadAttachments(session: SessionResources, onDownloaded: () => void): Promise<void> {
  return drainQueue(session.database, 'attachmentDownloads', 'TRUE', async (attachment) => {
    await downloadContent(session, attachment);
    onDownloaded();
  });
}
