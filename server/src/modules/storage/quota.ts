import { eq, sql, sum } from 'drizzle-orm';
import type { Transaction } from '../../database/client.js';
import { HttpError } from '../../http/HttpError.js';
import { attachmentContents } from '../attachments/tables.js';
import { submissionPhotos, submissions } from '../submissions/tables.js';

const MAX_STORAGE_BYTES = 1024 ** 3;

/**
 * Throws 413 `storage_full` if the user's attachments and submission photos leave no room for `byteCount` more bytes.
 * The caller must hold a lock that serializes the user's uploads.
 */
export async function assertStorageAvailable(
  transaction: Transaction,
  userId: string,
  byteCount: number,
): Promise<void> {
  // octet_length reads the stored length, not the content.
  const [attachmentUsage] = await transaction
    .select({ byteCount: sum(sql`octet_length(${attachmentContents.content})`) })
    .from(attachmentContents)
    .where(eq(attachmentContents.uploaderId, userId));
  const [photoUsage] = await transaction
    .select({ byteCount: sum(sql`octet_length(${submissionPhotos.content})`) })
    .from(submissionPhotos)
    .innerJoin(submissions, eq(submissions.id, submissionPhotos.submissionId))
    .where(eq(submissions.submittedBy, userId));

  if (Number(attachmentUsage?.byteCount ?? 0) + Number(photoUsage?.byteCount ?? 0) + byteCount > MAX_STORAGE_BYTES) {
    throw new HttpError(413, 'storage_full', `User ${userId} would exceed ${MAX_STORAGE_BYTES} bytes of files`);
  }
}
