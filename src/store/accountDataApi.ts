import { getToday } from '@/domain/dates';
import { serializeAccountData } from '@/services/database/accountExport';
import { countUnsentSubmissions } from '@/services/database/submissions';
import { loadSyncStatus } from '@/services/sync/syncStatus';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';
import type { Account } from './sessionSlice';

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
