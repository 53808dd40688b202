import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import {
  addLocalDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  formatLocalDate,
  getDatePart,
  parseLocalDate,
} from '@/domain/dates';
import type { LocalDate, LocalDateTime, LocalTime, Reminder } from '@/domain/records';

export type Schedule = Pick<Reminder, 'at' | 'additionalTimes' | 'repeat' | 'endDate'>;

export const MIN_DAYS_PER_MONTH = 28;
const MAX_DAYS_PER_MONTH = 31;

export function getTimePart(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11);
}

/** Returns the distinct times of day in ascending order. */
export function listTimes({ at, additionalTimes }: Schedule): LocalTime[] {
  return [...new Set([getTimePart(at), ...additionalTimes])].sort();
}

/** Months are always added to `startDate`, so the 31st returns after being clamped to a shorter month's end. */
function findMonthlyDate(startDate: LocalDate, minDate: LocalDate): LocalDate {
  const start = parseLocalDate(startDate);
  const monthCount = differenceInCalendarMonths(parseLocalDate(minDate), start);
  const date = formatLocalDate(addMonths(start, monthCount));
  return date >= minDate ? date : formatLocalDate(addMonths(start, monthCount + 1));
}

/** Returns the first date from `minDate` on that fits the repeat pattern, disregarding the start and end dates. */
export function findPatternDate({ at, repeat }: Schedule, minDate: LocalDate): LocalDate | null {
  const startDate = getDatePart(at);
  switch (repeat) {
    case 'none':
      return startDate >= minDate ? startDate : null;
    case 'daily':
      return minDate;
    case 'weekly':
      return addLocalDays(startDate, Math.ceil(countDaysBetween(startDate, minDate) / DAYS_PER_WEEK) * DAYS_PER_WEEK);
    case 'monthly':
      return findMonthlyDate(startDate, minDate);
  }
}

/** Returns the first date from `minDate` on with an occurrence, or null if the schedule has ended. */
export function findOccurrenceDate(schedule: Schedule, minDate: LocalDate): LocalDate | null {
  const startDate = getDatePart(schedule.at);
  const date = findPatternDate(schedule, minDate > startDate ? minDate : startDate);
  return date && schedule.endDate && date > schedule.endDate ? null : date;
}

export function listOccurrencesOn(schedule: Schedule, date: LocalDate): LocalDateTime[] {
  return findOccurrenceDate(schedule, date) === date ? listTimes(schedule).map((time) => `${date}T${time}`) : [];
}

/** Returns the first occurrence later than `after`, or null if the schedule has ended. */
export function findNextOccurrence(schedule: Schedule, after: LocalDateTime): LocalDateTime | null {
  const date = getDatePart(after);
  const sameDayOccurrence = listOccurrencesOn(schedule, date).find((occurrence) => occurrence > after);
  if (sameDayOccurrence) return sameDayOccurrence;
  const nextDate = findOccurrenceDate(schedule, addLocalDays(date, 1));
  return nextDate && `${nextDate}T${listTimes(schedule)[0]}`;
}

/** Returns the last date with an occurrence in the month before `date`. */
export function findPreviousOccurrenceDate(schedule: Schedule, date: LocalDate): LocalDate | null {
  for (let dayCount = 1; dayCount <= MAX_DAYS_PER_MONTH; dayCount += 1) {
    const previousDate = addLocalDays(date, -dayCount);
    if (findOccurrenceDate(schedule, previousDate) === previousDate) return previousDate;
  }
  return null;
}
