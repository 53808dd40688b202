import { and, eq } from 'drizzle-orm';
import { DAY_MS } from '../../durations.js';
import type { LockedScope } from './scopeLock.js';
import { issuedTimestamps } from './tables.js';

/** Expiry loses no data: a phone whose cursor is missing pulls and pushes everything. */
const CURSOR_TTL_MS = 90 * DAY_MS;

export async function isCursorStored({ transaction, user }: LockedScope, since: Date): Promise<boolean> {
  return (
    (await transaction.$count(
      issuedTimestamps,
      and(eq(issuedTimestamps.userId, user.id), eq(issuedTimestamps.since, since)),
    )) > 0
  );
}

/** Stores the `since` of a response, or renews it. */
export async function saveCursor({ transaction, user }: LockedScope, since: Date, now: Date): Promise<void> {
  const expiresAt = new Date(now.getTime() + CURSOR_TTL_MS);
  await transaction
    .insert(issuedTimestamps)
    .values({ userId: user.id, since, expiresAt })
    .onConflictDoUpdate({ target: [issuedTimestamps.userId, issuedTimestamps.since], set: { expiresAt } });
}
