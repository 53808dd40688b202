import { hash, randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../src/database/client.js';
import { scans } from '../src/modules/records/tables.js';
import { pushRecords } from '../src/modules/sync/push.js';
import type { PushedRecord } from '../src/modules/sync/schemas.js';
import { runInLockedScope } from '../src/modules/sync/scopeLock.js';

// Products of sampleProducts.json.
const TENDER_BITES = { productBarcode: '2000000000015', name: 'Tender Bites Adult' };
const COUNTRY_PATE = { productBarcode: '2000000000022', name: 'Country Pâté' };
const SALMON_AND_RICE = { productBarcode: '2000000000039', name: 'Salmon & Rice' };
const BEEF_AND_BARLEY = { productBarcode: '2000000000084', name: 'Beef & Barley Dinner' };
const VENISON = { productBarcode: '2000000000091', name: 'Venison & Sweet Potato' };
const RABBIT_AND_POTATO = { productBarcode: '2000000000107', name: 'Rabbit & Potato' };

const VET = { vetName: 'Riverside Clinic', vetPhone: '020 7946 0142' };

/** Days 1 to 22 of Mila's diet, so that today is day 23. A null is a missed check-in. */
const ITCH_SCORES = [3, 3, 3, 2, 3, 2, 2, null, 2, 2, 2, 1, 2, null, null, 1, 1, 2, 1, 1, 1, 0];
const STOOL_SCORES = [2, 2, 1, 1, 2, 1, 1, null, 1, 0, 1, 0, 0, null, null, 0, 0, 1, 0, 0, 0, 0];

function createTimestamp(dayOffset: number, hour: number): string {
  const now = new Date();
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hour).toISOString();
}

function createLocalDate(dayOffset: number): string {
  const now = new Date();
  return new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset)).toISOString().slice(0, 10);
}

/** Equals the app's `deriveRecordId`, so that editing a seeded check-in replaces it. */
function deriveCheckId(planId: string, date: string): string {
  const hex = hash('sha256', `${planId}/${date}`);
  return [hex.slice(0, 8), hex.slice(8, 12), `8${hex.slice(13, 16)}`, `8${hex.slice(17, 20)}`, hex.slice(20, 32)].join(
    '-',
  );
}

function buildRecord(type: string, fields: object): PushedRecord {
  return { type, record: { id: randomUUID(), ...fields } };
}

function buildDiaryEntry(petId: string, date: string, food: typeof VENISON, fields: object = {}): PushedRecord {
  const { productBarcode, name: foodText } = food;
  return buildRecord('diaryEntry', { petId, date, productBarcode, foodText, tolerance: 'good', ...fields });
}

function buildWeightEntries(petId: string, monthlyWeightsKg: number[]): PushedRecord[] {
  return monthlyWeightsKg
    .toReversed()
    .map((kg, index) => buildRecord('weightEntry', { petId, kg, date: createLocalDate(-3 - 30 * index) }));
}

function buildReminder(petId: string, fields: object): PushedRecord {
  return buildRecord('reminder', {
    petId,
    type: 'medication',
    repeat: 'daily',
    additionalTimes: [],
    active: true,
    ...fields,
  });
}

function buildDietRecords(petId: string): PushedRecord[] {
  const planId = randomUUID();
  const startOffset = -ITCH_SCORES.length;
  const checks = ITCH_SCORES.flatMap((itch, index) => {
    const date = createLocalDate(startOffset + index);
    const scores = { itch, stool: STOOL_SCORES[index], appetite: index === 1 ? 'reduced' : 'normal' };
    return itch === null
      ? []
      : buildRecord('dailyCheck', { id: deriveCheckId(planId, date), petId, planId, date, ...scores });
  });
  return [
    buildRecord('eliminationPlan', {
      id: planId,
      petId,
      protein: 'rabbit',
      carb: 'potato',
      startDate: createLocalDate(startOffset),
      lengthDays: 56,
      phase: 'elimination',
    }),
    buildRecord('trialFood', { petId, planId, ...RABBIT_AND_POTATO }),
    ...checks,
  ];
}

