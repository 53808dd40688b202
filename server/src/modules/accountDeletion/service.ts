import { eq } from 'drizzle-orm';
import type { Database } from '../../database/client.js';
import { signInCodes } from '../auth/tables.js';
import { detachMember } from '../households/members.js';
import { households } from '../households/tables.js';
import { erasePets } from '../records/service.js';
import { pets } from '../records/tables.js';
import { runInLockedScope } from '../sync/scopeLock.js';
import { users } from '../users/tables.js';

export async function deleteAccount(database: Database, userId: string): Promise<void> {
  const email = await runInLockedScope(database, userId, async ({ transaction, user, household }) => {
    if (household) {
      const remainingMembers = await detachMember(transaction, household, userId);
      if (remainingMembers.length === 0) {
        await erasePets(transaction, eq(pets.householdId, household.id));
        await transaction.delete(households).where(eq(households.id, household.id));
      }
    }
    await erasePets(transaction, eq(pets.userId, userId));
    // Foreign keys delete or anonymize every other row that names the user.
    await transaction.delete(users).where(eq(users.id, userId));
    return user.email;
  });
  // A sign-in locks its code before the user, so deleting the code under the user's lock could deadlock.
  await database.delete(signInCodes).where(eq(signInCodes.email, email));
}
