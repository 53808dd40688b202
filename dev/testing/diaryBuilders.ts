import type { DiaryEntry, Scan } from '@/domain/records';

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
