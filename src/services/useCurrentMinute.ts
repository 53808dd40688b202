import { useSyncExternalStore } from 'react';

import { formatLocalDateTime } from '@/domain/dates';
import type { LocalDateTime } from '@/domain/records';

import { addClockListener } from './appLifecycle';

const MINUTE_MS = 60_000;

function getCurrentMinute(): LocalDateTime {
  return formatLocalDateTime(new Date());
}

function addMinuteListener(listener: () => void): () => void {
  return addClockListener(listener, () => MINUTE_MS - (Date.now() % MINUTE_MS));
}

/** Returns the wall-clock time, and renders again each minute. */
export function useCurrentMinute(): LocalDateTime {
  return useSyncExternalStore(addMinuteListener, getCurrentMinute);
}
