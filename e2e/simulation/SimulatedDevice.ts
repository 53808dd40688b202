import { AxiosError, type AxiosResponse, getAdapter, type InternalAxiosRequestConfig } from 'axios';

import { createSessionHttpClient } from '@/services/api/httpClient';
import { createDatabase, type Transaction } from '@/services/database/Database';
import { migrateDatabase } from '@/services/database/migrations';
import { RECORD_TYPES } from '@/services/database/recordRows';
import { selectRecords } from '@/services/database/records';
import { createSyncService, type SyncService } from '@/services/sync/SyncService';
import type { SyncStatus } from '@/services/sync/syncStatus';
import type { AnyRecord } from '@/services/sync/types';
import type { SessionResources } from '@/services/UserSession';

import { createMemoryFileStorage } from '../../dev/testing/createMemoryFileStorage';
import { createMemorySqlDriver } from '../../dev/testing/createMemorySqlDriver';
import type { TestServer, TestUser } from '../support/testServer';

export type NetworkState = 'online' | 'offline' | 'serverError' | 'lostResponse';

interface AppProcess {
  session: SessionResources;
  syncService: SyncService;
  abortController: AbortController;
}

const sendHttpRequest = getAdapter('http');

/** A phone that runs the app's database and sync code, with a network and a clock that the test controls. */
export class SimulatedDevice {
  networkState: NetworkState = 'online';
  /** Runs once, after the server has handled the next request and before the app receives the response. */
  beforeNextResponse: (() => Promise<unknown>) | undefined;
  status: SyncStatus | undefined;
  readonly files = createMemoryFileStorage();
  private readonly sqlDriver = createMemorySqlDriver();
  private process: Promise<AppProcess> | undefined;

  constructor(
    private readonly server: TestServer,
    readonly user: TestUser,
    private readonly getCurrentTime?: () => number,
  ) {}

  async runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const { session } = await this.getProcess();
    return session.database.runTransaction(operation);
  }

  /** Makes one attempt to exchange the records and the files. */
  async runSync(): Promise<void> {
    const { syncService } = await this.getProcess();
    await syncService.syncRecords();
    await syncService.transferFiles();
  }

  /** Returns the undeleted records, sorted by id. */
  listRecords(): Promise<AnyRecord[]> {
    return this.runTransaction(async (transaction) => {
      const records = await Promise.all(RECORD_TYPES.map((type) => selectRecords(transaction, type, 'TRUE')));
      return records.flat().sort((first, second) => first.id.localeCompare(second.id));
    });
  }

  /** Drops everything that is held in memory. The next call launches the app again. */
  async terminateApp(): Promise<void> {
    const process = await this.process;
    this.process = undefined;
    process?.abortController.abort();
    await process?.session.database.close();
  }

  private getProcess(): Promise<AppProcess> {
    this.process ??= this.launchApp();
    return this.process;
  }

  private async launchApp(): Promise<AppProcess> {
    const database = createDatabase(await this.sqlDriver.openDatabaseAsync('user.db'), this.getCurrentTime);
    await migrateDatabase(database);
    const abortController = new AbortController();
    const { signal } = abortController;
    const http = createSessionHttpClient(
      { baseURL: this.server.url, adapter: (config) => this.sendRequest(config) },
      { token: this.user.token, signal, onUnauthorized: () => abortController.abort() },
    );
    const session = { database, files: this.files, http, signal };
    const syncService = createSyncService(session, {
      onChanges: () => undefined,
      onStatus: (status) => {
        this.status = status;
      },
    });
    return { session, syncService, abortController };
  }

  private async sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const { networkState, beforeNextResponse } = this;
    this.beforeNextResponse = undefined;
    if (networkState === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (networkState === 'serverError') {
      const response = { config, status: 500, statusText: '', headers: {}, data: { code: 'internal_error' } };
      throw new AxiosError('Status 500', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    const response = await sendHttpRequest({ ...config, proxy: false });
    await beforeNextResponse?.();
    if (networkState === 'lostResponse') throw new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);
    return response;
  }
}
