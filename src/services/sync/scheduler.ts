import { type AppError, createAppError } from '../api/AppError';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 2 * 60_000;

interface SchedulerOptions {
  task: () => Promise<void>;
  /** Stops the scheduler permanently. */
  signal: AbortSignal;
  /** Called after each run, with null after a successful one. It must not reject. */
  onSettled?: (error: AppError | null) => Promise<void>;
}

interface Scheduler {
  /** Resolves when a run that started after the call has ended, successfully or not. */
  requestRun(): Promise<void>;
}

/** The jitter keeps all phones from retrying at once after an outage. */
function computeRetryDelay(failureCount: number, error: AppError): number {
  const backoffMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.max((backoffMs * (1 + Math.random())) / 2, (error.retryAfterSeconds ?? 0) * 1000);
}

/** Runs `task` one run at a time, and retries a failed run without limit. */
export function createScheduler({ task, signal, onSettled }: SchedulerOptions): Scheduler {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runTask(): Promise<void> {
    isRunQueued = false;
    clearTimeout(retryTimer);
    if (signal.aborted) return;
    const error = await task().then(() => null, createAppError);
    if (signal.aborted) return;
    failureCount = error ? failureCount + 1 : 0;
    if (error) retryTimer = setTimeout(requestRun, computeRetryDelay(failureCount, error));
    await onSettled?.(error);
  }

  function requestRun(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(runTask);
    }
    return lastRun;
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return { requestRun };
}
