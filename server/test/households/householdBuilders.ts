import { eq } from 'drizzle-orm';
import type { Express } from 'express';
import type { Household } from '../../src/modules/households/schemas.js';
import { users } from '../../src/modules/users/tables.js';
import { createSignedInClient, type SignedInClient } from '../support/clients.js';
import { database } from '../support/database.js';
import { pushRecordSet } from '../sync/syncRequests.js';

/** Creates a household whose Pro creator has a pet and one record of each type. */
export async function createHousehold(app?: Express) {
  const creator = await createSignedInClient({ app, isPro: true });
  const recordSet = await pushRecordSet(creator);
  const household: Household = (await creator.post('/households').expect(201)).body;
  return { ...household, path: `/households/${household.id}`, creator, recordSet };
}

export function postJoin(client: SignedInClient, inviteCode: string) {
  return client.post('/households/join').send({ inviteCode });
}

export async function addMember({ inviteCode }: Household) {
  const member = await createSignedInClient();
  await postJoin(member, inviteCode).expect(200);
  return member;
}

export function deleteMember(client: SignedInClient, household: Household, member: SignedInClient) {
  return client.delete(`/households/${household.id}/members/${member.user.id}`);
}

export async function expirePro(client: SignedInClient) {
  await database
    .update(users)
    .set({ proExpiresAt: new Date(0) })
    .where(eq(users.id, client.user.id));
}
