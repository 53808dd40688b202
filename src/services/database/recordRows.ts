import type { RecordsByType, RecordType, SyncFields } from '@/domain/records';

import type { SqlValue, Transaction } from './Database';

export type RecordRow = Record<string, SqlValue>;

interface RecordTable<Column> {
  name: string;
  /** The record's fields, without its `SyncFields`. */
  columns: Column[];
  jsonColumns?: Column[];
  booleanColumns?: Column[];
}

const RECORD_TABLES: { [Type in RecordType]: RecordTable<Exclude<keyof RecordsByType[Type], keyof SyncFields>> } = {
  pet: {
    name: 'pets',
    columns: [
      'ownerScope',
      'name',
      'species',
      'birthDate',
      'sex',
      'breed',
      'chipNumber',
      'vetName',
      'vetPhone',
      'photoAttachmentId',
      'notes',
    ],
    jsonColumns: ['ownerScope'],
  },
  allergy: { name: 'allergies', columns: ['petId', 'allergenId', 'freeText', 'status', 'note'] },
  diaryEntry: {
    name: 'diaryEntries',
    columns: ['petId', 'date', 'productBarcode', 'personalFoodId', 'foodText', 'amountGrams', 'tolerance', 'symptoms'],
  },
  eliminationPlan: {
    name: 'eliminationPlans',
    columns: [
      'petId',
      'protein',
      'carb',
      'prescribedFood',
      'startDate',
      'lengthDays',
      'phase',
      'challengeAllergenId',
      'completedOn',
    ],
  },
  trialFood: { name: 'trialFoods', columns: ['petId', 'planId', 'productBarcode', 'personalFoodId', 'name'] },
  dailyCheck: { name: 'dailyChecks', columns: ['petId', 'planId', 'date', 'itch', 'stool', 'appetite', 'note'] },
  challenge: { name: 'challenges', columns: ['petId', 'planId', 'allergenId', 'startDate', 'endDate', 'outcome'] },
  reminder: {
    name: 'reminders',
    columns: ['petId', 'type', 'title', 'dose', 'at', 'additionalTimes', 'repeat', 'endDate', 'active'],
    jsonColumns: ['additionalTimes'],
    booleanColumns: ['active'],
  },
  dose: { name: 'doses', columns: ['petId', 'reminderId', 'scheduledAt', 'givenAt', 'givenByName'] },
  weightEntry: { name: 'weightEntries', columns: ['petId', 'date', 'kg'] },
  vaccination: { name: 'vaccinations', columns: ['petId', 'name', 'givenOn', 'dueOn'] },
  finding: {
    name: 'findings',
    columns: ['petId', 'title', 'date', 'note', 'attachmentIds'],
    jsonColumns: ['attachmentIds'],
  },
  attachment: { name: 'attachments', columns: ['petId', 'fileName', 'mimeType'] },
  personalFood: { name: 'personalFoods', columns: ['name', 'barcode', 'ingredientsText'] },
  scan: { name: 'scans', columns: ['scannedPetId', 'productBarcode', 'personalFoodId', 'name', 'scannedAt'] },
};

const SYNC_COLUMNS: (keyof SyncFields)[] = ['id', 'createdAt', 'updatedAt', 'deletedAt'];

/** Every record type, each parent before its children. */
export const RECORD_TYPES = Object.keys(RECORD_TABLES) as RecordType[];

export function getRecordTable(type: RecordType): RecordTable<string> {
  return RECORD_TABLES[type];
}

export function parseRecordRow<Type extends RecordType>(type: Type, row: RecordRow): RecordsByType[Type] {
  const { columns, jsonColumns = [], booleanColumns = [] } = getRecordTable(type);
  const record: Record<string, unknown> = {};
  for (const column of [...SYNC_COLUMNS, ...columns]) record[column] = row[column];
  for (const column of jsonColumns) record[column] = JSON.parse(String(row[column]));
  for (const column of booleanColumns) record[column] = row[column] === 1;
  return record as unknown as RecordsByType[Type];
}

function serializeField(value: unknown): SqlValue {
  if (value === null || value === undefined) return null;
  if (typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

/** Stores `record` as given, with its dirty flag in the same statement, and clears any refusal. */
export async function upsertRecordRow<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  record: RecordsByType[Type],
  { isDirty }: { isDirty: boolean },
): Promise<void> {
  const table = getRecordTable(type);
  const columns = [...SYNC_COLUMNS, ...table.columns, 'isDirty', 'refusalCode'];
  const fields: Record<string, unknown> = { ...record, isDirty, refusalCode: null };
  await transaction.runAsync(
    `INSERT INTO ${table.name} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    columns.map((column) => serializeField(fields[column])),
  );
}
