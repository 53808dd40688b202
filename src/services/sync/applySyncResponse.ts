import type { RecordType } from '@/domain/records';

import { enqueueTransfer, reconcileAttachmentFiles } from './attachmentTransfers';
import { clearDirtyFlags, markAllRecordsDirty, markLostPetDirty } from './dirtyRecords';
import { mergeRecords } from './mergeRecords';
import { findDeletedPetIds, listStoredPetIds, purgePet, updatePetVisibility, updateReadOnlyFlags } from './petAccess';
import { pruneRefusedRecords, retryObsoleteRefusals, storeRefusal } from './refusals';
import { groupRecordsByType } from './syncRecords';
import { loadSyncState, saveSyncState } from './syncState';
import type { SyncRecord, SyncResponse } from './types';
import type { Transaction } from '../database/Database';
import { RECORD_TYPES } from '../database/recordRows';
import type { FileStorage } from '../files/FileStorage';

export interface SyncChanges {
  recordTypes: RecordType[];
  /** The household membership or an owner's Pro status has changed. */
  isAccountChanged: boolean;
}

async function applyPushResults(
  transaction: Transaction,
  batch: SyncRecord[],
  results: SyncResponse['results'],
): Promise<{ acceptedRecords: SyncRecord[]; supersedingRecords: SyncRecord[] }> {
  const acceptedRecords: SyncRecord[] = [];
  const supersedingRecords: SyncRecord[] = [];
  for (const [index, pushed] of batch.entries()) {
    const result = results[index];
    if (!result) throw new Error(`The sync response has ${results.length} results for ${batch.length} records`);
    if (result.status === 'accepted') acceptedRecords.push(pushed);
    else if (result.status === 'superseded') supersedingRecords.push(result.stored);
    else await storeRefusal(transaction, pushed, result);
  }
  await clearDirtyFlags(transaction, acceptedRecords);
  return { acceptedRecords, supersedingRecords };
}

/** Queues the records and the files that the server lacks. */
async function queueMissingData(transaction: Transaction, response: SyncResponse): Promise<void> {
  if (response.isFullPushRequired) await markAllRecordsDirty(transaction);
  for (const petId of response.unknownPetIds) await markLostPetDirty(transaction, petId);
  for (const id of response.missingContentIds) await enqueueTransfer(transaction, 'attachmentUploads', id);
}

/** Applies the response to the push of `batch`. All of it commits together with the new `since`. */
export async function applySyncResponse(
  transaction: Transaction,
  files: FileStorage,
  batch: SyncRecord[],
  response: SyncResponse,
): Promise<SyncChanges> {
  const previousState = await loadSyncState(transaction);
  const previousPetIds = await listStoredPetIds(transaction);

  const { acceptedRecords, supersedingRecords } = await applyPushResults(transaction, batch, response.results);
  await queueMissingData(transaction, response);

  const receivedRecords = [...supersedingRecords, ...response.records];
  const recordsByType = groupRecordsByType(receivedRecords);
  for (const [type, records] of recordsByType) await mergeRecords(transaction, type, records);

  const purgedPetIds = [...response.revokedPetIds, ...(await findDeletedPetIds(transaction, receivedRecords))];
  for (const petId of purgedPetIds) await purgePet(transaction, files, petId);
  const attachmentIds = recordsByType.get('attachment')?.map((attachment) => attachment.id);
  if (attachmentIds) await reconcileAttachmentFiles(transaction, files, attachmentIds);

  const isVisibilityChanged = await updatePetVisibility(transaction, response, previousPetIds);
  const isReadOnlyChanged = await updateReadOnlyFlags(transaction, response.readOnlyPetIds);
  await retryObsoleteRefusals(transaction, [...acceptedRecords, ...receivedRecords], response.readOnlyPetIds);
  await pruneRefusedRecords(transaction);
  await saveSyncState(transaction, response);

  const changedTypes = new Set(purgedPetIds.length > 0 ? RECORD_TYPES : recordsByType.keys());
  if (isVisibilityChanged || isReadOnlyChanged) changedTypes.add('pet');
  return {
    recordTypes: [...changedTypes],
    isAccountChanged: isReadOnlyChanged || previousState.householdJoinedAt !== response.householdJoinedAt,
  };
}
