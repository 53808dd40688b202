import { AxiosError, create, type InternalAxiosRequestConfig } from 'axios';

import type { RecordType } from '@/domain/records';

import { createMemoryFileStorage } from '../../../../dev/testing/createMemoryFileStorage';
import { createTestDatabase } from '../../../../dev/testing/createMemorySqlDriver';
import { listRecords, type RecordSet } from '../../../../dev/testing/RecordSet';
import { deleteRecord, type RecordDraft, saveRecord } from '../../database/records';
import { exchangeRecords } from '../exchangeRecords';
import type { SyncRecord, SyncRequest, SyncResponse } from '../types';

export const FUTURE_TIME = '2100-01-01T00:00:00.000Z';

export function buildPage(recordSet: RecordSet, fields: Partial<SyncResponse> = {}): Partial<SyncResponse> {
  return { records: listRecords(recordSet) as SyncRecord[], ...fields };
}

export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

function buildResponse({ records }: SyncRequest): SyncResponse {
  return {
    results: records.map(() => ({ status: 'accepted' })),
    records: [],
    since: '2026-01-01T00:00:00.000Z',
    hasMore: false,
    householdJoinedAt: null,
    readOnlyPetIds: [],
    revokedPetIds: [],
    unknownPetIds: [],
    missingContentIds: [],
    isFullPushRequired: false,
  };
}

/** A session on real SQL. Its server accepts everything, unless a test scripts `onSync` or `onContent`. */
export async function createTestSession() {
  const onSync = jest.fn<Promise<Partial<SyncResponse>>, [SyncRequest]>().mockResolvedValue({});
  const onContent = jest
    .fn<Promise<{ status: number; data?: unknown }>, [InternalAxiosRequestConfig]>()
    .mockResolvedValue({ status: 204 });

  async function sendRequest(config: InternalAxiosRequestConfig) {
    const response = { config, headers: {}, status: 200, statusText: '', data: undefined };
    if (config.url === '/sync') {
      const request: SyncRequest = JSON.parse(config.data);
      return { ...response, data: { ...buildResponse(request), ...(await onSync(request)) } };
    }
    const contentResponse = { ...response, ...(await onContent(config)) };
    if (config.validateStatus?.(contentResponse.status)) return contentResponse;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, contentResponse);
  }

  const database = await createTestDatabase();
  const abortController = new AbortController();
  const { signal } = abortController;
  const session = { database, signal, files: createMemoryFileStorage(), http: create({ adapter: sendRequest }) };
  return {
    ...session,
    abortController,
    onSync,
    onContent,
    /** Exchanges records. The first requests get `responses`. */
    runSync(...responses: Partial<SyncResponse>[]) {
      for (const response of responses) onSync.mockResolvedValueOnce(response);
      return exchangeRecords(session, () => undefined);
    },
    saveRecord: <Type extends RecordType>(type: Type, draft: RecordDraft<Type>) =>
      database.runTransaction((transaction) => saveRecord(transaction, type, draft)),
    deleteRecord: (type: RecordType, id: string) =>
      database.runTransaction((transaction) => deleteRecord(transaction, type, id)),
    listPushedRecords: () => onSync.mock.calls.flatMap(([request]) => request.records.map(({ record }) => record)),
  };
}

export type TestSession = Awaited<ReturnType<typeof createTestSession>>;
