import type { AppDependencies } from '../../dependencies.js';
import { findMissingContentIds } from '../attachments/service.js';
import { findForeignPetIds, loadRecordAccess } from '../records/access.js';
import { findReadOnlyPetIds } from '../records/petLimit.js';
import { isCursorStored, saveCursor } from './cursors.js';
import { EMPTY_PAGE, pullRecords } from './pull.js';
import { collectIds, pushRecords } from './push.js';
import type { SyncRequest, SyncResponse } from './schemas.js';
import { runInLockedScope, type LockedScope } from './scopeLock.js';

const EPOCH = new Date(0);

async function exchangeRecords(
  scope: LockedScope,
  request: SyncRequest,
  readOnlyPetIds: string[],
  now: Date,
): Promise<Omit<SyncResponse, 'readOnlyPetIds'>> {
  const { transaction, user, household } = scope;
  const householdJoinedAt = user.householdJoinedAt?.toISOString() ?? null;
  const requestedSince = request.since === null ? undefined : new Date(request.since);
  const isFullPushRequired = requestedSince !== undefined && !(await isCursorStored(scope, requestedSince));
  const since = isFullPushRequired || request.householdJoinedAt !== householdJoinedAt ? undefined : requestedSince;

  const results = await pushRecords(scope, request.records, readOnlyPetIds);

  const access = await loadRecordAccess(transaction, user);
  const { syncedAt } = household ?? user;
  const isUnchanged = results.length === 0 && since !== undefined && since >= syncedAt;
  const page = isUnchanged ? EMPTY_PAGE : await pullRecords(transaction, access, since ?? EPOCH);
  const nextSince = page.lastTimestamp ?? syncedAt;
  await saveCursor(scope, nextSince, now);

  const revokedPetIds = await findForeignPetIds(transaction, access, request.knownPetIds);
  const existingPetIds = new Set([...access.petIds, ...revokedPetIds]);
  const pushedAttachments = request.records.filter((pushed) => pushed.type === 'attachment');
  return {
    results,
    records: page.records,
    since: nextSince.toISOString(),
    hasMore: page.hasMore,
    householdJoinedAt,
    revokedPetIds,
    unknownPetIds: request.knownPetIds.filter((id) => !existingPetIds.has(id)),
    missingContentIds: await findMissingContentIds(transaction, access, collectIds(pushedAttachments, 'id')),
    isFullPushRequired,
  };
}

export async function syncRecords(
  dependencies: AppDependencies,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  // The limit applies to the pets stored before this push. So a pet that was created offline beyond the limit is
  // stored with the records that accompany it, and is read-only from then on.
  const previousReadOnlyPetIds = request.records.length > 0 ? await findReadOnlyPetIds(dependencies, userId) : [];
  const response = await runInLockedScope(dependencies.database, userId, (scope) =>
    exchangeRecords(scope, request, previousReadOnlyPetIds, dependencies.clock.now()),
  );
  return { ...response, readOnlyPetIds: await findReadOnlyPetIds(dependencies, userId) };
}
