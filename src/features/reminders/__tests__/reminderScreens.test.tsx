import { screen, waitFor } from '@testing-library/react-native';

import { findRecord, selectRecords } from '@/services/database/records';
import { deriveRecordId } from '@/services/ids';
import { buildPet } from '@dev/testing/builders';
import { buildDose, buildReminder } from '@dev/testing/careBuilders';
import { createTestServices } from '@dev/testing/createTestServices';
import { setIsConnected } from '@dev/testing/netInfoMock';
import { renderApp } from '@dev/testing/renderApp';
import { setCurrentTime } from '@dev/testing/setCurrentTime';

const pet = buildPet();
const reminder = buildReminder({ petId: pet.id });
const dose = buildDose({ petId: pet.id, reminderId: reminder.id, scheduledAt: '2027-01-09T08:00' });
const listRoute = { name: 'Tabs', params: { screen: 'Reminders' } };
const detailRoute = { name: 'ReminderDetail', params: { reminderId: reminder.id } };
const editorRoute = { name: 'ReminderEditor', params: { petId: pet.id } };

function renderRoute(route, records = {}, { notifications, ...options } = {}) {
  const services = createTestServices();
  Object.assign(services.notifications, notifications);
  return renderApp({ route, services, records: { pet: [pet], reminder: [reminder], ...records }, ...options });
}

async function saveMedication(user) {
  await user.paste(screen.getByLabelText('Name'), 'Ear drops');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Reminder saved');
}

beforeEach(() => setCurrentTime('2027-01-09T09:00'));

