import type { SyncStatus } from '@/services/sync/syncStatus';

import { useAppSelector } from './hooks';

export function useSyncStatus(): SyncStatus {
  return useAppSelector((state) => state.sync);
}
