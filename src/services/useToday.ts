import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';

import { getToday } from '@/domain/dates';
import type { LocalDate } from '@/domain/records';

import { addClockListener } from './appLifecycle';

function addDateChangeListener(listener: () => void): () => void {
  return addClockListener(listener, () => startOfTomorrow().getTime() - Date.now());
}

/** Returns today's date, and renders again when it changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(addDateChangeListener, getToday);
}
