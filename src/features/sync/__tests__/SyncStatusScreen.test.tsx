import { act, screen } from '@testing-library/react-native';

import { findRecord, saveRecord } from '@/services/database/records';
import { storeRefusal } from '@/services/sync/refusals';
import { buildPet } from '@dev/testing/builders';
import { createTestServices } from '@dev/testing/createTestServices';
import { buildDiaryEntry } from '@dev/testing/diaryBuilders';
import { setIsConnected } from '@dev/testing/netInfoMock';
import { renderApp } from '@dev/testing/renderApp';

const route = { name: 'SyncStatus' };
const pet = buildPet();
const entry = buildDiaryEntry({ petId: pet.id, foodText: 'Boiled rabbit' });

function renderWithUnsyncedEntry(switches) {
  const services = createTestServices();
  services.server.setSwitches(switches);
  const prepareSession = ({ database }) =>
    database.runTransaction((transaction) => saveRecord(transaction, 'diaryEntry', entry));
  return renderApp({ route, services, records: { pet: [pet] }, prepareSession });
}

function renderWithRefusedEdit() {
  const type = 'diaryEntry';
  const prepareSession = ({ database }) =>
    database.runTransaction(async (transaction) => {
      const record = await saveRecord(transaction, type, { ...entry, foodText: 'Duck' });
      await storeRefusal(transaction, { type, record }, { code: 'invalid_record', stored: { type, record: entry } });
    });
  return renderApp({ route, records: { pet: [pet] }, prepareSession });
}

describe('SyncStatusScreen', () => {
  it('counts the changes that wait during a server failure', async () => {
    await renderWithUnsyncedEntry({ isFailing: true });

    expect(await screen.findByText('1 change only on this phone')).toBeOnTheScreen();
    expect(screen.getByText('Catching up')).toBeOnTheScreen();
  });

  it('shows a lost connection before the next sync', async () => {
    await renderApp({ route });

    await act(async () => setIsConnected(false));

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  it('syncs on request', async () => {
    const { user, services } = await renderWithUnsyncedEntry({ isOffline: true });
    services.server.setSwitches({ isOffline: false });

    await user.press(screen.getByRole('button', { name: 'Sync now' }));

    expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
  });

  it('lists a refused record with its pet and the reason', async () => {
    await renderWithRefusedEdit();

    expect(await screen.findByText('Duck')).toBeOnTheScreen();
    expect(screen.getByText('Diary entry · Mila')).toBeOnTheScreen();
    expect(screen.getByText(/Something in it couldn’t be stored/)).toBeOnTheScreen();
  });

  it('pushes a refused record again on retry', async () => {
    const { user, services } = await renderWithRefusedEdit();

    await user.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
    expect(services.server.state.recordLog.at(-1).record).toMatchObject({ foodText: 'Duck' });
  });

  it('restores the server’s version on discard', async () => {
    const { user, getSession } = await renderWithRefusedEdit();

    await user.press(await screen.findByRole('button', { name: 'Discard' }));
    await user.press(await screen.findByRole('button', { name: 'Discard change' }));

    expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
    expect(await findRecord(getSession().database, 'diaryEntry', entry.id)).toEqual(entry);
  });
});
