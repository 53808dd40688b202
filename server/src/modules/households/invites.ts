import { randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/client.js';
import { HOUR_MS } from '../../durations.js';
import { households, INVITE_CODE_LENGTH, type HouseholdRow } from './tables.js';

/** It omits 0, 1, I, L and O, which are easily misread. */
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const INVITE_TTL_MS = 48 * HOUR_MS;

type Invite = Pick<HouseholdRow, 'inviteCode' | 'inviteExpiresAt'>;

/** Returns an invite whose code no household uses. */
export async function createInvite(transaction: Transaction, now: Date): Promise<Invite> {
  const inviteCode = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  if ((await transaction.$count(households, eq(households.inviteCode, inviteCode))) > 0) {
    return createInvite(transaction, now);
  }
  return { inviteCode, inviteExpiresAt: new Date(now.getTime() + INVITE_TTL_MS) };
}

export async function replaceInvite(
  transaction: Transaction,
  household: HouseholdRow,
  now: Date,
): Promise<HouseholdRow> {
  const invite = await createInvite(transaction, now);
  await transaction.update(households).set(invite).where(eq(households.id, household.id));
  return { ...household, ...invite };
}
