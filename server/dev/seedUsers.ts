import type { Database } from '../src/database/client.js';
import { DAY_MS } from '../src/durations.js';
import { findOrCreateUser } from '../src/modules/users/service.js';
import { users } from '../src/modules/users/tables.js';
import { seedRecords } from './seedRecords.js';

const PRO_OWNER_EMAIL = 'pro@bowlwise.test';

export const TEST_USERS: (typeof users.$inferInsert)[] = [
  { email: 'new@bowlwise.test', displayName: 'Robin' },
  {
    email: PRO_OWNER_EMAIL,
    displayName: 'Anna',
    phoneNumber: '+44 7700 900123',
    introSeen: true,
    isPro: true,
    proExpiresAt: new Date(Date.now() + 365 * DAY_MS),
  },
  { email: 'moderator@bowlwise.test', displayName: 'Morgan', introSeen: true, role: 'moderator' },
];

/** Creates the test logins that do not exist, so that changes to them survive a restart. */
export async function seedUsers(database: Database): Promise<void> {
  await database.insert(users).values(TEST_USERS).onConflictDoNothing();
  const proOwner = await findOrCreateUser(database, PRO_OWNER_EMAIL);
  await seedRecords(database, proOwner.id);
}
