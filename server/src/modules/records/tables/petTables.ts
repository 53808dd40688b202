import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
  varchar,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { households } from '../../households/tables.js';
import { users } from '../../users/tables.js';
import { MAX_PET_NAME_LENGTH } from '../limits.js';
import { syncColumns } from './columns.js';

export const petSpecies = pgEnum('pet_species', ['dog', 'cat']);
export const petSex = pgEnum('pet_sex', ['female', 'male']);
export const allergyStatus = pgEnum('allergy_status', ['suspected', 'confirmed']);
export const attachmentMimeType = pgEnum('attachment_mime_type', ['image/jpeg', 'image/png', 'application/pdf']);

export const pets = pgTable(
  'pets',
  {
    ...syncColumns,
    id: uuid().primaryKey(),
    userId: uuid().references(() => users.id),
    householdId: uuid().references(() => households.id),
    /** The order in which the server received the pets. It selects the pets that stay editable without Pro. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity({ name: 'pets_sequence_number_seq' }),
    name: varchar({ length: MAX_PET_NAME_LENGTH }).notNull(),
    species: petSpecies().notNull(),
    birthDate: date(),
    sex: petSex(),
    breed: text(),
    chipNumber: text(),
    vetName: text(),
    vetPhone: text(),
    photoAttachmentId: uuid(),
    notes: text(),
  },
  (table) => [
    index('pets_user_id_index').on(table.userId),
    index('pets_household_id_index').on(table.householdId),
    check('pets_owner_check', sql`num_nonnulls(${table.userId}, ${table.householdId}) = 1`),
  ],
);

/** The ids of the pets of deleted accounts. Without them, a former member's phone would push such a pet again. */
export const erasedPets = pgTable('erased_pets', { id: uuid().primaryKey() });

export const petRecordColumns = {
  ...syncColumns,
  petId: uuid()
    .notNull()
    .references(() => pets.id, { onDelete: 'cascade' }),
};

/** The primary key includes the pet, so an id that is reused under another pet can neither reach nor block a record. */
export function createPetRecordKeys(
  tableName: string,
  table: Record<'id' | 'petId' | 'syncedAt', ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ name: `${tableName}_pkey`, columns: [table.petId, table.id] }),
    index(`${tableName}_synced_at_index`).on(table.petId, table.syncedAt),
  ];
}

export const allergies = pgTable(
  'allergies',
  { ...petRecordColumns, allergenId: text(), freeText: text(), status: allergyStatus().notNull(), note: text() },
  (table) => [
    ...createPetRecordKeys('allergies', table),
    check('allergies_allergen_check', sql`num_nonnulls(${table.allergenId}, ${table.freeText}) > 0`),
  ],
);

export const attachments = pgTable(
  'attachments',
  { ...petRecordColumns, fileName: text().notNull(), mimeType: attachmentMimeType().notNull() },
  (table) => createPetRecordKeys('attachments', table),
);
