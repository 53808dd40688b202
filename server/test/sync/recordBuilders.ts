import { randomUUID } from 'node:crypto';
import type { SyncRecord } from '../../src/modules/records/recordTypes.js';

export const EARLIER_TIME = '2026-03-01T07:00:00.000Z';
export const BASE_TIME = '2026-03-01T08:00:00.000Z';
const LATER_TIME = '2026-03-01T09:00:00.000Z';

const FOOD_REFERENCE = { productBarcode: '4006381333931', personalFoodId: null };

const FIELDS_BY_TYPE = {
  pet: {
    ownerScope: { userId: randomUUID() },
    name: 'Mila',
    species: 'cat',
    birthDate: '2022-02-28',
    sex: 'female',
    breed: 'European Shorthair',
    chipNumber: '900000000000123',
    vetName: 'Riverside Clinic',
    vetPhone: '020 7946 0142',
    photoAttachmentId: null,
    notes: null,
  },
  allergy: { allergenId: 'chicken', freeText: null, status: 'confirmed', note: null },
  diaryEntry: {
    ...FOOD_REFERENCE,
    date: BASE_TIME,
    foodText: 'Rabbit',
    amountGrams: 85,
    tolerance: 'good',
    symptoms: null,
  },
  eliminationPlan: {
    protein: 'rabbit',
    carb: 'potato',
    prescribedFood: null,
    startDate: '2026-03-01',
    lengthDays: 56,
    phase: 'elimination',
    challengeAllergenId: null,
    completedOn: null,
  },
  trialFood: { ...FOOD_REFERENCE, name: 'Rabbit & Potato' },
  dailyCheck: { date: '2026-03-01', itch: 2, stool: 1, appetite: 'normal', note: null },
  challenge: { allergenId: 'beef', startDate: '2026-05-01', endDate: null, outcome: null },
  reminder: {
    type: 'medication',
    title: 'Ear drops',
    dose: '3 drops',
    at: '2026-03-01T08:00',
    additionalTimes: ['18:00'],
    repeat: 'daily',
    endDate: null,
    active: true,
  },
  dose: { scheduledAt: '2026-03-01T08:00', givenAt: BASE_TIME, givenByName: 'Sam' },
  weightEntry: { date: '2026-03-01', kg: 4.2 },
  vaccination: { name: 'Rabies', givenOn: '2026-03-01', dueOn: '2027-03-01' },
  finding: { title: 'Blood test', date: '2026-03-01', note: null, attachmentIds: [randomUUID()] },
  attachment: { fileName: 'report.pdf', mimeType: 'application/pdf' },
  personalFood: { name: 'Farm shop treats', barcode: null, ingredientsText: 'Rabbit, potato' },
  scan: { ...FOOD_REFERENCE, scannedPetId: null, name: 'Salmon & Rice', scannedAt: BASE_TIME },
};

export type TypeName = keyof typeof FIELDS_BY_TYPE;

export const TYPE_NAMES = Object.keys(FIELDS_BY_TYPE) as TypeName[];
export const USER_TYPE_NAMES: TypeName[] = ['personalFood', 'scan'];
/** The pet and the types that belong to it. */
export const PET_TYPE_NAMES = TYPE_NAMES.filter((type) => !USER_TYPE_NAMES.includes(type));

export function buildRecord(type: TypeName, fields: object = {}): SyncRecord {
  const syncFields = { id: randomUUID(), createdAt: BASE_TIME, updatedAt: BASE_TIME, deletedAt: null };
  return { type, record: { ...syncFields, ...FIELDS_BY_TYPE[type], ...fields } };
}

export function buildRecords(count: number, type: TypeName, fields: object = {}) {
  return Array.from({ length: count }, () => buildRecord(type, fields));
}

/** Builds a pet and one record of each other type. */
export function buildRecordSet(petFields: object = {}): Record<TypeName, SyncRecord> {
  const [petId, planId, reminderId] = [randomUUID(), randomUUID(), randomUUID()];
  return {
    pet: buildRecord('pet', { id: petId, ...petFields }),
    allergy: buildRecord('allergy', { petId }),
    diaryEntry: buildRecord('diaryEntry', { petId }),
    eliminationPlan: buildRecord('eliminationPlan', { id: planId, petId }),
    trialFood: buildRecord('trialFood', { petId, planId }),
    dailyCheck: buildRecord('dailyCheck', { petId, planId }),
    challenge: buildRecord('challenge', { petId, planId }),
    reminder: buildRecord('reminder', { id: reminderId, petId }),
    dose: buildRecord('dose', { petId, reminderId }),
    weightEntry: buildRecord('weightEntry', { petId }),
    vaccination: buildRecord('vaccination', { petId }),
    finding: buildRecord('finding', { petId }),
    attachment: buildRecord('attachment', { petId }),
    personalFood: buildRecord('personalFood'),
    scan: buildRecord('scan'),
  };
}

export function buildEdit({ type, record }: SyncRecord, fields: object = {}): SyncRecord {
  return { type, record: { ...record, updatedAt: LATER_TIME, ...fields } };
}

export function buildTombstone(syncRecord: SyncRecord, deletedAt = LATER_TIME) {
  return buildEdit(syncRecord, { updatedAt: deletedAt, deletedAt });
}
