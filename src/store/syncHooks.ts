import { useState } from 'react';

import type { SyncStatus } from '@/services/sync/syncStatus';

import { useAppDispatch, useAppSelector } from './hooks';
import { runSync } from './syncThunks';

export function useSyncStatus(): SyncStatus {
  return useAppSelector((state) => state.sync);
}

/** Returns the pull-to-refresh props of a list or a `RefreshControl`. Background syncs show no spinner. */
export function useSyncRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void dispatch(runSync()).finally(() => setRefreshing(false));
    },
  };
}
