import { type AnyObjectSchema, object, string } from 'yup';

import { createTextSchema } from '@/components';
import { formatLocalDateTime, formatLocalTime, getLocalDate, parseLocalDate } from '@/domain/dates';
import { MAX_AMOUNT_GRAMS, MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from '@/domain/limits';
import type { LocalDate, LocalTime } from '@/domain/records';
import { trimToNull } from '@/domain/text';
import { i18n } from '@/i18n';
import { formatDisplayNumber } from '@/i18n/format';
import type { DiaryFood } from '@/services/database/diaryEntries';
import type { RecordDraft } from '@/services/database/records';
import { createRecordId } from '@/services/ids';
import type { RootStackParamList } from '@/types/navigation';

import type { Tolerance } from './tolerances';

const AMOUNT_PATTERN = /^(\d+(?:[.,]\d{1,2})?)\s*(?:g|gr|grams?|gramm)?$/i;
const THOUSANDS_SEPARATOR_PATTERN = /^([1-9]\d?)[.,\s](?=\d{3})/;

export type EntryDraft = RecordDraft<'diaryEntry'>;

export interface EntryFormValues extends DiaryFood {
  amount: string;
  tolerance: Tolerance;
  symptoms: string;
  date: LocalDate;
  time: LocalTime;
}

/** Reads "60", "60 g", "62,5" and "1.200" as whole grams. Returns null for empty text and NaN for other text. */
export function parseAmountGrams(text: string): number | null {
  if (text.trim() === '') return null;
  const digits = AMOUNT_PATTERN.exec(text.trim().replace(THOUSANDS_SEPARATOR_PATTERN, '$1'))?.[1];
  return Math.round(Number(digits?.replace(',', '.')));
}

export function createEntrySchema(): AnyObjectSchema {
  return object({
    foodText: createTextSchema(MAX_LINE_LENGTH).required(i18n.t('diary.editor.foodRequired')),
    amount: string().test(
      'amountGrams',
      i18n.t('diary.editor.amountInvalid', { max: formatDisplayNumber(MAX_AMOUNT_GRAMS) }),
      (text = '') => (parseAmountGrams(text) ?? 0) <= MAX_AMOUNT_GRAMS,
    ),
    symptoms: createTextSchema(MAX_NOTE_LENGTH),
  });
}

export function createEntryDraft(params: RootStackParamList['DiaryEntryEditor']): EntryDraft {
  return {
    id: createRecordId(),
    petId: params.petId,
    date: new Date().toISOString(),
    productBarcode: params.productBarcode ?? null,
    personalFoodId: params.personalFoodId ?? null,
    // An open-data product's name can be longer than a record allows.
    foodText: (params.foodText ?? '').slice(0, MAX_LINE_LENGTH),
    amountGrams: params.amountGrams ?? null,
    tolerance: 'good',
    symptoms: null,
  };
}

export function createEntryFormValues(entry: EntryDraft): EntryFormValues {
  return {
    foodText: entry.foodText,
    productBarcode: entry.productBarcode,
    personalFoodId: entry.personalFoodId,
    amount: String(entry.amountGrams ?? ''),
    tolerance: entry.tolerance,
    symptoms: entry.symptoms ?? '',
    date: getLocalDate(entry.date),
    time: formatLocalTime(new Date(entry.date)),
  };
}

export function applyEntryFormValues(entry: EntryDraft, values: EntryFormValues): EntryDraft {
  const dateTime = `${values.date}T${values.time}`;
  // An unchanged time keeps its seconds, which order the entries of one minute.
  const isTimeUnchanged = dateTime === formatLocalDateTime(new Date(entry.date));
  return {
    ...entry,
    date: isTimeUnchanged ? entry.date : parseLocalDate(dateTime).toISOString(),
    productBarcode: values.productBarcode,
    personalFoodId: values.personalFoodId,
    foodText: values.foodText.trim(),
    amountGrams: parseAmountGrams(values.amount),
    tolerance: values.tolerance,
    symptoms: trimToNull(values.symptoms),
  };
}
