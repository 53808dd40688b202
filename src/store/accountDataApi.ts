import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { getToday } from '@/domain/dates';
import { serializeAccountData } from '@/services/database/accountExport';
import { countUnsentSubmissions } from '@/services/database/submissions';
import { loadSyncStatus } from '@/services/sync/syncStatus';

import { baseApi, createQueryFn, type EndpointContext, runOperation } from './baseApi';
import type { Account, SessionState } from './sessionSlice';
import { deleteSession } from './sessionThunks';
import type { StoreContext } from './StoreContext';
import { runSync } from './syncThunks';

const SIGN_OUT_TIMEOUT_MS = 3000;

export interface UnsentCounts {
  /** Records and file uploads. */
  changeCount: number;
  submissionCount: number;
}

async function countUnsentData(_argument: void, { database }: EndpointContext): Promise<UnsentCounts> {
  return {
    changeCount: (await loadSyncStatus(database, null)).unsyncedCount,
    submissionCount: await countUnsentSubmissions(database),
  };
}

async function exportAccountData(account: Account, { database, services }: EndpointContext): Promise<void> {
  const text = await database.runTransaction((transaction) => serializeAccountData(transaction, account));
  await services.documents.shareText({ text, fileName: `bowlwise-${getToday()}.json`, mimeType: 'application/json' });
}

export const { useExportAccountDataMutation, useLazyCountUnsentDataQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    countUnsentData: build.query({ queryFn: createQueryFn(countUnsentData) }),
    exportAccountData: build.mutation({ queryFn: createQueryFn(exportAccountData) }),
  }),
});

/** These operations cannot be mutations, because `deleteSession` aborts every running endpoint. */
type SessionEndThunk = ThunkAction<
  Promise<{ data?: unknown; error?: unknown }>,
  { session: SessionState },
  StoreContext,
  UnknownAction
>;

export function signOut(): SessionEndThunk {
  return (dispatch, _getState, { session }) =>
    runOperation(async () => {
      // Neither a network error nor a 401, which would close the session first, may prevent the local deletion.
      await session?.http
        .post('/auth/sign-out', undefined, { timeout: SIGN_OUT_TIMEOUT_MS, validateStatus: () => true })
        .catch(() => undefined);
      await dispatch(deleteSession());
    });
}

export function deleteAccount(): SessionEndThunk {
  return (dispatch, _getState, { session }) =>
    runOperation(async () => {
      if (!session) throw new Error('deleteAccount requires an open session');
      // The household keeps its pets, so their unsynced changes are pushed first.
      await dispatch(runSync());
      await session.http.delete('/me');
      await dispatch(deleteSession());
    });
}
