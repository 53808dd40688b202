import { buildPage, createNetworkError, createTestSession, FUTURE_TIME, type TestSession } from './createTestSession';
import { buildPet } from '../../../../dev/testing/builders';
import { createSyncService, type SyncService } from '../SyncService';

const onChanges = jest.fn();
const onStatus = jest.fn();

let session: TestSession;
let syncService: SyncService;

beforeEach(async () => {
  jest.clearAllMocks();
  session = await createTestSession();
  syncService = createSyncService(session, { onChanges, onStatus });
  await session.saveRecord('pet', buildPet());
});

afterEach(() => session.abortController.abort());

it('reports waiting before the first response', async () => {
  await syncService.syncRecords();

  expect(onStatus).toHaveBeenNthCalledWith(1, {
    state: 'waiting',
    unsyncedCount: 1,
    refusedCount: 0,
    isPullComplete: false,
    isRetrying: false,
  });
});

it('reports synced after a successful run', async () => {
  await syncService.syncRecords();

  expect(onStatus).toHaveBeenLastCalledWith({
    state: 'synced',
    unsyncedCount: 0,
    refusedCount: 0,
    isPullComplete: true,
    isRetrying: false,
  });
});

it.each([
  ['offline', createNetworkError()],
  ['waiting', new Error('Failure')],
])('reports %s after %s', async (state, error) => {
  session.onSync.mockRejectedValue(error);

  await syncService.syncRecords();

  expect(onStatus).toHaveBeenLastCalledWith(expect.objectContaining({ state, unsyncedCount: 1 }));
});

it('reports needsAttention after a refusal', async () => {
  session.onSync.mockResolvedValueOnce({ results: [{ status: 'refused', code: 'invalid_record', detail: '' }] });

  await syncService.syncRecords();

  expect(onStatus).toHaveBeenLastCalledWith(expect.objectContaining({ state: 'needsAttention', refusedCount: 1 }));
});

it('reports the pulled record types', async () => {
  session.onSync.mockResolvedValueOnce(buildPage({ pet: [buildPet()] }));

  await syncService.syncRecords();

  expect(onChanges.mock.calls).toEqual([[{ recordTypes: ['pet'], isAccountChanged: false }]]);
});

it('reports a change of household', async () => {
  session.onSync.mockResolvedValueOnce({ householdJoinedAt: FUTURE_TIME });

  await syncService.syncRecords();

  expect(onChanges.mock.calls).toEqual([[{ recordTypes: [], isAccountChanged: true }]]);
});

it('reports no changes after the session has closed', async () => {
  session.onSync.mockResolvedValueOnce(buildPage({ pet: [buildPet()] }));
  session.http.interceptors.response.use((response) => {
    session.abortController.abort();
    return response;
  });

  await syncService.syncRecords();

  expect(onChanges).not.toHaveBeenCalled();
});
