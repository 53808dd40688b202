import { pullSubmissions } from './pullSubmissions';
import { pushPhotos, pushTexts } from './pushSubmissions';
import type { AppError } from '../api/AppError';
import { supersedeRefusedSubmissions } from '../database/submissions';
import { createScheduler } from '../sync/scheduler';
import type { SessionResources } from '../UserSession';

/** Neither is called after the session's signal has aborted. */
interface QueueCallbacks {
  /** Stored submissions or products changed. */
  onChange: () => void;
  /** A run ended, with null if it succeeded. */
  onSettled: (error: AppError | null) => void;
}

export interface SubmissionQueue {
  /** Resolves to the run's error, or null. A failed run is retried, and photos upload afterwards. */
  syncSubmissions(): Promise<AppError | null>;
}

/** Texts and photos each have a scheduler, so that a slow upload delays neither a text nor a decision. */
export function createSubmissionQueue(
  session: SessionResources,
  { onChange, onSettled }: QueueCallbacks,
): SubmissionQueue {
  const { signal } = session;
  let lastError: AppError | null = null;

  function reportChange(): void {
    if (!signal.aborted) onChange();
  }

  async function exchangeTexts(): Promise<void> {
    if (await session.database.runTransaction(supersedeRefusedSubmissions)) reportChange();
    try {
      await pushTexts(session, reportChange);
    } finally {
      // Decisions must also arrive while the daily submission limit holds back a text.
      await pullSubmissions(session, reportChange);
    }
  }

  const photoScheduler = createScheduler({ signal, task: () => pushPhotos(session, reportChange) });
  const textScheduler = createScheduler({
    signal,
    task: exchangeTexts,
    async onSettled(error) {
      lastError = error;
      onSettled(error);
      void photoScheduler.requestRun();
    },
  });

  return {
    async syncSubmissions() {
      await textScheduler.requestRun();
      return lastError;
    },
  };
}
