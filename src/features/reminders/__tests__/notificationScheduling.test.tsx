import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { updatePreferences } from '@/store/preferencesSlice';
import { deleteSession } from '@/store/sessionThunks';
import { runSync } from '@/store/syncThunks';
import { buildPet } from '@dev/testing/builders';
import { buildDose, buildReminder } from '@dev/testing/careBuilders';
import { createTestServices } from '@dev/testing/createTestServices';
import { flushUpdates, renderApp } from '@dev/testing/renderApp';
import { setCurrentTime } from '@dev/testing/setCurrentTime';

const REMOTE_EDIT_TIME = '2027-01-01T00:00:00.000Z';
const pet = buildPet();
const reminder = buildReminder({ petId: pet.id });
const appStateListeners = new Set();

async function launchWithReminder(fields = {}, services = createTestServices()) {
  const app = await renderApp({ services, records: { pet: [pet], reminder: [{ ...reminder, ...fields }] } });
  await waitFor(() => expect(services.notifications.listScheduled()).not.toEqual([]));
  return { ...app, notifications: services.notifications };
}

async function pullRecord({ services, store, getSession }, type, record) {
  services.server.state.recordLog.push({
    type,
    record: { ...record, updatedAt: REMOTE_EDIT_TIME },
    userId: getSession().userId,
  });
  await act(() => store.dispatch(runSync()));
}

async function enterForeground() {
  await act(async () => [...appStateListeners].forEach((listener) => listener('active')));
  await flushUpdates();
}

beforeEach(() => {
  setCurrentTime('2027-01-09T07:00');
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

it('follows an edit that sync delivers', async () => {
  const app = await launchWithReminder();

  await pullRecord(app, 'reminder', { ...reminder, at: '2026-01-01T09:30' });

  await waitFor(() => expect(app.notifications.listScheduled()).toMatchObject([{ trigger: { hour: 9, minute: 30 } }]));
});

it('cancels the notifications of a pet that was deleted on another phone', async () => {
  const app = await launchWithReminder();

  await pullRecord(app, 'pet', { ...pet, deletedAt: REMOTE_EDIT_TIME });

  await waitFor(() => expect(app.notifications.listScheduled()).toEqual([]));
});

it('cancels the notifications of a revoked pet', async () => {
  const { notifications, store, getSession } = await launchWithReminder();
  getSession().http.interceptors.response.use((response) => ({
    ...response,
    data: { ...response.data, revokedPetIds: [pet.id] },
  }));

  await act(() => store.dispatch(runSync()));

  await waitFor(() => expect(notifications.listScheduled()).toEqual([]));
});

it('changes to a repeating trigger on foreground once a future start is reached', async () => {
  const { notifications } = await launchWithReminder({ at: '2027-01-10T08:00' });
  jest.setSystemTime(new Date('2027-01-09T09:00'));

  await enterForeground();

  await waitFor(() => expect(notifications.listScheduled()).toMatchObject([{ trigger: { type: 'daily' } }]));
});

it('notices on foreground that the permission was withdrawn', async () => {
  const { notifications, user } = await launchWithReminder();
  await user.press(screen.getByRole('tab', { name: 'Reminders' }));
  notifications.permission = 'denied';

  await enterForeground();

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

it('follows a change of language', async () => {
  const { notifications, store } = await launchWithReminder();

  await act(async () => store.dispatch(updatePreferences({ language: 'de' })));

  await waitFor(() => expect(notifications.listScheduled()).toMatchObject([{ title: 'Prednisolone für Mila' }]));
});

it('schedules nothing after signing out', async () => {
  const { notifications, store } = await launchWithReminder();

  await act(() => store.dispatch(deleteSession()));
  await enterForeground();

  expect(notifications.listScheduled()).toEqual([]);
});

it('tells the user when the phone refuses to schedule', async () => {
  const { notifications } = await launchWithReminder();
  jest.spyOn(notifications, 'scheduleNotification').mockRejectedValue(new Error('Failed to schedule'));

  await enterForeground();

  expect(await screen.findByText(/couldn’t set all reminders/)).toBeOnTheScreen();
});

it('opens the reminder of a pressed notification', async () => {
  const { notifications } = await launchWithReminder();

  act(() => notifications.pressNotification(notifications.listScheduled()[0]));

  expect(await screen.findByRole('heading', { name: 'Prednisolone' })).toBeOnTheScreen();
});

it('shows another phone’s tick when a notification is pressed within the open app', async () => {
  const { notifications, services, getSession } = await launchWithReminder();
  const record = buildDose({ petId: pet.id, reminderId: reminder.id, scheduledAt: '2027-01-09T08:00' });
  services.server.state.recordLog.push({ type: 'dose', record, userId: getSession().userId });

  await act(async () => notifications.pressNotification({ reminderId: reminder.id }));

  expect(await screen.findByText(/Given by Alex/)).toBeOnTheScreen();
});

it('opens the reminder of the notification that started the app', async () => {
  const services = createTestServices();
  services.notifications.pressNotification({ reminderId: reminder.id });

  await launchWithReminder({}, services);

  expect(await screen.findByRole('heading', { name: 'Prednisolone' })).toBeOnTheScreen();
});

it('opens the list for the request to open the app', async () => {
  const { notifications } = await launchWithReminder();

  act(() => notifications.pressNotification({ reminderId: null }));

  expect(await screen.findByRole('heading', { name: 'Coming up' })).toBeOnTheScreen();
});
