import { getCalendars, getLocales } from 'expo-localization';

import { addLocalDays, getToday } from '@/domain/dates';
import type { LocalDate, LocalTime } from '@/domain/records';

import { getLanguage, i18n } from './index';

const DATE_TIME_OPTIONS = {
  /** 9 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 9 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 9 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Saturday 9 January */
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  time: { timeStyle: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateTimeStyle = keyof typeof DATE_TIME_OPTIONS;

/** The phone's region as an ISO 3166 alpha-2 code. */
export const REGION_CODE: string | null = getLocales()[0].regionCode;

/** A phone setting that overrides the region's hour cycle. Intl does not read it. */
const USES_24_HOUR_CLOCK = getCalendars()[0].uses24hourClock;

export function getLocaleTag(): string {
  return REGION_CODE ? `${getLanguage()}-${REGION_CODE}` : getLanguage();
}

// Constructing a formatter is slow on Hermes, and lists format a date for each row. A formatter keeps its time
// zone when the phone changes its own, so wall-clock values are parsed and formatted as UTC.
const dateTimeFormatters = new Map<string, Intl.DateTimeFormat>();

function getDateTimeFormatter(style: DateTimeStyle): Intl.DateTimeFormat {
  const cacheKey = `${getLocaleTag()} ${style}`;
  const formatter =
    dateTimeFormatters.get(cacheKey) ??
    new Intl.DateTimeFormat(getLocaleTag(), { ...DATE_TIME_OPTIONS[style], timeZone: 'UTC' });
  dateTimeFormatters.set(cacheKey, formatter);
  return formatter;
}

export function formatDisplayDate(date: LocalDate, style: Exclude<DateTimeStyle, 'time'> = 'medium'): string {
  return getDateTimeFormatter(style).format(new Date(`${date}T00:00Z`));
}

export function formatDisplayTime(time: LocalTime): string {
  if (USES_24_HOUR_CLOCK) return time;
  return getDateTimeFormatter('time').format(new Date(`2000-01-01T${time}Z`));
}

/** Returns "Today", "Yesterday" or "Tomorrow", else the weekday and date, or the full date in another year. */
export function formatRelativeDay(date: LocalDate): string {
  const today = getToday();
  if (date === today) return i18n.t('formats.today');
  if (date === addLocalDays(today, -1)) return i18n.t('formats.yesterday');
  if (date === addLocalDays(today, 1)) return i18n.t('formats.tomorrow');
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDisplayDate(date, isCurrentYear ? 'weekday' : 'long');
}

export function formatDisplayNumber(value: number, maximumFractionDigits = 2): string {
  return value.toLocaleString(getLocaleTag(), { maximumFractionDigits });
}

/** Joins `items` as "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: string[]): string {
  if (items.length < 2) return items.join('');
  return i18n.t('formats.list', { leading: items.slice(0, -1).join(', '), last: items.at(-1) });
}
