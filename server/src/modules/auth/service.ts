import { randomInt, randomUUID, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { and, eq, sql } from 'drizzle-orm';
import type { AppDependencies } from '../../dependencies.js';
import { HOUR_MS, MINUTE_MS } from '../../durations.js';
import { HttpError } from '../../http/HttpError.js';
import { consumeRateLimit, type RateLimit } from '../rateLimits/service.js';
import { findOrCreateUser } from '../users/service.js';
import { SIGN_IN_CODE_TTL_MINUTES } from './mailer.js';
import type { MailLanguage } from './schemas.js';
import { createSession } from './sessions.js';
import { signInCodes } from './tables.js';

const CODE_LENGTH = 6;
const CODE_HASH_BYTE_COUNT = 32;
const MAX_ATTEMPT_COUNT = 5;
const EMAIL_RATE_LIMIT: RateLimit = { name: 'sign_in_email', maxCount: 5, windowMs: HOUR_MS };
const IP_RATE_LIMIT: RateLimit = { name: 'sign_in_ip', maxCount: 60, windowMs: HOUR_MS };

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** Uses scrypt, because a fast hash of six digits is reversed within a second. */
async function hashCode(code: string, salt: string): Promise<string> {
  return (await deriveKey(code, salt, CODE_HASH_BYTE_COUNT)).toString('hex');
}

export async function sendSignInCode(
  { database, mailer, clock }: AppDependencies,
  { email, language = 'en', ipAddress }: { email: string; language?: MailLanguage; ipAddress: string },
): Promise<void> {
  await consumeRateLimit(database, IP_RATE_LIMIT, ipAddress);
  await consumeRateLimit(database, EMAIL_RATE_LIMIT, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomUUID();
  const row = {
    email,
    salt,
    codeHash: await hashCode(code, salt),
    attemptCount: 0,
    expiresAt: new Date(clock.now().getTime() + SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS),
  };
  await database.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.email, set: row });

  try {
    await mailer.sendSignInCode(email, code, language);
  } catch (error) {
    // The cause is logged, and an SMTP reply can quote the recipient and the subject.
    const cause = new Error(String(error).replaceAll(email, '[email]').replaceAll(code, '[code]'));
    throw new HttpError(503, 'mail_unavailable', 'The SMTP server did not accept the message', { cause });
  }
}

/** Exchanges a sign-in code for a session, and creates the user at the first sign-in. */
export async function redeemSignInCode(
  { database, clock }: AppDependencies,
  { email, code }: { email: string; code: string },
): Promise<{ userId: string; token: string }> {
  // The attempt is counted before the comparison, so concurrent requests cannot exceed MAX_ATTEMPT_COUNT.
  const [storedCode] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(eq(signInCodes.email, email))
    .returning();
  if (!storedCode || storedCode.expiresAt <= clock.now()) {
    throw new HttpError(400, 'code_expired', 'The address has no unexpired sign-in code');
  }
  if (storedCode.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new HttpError(400, 'too_many_attempts', `A sign-in code allows ${MAX_ATTEMPT_COUNT} attempts`);
  }

  const codeHash = await hashCode(code, storedCode.salt);
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .delete(signInCodes)
      .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)));
    if (rowCount === 0) {
      throw new HttpError(400, 'code_incorrect', 'The sign-in code does not match');
    }
    const user = await findOrCreateUser(transaction, email);
    return { userId: user.id, token: await createSession(transaction, user.id, clock.now()) };
  });
}
