import type { Attachment } from '@/domain/records';

import type { Transaction } from './Database';
import { saveRecord } from './records';
import type { FileStorage } from '../files/FileStorage';

/** A temporary file from a picker or the camera. `id` becomes the attachment's id. */
export interface PickedFile extends Pick<Attachment, 'id' | 'fileName' | 'mimeType'> {
  uri: string;
}

const FILE_EXTENSIONS: Record<Attachment['mimeType'], string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

/** The name in `FileStorage`. It derives from the id, because `fileName` is the user's text. */
export function getStoredFileName(attachment: Pick<Attachment, 'id' | 'mimeType'>): string {
  return `${attachment.id}.${FILE_EXTENSIONS[attachment.mimeType]}`;
}

/** Copies `file` into storage, saves its record and queues its upload. */
export async function addAttachment(
  transaction: Transaction,
  files: FileStorage,
  petId: string,
  file: PickedFile,
): Promise<Attachment> {
  await files.importFile(file.uri, getStoredFileName(file));
  await transaction.runAsync('INSERT OR IGNORE INTO attachmentUploads (attachmentId) VALUES (?)', [file.id]);
  return saveRecord(transaction, 'attachment', {
    id: file.id,
    petId,
    fileName: file.fileName,
    mimeType: file.mimeType,
  });
}

export async function deleteAttachmentFiles(files: FileStorage, attachments: Attachment[]): Promise<void> {
  await Promise.all(attachments.map((attachment) => files.deleteFile(getStoredFileName(attachment))));
}
