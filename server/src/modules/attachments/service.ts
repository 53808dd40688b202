import { and, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../database/client.js';
import { HttpError } from '../../http/HttpError.js';
import type { Download } from '../../http/route.js';
import { loadRecordAccess, type RecordAccess } from '../records/access.js';
import { attachmentMimeType, attachments } from '../records/tables.js';
import { detectMimeType } from '../storage/mimeType.js';
import { assertStorageAvailable } from '../storage/quota.js';
import { runInLockedScope } from '../sync/scopeLock.js';
import { issueTimestamp } from '../sync/timestamps.js';
import { attachmentContents } from './tables.js';

function matchLiveAttachments(access: RecordAccess, ids: string[]): SQL | undefined {
  return and(
    inArray(attachments.petId, access.livePetIds),
    inArray(attachments.id, ids),
    isNull(attachments.deletedAt),
  );
}

function matchContents(access: RecordAccess, ids: string[]): SQL | undefined {
  return and(inArray(attachmentContents.petId, access.livePetIds), inArray(attachmentContents.attachmentId, ids));
}

/** Content is immutable: a repeated upload succeeds and changes nothing. */
export async function storeAttachmentContent(
  database: Database,
  userId: string,
  attachmentId: string,
  content: Buffer,
): Promise<void> {
  const mimeType = await detectMimeType(content, attachmentMimeType.enumValues);
  await runInLockedScope(database, userId, async (scope) => {
    const { transaction } = scope;
    const access = await loadRecordAccess(transaction, scope.user);
    const isAttachment = matchLiveAttachments(access, [attachmentId]);
    const [attachment] = await transaction.select({ petId: attachments.petId }).from(attachments).where(isAttachment);
    if (!attachment) {
      throw new HttpError(404, 'attachment_not_found', `User ${userId} has no attachment ${attachmentId}`);
    }
    if ((await transaction.$count(attachmentContents, matchContents(access, [attachmentId]))) > 0) {
      return;
    }
    await assertStorageAvailable(transaction, userId, content.length);
    await transaction
      .insert(attachmentContents)
      .values({ petId: attachment.petId, attachmentId, uploaderId: userId, mimeType, content });
    // A phone that pulled the record before this upload pulls it again, and then downloads the content.
    await transaction
      .update(attachments)
      .set({ syncedAt: await issueTimestamp(scope) })
      .where(isAttachment);
  });
}

export async function loadAttachmentContent(
  database: Database,
  userId: string,
  attachmentId: string,
): Promise<Download> {
  const access = await runInLockedScope(database, userId, ({ transaction, user }) =>
    loadRecordAccess(transaction, user),
  );
  const [download] = await database
    .select({ content: attachmentContents.content, contentType: attachmentContents.mimeType })
    .from(attachmentContents)
    .where(matchContents(access, [attachmentId]));
  if (!download) {
    throw new HttpError(404, 'attachment_not_found', `User ${userId} has no content for attachment ${attachmentId}`);
  }
  return download;
}

/** Returns those of `attachmentIds` that are stored without content. */
export async function findMissingContentIds(
  transaction: Transaction,
  access: RecordAccess,
  attachmentIds: string[],
): Promise<string[]> {
  if (attachmentIds.length === 0) {
    return [];
  }
  const rows = await transaction
    .select({ id: attachments.id })
    .from(attachments)
    .where(matchLiveAttachments(access, attachmentIds))
    .except(
      transaction
        .select({ id: attachmentContents.attachmentId })
        .from(attachmentContents)
        .where(matchContents(access, attachmentIds)),
    );
  return rows.map((row) => row.id);
}

export async function deleteAttachmentContents(
  transaction: Transaction,
  access: RecordAccess,
  attachmentIds: string[],
): Promise<void> {
  await transaction.delete(attachmentContents).where(matchContents(access, attachmentIds));
}
