import { useEffect } from 'react';

import { useIsForeground } from '@/services/appLifecycle';

import { useAppDispatch, useAppSelector } from './hooks';
import { runSync } from './syncThunks';

const HOUSEHOLD_INTERVAL_MS = 15_000;
/** One account can also be open on two phones. */
const PERSONAL_INTERVAL_MS = 60_000;

/** Pulls other phones' changes, such as a given dose or a new allergy, while the app stays in the foreground. */
export function useSyncPolling(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const hasHousehold = useAppSelector(({ session }) => Boolean(session.account?.householdId));
  // Polling would defeat the backoff of the retries.
  const isRetrying = useAppSelector(({ sync }) => sync.isRetrying);

  useEffect(() => {
    if (!isForeground || isRetrying) return;
    const intervalMs = hasHousehold ? HOUSEHOLD_INTERVAL_MS : PERSONAL_INTERVAL_MS;
    const timer = setInterval(() => void dispatch(runSync()), intervalMs);
    return () => clearInterval(timer);
  }, [dispatch, hasHousehold, isForeground, isRetrying]);
}
