import type { ApiSchemas } from '@/types/ApiSchemas';

import { deletePhotoFiles } from './submissionPhotos';
import { JSON_LIST } from '../database/Database';
import { type Product, storeLookupResult } from '../database/products';
import {
  countSubmissions,
  deleteSubmissions,
  findSubmission,
  selectSubmissions,
  UNSENT_CONDITION,
  upsertSubmission,
} from '../database/submissions';
import type { SessionResources } from '../UserSession';

const PAGE_SIZE = 25;
const SENT_CONDITION = `NOT ${UNSENT_CONDITION}`;

/** Returns whether the local copy changed. */
async function storeRemoteSubmission(
  { database, http }: SessionResources,
  remote: ApiSchemas['Submission'],
): Promise<boolean> {
  const previous = await findSubmission(database, remote.id);
  const hasNewPhoto = remote.hasPhoto && previous?.remotePhotoId !== remote.id;
  if (previous?.status === remote.status && !hasNewPhoto) return false;

  // An approval removes the pending product. The published text, which a moderator may have edited, is stored in the
  // same transaction, or else verdicts would fall back to the text that was just corrected.
  const isNewlyApproved = previous !== null && remote.status === 'approved';
  const product = isNewlyApproved ? (await http.get<Product>(`/products/${remote.barcode}`)).data : null;
  await database.runTransaction(async (transaction) => {
    // A photo upload can end during the request.
    const local = await findSubmission(transaction, remote.id);
    if (product) await storeLookupResult(transaction, remote.barcode, product);
    await upsertSubmission(transaction, {
      ...remote,
      refusalCode: local?.refusalCode ?? null,
      replacesId: null,
      photoFileName: local?.photoFileName ?? null,
      remotePhotoId: remote.hasPhoto || local?.remotePhotoId ? remote.id : null,
    });
  });
  return true;
}

async function deleteUnlistedSubmissions({ database, files }: SessionResources, listedIds: string[]): Promise<void> {
  const deleted = await database.runTransaction((transaction) =>
    deleteSubmissions(transaction, `${SENT_CONDITION} AND id NOT IN ${JSON_LIST}`, [JSON.stringify(listedIds)]),
  );
  await deletePhotoFiles(files, deleted);
}

/**
 * Fetches decisions, and submissions from the user's other phones. A decision is final, so paging stops once every
 * locally pending submission has been listed and the counts agree. It must not run concurrently with `pushTexts`.
 */
export async function pullSubmissions(session: SessionResources, onChange: () => void): Promise<void> {
  const { database, http } = session;
  const pendingSubmissions = await selectSubmissions(database, `status = 'pending'`);
  const listedIds = new Set<string>();

  for (let offset = 0; ; offset += PAGE_SIZE) {
    const { data: page } = await http.get<ApiSchemas['SubmissionPage']>('/submissions', {
      params: { offset, limit: PAGE_SIZE },
    });
    let hasChanges = false;
    try {
      for (const remote of page.submissions) {
        listedIds.add(remote.id);
        if (await storeRemoteSubmission(session, remote)) hasChanges = true;
      }
    } finally {
      if (hasChanges) onChange();
    }
    const areCountsEqual = page.totalCount === (await countSubmissions(database, SENT_CONDITION));
    if (areCountsEqual && pendingSubmissions.every(({ id }) => listedIds.has(id))) return;
    if (page.submissions.length < PAGE_SIZE) break;
  }

  // The server no longer lists a rejected submission that was corrected on another phone.
  await deleteUnlistedSubmissions(session, [...listedIds]);
  onChange();
}
