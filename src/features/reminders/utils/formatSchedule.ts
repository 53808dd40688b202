import type { Day } from 'date-fns';

import { formatLocalDateTime, getDatePart, getToday, parseLocalDate } from '@/domain/dates';
import type { Dose, LocalDateTime } from '@/domain/records';
import { i18n } from '@/i18n';
import { formatDisplayDate, formatDisplayTime, formatList, formatRelativeDay } from '@/i18n/format';

import { getTimePart, listTimes, type Schedule } from './occurrences';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

/** Returns a phrase for the middle of a sentence: "daily at 08:00 and 20:00, until 20 Jan 2027". */
export function formatSchedule(schedule: Schedule): string {
  const startDate = getDatePart(schedule.at);
  const start = parseLocalDate(startDate);
  const parts: string[] = [
    i18n.t(`reminders.schedule.${schedule.repeat}`, {
      times: formatList(listTimes(schedule).map(formatDisplayTime)),
      date: formatDisplayDate(startDate),
      weekday: i18n.t(`reminders.schedule.weekdays.${WEEKDAYS[start.getDay() as Day]}`),
      day: start.getDate(),
    }),
  ];
  if (schedule.repeat !== 'none' && startDate > getToday()) {
    parts.push(i18n.t('reminders.schedule.from', { date: formatDisplayDate(startDate) }));
  }
  if (schedule.endDate) parts.push(i18n.t('reminders.schedule.until', { date: formatDisplayDate(schedule.endDate) }));
  return parts.join(', ');
}

/** Like `formatSchedule`, for the start of a line. */
export function formatScheduleLine(schedule: Schedule): string {
  const phrase = formatSchedule(schedule);
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}

/** Returns "Tomorrow, 08:00". */
export function formatOccurrenceTime(dateTime: LocalDateTime): string {
  return `${formatRelativeDay(getDatePart(dateTime))}, ${formatDisplayTime(getTimePart(dateTime))}`;
}

/** Names the date only if the dose was given on another day than scheduled. */
export function formatGivenDose({ givenAt, givenByName, scheduledAt }: Dose): string {
  const localGivenAt = formatLocalDateTime(new Date(givenAt));
  const isSameDay = getDatePart(localGivenAt) === getDatePart(scheduledAt);
  return i18n.t(isSameDay ? 'reminders.dose.given' : 'reminders.dose.givenOn', {
    name: givenByName,
    date: formatDisplayDate(getDatePart(localGivenAt), 'short'),
    time: formatDisplayTime(getTimePart(localGivenAt)),
  });
}
