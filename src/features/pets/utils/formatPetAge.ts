import { differenceInMonths } from 'date-fns/differenceInMonths';

import { countDaysBetween, getToday, parseLocalDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/records';
import { i18n } from '@/i18n';

const MIN_AGE_IN_MONTHS = 3;

export function formatPetAge(birthDate: LocalDate | null, today: LocalDate = getToday()): string | null {
  if (!birthDate) return null;
  const monthCount = differenceInMonths(parseLocalDate(today), parseLocalDate(birthDate));
  if (monthCount >= 12) return i18n.t('pets.ageYears', { count: Math.floor(monthCount / 12) });
  if (monthCount >= MIN_AGE_IN_MONTHS) return i18n.t('pets.ageMonths', { count: monthCount });
  return i18n.t('pets.ageWeeks', { count: Math.max(1, Math.floor(countDaysBetween(birthDate, today) / 7)) });
}
