import { and, eq } from 'drizzle-orm';
import type { Database } from '../../database/client.js';
import { HttpError } from '../../http/HttpError.js';
import type { Download } from '../../http/route.js';
import type { SessionUser } from '../auth/sessions.js';
import { detectMimeType } from '../storage/mimeType.js';
import { assertStorageAvailable } from '../storage/quota.js';
import { lockUser } from '../users/locks.js';
import { submissionPhotos, submissions } from './tables.js';

const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png'];

/** Replaces the photo of a pending submission. A decided one keeps the photo that the moderator saw. */
export async function savePhoto(
  database: Database,
  userId: string,
  submissionId: string,
  content: Buffer,
): Promise<void> {
  const contentType = await detectMimeType(content, PHOTO_CONTENT_TYPES);

  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const [submission] = await transaction
      .select({ status: submissions.status })
      .from(submissions)
      .where(and(eq(submissions.id, submissionId), eq(submissions.submittedBy, userId)))
      .for('update');
    if (!submission) {
      throw new HttpError(404, 'submission_not_found', `User ${userId} has no submission ${submissionId}`);
    }
    const isPhoto = eq(submissionPhotos.submissionId, submissionId);
    if (submission.status === 'pending') {
      await transaction.delete(submissionPhotos).where(isPhoto);
    } else if ((await transaction.$count(submissionPhotos, isPhoto)) > 0) {
      return;
    }
    await assertStorageAvailable(transaction, userId, content.length);
    await transaction.insert(submissionPhotos).values({ submissionId, contentType, content });
  });
}

export async function getPhoto(database: Database, user: SessionUser, submissionId: string): Promise<Download> {
  const isVisible = user.role === 'moderator' ? undefined : eq(submissions.submittedBy, user.id);
  const [photo] = await database
    .select({ content: submissionPhotos.content, contentType: submissionPhotos.contentType })
    .from(submissionPhotos)
    .innerJoin(submissions, eq(submissions.id, submissionPhotos.submissionId))
    .where(and(eq(submissions.id, submissionId), isVisible));
  if (!photo) {
    throw new HttpError(404, 'photo_not_found', `Submission ${submissionId} has no photo visible to user ${user.id}`);
  }
  return photo;
}
