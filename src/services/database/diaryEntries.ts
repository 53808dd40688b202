import { addLocalDays, parseLocalDate } from '@/domain/dates';
import type { DiaryEntry, LocalDate, Timestamp } from '@/domain/records';

import type { SqlReader } from './Database';
import { selectRecords } from './records';

export type DiaryFood = Pick<DiaryEntry, 'productBarcode' | 'personalFoodId' | 'foodText'>;

export interface DiaryRange {
  petId: string;
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate;
}

function getStartOfDay(date: LocalDate): Timestamp {
  return parseLocalDate(date).toISOString();
}

/** Returns the oldest entry first. */
export function listDiaryEntries(reader: SqlReader, { petId, startDate, endDate }: DiaryRange): Promise<DiaryEntry[]> {
  return selectRecords(reader, 'diaryEntry', 'petId = ? AND date >= ? AND date < ? ORDER BY date, id', [
    petId,
    getStartOfDay(startDate),
    getStartOfDay(addLocalDays(endDate, 1)),
  ]);
}

/** Returns the newest entry first. */
export function listBadDiaryEntries(
  reader: SqlReader,
  { petId, startDate }: Omit<DiaryRange, 'endDate'>,
): Promise<DiaryEntry[]> {
  return selectRecords(reader, 'diaryEntry', "petId = ? AND date >= ? AND tolerance = 'bad' ORDER BY date DESC", [
    petId,
    getStartOfDay(startDate),
  ]);
}

/** Returns each food of the pet's whole diary once. */
export function listDiaryFoods(reader: SqlReader, petId: string): Promise<DiaryFood[]> {
  return reader.getAllAsync<DiaryFood>(
    'SELECT DISTINCT productBarcode, personalFoodId, foodText FROM diaryEntries WHERE petId = ? AND deletedAt IS NULL',
    [petId],
  );
}
