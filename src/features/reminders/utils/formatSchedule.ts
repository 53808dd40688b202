import type { Day } from 'date-fns';

import { getToday, parseLocalDate } from '@/domain/dates';
import { i18n } from '@/i18n';
import { formatDisplayDate, formatDisplayTime, formatList } from '@/i18n/format';

import { getDatePart, listTimes, type Schedule } from './occurrences';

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
