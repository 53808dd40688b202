import { z } from 'zod';
import { idSchema, MAX_DOCUMENT_LENGTH, untrimmedTextSchema } from '../../http/schemas.js';
import {
  lineSchema,
  localDateSchema,
  localDateTimeSchema,
  localTimeSchema,
  noteSchema,
  recordBarcodeSchema,
  timestampSchema,
} from './fieldSchemas.js';
import {
  MAX_ADDITIONAL_TIME_COUNT,
  MAX_AMOUNT_GRAMS,
  MAX_CHECK_SCORE,
  MAX_FINDING_ATTACHMENT_COUNT,
  MAX_PET_NAME_LENGTH,
  MAX_PLAN_LENGTH_DAYS,
  MAX_WEIGHT_KG,
  MIN_PLAN_LENGTH_DAYS,
  MIN_WEIGHT_KG,
} from './limits.js';
import {
  allergyStatus,
  attachmentMimeType,
  challengeOutcome,
  checkAppetite,
  diaryTolerance,
  petSex,
  petSpecies,
  planPhase,
  reminderRepeat,
  reminderType,
} from './tables.js';

const syncFields = {
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
};
const petRecordFields = { ...syncFields, petId: idSchema };
const planRecordFields = { ...petRecordFields, planId: idSchema };
const foodReferenceFields = { productBarcode: recordBarcodeSchema.nullable(), personalFoodId: idSchema.nullable() };

const ownerScopeSchema = z
  .union([z.object({ userId: idSchema }), z.object({ householdId: idSchema })])
  .meta({ id: 'OwnerScope' });

export type OwnerScope = z.infer<typeof ownerScopeSchema>;

export const petSchema = z
  .object({
    ...syncFields,
    ownerScope: ownerScopeSchema,
    name: untrimmedTextSchema.min(1).max(MAX_PET_NAME_LENGTH),
    species: z.enum(petSpecies.enumValues),
    birthDate: localDateSchema.nullable(),
    sex: z.enum(petSex.enumValues).nullable(),
    breed: lineSchema.nullable(),
    chipNumber: lineSchema.nullable(),
    vetName: lineSchema.nullable(),
    vetPhone: lineSchema.nullable(),
    photoAttachmentId: idSchema.nullable(),
    notes: noteSchema.nullable(),
  })
  .meta({ id: 'Pet' });

export const allergySchema = z
  .object({
    ...petRecordFields,
    allergenId: lineSchema.nullable(),
    freeText: lineSchema.nullable(),
    status: z.enum(allergyStatus.enumValues),
    note: noteSchema.nullable(),
  })
  .refine((allergy) => allergy.allergenId !== null || allergy.freeText !== null, 'Expected allergenId or freeText')
  .meta({ id: 'Allergy' });

export const diaryEntrySchema = z
  .object({
    ...petRecordFields,
    ...foodReferenceFields,
    date: timestampSchema,
    foodText: lineSchema.describe('The free text, or the name of the referenced food.'),
    amountGrams: z.int().min(0).max(MAX_AMOUNT_GRAMS).nullable(),
    tolerance: z.enum(diaryTolerance.enumValues),
    symptoms: noteSchema.nullable(),
  })
  .meta({ id: 'DiaryEntry' });

const planIngredientSchema = lineSchema
  .nullable()
  .describe('A catalogue allergen id or free text. It is null when `prescribedFood` is set.');

export const eliminationPlanSchema = z
  .object({
    ...petRecordFields,
    protein: planIngredientSchema,
    carb: planIngredientSchema,
    prescribedFood: lineSchema.nullable(),
    startDate: localDateSchema,
    lengthDays: z.int().min(MIN_PLAN_LENGTH_DAYS).max(MAX_PLAN_LENGTH_DAYS),
    phase: z.enum(planPhase.enumValues),
    challengeAllergenId: lineSchema.nullable(),
    completedOn: localDateSchema.nullable(),
  })
  .meta({ id: 'EliminationPlan' });

export const trialFoodSchema = z
  .object({ ...planRecordFields, ...foodReferenceFields, name: lineSchema })
  .meta({ id: 'TrialFood' });

export const dailyCheckSchema = z
  .object({
    ...planRecordFields,
    date: localDateSchema,
    itch: z.int().min(0).max(MAX_CHECK_SCORE),
    stool: z.int().min(0).max(MAX_CHECK_SCORE),
    appetite: z.enum(checkAppetite.enumValues),
    note: noteSchema.nullable(),
  })
  .meta({ id: 'DailyCheck' });

export const challengeSchema = z
  .object({
    ...planRecordFields,
    allergenId: lineSchema,
    startDate: localDateSchema,
    endDate: localDateSchema.nullable(),
    outcome: z.enum(challengeOutcome.enumValues).nullable(),
  })
  .meta({ id: 'Challenge' });

export const reminderSchema = z
  .object({
    ...petRecordFields,
    type: z.enum(reminderType.enumValues),
    title: lineSchema,
    dose: lineSchema.nullable(),
    at: localDateTimeSchema.describe('The first occurrence, in wall-clock time.'),
    additionalTimes: z
      .array(localTimeSchema)
      .max(MAX_ADDITIONAL_TIME_COUNT)
      .describe('Later times on each day on which the reminder occurs.'),
    repeat: z.enum(reminderRepeat.enumValues),
    endDate: localDateSchema.nullable(),
    active: z.boolean(),
  })
  .meta({ id: 'Reminder' });

export const doseSchema = z
  .object({
    ...petRecordFields,
    reminderId: idSchema,
    scheduledAt: localDateTimeSchema,
    givenAt: timestampSchema,
    givenByName: lineSchema,
  })
  .meta({ id: 'Dose' });

export const weightEntrySchema = z
  .object({ ...petRecordFields, date: localDateSchema, kg: z.number().min(MIN_WEIGHT_KG).max(MAX_WEIGHT_KG) })
  .meta({ id: 'WeightEntry' });

export const vaccinationSchema = z
  .object({ ...petRecordFields, name: lineSchema, givenOn: localDateSchema, dueOn: localDateSchema.nullable() })
  .meta({ id: 'Vaccination' });

export const findingSchema = z
  .object({
    ...petRecordFields,
    title: lineSchema,
    date: localDateSchema,
    note: noteSchema.nullable(),
    attachmentIds: z.array(idSchema).max(MAX_FINDING_ATTACHMENT_COUNT),
  })
  .meta({ id: 'Finding' });

export const attachmentSchema = z
  .object({ ...petRecordFields, fileName: noteSchema, mimeType: z.enum(attachmentMimeType.enumValues) })
  .meta({ id: 'Attachment', description: 'Metadata of an immutable file. Its content has routes of its own.' });

export const personalFoodSchema = z
  .object({
    ...syncFields,
    name: lineSchema,
    barcode: recordBarcodeSchema.nullable(),
    ingredientsText: untrimmedTextSchema.max(MAX_DOCUMENT_LENGTH),
  })
  .meta({ id: 'PersonalFood', description: 'A food saved from an ingredient list. It belongs to the user.' });

export const scanSchema = z
  .object({
    ...syncFields,
    ...foodReferenceFields,
    scannedPetId: idSchema.nullable(),
    name: lineSchema,
    scannedAt: timestampSchema,
  })
  .meta({ id: 'Scan', description: 'An entry of the scan history. It belongs to the user, and holds no verdict.' });
