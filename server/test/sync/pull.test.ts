import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { users } from '../../src/modules/users/tables.js';
import { addMember, createHousehold } from '../households/householdBuilders.js';
import { createSignedInClient, type SignedInClient } from '../support/clients.js';
import { database } from '../support/database.js';
import { buildRecord, buildRecords, EARLIER_TIME } from './recordBuilders.js';
import { postSync, pullAllRecords, pullNextPage, pushRecords, pushRecordSet } from './syncRequests.js';

let client: SignedInClient;

beforeEach(async () => {
  client = await createSignedInClient();
});

it('returns only the records that were stored after since, whatever their updatedAt', async () => {
  await pushRecordSet(client);
  const response = await postSync(client);
  const scan = buildRecord('scan', { updatedAt: EARLIER_TIME });

  await pushRecords(client, [scan]);

  expect(await pullAllRecords(client, response)).toEqual([scan]);
});

it("issues increasing timestamps after the server's clock was set back", async () => {
  const syncedAt = new Date('9999-01-01T00:00:00.000Z');
  await database.update(users).set({ syncedAt }).where(eq(users.id, client.user.id));

  const response = await postSync(client, { records: [buildRecord('scan')] });

  expect(response.since).toBe('9999-01-01T00:00:00.001Z');
});

it('never splits the rows of one timestamp between pages', async () => {
  for (const count of [400, 400, 400, 400]) {
    await pushRecords(client, buildRecords(count, 'scan'));
  }

  const firstPage = await postSync(client);
  const secondPage = await pullNextPage(client, firstPage);

  expect([firstPage, secondPage].map((page) => [page.records.length, page.hasMore])).toEqual([
    [1200, true],
    [400, false],
  ]);
});

it('misses no row of four concurrent writers', async () => {
  const household = await createHousehold();
  const writers = [
    household.creator,
    await addMember(household),
    await addMember(household),
    await addMember(household),
  ];
  const petId = household.recordSet.pet.record.id;
  let page = await postSync(household.creator);
  let pulledCount = 0;
  let isWriting = true;

  const writes = Promise.all(
    writers.map(async (writer) => {
      for (const entry of buildRecords(25, 'weightEntry', { petId })) {
        await pushRecords(writer, [entry]);
      }
    }),
  ).finally(() => (isWriting = false));
  while (isWriting) {
    page = await pullNextPage(household.creator, page);
    pulledCount += page.records.length;
  }
  await writes;

  expect(pulledCount + (await pullAllRecords(household.creator, page)).length).toBe(100);
});

it('lists a pet that it does not know', async () => {
  const { pet } = await pushRecordSet(client);
  const unknownPetId = randomUUID();

  const response = await postSync(client, { knownPetIds: [pet.record.id, unknownPetId] });

  expect(response).toMatchObject({ unknownPetIds: [unknownPetId], revokedPetIds: [] });
});
