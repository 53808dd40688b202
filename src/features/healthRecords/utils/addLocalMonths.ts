import { addMonths } from 'date-fns/addMonths';

import { formatLocalDate, parseLocalDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/records';

export function addLocalMonths(date: LocalDate, monthCount: number): LocalDate {
  return formatLocalDate(addMonths(parseLocalDate(date), monthCount));
}
