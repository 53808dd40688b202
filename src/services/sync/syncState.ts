import type { SyncResponse } from './types';
import type { SqlReader, Transaction } from '../database/Database';

interface SyncState {
  since: string | null;
  householdJoinedAt: string | null;
  isPullComplete: 0 | 1;
}

export async function loadSyncState(reader: SqlReader): Promise<SyncState> {
  const state = await reader.getFirstAsync<SyncState>('SELECT * FROM syncState', []);
  if (!state) throw new Error('Table syncState has no row');
  return state;
}

export async function saveSyncState(transaction: Transaction, response: SyncResponse): Promise<void> {
  await transaction.runAsync('UPDATE syncState SET since = ?, householdJoinedAt = ?, isPullComplete = ?', [
    response.since,
    response.householdJoinedAt,
    Number(!response.hasMore),
  ]);
}
