import { buildReminder } from '@dev/testing/careBuilders';
import { setCurrentTime } from '@dev/testing/setCurrentTime';

import { formatSchedule } from '../utils/formatSchedule';
import {
  createNewReminderValues,
  createReminderSchema,
  createReminderValues,
  parseReminderValues,
  spreadTimes,
} from '../utils/reminderForm';

function buildValues(fields) {
  return { ...createNewReminderValues('pet', 'medication'), title: 'Ear drops', ...fields };
}

beforeEach(() => setCurrentTime('2027-01-09T09:00'));

it.each([
  [{ title: ' ' }, 'Enter what to remind you of.'],
  [{ dose: 'x'.repeat(201) }, 'Use at most 200 characters.'],
  [{ times: ['08:00', '08:00'] }, 'Two of the times are the same.'],
  [{ repeat: 'none' }, 'That time has passed.'],
  [{ endDate: '2027-01-08' }, 'The last day can’t be before the first day.'],
  [{ endDate: '2027-01-09' }, 'No reminder is left'],
])('refuses %j', (fields, expectedMessage) => {
  expect(() => createReminderSchema(undefined).validateSync(buildValues(fields))).toThrow(expectedMessage);
});

it('accepts a new title for a past reminder', () => {
  const reminder = buildReminder({ petId: 'pet', repeat: 'none' });

  expect(createReminderSchema(reminder).isValidSync({ ...createReminderValues(reminder), title: 'Tablet' })).toBe(true);
});

it('stores the earliest time as the first occurrence', () => {
  const reminder = parseReminderValues(buildValues({ times: ['20:00', '07:30'] }));

  expect(reminder).toMatchObject({ at: '2027-01-09T07:30', additionalTimes: ['20:00'] });
});

it('drops the values of hidden fields', () => {
  const values = buildValues({ type: 'appointment', dose: '1 ml', repeat: 'none', endDate: '2027-02-01' });

  expect(parseReminderValues(values)).toMatchObject({ dose: null, endDate: null });
});

it('spreads times evenly past midnight', () => {
  expect(spreadTimes('09:30', 3)).toEqual(['09:30', '17:30', '01:30']);
});

it.each([
  [{ additionalTimes: ['20:00'] }, /^daily at 8:00\sAM and 8:00\sPM$/],
  [{ repeat: 'weekly' }, /^every Thursday at 8:00\sAM$/],
  [{ at: '2027-02-01T08:00', endDate: '2027-02-10' }, /, from Feb 1, 2027, until Feb 10, 2027$/],
])('describes the schedule %j', (fields, expectedPattern) => {
  expect(formatSchedule(buildReminder({ petId: 'pet', ...fields }))).toMatch(expectedPattern);
});
