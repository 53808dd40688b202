import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { addForegroundListener, addReconnectListener } from '@/services/appLifecycle';
import { useAccount, useAppDispatch } from '@/store/hooks';
import { type Household, useGetHouseholdQuery } from '@/store/householdApi';
import { runSync } from '@/store/syncThunks';

interface HouseholdState {
  /** Null if the user is in no household, and undefined until it has loaded. */
  household: Household | null | undefined;
  /** When `household` was last requested, in epoch milliseconds. */
  requestTime: number;
  error: unknown;
  refreshHousehold: () => Promise<unknown>;
}

/** Members and invites are not synced, so they are fetched on mount, on foreground and on reconnect. */
export function useHousehold(): HouseholdState {
  const dispatch = useAppDispatch();
  const { householdId } = useAccount();
  const query = useGetHouseholdQuery(householdId ?? skipToken, { refetchOnMountOrArgChange: true });
  const { refetch } = query;

  useEffect(() => (householdId ? addForegroundListener(refetch) : undefined), [householdId, refetch]);
  useEffect(() => (householdId ? addReconnectListener(refetch) : undefined), [householdId, refetch]);

  return {
    household: householdId ? query.currentData : null,
    requestTime: query.startedTimeStamp ?? 0,
    error: query.isFetching ? undefined : query.error,
    refreshHousehold: () => Promise.all([dispatch(runSync()), householdId && refetch()]),
  };
}
