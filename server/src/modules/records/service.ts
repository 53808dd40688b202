import { and, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Queryable, Transaction } from '../../database/client.js';
import { getOwnerIds, type RecordAccess } from './access.js';
import { PET_RECORD_TYPES, PET_TYPE, type RecordFields, type RecordType } from './recordTypes.js';
import { erasedPets, pets } from './tables.js';

function convertRowToRecord(type: RecordType, row: Record<string, unknown>): RecordFields {
  const { syncedAt, sequenceNumber, userId, householdId, ...fields } = row;
  if (type === PET_TYPE) {
    fields.ownerScope = householdId ? { householdId } : { userId };
  }
  return fields as RecordFields;
}

/** Returns the records of `type` that `access` covers and that match `condition`, tombstones included. */
export async function selectRecords(
  database: Queryable,
  type: RecordType,
  access: RecordAccess,
  condition: SQL | undefined,
): Promise<RecordFields[]> {
  const rows = await database
    .select()
    .from(type.table)
    .where(and(inArray(type.ownerColumn, getOwnerIds(type, access)), condition));
  return rows.map((row) => convertRowToRecord(type, row));
}

/** Inserts or replaces validated records with distinct ids. A replaced row keeps its owner. */
export async function upsertRecords(
  transaction: Transaction,
  type: RecordType,
  access: RecordAccess,
  records: RecordFields[],
  syncedAt: Date,
): Promise<void> {
  const rows = records.map(({ ownerScope = { userId: access.userId }, ...fields }) => ({
    ...fields,
    ...ownerScope,
    syncedAt,
  }));
  const replacedFields = Object.keys(getTableColumns(type.table)).filter((field) => field in type.schema.shape);
  const replacedValues = Object.fromEntries(
    replacedFields.map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
  );
  await transaction
    .insert(type.table)
    .values(rows)
    .onConflictDoUpdate({
      target: type === PET_TYPE ? pets.id : [type.ownerColumn, type.table.id],
      set: { ...replacedValues, syncedAt },
      // Another scope may have inserted the same pet id since the access check.
      setWhere: inArray(type.ownerColumn, getOwnerIds(type, access)),
    });
}

/** The records need no tombstones: a phone deletes them when it receives the pet's. */
export async function deletePetRecords(transaction: Transaction, petIds: string[]): Promise<void> {
  for (const type of PET_RECORD_TYPES.toReversed()) {
    await transaction.delete(type.table).where(inArray(type.ownerColumn, petIds));
  }
}

/** Deletes the pets that match `condition` with their records and files. Only their ids remain. */
export async function erasePets(transaction: Transaction, condition: SQL): Promise<void> {
  await transaction.insert(erasedPets).select(transaction.select({ id: pets.id }).from(pets).where(condition));
  await transaction.delete(pets).where(condition);
}
