import { deletePhotoFiles } from './submissionPhotos';
import {
  deleteSubmissions,
  findSubmission,
  isUnsent,
  type ProductDetails,
  type Submission,
  UNSENT_CONDITION,
  upsertSubmission,
} from '../database/submissions';
import type { SessionResources } from '../UserSession';

export interface SubmissionDraft extends ProductDetails {
  /** Always a new id, because the server may already hold the previous content under the previous one. */
  id: string;
  /** Normalized. */
  barcode: string;
  /** The unsent or rejected submission that was edited. */
  previousId?: string;
  /** A new photo, null to remove the previous one, or undefined to keep it. */
  photoUri?: string | null;
}

type InheritedFields = Pick<Submission, 'replacesId' | 'remotePhotoId' | 'photoFileName'>;

function getInheritedFields(previous: Submission | null): InheritedFields {
  if (previous && isUnsent(previous)) return previous;
  if (previous?.status === 'rejected') {
    return { replacesId: previous.id, remotePhotoId: previous.remotePhotoId, photoFileName: null };
  }
  return { replacesId: null, remotePhotoId: null, photoFileName: null };
}

/** Stores `draft` in place of the edited submission and of any other unsent one for its barcode. */
export async function enqueueSubmission(draft: SubmissionDraft, { database, files }: SessionResources): Promise<void> {
  const { previousId = null, photoUri, ...content } = draft;
  const newFileName = `submission-${draft.id}.jpg`;
  if (photoUri) await files.importFile(photoUri, newFileName);

  const submissionsWithUnusedPhotos = await database.runTransaction(async (transaction) => {
    const inherited = getInheritedFields(previousId ? await findSubmission(transaction, previousId) : null);
    const photoFileName = photoUri === undefined ? inherited.photoFileName : photoUri && newFileName;
    const deleted = await deleteSubmissions(transaction, `${UNSENT_CONDITION} AND (id = ? OR barcode = ?)`, [
      previousId,
      draft.barcode,
    ]);
    await upsertSubmission(transaction, {
      ...content,
      status: 'queued',
      rejectReason: null,
      refusalCode: null,
      replacesId: inherited.replacesId,
      remotePhotoId: inherited.remotePhotoId,
      photoFileName,
      createdAt: new Date(transaction.startTime).toISOString(),
    });
    return deleted.filter((submission) => submission.photoFileName !== photoFileName);
  });
  await deletePhotoFiles(files, submissionsWithUnusedPhotos);
}

/** Returns false if the submission was sent meanwhile, and then keeps it. */
export async function discardSubmission(id: string, { database, files }: SessionResources): Promise<boolean> {
  const deleted = await database.runTransaction((transaction) =>
    deleteSubmissions(transaction, `${UNSENT_CONDITION} AND id = ?`, [id]),
  );
  await deletePhotoFiles(files, deleted);
  return deleted.length > 0;
}
