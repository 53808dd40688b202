import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import * as schemas from './schemas.js';
import * as tables from './tables.js';

/** A record of any type, in the wire format. */
export interface RecordFields {
  [field: string]: unknown;
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  petId?: string;
  planId?: string;
  reminderId?: string;
  ownerScope?: schemas.OwnerScope;
}

export interface RecordType {
  name: string;
  schema: z.ZodType<RecordFields> & { shape: z.ZodRawShape };
  table: PgTable & Record<'id' | 'syncedAt', PgColumn>;
  /** Whether access to a record follows a pet or the user. */
  ownerKind: 'pet' | 'user';
  /** The column that holds the id of that pet or user. */
  ownerColumn: PgColumn;
  /** A record of the same pet that must be stored first. */
  parent?: { field: 'planId' | 'reminderId'; table: typeof tables.eliminationPlans | typeof tables.reminders };
}

function definePetRecordType(
  name: string,
  schema: RecordType['schema'],
  table: RecordType['table'] & { petId: PgColumn },
  parent?: RecordType['parent'],
): RecordType {
  return { name, schema, table, ownerKind: 'pet', ownerColumn: table.petId, parent };
}

function defineUserRecordType(
  name: string,
  schema: RecordType['schema'],
  table: RecordType['table'] & { userId: PgColumn },
): RecordType {
  return { name, schema, table, ownerKind: 'user', ownerColumn: table.userId };
}

const PLAN_PARENT = { field: 'planId', table: tables.eliminationPlans } as const;
const REMINDER_PARENT = { field: 'reminderId', table: tables.reminders } as const;

export const PET_TYPE: RecordType = {
  name: 'pet',
  schema: schemas.petSchema,
  table: tables.pets,
  ownerKind: 'pet',
  ownerColumn: tables.pets.id,
};

export const PET_RECORD_TYPES: RecordType[] = [
  definePetRecordType('allergy', schemas.allergySchema, tables.allergies),
  definePetRecordType('diaryEntry', schemas.diaryEntrySchema, tables.diaryEntries),
  definePetRecordType('eliminationPlan', schemas.eliminationPlanSchema, tables.eliminationPlans),
  definePetRecordType('trialFood', schemas.trialFoodSchema, tables.trialFoods, PLAN_PARENT),
  definePetRecordType('dailyCheck', schemas.dailyCheckSchema, tables.dailyChecks, PLAN_PARENT),
  definePetRecordType('challenge', schemas.challengeSchema, tables.challenges, PLAN_PARENT),
  definePetRecordType('reminder', schemas.reminderSchema, tables.reminders),
  definePetRecordType('dose', schemas.doseSchema, tables.doses, REMINDER_PARENT),
  definePetRecordType('weightEntry', schemas.weightEntrySchema, tables.weightEntries),
  definePetRecordType('vaccination', schemas.vaccinationSchema, tables.vaccinations),
  definePetRecordType('finding', schemas.findingSchema, tables.findings),
  definePetRecordType('attachment', schemas.attachmentSchema, tables.attachments),
];

/** Every record type, each parent before its children. */
export const RECORD_TYPES: RecordType[] = [
  PET_TYPE,
  ...PET_RECORD_TYPES,
  defineUserRecordType('personalFood', schemas.personalFoodSchema, tables.personalFoods),
  defineUserRecordType('scan', schemas.scanSchema, tables.scans),
];

export interface SyncRecord {
  type: string;
  record: RecordFields;
}

export const syncRecordSchema: z.ZodType<SyncRecord> = z
  .union(RECORD_TYPES.map(({ name, schema }) => z.object({ type: z.literal(name), record: schema })))
  .meta({ id: 'SyncRecord' });
