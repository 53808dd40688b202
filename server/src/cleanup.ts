import { lt } from 'drizzle-orm';
import type { Database } from './database/client.js';
import { sessions, signInCodes } from './modules/auth/tables.js';
import { openDataMisses } from './modules/openData/tables.js';
import { rateLimits } from './modules/rateLimits/tables.js';
import { issuedTimestamps } from './modules/sync/tables.js';

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await database.delete(sessions).where(lt(sessions.expiresAt, now));
  await database.delete(issuedTimestamps).where(lt(issuedTimestamps.expiresAt, now));
  await database.delete(openDataMisses).where(lt(openDataMisses.expiresAt, now));
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
