import type { Dispatch, ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { addForegroundListener, addReconnectListener } from '@/services/appLifecycle';
import { createSyncService, type SyncService } from '@/services/sync/SyncService';
import type { UserSession } from '@/services/UserSession';

import type { StoreContext } from './StoreContext';
import { syncApi } from './syncApi';
import { syncStatusReported } from './syncSlice';

const syncServices = new WeakMap<UserSession, SyncService>();

/** The service and its listeners stop when `session` closes. */
function startSyncService(session: UserSession, dispatch: Dispatch): SyncService {
  const { invalidateTags } = syncApi.util;
  const syncService = createSyncService(session, {
    onChanges({ recordTypes, isAccountChanged }) {
      dispatch(invalidateTags(isAccountChanged ? [...recordTypes, 'account', 'household'] : recordTypes));
    },
    onStatus(status) {
      dispatch(syncStatusReported(status));
      dispatch(invalidateTags(['refusal']));
    },
  });
  for (const addListener of [addForegroundListener, addReconnectListener]) {
    const removeListener = addListener(() => void syncService.syncRecords());
    session.signal.addEventListener('abort', removeListener);
  }
  syncServices.set(session, syncService);
  return syncService;
}

/** Resolves when the attempt has ended. A failure is retried and shows in the sync status. */
export function runSync(): ThunkAction<Promise<void>, unknown, StoreContext, UnknownAction> {
  return async (dispatch, _getState, { session }) => {
    if (!session) return;
    const syncService = syncServices.get(session) ?? startSyncService(session, dispatch);
    await syncService.syncRecords();
  };
}
