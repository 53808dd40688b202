import { and, eq, inArray, sql } from 'drizzle-orm';
import { households } from '../households/tables.js';
import { PET_RECORD_TYPES, PET_TYPE } from '../records/recordTypes.js';
import { users } from '../users/tables.js';
import { MAX_PUSH_RECORD_COUNT } from './schemas.js';
import type { LockedScope } from './scopeLock.js';

/**
 * Returns a timestamp greater than each one issued for `scope` before. The scope's lock is held to commit, so
 * timestamps become visible in ascending order and a pull cannot skip a row.
 */
export async function issueTimestamp({ transaction, user, household }: LockedScope): Promise<Date> {
  const table = household ? households : users;
  const ownerId = (household ?? user).id;
  const [row] = await transaction
    .update(table)
    .set({ syncedAt: sql`greatest(clock_timestamp(), ${table.syncedAt} + interval '1 millisecond')` })
    .where(eq(table.id, ownerId))
    .returning({ value: table.syncedAt });
  if (!row) {
    throw new Error(`The locked row ${ownerId} does not exist`);
  }
  return row.value;
}

/** Makes every phone pull the pets and their records again. Batches bound the rows that share a timestamp. */
export async function restampPets(scope: LockedScope, petIds: string[]): Promise<void> {
  const { transaction } = scope;
  for (const { table, ownerColumn } of [PET_TYPE, ...PET_RECORD_TYPES]) {
    const rows = await transaction.select({ id: table.id }).from(table).where(inArray(ownerColumn, petIds));
    for (let offset = 0; offset < rows.length; offset += MAX_PUSH_RECORD_COUNT) {
      const ids = rows.slice(offset, offset + MAX_PUSH_RECORD_COUNT).map((row) => row.id);
      await transaction
        .update(table)
        .set({ syncedAt: await issueTimestamp(scope) })
        .where(and(inArray(ownerColumn, petIds), inArray(table.id, ids)));
    }
  }
}
