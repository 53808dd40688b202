import { applySyncResponse, type SyncChanges } from './applySyncResponse';
import { replaceOversizedRecord, selectPushBatch } from './dirtyRecords';
import { listKnownPetIds } from './petAccess';
import { loadSyncState } from './syncState';
import type { SyncRecord, SyncRequest, SyncResponse } from './types';
import { RECORD_TYPES } from '../database/recordRows';
import type { SessionResources } from '../UserSession';

/** A full batch and a full page must fit in it on a slow connection. */
const SYNC_TIMEOUT_MS = 60_000;

async function sendSyncRequest({ database, http }: SessionResources, batch: SyncRecord[]): Promise<SyncResponse> {
  const { since, householdJoinedAt } = await loadSyncState(database);
  const request: SyncRequest = {
    since,
    householdJoinedAt,
    knownPetIds: await listKnownPetIds(database),
    records: batch.map(replaceOversizedRecord),
  };
  const { data } = await http.post<SyncResponse>('/sync', request, { timeout: SYNC_TIMEOUT_MS });
  // A newer server can deliver record types that this version has no table for.
  return { ...data, records: data.records.filter(({ type }) => RECORD_TYPES.includes(type)) };
}

/** Pushes and pulls until neither side has more. Calls `onCommitted` after each page. */
export async function exchangeRecords(
  session: SessionResources,
  onCommitted: (changes: SyncChanges) => void,
): Promise<void> {
  const { database, files } = session;
  let batch = await database.runTransaction(selectPushBatch);
  let hasMore = true;
  while (hasMore || batch.length > 0) {
    const response = await sendSyncRequest(session, batch);
    onCommitted(await database.runTransaction((transaction) => applySyncResponse(transaction, files, batch, response)));
    hasMore = response.hasMore;
    batch = await database.runTransaction(selectPushBatch);
  }
}
