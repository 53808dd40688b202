import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { selectRecords } from '@/services/database/records';
import { buildPet } from '@dev/testing/builders';
import { buildVaccination, buildWeightEntry } from '@dev/testing/careBuilders';
import { pressButtons } from '@dev/testing/pressButtons';
import { renderApp } from '@dev/testing/renderApp';
import { setCurrentTime } from '@dev/testing/setCurrentTime';

const pet = buildPet();
const petId = pet.id;

function renderRecords(records = {}, options = {}) {
  return renderApp({
    route: { name: 'HealthRecords', params: { petId } },
    records: { pet: [pet], ...records },
    preferences: { weightUnit: 'kg' },
    ...options,
  });
}

beforeEach(() => setCurrentTime('2027-01-09T09:00'));

describe('weight', () => {
  async function addWeight(user, text) {
    await pressButtons(user, 'Add a weight');
    await user.paste(screen.getByLabelText(/^Weight in/), text);
    await pressButtons(user, 'Save');
  }

  it.each([
    ['4,2', 'kg', '4.2 kg', 4.2],
    ['9.25', 'lb', '9.25 lb', 4.196],
  ])('stores %j in %s as kilograms', async (text, weightUnit, expectedText, expectedKg) => {
    const { user, getSession } = await renderRecords({}, { preferences: { weightUnit } });

    await addWeight(user, text);

    expect(await screen.findByRole('button', { name: expectedText })).toBeOnTheScreen();
    expect(await selectRecords(getSession().database, 'weightEntry', 'TRUE')).toMatchObject([{ kg: expectedKg }]);
  });

  it.each([
    ['4,2,1', 'Enter the weight as a number, like 4.2.'],
    ['4200', 'Enter a weight between 0.1 kg and 120 kg.'],
  ])('refuses %j', async (text, expectedMessage) => {
    const { user } = await renderRecords();

    await addWeight(user, text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the stored kilograms when an entry is saved unchanged in pounds', async () => {
    const weightEntry = [buildWeightEntry({ petId, kg: 4.1234 })];
    const { user, getSession } = await renderRecords({ weightEntry }, { preferences: { weightUnit: 'lb' } });

    await pressButtons(user, '9.09 lb');
    await pressButtons(user, 'Save');

    await screen.findByText('Weight saved');
    expect(await selectRecords(getSession().database, 'weightEntry', 'TRUE')).toMatchObject([{ kg: 4.1234 }]);
  });

  it('restores a deleted entry on undo', async () => {
    const { user } = await renderRecords({ weightEntry: [buildWeightEntry({ petId })] });
    await pressButtons(user, '4.2 kg');
    await pressButtons(user, 'Delete this weight');
    await screen.findByText('No weights yet');

    await pressButtons(user, 'Undo');

    expect(await screen.findByRole('button', { name: '4.2 kg' })).toBeOnTheScreen();
  });

  it('spaces the chart’s points by time', async () => {
    const weightEntry = ['2026-01-01', '2026-01-06', '2026-02-20'].map((date) => buildWeightEntry({ petId, date }));
    await renderRecords({ weightEntry });
    const chart = await screen.findByLabelText(/^Chart: from/);

    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 340 } } });

    const [first, second, third] = within(chart)
      .UNSAFE_getAllByType(Circle)
      .map((dot) => dot.props.cx);
    expect((second - first) / (third - first)).toBeCloseTo(5 / 50);
  });

  it('offers no edits for a read-only pet', async () => {
    await renderRecords({ weightEntry: [buildWeightEntry({ petId })] }, { readOnlyPetIds: [petId] });
    await screen.findByText('History');

    expect(screen.queryByRole('button', { name: /Add a weight|4.2 kg/ })).not.toBeOnTheScreen();
  });
});

describe('vaccinations', () => {
  async function renderVaccinations(dueOn) {
    const app = await renderRecords({ vaccination: [buildVaccination({ petId, dueOn })] });
    await app.user.press(screen.getByRole('radio', { name: 'Vaccinations' }));
    return app;
  }

  async function renderWithReminder() {
    const { user, services } = await renderVaccinations('2027-02-01');
    await pressButtons(user, 'Remind me');
    await waitFor(() => expect(services.notifications.listScheduled()).toHaveLength(1));
    return { user, notifications: services.notifications };
  }

  it('ends the overdue state when the vaccine is given again', async () => {
    const { user } = await renderVaccinations('2027-01-01');
    await screen.findByText('Overdue since Jan 1, 2027');

    await pressButtons(user, 'Given again');
    await user.press(screen.getByRole('radio', { name: 'After 3 years' }));
    await pressButtons(user, 'Save');

    expect(await screen.findByText('Up to date until Jan 9, 2030')).toBeOnTheScreen();
    expect(screen.queryByText(/Overdue/)).not.toBeOnTheScreen();
  });

  it('schedules a reminder a week before the due date in one press', async () => {
    const { notifications } = await renderWithReminder();

    expect(notifications.listScheduled()).toMatchObject([
      { title: 'Book the Rabies vaccination for Mila', trigger: { timestamp: new Date('2027-01-25T09:00').getTime() } },
    ]);
  });

  it('moves the reminder with the due date', async () => {
    const { user, notifications } = await renderWithReminder();

    await pressButtons(user, 'Rabies');
    await user.press(screen.getByRole('radio', { name: 'After 3 years' }));
    await pressButtons(user, 'Save');

    const timestamp = new Date('2028-12-25T09:00').getTime();
    await waitFor(() => expect(notifications.listScheduled()).toMatchObject([{ trigger: { timestamp } }]));
  });

  it.each([
    ['given again', ['Given again', 'Save']],
    ['deleted', ['Rabies', 'Delete this vaccination', 'Delete']],
  ])('cancels the reminder when the vaccine is %s', async (_name, buttonNames) => {
    const { user, notifications } = await renderWithReminder();

    for (const name of buttonNames) await pressButtons(user, name);

    await waitFor(() => expect(notifications.listScheduled()).toEqual([]));
  });
});
