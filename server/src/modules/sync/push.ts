import { and, inArray } from 'drizzle-orm';
import type { Transaction } from '../../database/client.js';
import { idSchema } from '../../http/schemas.js';
import { deleteAttachmentContents } from '../attachments/service.js';
import { findForeignPetIds, loadRecordAccess, type RecordAccess } from '../records/access.js';
import { PET_TYPE, RECORD_TYPES, type RecordFields, type RecordType } from '../records/recordTypes.js';
import { deletePetRecords, selectRecords, upsertRecords } from '../records/service.js';
import { resolveRecord, type Resolution, type ResolutionContext } from './resolveRecord.js';
import type { PushedRecord, PushResult } from './schemas.js';
import type { LockedScope } from './scopeLock.js';
import { issueTimestamp } from './timestamps.js';

/** Returns the well-formed ids that the unvalidated records hold in `field`. */
export function collectIds(pushedRecords: PushedRecord[], field: string): string[] {
  return pushedRecords.flatMap(({ record }) => idSchema.safeParse(record[field]).data ?? []);
}

async function loadPetIdsByParentId(
  transaction: Transaction,
  { parent }: RecordType,
  access: RecordAccess,
  pushedRecords: PushedRecord[],
): Promise<Map<string, string>> {
  if (!parent) {
    return new Map();
  }
  const { table, field } = parent;
  const rows = await transaction
    .select({ id: table.id, petId: table.petId })
    .from(table)
    .where(and(inArray(table.petId, access.livePetIds), inArray(table.id, collectIds(pushedRecords, field))));
  return new Map(rows.map((row) => [row.id, row.petId]));
}

function createPushResult(type: RecordType, resolution: Resolution, stored: RecordFields | undefined): PushResult {
  switch (resolution.status) {
    case 'accepted':
      return { status: 'accepted' };
    case 'superseded':
      return { status: 'superseded', stored: { type: type.name, record: resolution.record } };
    case 'refused':
      return { ...resolution, stored: stored && { type: type.name, record: stored } };
  }
}

async function storeRecords(
  scope: LockedScope,
  type: RecordType,
  access: RecordAccess,
  records: RecordFields[],
): Promise<void> {
  await upsertRecords(scope.transaction, type, access, records, await issueTimestamp(scope));
  const deletedIds = records.filter((record) => record.deletedAt).map((record) => record.id);
  if (deletedIds.length > 0 && type === PET_TYPE) {
    await deletePetRecords(scope.transaction, deletedIds);
  }
  if (deletedIds.length > 0 && type.name === 'attachment') {
    await deleteAttachmentContents(scope.transaction, access, deletedIds);
  }
}

async function pushRecordsOfType(
  scope: LockedScope,
  type: RecordType,
  pushedRecords: PushedRecord[],
  readOnlyPetIds: string[],
): Promise<Map<PushedRecord, PushResult>> {
  const { transaction } = scope;
  const ids = collectIds(pushedRecords, 'id');
  // It is loaded for each type, because the same push can create and delete pets.
  const access = await loadRecordAccess(transaction, scope.user);
  const context: ResolutionContext = {
    type,
    access,
    readOnlyPetIds,
    foreignPetIds: type === PET_TYPE ? await findForeignPetIds(transaction, access, ids) : [],
    petIdsByParentId: await loadPetIdsByParentId(transaction, type, access, pushedRecords),
  };
  const storedRecords = await selectRecords(transaction, type, access, inArray(type.table.id, ids));
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));

  const acceptedById = new Map<string, RecordFields>();
  const results = new Map<PushedRecord, PushResult>();
  for (const pushed of pushedRecords) {
    const id = idSchema.safeParse(pushed.record.id).data ?? '';
    const stored = acceptedById.get(id) ?? storedById.get(id);
    const resolution = resolveRecord(pushed.record, stored, context);
    if (resolution.status === 'accepted') {
      acceptedById.set(id, resolution.record);
    }
    results.set(pushed, createPushResult(type, resolution, stored));
  }
  if (acceptedById.size > 0) {
    await storeRecords(scope, type, access, [...acceptedById.values()]);
  }
  return results;
}

/** Stores each record that is valid, permitted and newer. Returns the results in the order of `pushedRecords`. */
export async function pushRecords(
  scope: LockedScope,
  pushedRecords: PushedRecord[],
  readOnlyPetIds: string[],
): Promise<PushResult[]> {
  const results = new Map<PushedRecord, PushResult>();
  for (const type of RECORD_TYPES) {
    const recordsOfType = pushedRecords.filter((pushed) => pushed.type === type.name);
    if (recordsOfType.length > 0) {
      const resultsOfType = await pushRecordsOfType(scope, type, recordsOfType, readOnlyPetIds);
      resultsOfType.forEach((result, pushed) => results.set(pushed, result));
    }
  }
  return pushedRecords.map(
    (pushed) =>
      results.get(pushed) ?? { status: 'refused', code: 'invalid_record', detail: `Unknown type ${pushed.type}` },
  );
}
