import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { addResumeListener, useIsForeground } from '@/services/appLifecycle';
import { useAccount, useAppDispatch } from '@/store/hooks';
import { type Household, useGetHouseholdQuery } from '@/store/householdApi';
import { runSync } from '@/store/syncThunks';

const POLLING_INTERVAL_MS = 15_000;

interface HouseholdState {
  /** Null if the user is in no household, and undefined until it has loaded. */
  household: Household | null | undefined;
  /** When `household` was last requested, in epoch milliseconds. */
  requestTime: number;
  error: unknown;
  refreshHousehold: () => Promise<unknown>;
}

/** Members and invites are not synced, so they are fetched on mount, on foreground, on reconnect and periodically. */
export function useHousehold(): HouseholdState {
  const dispatch = useAppDispatch();
  const { householdId } = useAccount();
  const isForeground = useIsForeground();
  const query = useGetHouseholdQuery(householdId ?? skipToken, {
    refetchOnMountOrArgChange: true,
    pollingInterval: isForeground ? POLLING_INTERVAL_MS : 0,
  });
  const { refetch } = query;

  useEffect(() => (householdId ? addResumeListener(refetch) : undefined), [householdId, refetch]);

  return {
    household: householdId ? query.currentData : null,
    requestTime: query.startedTimeStamp ?? 0,
    error: query.isFetching ? undefined : query.error,
    refreshHousehold: () => Promise.all([dispatch(runSync()), householdId && refetch()]),
  };
}
