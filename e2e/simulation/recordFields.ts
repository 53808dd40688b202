import { hash } from 'node:crypto';

import type { OwnerScope, RecordType } from '@/domain/records';
import type { PickedFile } from '@/services/database/attachments';
import type { RecordDraft } from '@/services/database/records';

const DATE = '2026-03-01';
const TIMESTAMP = '2026-03-01T08:00:00.000Z';
const FREE_TEXT_FOOD = { productBarcode: null, personalFoodId: null };

type FieldsByType = { [Type in RecordType]: Omit<RecordDraft<Type>, 'id' | 'petId' | 'planId' | 'reminderId'> };

export function deriveId(key: string): string {
  const hex = hash('sha256', key);
  return `${hex.slice(0, 8)}-0000-8000-8000-${hex.slice(8, 20)}`;
}

export function createPdfText(attachmentId: string): string {
  return `%PDF-1.7 ${attachmentId}`;
}

export function buildPickedFile(id: string): PickedFile {
  const uri = `data:application/pdf;base64,${btoa(createPdfText(id))}`;
  return { id, uri, fileName: 'report.pdf', mimeType: 'application/pdf' };
}

/** Returns valid fields for each type. They differ for each `version`, so that every write is recognizable. */
export function buildFieldsByType(version: number, ownerScope: OwnerScope): FieldsByType {
  const text = `"Version" ${version} 🐾`;
  return {
    pet: {
      ownerScope,
      name: text,
      species: 'dog',
      birthDate: DATE,
      sex: null,
      breed: null,
      chipNumber: '00123',
      vetName: null,
      vetPhone: null,
      photoAttachmentId: null,
      notes: null,
    },
    allergy: { allergenId: null, freeText: text, status: 'suspected', note: null },
    diaryEntry: {
      ...FREE_TEXT_FOOD,
      date: TIMESTAMP,
      foodText: text,
      amountGrams: 80,
      tolerance: 'good',
      symptoms: null,
    },
    eliminationPlan: {
      protein: null,
      carb: null,
      prescribedFood: text,
      startDate: DATE,
      lengthDays: 56,
      phase: 'elimination',
      challengeAllergenId: null,
      completedOn: null,
    },
    trialFood: { ...FREE_TEXT_FOOD, name: text },
    dailyCheck: { date: DATE, itch: version % 4, stool: 0, appetite: 'normal', note: text },
    challenge: { allergenId: text, startDate: DATE, endDate: null, outcome: null },
    reminder: {
      type: 'medication',
      title: text,
      dose: null,
      at: `${DATE}T08:00`,
      additionalTimes: ['20:00'],
      repeat: 'daily',
      endDate: null,
      active: version % 2 === 0,
    },
    dose: { scheduledAt: `${DATE}T08:00`, givenAt: TIMESTAMP, givenByName: text },
    weightEntry: { date: DATE, kg: 1 + (version % 100_000) / 1024 },
    vaccination: { name: text, givenOn: DATE, dueOn: null },
    finding: { title: text, date: DATE, note: null, attachmentIds: [] },
    attachment: { fileName: text, mimeType: 'application/pdf' },
    personalFood: { name: text, barcode: null, ingredientsText: 'Rabbit, potato' },
    scan: { ...FREE_TEXT_FOOD, scannedPetId: null, name: text, scannedAt: TIMESTAMP },
  };
}
