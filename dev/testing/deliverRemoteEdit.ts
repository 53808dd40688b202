import { act } from '@testing-library/react-native';

import { runSync } from '@/store/syncThunks';
import type { ApiSchemas } from '@/types/ApiSchemas';

import { listRecords, type RecordSet } from './RecordSet';
import { flushUpdates, type RenderedApp } from './renderApp';

/** Stores `records` on the fake server as another phone's writes, and pulls them into the running app. */
export async function deliverRemoteEdit(app: RenderedApp, records: RecordSet): Promise<void> {
  const { userId } = app.getSession();
  const entries = listRecords(records) as ApiSchemas['SyncRecord'][];
  app.services.server.state.recordLog.push(...entries.map((entry) => ({ ...entry, userId })));
  await act(() => app.store.dispatch(runSync()));
  await flushUpdates();
}
