import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';

import { getToday } from '@/domain/dates';
import type { LocalDate } from '@/domain/records';

import { addForegroundListener } from './appLifecycle';

function addDateChangeListener(listener: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function notifyAndReschedule(): void {
    listener();
    clearTimeout(timeout);
    timeout = setTimeout(notifyAndReschedule, startOfTomorrow().getTime() - Date.now());
  }

  notifyAndReschedule();
  // Timers pause in the background.
  const removeForegroundListener = addForegroundListener(notifyAndReschedule);
  return () => {
    clearTimeout(timeout);
    removeForegroundListener();
  };
}

/** Returns today's date, and renders again when it changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(addDateChangeListener, getToday);
}
