import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import type { RecordAccess } from '../records/access.js';
import { PET_TYPE, type RecordFields, type RecordType } from '../records/recordTypes.js';
import type { RefusalCode } from './schemas.js';

export interface ResolutionContext {
  type: RecordType;
  access: RecordAccess;
  readOnlyPetIds: string[];
  /** The pushed pet ids that another scope uses. */
  foreignPetIds: string[];
  /** The pet of each stored plan or reminder that the pushed records name. */
  petIdsByParentId: Map<string, string>;
}

export type Resolution =
  | { status: 'accepted'; record: RecordFields }
  | { status: 'superseded'; record: RecordFields }
  | { status: 'refused'; code: RefusalCode; detail: string };

function refuseRecord(code: RefusalCode, detail: string): Resolution {
  return { status: 'refused', code, detail };
}

/** The values of the nullable fields that an older app omits from a new record. */
function createNullFields(type: RecordType): Record<string, null> {
  const nullableFields = Object.entries(type.schema.shape).filter(([, schema]) => schema instanceof z.ZodNullable);
  return Object.fromEntries(nullableFields.map(([field]) => [field, null]));
}

function isReminderDeactivation(record: RecordFields, stored: RecordFields | undefined): boolean {
  return (
    record.active === false && isDeepStrictEqual(record, { ...stored, active: false, updatedAt: record.updatedAt })
  );
}

function resolveNewPet(pet: RecordFields, { access, foreignPetIds }: ResolutionContext): Resolution {
  if (foreignPetIds.includes(pet.id)) {
    return refuseRecord('pet_not_found', `User ${access.userId} has no pet ${pet.id}`);
  }
  // A pet that was created offline for a household that the user has since left becomes personal.
  const isHouseholdPet = isDeepStrictEqual(pet.ownerScope, { householdId: access.householdId });
  return { status: 'accepted', record: isHouseholdPet ? pet : { ...pet, ownerScope: { userId: access.userId } } };
}

function resolveStoredPet(pet: RecordFields, stored: RecordFields, context: ResolutionContext): Resolution {
  // A pet's deletion is final, so it wins in both directions whatever the `updatedAt`.
  if (stored.deletedAt || (!pet.deletedAt && pet.updatedAt <= stored.updatedAt)) {
    return { status: 'superseded', record: stored };
  }
  if (!pet.deletedAt && context.readOnlyPetIds.includes(pet.id)) {
    return refuseRecord('pet_read_only', `Pet ${pet.id} exceeds the free limit`);
  }
  return { status: 'accepted', record: { ...pet, ownerScope: stored.ownerScope } };
}

function resolveOwnedRecord(
  record: RecordFields,
  stored: RecordFields | undefined,
  context: ResolutionContext,
): Resolution {
  const { type, access, readOnlyPetIds, petIdsByParentId } = context;
  const { petId } = record;
  if (petId && !access.livePetIds.includes(petId)) {
    return refuseRecord('pet_not_found', `User ${access.userId} has no pet ${petId}`);
  }
  if (stored && record.updatedAt <= stored.updatedAt) {
    return { status: 'superseded', record: stored };
  }
  if (stored && stored.petId !== petId) {
    return refuseRecord('invalid_record', `petId cannot change from ${stored.petId} to ${petId}`);
  }
  if (petId && readOnlyPetIds.includes(petId) && !isReminderDeactivation(record, stored)) {
    return refuseRecord('pet_read_only', `Pet ${petId} exceeds the free limit`);
  }
  const parentId = type.parent && record[type.parent.field];
  if (parentId && petIdsByParentId.get(parentId) !== petId) {
    return refuseRecord('parent_not_found', `Pet ${petId} has no parent record ${parentId}`);
  }
  return { status: 'accepted', record };
}

/** Decides between the unvalidated `input` and the `stored` record with the same id. */
export function resolveRecord(
  input: Record<string, unknown>,
  stored: RecordFields | undefined,
  context: ResolutionContext,
): Resolution {
  const { type } = context;
  let parsed = type.schema.safeParse({ ...(stored ?? createNullFields(type)), ...input });
  // The tombstone of a refused edit still holds the invalid values, which must not block the deletion.
  if (parsed.error && stored && input.deletedAt) {
    parsed = type.schema.safeParse({ ...stored, updatedAt: input.updatedAt, deletedAt: input.deletedAt });
  }
  if (parsed.error) {
    return refuseRecord('invalid_record', z.prettifyError(parsed.error));
  }
  if (type !== PET_TYPE) {
    return resolveOwnedRecord(parsed.data, stored, context);
  }
  return stored ? resolveStoredPet(parsed.data, stored, context) : resolveNewPet(parsed.data, context);
}