describe('list', () => {
  it('lists appointments apart from medication', async () => {
    const { user } = await renderRoute(listRoute);

    await user.press(await screen.findByRole('radio', { name: 'Appointments' }));

    expect(await screen.findByText('No appointments')).toBeOnTheScreen();
  });

  it.each(['2027-01-09T08:00', '2026-06-01T08:00'])('lists a single reminder at %s as finished', async (at) => {
    await renderRoute(listRoute, { reminder: [{ ...reminder, at, repeat: 'none' }] });

    expect(await screen.findByRole('heading', { name: 'Finished' })).toBeOnTheScreen();
  });

  it('leads to the settings when notifications are denied', async () => {
    const { user, services } = await renderRoute(listRoute, {}, { notifications: { permission: 'denied' } });

    await user.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it('offers the prompt for reminders that came from another phone', async () => {
    const { user } = await renderRoute(listRoute, {}, { notifications: { permission: 'promptable' } });

    await user.press(await screen.findByRole('button', { name: 'Allow' }));

    await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
  });
});

describe('doses', () => {
  it('records who gave a dose and when, under the derived id', async () => {
    const { user, getSession } = await renderRoute(listRoute);

    await user.press(await screen.findByRole('checkbox', { checked: false }));

    expect(await screen.findByText(/Given by Sam at 9:00/)).toBeOnTheScreen();
    const doses = await selectRecords(getSession().database, 'dose', 'TRUE');
    expect(doses).toMatchObject([{ id: await deriveRecordId(reminder.id, '2027-01-09T08:00') }]);
  });

  it('removes a tick', async () => {
    const { user } = await renderRoute(listRoute, { dose: [dose] });

    await user.press(await screen.findByRole('checkbox', { checked: true }));

    expect(await screen.findByText(/Not ticked off yet/)).toBeOnTheScreen();
  });

  it('restores the original giver when the removal is undone', async () => {
    const { user } = await renderRoute(listRoute, { dose: [dose] });
    await user.press(await screen.findByRole('checkbox', { checked: true }));
    await screen.findByText(/Not ticked off yet/);

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(await screen.findByText(/Given by Alex at 8:00/)).toBeOnTheScreen();
  });

  it('still shows a given dose after its time was changed', async () => {
    await renderRoute(listRoute, { reminder: [{ ...reminder, at: '2026-01-01T10:00' }], dose: [dose] });

    expect(await screen.findByText(/Given by Alex/)).toBeOnTheScreen();
  });

  it('does not ask for a given dose again at its new time', async () => {
    await renderRoute(listRoute, { reminder: [{ ...reminder, at: '2026-01-01T10:00' }], dose: [dose] });
    await screen.findByText(/Given by Alex/);

    expect(screen.queryByRole('checkbox', { checked: false })).not.toBeOnTheScreen();
  });

  it('ticks off yesterday’s dose late', async () => {
    const { user } = await renderRoute(detailRoute);

    await user.press(await screen.findByRole('checkbox', { name: /Yesterday/ }));

    expect(await screen.findByText(/ticked off on Jan 9/)).toBeOnTheScreen();
  });

  it('warns offline that a household member’s tick may be missing', async () => {
    setIsConnected(false);

    await renderRoute(detailRoute, { pet: [{ ...pet, ownerScope: { householdId: 'household' } }] });

    expect(await screen.findByText(/doses that others ticked off may be missing/)).toBeOnTheScreen();
  });

  it('warns of missing ticks when the phone is connected and sync fails', async () => {
    const services = createTestServices();
    services.server.setSwitches({ isFailing: true });

    await renderRoute(detailRoute, { pet: [{ ...pet, ownerScope: { householdId: 'household' } }] }, { services });

    expect(await screen.findByText(/doses that others ticked off may be missing/)).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it('schedules twice a day in one step', async () => {
    const { user, services } = await renderRoute(editorRoute, { reminder: [] });

    await user.press(screen.getByRole('radio', { name: '2×' }));
    await saveMedication(user);

    await waitFor(() =>
      expect(services.notifications.listScheduled().map(({ trigger }) => trigger.hour)).toEqual([20, 8]),
    );
  });

  it('keeps the reminder and shows the banner when the prompt is refused', async () => {
    const notifications = { permission: 'promptable', promptResult: 'denied' };
    const { user } = await renderRoute(editorRoute, { reminder: [] }, { notifications });

    await saveMedication(user);

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('offers exact alarms after the prompt is accepted', async () => {
    const notifications = { permission: 'promptable', hasExactAlarmSetting: true };
    const { user, services } = await renderRoute(editorRoute, { reminder: [] }, { notifications });
    await saveMedication(user);
    await screen.findByText('Get reminders on the minute');

    await user.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(services.notifications.exactAlarmSettingOpenCount).toBe(1);
  });

  it('moves a reminder to another pet under a new id', async () => {
    const dog = buildPet({ name: 'Bruno' });
    const { user, getSession } = await renderRoute(detailRoute, { pet: [pet, dog] });

    await user.press(await screen.findByRole('button', { name: 'Edit reminder' }));
    await user.press(await screen.findByRole('radio', { name: 'Bruno' }));
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Bruno · 2.5 mg')).toBeOnTheScreen();
    expect(await findRecord(getSession().database, 'reminder', reminder.id)).toBeNull();
  });
});

describe('detail', () => {
  it('restores a deleted reminder’s notification on undo', async () => {
    const { user, services } = await renderRoute(detailRoute);
    await user.press(await screen.findByRole('button', { name: 'Delete reminder' }));
    await waitFor(() => expect(services.notifications.listScheduled()).toEqual([]));

    await user.press(await screen.findByRole('button', { name: 'Undo' }));

    await waitFor(() => expect(services.notifications.listScheduled()).toHaveLength(1));
  });

  it('says that a deleted reminder is gone', async () => {
    await renderRoute(detailRoute, { reminder: [] });

    expect(await screen.findByText('This reminder is gone')).toBeOnTheScreen();
  });

  it('schedules a read-only pet’s reminder until it is switched off', async () => {
    const { user, services } = await renderRoute(detailRoute, {}, { readOnlyPetIds: [pet.id] });
    await waitFor(() => expect(services.notifications.listScheduled()).toHaveLength(1));

    await user.press(screen.getByRole('switch'));
    await user.press(await screen.findByRole('button', { name: 'Switch off' }));

    await waitFor(() => expect(services.notifications.listScheduled()).toEqual([]));
  });

  it('offers no other edit for a read-only pet', async () => {
    await renderRoute(detailRoute, {}, { readOnlyPetIds: [pet.id] });
    await screen.findByRole('heading', { name: 'Today' });

    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  });
});
