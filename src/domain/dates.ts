import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate, LocalDateTime, LocalTime, Timestamp } from './records';

export const DAYS_PER_WEEK = 7;

/** Parses in the phone's time zone. `new Date('2027-01-09')` would parse as UTC. */
export function parseLocalDate(value: LocalDate | LocalDateTime): Date {
  return parseISO(value);
}

export function formatLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function formatLocalTime(date: Date): LocalTime {
  return lightFormat(date, 'HH:mm');
}

export function formatLocalDateTime(date: Date): LocalDateTime {
  return `${formatLocalDate(date)}T${formatLocalTime(date)}`;
}

/** Returns the date of `timestamp` in the phone's time zone. */
export function getLocalDate(timestamp: Timestamp): LocalDate {
  return formatLocalDate(new Date(timestamp));
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getToday(): LocalDate {
  return formatLocalDate(new Date());
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function addLocalMonths(date: LocalDate, monthCount: number): LocalDate {
  return formatLocalDate(addMonths(parseLocalDate(date), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}
