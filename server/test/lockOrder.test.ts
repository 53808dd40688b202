import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { signInCodes } from '../src/modules/auth/tables.js';
import { lockUser } from '../src/modules/users/locks.js';
import { findOrCreateUser } from '../src/modules/users/service.js';
import { createHousehold, deleteMember, postJoin } from './households/householdBuilders.js';
import { createSignedInClient } from './support/clients.js';
import { database, waitForBlockedQuery } from './support/database.js';

const LOWEST_USER_ID = '00000000-0000-4000-8000-000000000000';

it('removes a member while a purchase locks the member and then the creator', async () => {
  const household = await createHousehold();
  const member = await createSignedInClient({ id: LOWEST_USER_ID });
  await postJoin(member, household.inviteCode);

  const { removal } = await database.transaction(async (transaction) => {
    await lockUser(transaction, member.user.id);
    const removal = deleteMember(household.creator, household, member).then(({ status }) => status);
    await waitForBlockedQuery();
    await lockUser(transaction, household.creatorId);
    return { removal };
  });

  expect(await removal).toBe(204);
});

it('deletes an account while a sign-in locks its code and then the user', async () => {
  const client = await createSignedInClient();
  const { email } = client.user;
  await client.post('/auth/code').send({ email });

  const { deletion } = await database.transaction(async (transaction) => {
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    const deletion = client.delete('/me').then(({ status }) => status);
    await waitForBlockedQuery();
    await findOrCreateUser(transaction, email);
    return { deletion };
  });

  expect(await deletion).toBe(204);
});
