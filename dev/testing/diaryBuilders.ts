import { addLocalDays, getToday, parseLocalDate } from '@/domain/dates';
import type { DiaryEntry, LocalTime, Scan, Timestamp } from '@/domain/records';

import { buildSyncFields } from './builders';

export function buildDiaryEntry(fields: Partial<DiaryEntry> & { petId: string }): DiaryEntry {
  return {
    ...buildSyncFields(),
    date: new Date().toISOString(),
    productBarcode: null,
    personalFoodId: null,
    foodText: 'Boiled rabbit',
    amountGrams: null,
    tolerance: 'good',
    symptoms: null,
    ...fields,
  };
}

export function buildScan(fields: Partial<Scan> = {}): Scan {
  return {
    ...buildSyncFields(),
    scannedPetId: null,
    productBarcode: null,
    personalFoodId: null,
    name: 'Rabbit Dinner',
    scannedAt: new Date().toISOString(),
    ...fields,
  };
}

export function getPastTimestamp(dayCount: number, time: LocalTime = '08:00'): Timestamp {
  return parseLocalDate(`${addLocalDays(getToday(), -dayCount)}T${time}`).toISOString();
}

/** Builds 40 past days of rabbit. Every eighth of them also has `treatText`, with a bad reaction. */
export function buildDiaryWithTrigger(petId: string, treatText: string): DiaryEntry[] {
  return Array.from({ length: 40 }, (_, index) => index + 1).flatMap((dayCount) => {
    const meal = buildDiaryEntry({ petId, date: getPastTimestamp(dayCount), amountGrams: 80 });
    if (dayCount % 8 !== 4) return meal;
    const date = getPastTimestamp(dayCount, '17:30');
    return [meal, buildDiaryEntry({ petId, date, foodText: treatText, tolerance: 'bad' })];
  });
}
