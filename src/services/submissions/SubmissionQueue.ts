import { pullSubmissions } from './pullSubmissions';
import { pushPhotos, pushTexts } from './pushSubmissions';
import type { SubmissionSession } from './SubmissionSession';
import type { AppError } from '../api/AppError';
import { selectSubmissions, updateSubmission } from '../database/submissions';
import { createScheduler } from '../sync/scheduler';

const SUPERSEDED_CONDITION = `status = 'refused' AND EXISTS (
  SELECT 1 FROM products
  WHERE products.barcode = submissions.barcode AND source = 'community' AND updatedAt > submissions.createdAt)`;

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

/** A refused text is never reviewed, so it must not hide a newer approved one from its author. */
async function markSupersededSubmissions({ database }: SubmissionSession, onChange: () => void): Promise<void> {
  for (const { id } of await selectSubmissions(database, SUPERSEDED_CONDITION)) {
    await database.runTransaction((transaction) => updateSubmission(transaction, id, { status: 'superseded' }));
    onChange();
  }
}

/** Texts and photos each have a scheduler, so that a slow upload delays neither a text nor a decision. */
export function createSubmissionQueue(
  session: SubmissionSession,
  { onChange, onSettled }: QueueCallbacks,
): SubmissionQueue {
  const { signal } = session;
  let lastError: AppError | null = null;

  function reportChange(): void {
    if (!signal.aborted) onChange();
  }

  async function exchangeTexts(): Promise<void> {
    await markSupersededSubmissions(session, reportChange);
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
