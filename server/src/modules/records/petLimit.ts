import { and, eq, isNull, or } from 'drizzle-orm';
import type { AppDependencies } from '../../dependencies.js';
import { households } from '../households/tables.js';
import { refreshEntitlement } from '../subscriptions/service.js';
import { users } from '../users/tables.js';
import { pets } from './tables.js';

const FREE_PET_LIMIT = 2;

async function findExcessPetIds(
  dependencies: AppDependencies,
  ownerId: string,
  scopePets: { id: string }[],
): Promise<string[]> {
  if (scopePets.length <= FREE_PET_LIMIT) {
    return [];
  }
  const { isPro } = await refreshEntitlement(dependencies, ownerId);
  return isPro ? [] : scopePets.slice(FREE_PET_LIMIT).map((pet) => pet.id);
}

/**
 * Returns the user's pets beyond the free limit of each scope whose owner lacks Pro.
 * It may call a store, so call it outside a transaction.
 */
export async function findReadOnlyPetIds(dependencies: AppDependencies, userId: string): Promise<string[]> {
  const livePets = await dependencies.database
    .select({ id: pets.id, creatorId: households.creatorId })
    .from(users)
    .innerJoin(pets, or(eq(pets.userId, users.id), eq(pets.householdId, users.householdId)))
    .leftJoin(households, eq(households.id, pets.householdId))
    .where(and(eq(users.id, userId), isNull(pets.deletedAt)))
    .orderBy(pets.sequenceNumber);

  const personalPets = livePets.filter((pet) => pet.creatorId === null);
  const householdPets = livePets.filter((pet) => pet.creatorId !== null);
  const creatorId = householdPets[0]?.creatorId;
  return [
    ...(await findExcessPetIds(dependencies, userId, personalPets)),
    ...(creatorId ? await findExcessPetIds(dependencies, creatorId, householdPets) : []),
  ];
}
