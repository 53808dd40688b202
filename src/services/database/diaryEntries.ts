import { addLocalDays, parseLocalDate } from '@/domain/dates';
import { getFoodKey } from '@/domain/foodKey';
import type { DiaryEntry, LocalDate, Timestamp } from '@/domain/records';

import type { SqlReader } from './Database';
import { selectRecords } from './records';

export const DIARY_PAGE_SIZE = 50;
const RECENT_ENTRY_COUNT = 100;
const RECENT_FOOD_COUNT = 8;

export type DiaryCursor = Pick<DiaryEntry, 'date' | 'id'>;
export type DiaryFood = Pick<DiaryEntry, 'productBarcode' | 'personalFoodId' | 'foodText'>;
export type RecentFood = DiaryFood & Pick<DiaryEntry, 'amountGrams'>;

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

/** Returns each food of the pet's whole diary once. */
export function listDiaryFoods(reader: SqlReader, petId: string): Promise<DiaryFood[]> {
  return reader.getAllAsync<DiaryFood>(
    'SELECT DISTINCT productBarcode, personalFoodId, foodText FROM diaryEntries WHERE petId = ? AND deletedAt IS NULL',
    [petId],
  );
}

/** Returns the entries before `cursor`, the newest first. */
export function listDiaryPage(reader: SqlReader, petId: string, cursor: DiaryCursor | null): Promise<DiaryEntry[]> {
  return selectRecords(
    reader,
    'diaryEntry',
    `petId = ? ${cursor ? 'AND (date, id) < (?, ?)' : ''} ORDER BY date DESC, id DESC LIMIT ${DIARY_PAGE_SIZE}`,
    cursor ? [petId, cursor.date, cursor.id] : [petId],
  );
}

/** Returns each recently fed food once, the latest first, with its latest amount. */
export async function listRecentFoods(reader: SqlReader, petId: string): Promise<RecentFood[]> {
  const foods = await reader.getAllAsync<RecentFood>(
    `SELECT productBarcode, personalFoodId, foodText, amountGrams FROM diaryEntries
     WHERE petId = ? AND deletedAt IS NULL ORDER BY date DESC, id DESC LIMIT ?`,
    [petId, RECENT_ENTRY_COUNT],
  );
  return removeDuplicateFoods(foods).slice(0, RECENT_FOOD_COUNT);
}

/** Keeps the first occurrence of each food. */
export function removeDuplicateFoods<Food extends DiaryFood>(foods: Food[]): Food[] {
  const keys = foods.map((food) => getFoodKey(food, food.foodText));
  return foods.filter((food, index) => keys.indexOf(getFoodKey(food, food.foodText)) === index);
}
