import { eq, inArray, or } from 'drizzle-orm';
import type { Queryable } from '../../database/client.js';
import type { RecordType } from './recordTypes.js';
import { erasedPets, pets } from './tables.js';

/** What a user may read and write. */
export interface RecordAccess {
  userId: string;
  householdId: string | null;
  /** Deleted pets are included, so that their tombstones can be pulled. */
  petIds: string[];
  livePetIds: string[];
}

export async function loadRecordAccess(
  database: Queryable,
  { id: userId, householdId }: { id: string; householdId: string | null },
): Promise<RecordAccess> {
  const rows = await database
    .select({ id: pets.id, deletedAt: pets.deletedAt })
    .from(pets)
    .where(or(eq(pets.userId, userId), householdId ? eq(pets.householdId, householdId) : undefined));
  return {
    userId,
    householdId,
    petIds: rows.map((pet) => pet.id),
    livePetIds: rows.filter((pet) => pet.deletedAt === null).map((pet) => pet.id),
  };
}

/** Returns the values of `type.ownerColumn` that `access` covers. */
export function getOwnerIds(type: RecordType, access: RecordAccess): string[] {
  return type.ownerKind === 'pet' ? access.petIds : [access.userId];
}

/** Returns those of `petIds` that belong to another scope, or belonged to a deleted account. */
export async function findForeignPetIds(
  database: Queryable,
  access: RecordAccess,
  petIds: string[],
): Promise<string[]> {
  const ids = petIds.filter((id) => !access.petIds.includes(id));
  if (ids.length === 0) {
    return [];
  }
  const storedRows = await database.select({ id: pets.id }).from(pets).where(inArray(pets.id, ids));
  const erasedRows = await database.select().from(erasedPets).where(inArray(erasedPets.id, ids));
  return [...storedRows, ...erasedRows].map((row) => row.id);
}
