import { countDirtyRecords } from './dirtyRecords';
import { listRefusals } from './refusals';
import { loadSyncState } from './syncState';
import type { AppError } from '../api/AppError';
import type { SqlReader } from '../database/Database';

export interface SyncStatus {
  state: 'synced' | 'waiting' | 'offline' | 'needsAttention';
  /** The records and files that exist only on this phone, refused ones included. */
  unsyncedCount: number;
  refusedCount: number;
  /** False until the first pull has ended, and between the pages of a later one. Pets may be missing meanwhile. */
  isPullComplete: boolean;
  /** Whether the last exchange of records failed, so that a retry is scheduled. */
  isRetrying: boolean;
}

/** An attachment whose record is dirty is counted among the records. */
async function countQueuedUploads(reader: SqlReader): Promise<number> {
  const row = await reader.getFirstAsync<{ count: number }>(
    `SELECT COUNT(*) AS count FROM attachmentUploads CROSS JOIN attachments
     WHERE id = attachmentId AND deletedAt IS NULL AND isDirty = 0`,
    [],
  );
  return row?.count ?? 0;
}

function computeState(progress: Omit<SyncStatus, 'state'>, lastError: AppError | null): SyncStatus['state'] {
  if (progress.refusedCount > 0) return 'needsAttention';
  if (lastError?.code === 'network_error') return 'offline';
  return lastError || progress.unsyncedCount > 0 || !progress.isPullComplete ? 'waiting' : 'synced';
}

export async function loadSyncStatus(reader: SqlReader, lastError: AppError | null): Promise<SyncStatus> {
  const dirtyCounts = await countDirtyRecords(reader);
  const dirtyCount = [...dirtyCounts.values()].reduce((total, count) => total + count, 0);
  const progress = {
    unsyncedCount: dirtyCount + (await countQueuedUploads(reader)),
    refusedCount: (await listRefusals(reader)).length,
    isPullComplete: (await loadSyncState(reader)).isPullComplete === 1,
    isRetrying: lastError !== null,
  };
  return { ...progress, state: computeState(progress, lastError) };
}