function buildMilaRecords(userId: string): PushedRecord[] {
  const petId = randomUUID();
  return [
    buildRecord('pet', {
      id: petId,
      ownerScope: { userId },
      name: 'Mila',
      species: 'cat',
      sex: 'female',
      breed: 'European Shorthair',
      birthDate: createLocalDate(-4 * 365 - 120),
      chipNumber: '900000000000123',
      ...VET,
    }),
    buildRecord('allergy', { petId, allergenId: 'chicken', status: 'confirmed', note: 'Itchy head and neck' }),
    buildRecord('allergy', { petId, allergenId: 'dairy', status: 'suspected' }),
    ...buildDietRecords(petId),
    buildDiaryEntry(petId, createTimestamp(-31, 8), SALMON_AND_RICE),
    buildDiaryEntry(petId, createTimestamp(-28, 18), TENDER_BITES, { tolerance: 'bad', symptoms: 'Vomited overnight' }),
    buildDiaryEntry(petId, createTimestamp(-26, 8), COUNTRY_PATE, { tolerance: 'mild', symptoms: 'Soft stool' }),
    buildDiaryEntry(petId, createTimestamp(-24, 18), TENDER_BITES, {
      tolerance: 'bad',
      symptoms: 'Scratching her neck',
    }),
    ...[-5, -4, -3, -2, -1].flatMap((dayOffset) =>
      [8, 18].map((hour) =>
        buildDiaryEntry(petId, createTimestamp(dayOffset, hour), RABBIT_AND_POTATO, { amountGrams: 85 }),
      ),
    ),
    buildReminder(petId, { title: 'Prednisolone', dose: '2.5 mg', at: `${createLocalDate(-22)}T08:00` }),
    buildReminder(petId, {
      type: 'appointment',
      title: 'Diet check-up',
      repeat: 'none',
      at: `${createLocalDate(6)}T10:30`,
    }),
    ...buildWeightEntries(petId, [4.5, 4.4, 4.3, 4.1, 4.1, 4.2]),
    buildRecord('vaccination', { petId, name: 'Cat flu', givenOn: createLocalDate(-353), dueOn: createLocalDate(12) }),
    buildRecord('vaccination', { petId, name: 'Rabies', givenOn: createLocalDate(-353), dueOn: createLocalDate(742) }),
    buildRecord('finding', {
      petId,
      title: 'Skin scrape',
      attachmentIds: [],
      date: createLocalDate(-23),
      note: 'No mites or ringworm.',
    }),
    buildRecord('scan', { scannedPetId: petId, scannedAt: createTimestamp(-1, 17), ...TENDER_BITES }),
    buildRecord('scan', { scannedPetId: petId, scannedAt: createTimestamp(-1, 16), ...SALMON_AND_RICE }),
    buildRecord('scan', { scannedPetId: petId, scannedAt: createTimestamp(-4, 11), ...COUNTRY_PATE }),
  ];
}

function buildBrunoRecords(userId: string): PushedRecord[] {
  const petId = randomUUID();
  return [
    buildRecord('pet', {
      id: petId,
      ownerScope: { userId },
      name: 'Bruno',
      species: 'dog',
      sex: 'male',
      breed: 'Labrador Retriever',
      birthDate: createLocalDate(-7 * 365 - 200),
      chipNumber: '900000000000456',
      ...VET,
    }),
    buildRecord('allergy', { petId, allergenId: 'wheat', status: 'confirmed' }),
    buildDiaryEntry(petId, createTimestamp(-7, 18), BEEF_AND_BARLEY, { tolerance: 'bad', symptoms: 'Red, itchy ears' }),
    ...[-3, -2, -1].map((dayOffset) =>
      buildDiaryEntry(petId, createTimestamp(dayOffset, 7), VENISON, { amountGrams: 380 }),
    ),
    buildReminder(petId, {
      title: 'Ear drops',
      dose: '3 drops',
      at: `${createLocalDate(-4)}T18:00`,
      endDate: createLocalDate(9),
    }),
    ...buildWeightEntries(petId, [32.4, 32, 31.6, 31.2]),
    buildRecord('vaccination', {
      petId,
      name: 'Leptospirosis',
      givenOn: createLocalDate(-150),
      dueOn: createLocalDate(215),
    }),
    buildRecord('scan', { scannedPetId: petId, scannedAt: createTimestamp(-6, 12), ...VENISON }),
  ];
}

/** Gives the user two sample pets, once, so that changes to them survive a restart. */
export async function seedRecords(database: Database, userId: string): Promise<void> {
  await runInLockedScope(database, userId, async (scope) => {
    // Scans mark an earlier run, because their rows stay with the user when a pet is shared or deleted.
    if ((await scope.transaction.$count(scans, eq(scans.userId, userId))) > 0) {
      return;
    }
    const startTime = Date.now();
    const records = [...buildMilaRecords(userId), ...buildBrunoRecords(userId)].map(({ type, record }, index) => {
      // The app lists pets and allergies by `createdAt`.
      const createdAt = new Date(startTime + index).toISOString();
      return { type, record: { ...record, createdAt, updatedAt: createdAt } };
    });
    const results = await pushRecords(scope, records, []);
    const refusal = results.find((result) => result.status === 'refused');
    if (refusal) {
      throw new Error(`A sample record was refused with ${refusal.code}: ${refusal.detail}`);
    }
  });
}
