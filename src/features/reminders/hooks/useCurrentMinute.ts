import { useSyncExternalStore } from 'react';

import { formatLocalDateTime } from '@/domain/dates';
import type { LocalDateTime } from '@/domain/records';
import { addForegroundListener } from '@/services/appLifecycle';

const MINUTE_MS = 60_000;

function getCurrentMinute(): LocalDateTime {
  return formatLocalDateTime(new Date());
}

function addMinuteListener(listener: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function notifyAndReschedule(): void {
    listener();
    clearTimeout(timeout);
    timeout = setTimeout(notifyAndReschedule, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  notifyAndReschedule();
  const removeForegroundListener = addForegroundListener(notifyAndReschedule);
  return () => {
    clearTimeout(timeout);
    removeForegroundListener();
  };
}

/** Returns the wall-clock time, and renders again each minute. */
export function useCurrentMinute(): LocalDateTime {
  return useSyncExternalStore(addMinuteListener, getCurrentMinute);
}
