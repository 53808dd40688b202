import type { Allergy, Pet, SyncFields } from '@/domain/records';
import type { ApiSchemas } from '@/types/ApiSchemas';

const TEST_USER_ID = '00000000-0000-4000-8000-0000000000a0';
const CREATED_AT = '2026-01-01T00:00:00.000Z';

let recordCount = 0;

export function buildSyncFields(): SyncFields {
  recordCount += 1;
  const id = `00000000-0000-4000-9000-${String(recordCount).padStart(12, '0')}`;
  return { id, createdAt: CREATED_AT, updatedAt: CREATED_AT, deletedAt: null };
}

export function buildAccount(fields: Partial<ApiSchemas['Account']> = {}): ApiSchemas['Account'] {
  return {
    id: TEST_USER_ID,
    email: 'sam@bowlwise.test',
    displayName: 'Sam',
    phoneNumber: null,
    role: 'user',
    householdId: null,
    isPro: false,
    proExpiresAt: null,
    introSeen: true,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildPet(fields: Partial<Pet> = {}): Pet {
  return {
    ...buildSyncFields(),
    ownerScope: { userId: TEST_USER_ID },
    name: 'Mila',
    species: 'cat',
    birthDate: null,
    sex: null,
    breed: null,
    chipNumber: null,
    vetName: null,
    vetPhone: null,
    photoAttachmentId: null,
    notes: null,
    ...fields,
  };
}

export function buildAllergy(fields: Partial<Allergy> & { petId: string }): Allergy {
  return { ...buildSyncFields(), allergenId: 'chicken', freeText: null, status: 'confirmed', note: null, ...fields };
}

export function buildProduct(fields: Partial<ApiSchemas['Product']> & { barcode: string }): ApiSchemas['Product'] {
  return {
    name: 'Rabbit Dinner',
    brand: 'Fernhill',
    species: 'cat',
    ingredientsText: 'Rabbit (70%), potato, minerals',
    otherIngredientsTexts: [],
    countries: ['GB'],
    source: 'openData',
    sourceUrl: `https://world.openpetfoodfacts.org/product/${fields.barcode}`,
    status: 'approved',
    updatedAt: CREATED_AT,
    ...fields,
  };
}
