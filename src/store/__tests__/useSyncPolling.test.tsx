import { act, screen } from '@testing-library/react-native';

import { buildPet } from '@dev/testing/builders';
import { installFakeTimers } from '@dev/testing/installFakeTimers';
import { renderApp } from '@dev/testing/renderApp';

import { syncStatusReported } from '../syncSlice';

const HOUSEHOLD_ID = '00000000-0000-4000-8000-0000000000b0';

async function renderWithRemotePet(householdId) {
  const app = await renderApp({ account: { householdId }, records: { pet: [buildPet()] } });
  await screen.findByText('Synced');
  const { userId } = app.getSession();
  app.services.server.state.recordLog.push({ type: 'pet', record: buildPet({ name: 'Bruno' }), userId });
  return app;
}

beforeEach(installFakeTimers);

it.each([
  [15_000, HOUSEHOLD_ID],
  [60_000, null],
])("shows another phone's pet after %i ms with householdId %s", async (intervalMs, householdId) => {
  await renderWithRemotePet(householdId);

  await act(async () => jest.advanceTimersByTime(intervalMs));

  expect(await screen.findByText('Bruno')).toBeOnTheScreen();
});

it('does not poll while a retry is scheduled', async () => {
  const { store } = await renderWithRemotePet(HOUSEHOLD_ID);
  await act(async () => store.dispatch(syncStatusReported({ ...store.getState().sync, isRetrying: true })));

  await act(async () => jest.advanceTimersByTime(20_000));

  expect(screen.queryByText('Bruno')).toBeNull();
});
