import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { households } from '../src/modules/households/tables.js';
import { RECORD_TYPES } from '../src/modules/records/recordTypes.js';
import { addMember, createHousehold, deleteMember } from './households/householdBuilders.js';
import { createSignedInClient } from './support/clients.js';
import { database } from './support/database.js';
import { submitProduct } from './support/products.js';
import { PET_TYPE_NAMES } from './sync/recordBuilders.js';
import {
  downloadContent,
  PDF_CONTENT,
  postSync,
  pullAllRecords,
  pushRecordSet,
  uploadContent,
} from './sync/syncRequests.js';

/** Returns the rows of every table as text. */
async function dumpDatabase() {
  const { rows } = await database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const results = await Promise.all(
    rows.map(({ name }) => database.execute(sql`select * from ${sql.identifier(name)}`)),
  );
  return JSON.stringify(results.map((result) => result.rows));
}

it('ends the session', async () => {
  const client = await createSignedInClient();

  await client.delete('/me').expect(204);

  expect((await client.post('/sync').send({})).status).toBe(401);
});

it.each(RECORD_TYPES)('deletes the personal $name records', async ({ table }) => {
  const initialCount = await database.$count(table);
  const client = await createSignedInClient();
  await pushRecordSet(client);

  await client.delete('/me');

  expect(await database.$count(table)).toBe(initialCount);
});

it.each(['id', 'email'] as const)("leaves the user's %s in no table", async (field) => {
  const household = await createHousehold();
  await addMember(household);
  const { creator, recordSet } = household;
  await uploadContent(creator, recordSet.attachment).expect(204);
  await submitProduct(creator);
  await creator.post('/auth/code').send({ email: creator.user.email }).expect(204);
  await creator.post('/subscriptions').send({ store: 'apple', purchaseId: 'fake.store-account.0' }).expect(200);

  await creator.delete('/me').expect(204);

  expect(await dumpDatabase()).not.toContain(creator.user[field]);
});

it('is blocked by no foreign key other than those that it clears', async () => {
  const { rows } = await database.execute(sql`
    select conrelid::regclass::text as name from pg_constraint
    where confrelid = 'users'::regclass and confdeltype not in ('c', 'n') order by name`);

  expect(rows).toEqual([{ name: 'households' }, { name: 'pets' }]);
});

it("leaves the household's pets to the remaining member", async () => {
  const household = await createHousehold();
  const member = await addMember(household);

  await household.creator.delete('/me').expect(204);

  expect((await pullAllRecords(member)).map((pulled) => pulled.type)).toEqual(PET_TYPE_NAMES);
});

it("keeps the files that the user uploaded for the household's pets", async () => {
  const household = await createHousehold();
  const member = await addMember(household);
  await uploadContent(household.creator, household.recordSet.attachment);

  await household.creator.delete('/me').expect(204);

  expect((await downloadContent(member, household.recordSet.attachment)).body).toEqual(PDF_CONTENT);
});

it('makes the longest-standing member the creator', async () => {
  const household = await createHousehold();
  const firstMember = await addMember(household);
  await addMember(household);

  await household.creator.delete('/me');

  expect((await firstMember.get(household.path)).body.creatorId).toBe(firstMember.user.id);
});

it('deletes the household of a sole member', async () => {
  const household = await createHousehold();

  await household.creator.delete('/me');

  expect(await database.$count(households, eq(households.id, household.id))).toBe(0);
});

it("revokes a deleted household's pet on a former member's phone", async () => {
  const household = await createHousehold();
  const member = await addMember(household);
  await deleteMember(household.creator, household, member);
  const knownPetIds = [household.recordSet.pet.record.id];

  await household.creator.delete('/me');

  const response = await postSync(member, { knownPetIds, records: [household.recordSet.pet] });
  expect(response).toMatchObject({ revokedPetIds: knownPetIds, results: [{ code: 'pet_not_found' }] });
});
