import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { Pet } from '@/domain/records';
import { saveRecord } from '@/services/database/records';

import { buildPet } from '../../../dev/testing/builders';
import { setIsConnected } from '../../../dev/testing/netInfoMock';
import { renderApp, type RenderedApp } from '../../../dev/testing/renderApp';
import { baseApi, createQueryFn } from '../baseApi';
import { deleteSession } from '../sessionThunks';
import { runSync } from '../syncThunks';

const { writePet } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    writePet: build.mutation({
      queryFn: createQueryFn((pet: Pet, { database }) =>
        database.runTransaction((transaction) => saveRecord(transaction, 'pet', pet)),
      ),
    }),
  }),
}).endpoints;

let app: RenderedApp;

function waitForSyncState(expectedState: string) {
  return waitFor(() => expect(app.store.getState().sync.state).toBe(expectedState));
}

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  app = await renderApp();
  await waitForSyncState('synced');
});

it('pushes after a mutation', async () => {
  const pet = buildPet();

  await act(() => app.store.dispatch(writePet.initiate(pet)));

  await waitFor(() => expect(app.services.server.state.recordLog.at(-1)?.record.id).toBe(pet.id));
});

it.each([
  ['pull-to-refresh', () => app.store.dispatch(runSync())],
  ['reconnect', () => [false, true].forEach(setIsConnected)],
  ['foreground', () => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'))],
])("shows another phone's pet after %s", async (_name, triggerSync) => {
  const userId = app.getSession().userId;
  app.services.server.state.recordLog.push({ type: 'pet', record: buildPet({ name: 'Bruno' }), userId });

  await act(async () => triggerSync());

  expect(await screen.findByText('Bruno')).toBeOnTheScreen();
});

it('counts a write made offline', async () => {
  app.services.server.setSwitches({ isOffline: true });

  await act(() => app.store.dispatch(writePet.initiate(buildPet())));

  await waitForSyncState('offline');
  expect(app.store.getState().sync.unsyncedCount).toBe(1);
});

it('resets the status on sign-out', async () => {
  await act(() => app.store.dispatch(deleteSession()));

  expect(app.store.getState().sync.isPullComplete).toBe(false);
});
