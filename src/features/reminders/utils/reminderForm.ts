import { type AnyObjectSchema, array, object, string } from 'yup';

import { createTextSchema } from '@/components';
import { addLocalDays, formatLocalDateTime, getDatePart, getToday } from '@/domain/dates';
import { MAX_LINE_LENGTH } from '@/domain/limits';
import type { LocalDate, LocalTime, Reminder, SyncFields } from '@/domain/records';
import { trimToNull } from '@/domain/text';
import { i18n } from '@/i18n';

import { findNextOccurrence, listTimes, type Schedule } from './occurrences';

const HOURS_PER_DAY = 24;

interface ScheduleValues {
  repeat: Reminder['repeat'];
  startDate: LocalDate;
  times: LocalTime[];
  endDate: LocalDate | null;
}

export interface ReminderFormValues extends ScheduleValues {
  petId: string;
  type: Reminder['type'];
  title: string;
  dose: string;
}

export function createDefaultSchedule(type: Reminder['type']): ScheduleValues {
  return type === 'medication'
    ? { repeat: 'daily', startDate: getToday(), times: ['08:00'], endDate: null }
    : { repeat: 'none', startDate: addLocalDays(getToday(), 1), times: ['10:00'], endDate: null };
}

export function createNewReminderValues(petId: string, type: Reminder['type']): ReminderFormValues {
  return { petId, type, title: '', dose: '', ...createDefaultSchedule(type) };
}

export function createReminderValues(reminder: Reminder): ReminderFormValues {
  const { petId, type, title, dose, repeat, at, endDate } = reminder;
  return {
    petId,
    type,
    title,
    dose: dose ?? '',
    repeat,
    startDate: getDatePart(at),
    times: listTimes(reminder),
    endDate,
  };
}

export function isSameSchedule(first: ScheduleValues, second: ScheduleValues): boolean {
  return JSON.stringify(parseSchedule(first)) === JSON.stringify(parseSchedule(second));
}

/** Returns `timeCount` times at equal intervals around the clock. `timeCount` must divide 24. */
export function spreadTimes(firstTime: LocalTime, timeCount: number): LocalTime[] {
  return Array.from({ length: timeCount }, (_, index) => {
    const hour = (Number(firstTime.slice(0, 2)) + (index * HOURS_PER_DAY) / timeCount) % HOURS_PER_DAY;
    return `${String(hour).padStart(2, '0')}:${firstTime.slice(3)}`;
  });
}

function parseSchedule({ repeat, startDate, times, endDate }: ScheduleValues): Schedule {
  const [firstTime, ...additionalTimes] = [...times].sort();
  return { at: `${startDate}T${firstTime}`, additionalTimes, repeat, endDate: repeat === 'none' ? null : endDate };
}

export function parseReminderValues(values: ReminderFormValues): Omit<Reminder, keyof SyncFields | 'active'> {
  return {
    ...parseSchedule(values),
    petId: values.petId,
    type: values.type,
    title: values.title.trim(),
    dose: values.type === 'medication' ? trimToNull(values.dose) : null,
  };
}

/** A schedule that would never fire is refused, unless it is the unchanged schedule of `savedReminder`. */
export function createReminderSchema(savedReminder: Reminder | undefined): AnyObjectSchema {
  function isAcceptedSchedule(values: ScheduleValues): boolean {
    if (savedReminder && isSameSchedule(values, createReminderValues(savedReminder))) return true;
    return findNextOccurrence(parseSchedule(values), formatLocalDateTime(new Date())) !== null;
  }

  return object({
    title: createTextSchema(MAX_LINE_LENGTH).required(i18n.t('reminders.editor.titleRequired')),
    dose: string().when('type', { is: 'medication', then: () => createTextSchema(MAX_LINE_LENGTH) }),
    times: array().test((_times, { parent, createError }) => {
      const values: ScheduleValues = parent;
      if (new Set(values.times).size < values.times.length) {
        return createError({ message: i18n.t('reminders.editor.timeRepeated') });
      }
      if (values.repeat !== 'none' || isAcceptedSchedule(values)) return true;
      return createError({ message: i18n.t('reminders.editor.timePassed') });
    }),
    endDate: string()
      .nullable()
      .test((endDate, { parent, createError }) => {
        const values: ScheduleValues = parent;
        if (!endDate || values.repeat === 'none') return true;
        if (endDate < values.startDate) return createError({ message: i18n.t('reminders.editor.endBeforeStart') });
        return isAcceptedSchedule(values) || createError({ message: i18n.t('reminders.editor.endPassed') });
      }),
  });
}
