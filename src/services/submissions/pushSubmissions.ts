import type { ApiSchemas } from '@/types/ApiSchemas';

import { deletePhotoFiles, uploadPhoto } from './submissionPhotos';
import { createAppError, type ErrorCode } from '../api/AppError';
import {
  deleteSubmissions,
  findSubmission,
  selectSubmissions,
  type Submission,
  UNSENT_CONDITION,
  updateSubmission,
} from '../database/submissions';
import type { SessionResources } from '../UserSession';

/** The HTTP statuses that a repetition of the same request would get again. */
const REFUSAL_STATUSES = [400, 409, 413, 415];

/** Returns null if the server accepts `request`, and the code if it refuses it. A transient failure is thrown. */
async function getRefusalCode(request: Promise<unknown>): Promise<ErrorCode | null> {
  try {
    await request;
    return null;
  } catch (error) {
    const { code, status } = createAppError(error);
    if (status && REFUSAL_STATUSES.includes(status)) return code;
    throw error;
  }
}

async function sendText({ database, files, http }: SessionResources, submission: Submission): Promise<void> {
  const { id, barcode, name, brand, species, ingredientsText, replacesId, remotePhotoId } = submission;
  const body: ApiSchemas['SubmissionRequest'] = { id, barcode, name, brand, species, ingredientsText, replacesId };
  const refusalCode = await getRefusalCode(http.post('/products', body));
  if (refusalCode) {
    return database.runTransaction((transaction) =>
      updateSubmission(transaction, id, { status: 'refused', refusalCode }),
    );
  }
  const replaced = await database.runTransaction(async (transaction) => {
    await updateSubmission(transaction, id, { status: 'pending', remotePhotoId: remotePhotoId ? id : null });
    return deleteSubmissions(transaction, 'id = ?', [replacesId]);
  });
  await deletePhotoFiles(files, replaced);
}

async function sendPhoto(session: SessionResources, submission: Submission): Promise<void> {
  const { database, files } = session;
  const { id, photoFileName } = submission;
  const hasFile = photoFileName !== null && (await files.findUri(photoFileName)) !== null;
  const refusalCode = hasFile ? await getRefusalCode(uploadPhoto(session, id, photoFileName)) : 'device_error';
  const outcome = refusalCode ? { refusalCode } : { remotePhotoId: id };
  await database.runTransaction((transaction) =>
    updateSubmission(transaction, id, { ...outcome, photoFileName: null }),
  );
  await deletePhotoFiles(files, [submission]);
}

/** A server error for one submission does not block the others. It is thrown at the end, to cause a retry. */
async function sendEach(
  session: SessionResources,
  condition: string,
  sendPart: (session: SessionResources, submission: Submission) => Promise<void>,
  onChange: () => void,
): Promise<void> {
  const errors: unknown[] = [];
  for (const { id } of await selectSubmissions(session.database, condition)) {
    // The user can delete a submission while an earlier request is running.
    const submission = await findSubmission(session.database, id);
    if (!submission) continue;
    try {
      await sendPart(session, submission);
      onChange();
    } catch (error) {
      const { code } = createAppError(error);
      if (code === 'network_error' || code === 'rate_limited') throw error;
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

export function pushTexts(session: SessionResources, onChange: () => void): Promise<void> {
  return sendEach(session, `status = 'queued' ORDER BY createdAt`, sendText, onChange);
}

export function pushPhotos(session: SessionResources, onChange: () => void): Promise<void> {
  return sendEach(session, `photoFileName IS NOT NULL AND NOT ${UNSENT_CONDITION}`, sendPhoto, onChange);
}
