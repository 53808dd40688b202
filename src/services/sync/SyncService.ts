import type { SyncChanges } from './applySyncResponse';
import { downloadAttachments, uploadAttachments } from './attachmentTransfers';
import { exchangeRecords } from './exchangeRecords';
import { createScheduler } from './scheduler';
import { loadSyncStatus, type SyncStatus } from './syncStatus';
import type { AppError } from '../api/AppError';
import type { SessionResources } from '../UserSession';

/** Neither is called after the session's signal has aborted. */
interface SyncCallbacks {
  onChanges: (changes: SyncChanges) => void;
  onStatus: (status: SyncStatus) => void;
}

export interface SyncService {
  /** Resolves when the records are exchanged or the attempt has failed. File transfers continue afterwards. */
  syncRecords(): Promise<void>;
  /** Resolves when both file queues are drained or their attempts have failed. */
  transferFiles(): Promise<void>;
}

/** Records, uploads and downloads each have a scheduler, so that a large file never delays a record. */
export function createSyncService(session: SessionResources, { onChanges, onStatus }: SyncCallbacks): SyncService {
  const { database, signal } = session;
  let lastError: AppError | null = null;

  async function reportStatus(): Promise<void> {
    // A failing database also fails the sync run, whose retry reports again.
    const status = await database
      .runTransaction((transaction) => loadSyncStatus(transaction, lastError))
      .catch(() => null);
    if (status && !signal.aborted) onStatus(status);
  }

  function reportChanges(changes: SyncChanges): void {
    if (signal.aborted || (changes.recordTypes.length === 0 && !changes.isAccountChanged)) return;
    onChanges(changes);
  }

  const uploadScheduler = createScheduler({ signal, task: () => uploadAttachments(session), onSettled: reportStatus });
  const downloadScheduler = createScheduler({
    signal,
    task: () =>
      downloadAttachments(session, () => reportChanges({ recordTypes: ['attachment'], isAccountChanged: false })),
  });
  const recordScheduler = createScheduler({
    signal,
    task: () => exchangeRecords(session, reportChanges),
    onSettled: (error) => {
      lastError = error;
      if (!error) void transferFiles();
      return reportStatus();
    },
  });

  async function transferFiles(): Promise<void> {
    await Promise.all([uploadScheduler.requestRun(), downloadScheduler.requestRun()]);
  }

  async function syncRecords(): Promise<void> {
    await Promise.all([reportStatus(), recordScheduler.requestRun()]);
  }

  return { syncRecords, transferFiles };
}
