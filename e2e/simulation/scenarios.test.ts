import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Allergy, Attachment, Pet } from '@/domain/records';
import { addAttachment, getStoredFileName } from '@/services/database/attachments';
import { listPetProfiles } from '@/services/database/pets';
import { deleteRecord, saveRecord } from '@/services/database/records';
import { listRefusals } from '@/services/sync/refusals';

import { createHousehold, setIsPro, test } from './fixtures';
import { buildPickedFile } from './recordFields';
import type { SimulatedDevice } from './SimulatedDevice';
import { buildAllergy, buildPet } from '../../dev/testing/builders';
import type { TestServer } from '../support/testServer';

/** The tables that these scenarios write, each parent before its children. */
const BACKUP_TABLES = ['pets', 'allergies', 'attachments', 'attachment_contents', 'issued_timestamps'];

function addPet(device: SimulatedDevice): Promise<{ pet: Pet; allergy: Allergy; attachment: Attachment }> {
  const petId = randomUUID();
  const ownerScope = { userId: device.user.account.id };
  return device.runTransaction(async (transaction) => ({
    pet: await saveRecord(transaction, 'pet', buildPet({ id: petId, ownerScope })),
    allergy: await saveRecord(transaction, 'allergy', buildAllergy({ id: randomUUID(), petId })),
    attachment: await addAttachment(transaction, device.files, petId, buildPickedFile(randomUUID())),
  }));
}

function editAllergy(device: SimulatedDevice, allergy: Allergy): Promise<Allergy> {
  return device.runTransaction((transaction) => saveRecord(transaction, 'allergy', { ...allergy, note: 'Hives' }));
}

async function syncInOrder(...devices: SimulatedDevice[]): Promise<void> {
  for (const device of devices) await device.runSync();
}

/** Returns a function that restores the backup. */
async function createBackup(server: TestServer): Promise<() => Promise<unknown>> {
  await server.runSql(BACKUP_TABLES.map((table) => `CREATE TABLE ${table}_backup AS TABLE ${table};`).join(''));
  const restoreStatements = BACKUP_TABLES.map(
    (table) => `DELETE FROM ${table};
      INSERT INTO ${table} OVERRIDING SYSTEM VALUE TABLE ${table}_backup;
      DROP TABLE ${table}_backup;`,
  );
  return () => server.runSql(restoreStatements.join(''));
}

test('a restored server gets back the pets, edits, deletions and files that it lost', async ({
  server,
  createDevice,
}) => {
  const user = await server.signIn();
  await setIsPro(server, user, true);
  const [device, otherDevice] = [createDevice(user), createDevice(user)];
  const [edited, deleted] = [await addPet(device), await addPet(device)];
  await device.runSync();
  const restoreBackup = await createBackup(server);
  const editedAllergy = await editAllergy(device, edited.allergy);
  await device.runTransaction((transaction) => deleteRecord(transaction, 'pet', deleted.pet.id));
  const added = await addPet(device);
  await device.runSync();

  await restoreBackup();
  // The other device's push moves the server's timestamps past the lost ones.
  const addedLater = await addPet(otherDevice);
  await syncInOrder(otherDevice, device, otherDevice);

  const expectedRecords = [{ ...edited, allergy: editedAllergy }, added, addedLater].flatMap(Object.values);
  expect(new Set(await otherDevice.listRecords())).toEqual(new Set(expectedRecords));
  expect(await otherDevice.files.findUri(getStoredFileName(added.attachment))).not.toBeNull();
});

test("a removed member's phone keeps only the personal pet", async ({ server, createDevice }) => {
  const [creator, member] = [await server.signIn(), await server.signIn()];
  const [creatorDevice, memberDevice] = [createDevice(creator), createDevice(member)];
  const [shared, personal] = [await addPet(creatorDevice), await addPet(memberDevice)];
  await syncInOrder(creatorDevice, memberDevice);
  const householdId = await createHousehold(server, creator, [member]);
  await memberDevice.runSync();
  const sharedFileName = getStoredFileName(shared.attachment);
  expect(await memberDevice.files.findUri(sharedFileName)).not.toBeNull();
  await editAllergy(memberDevice, shared.allergy);

  await creator.http.delete(`/households/${householdId}/members/${member.account.id}`);
  await memberDevice.runSync();

  expect(new Set(await memberDevice.listRecords())).toEqual(new Set(Object.values(personal)));
  expect(await memberDevice.files.findUri(sharedFileName)).toBeNull();
  expect(memberDevice.status?.state).toBe('synced');
});

test('a third pet created offline reaches the other phone read-only, with its allergy', async ({
  server,
  createDevice,
}) => {
  const user = await server.signIn();
  const [device, offlineDevice] = [createDevice(user), createDevice(user)];
  await addPet(device);
  await addPet(device);
  const { pet, allergy } = await addPet(offlineDevice);

  await syncInOrder(device, offlineDevice, device);

  expect(await device.runTransaction(listPetProfiles)).toContainEqual({
    ...pet,
    isReadOnly: true,
    allergies: [allergy],
  });
});

test('an edit refused after a downgrade is delivered when Pro returns', async ({ server, createDevice }) => {
  const user = await server.signIn();
  const [device, otherDevice] = [createDevice(user), createDevice(user)];
  await setIsPro(server, user, true);
  await addPet(otherDevice);
  await addPet(otherDevice);
  const { allergy } = await addPet(device);
  await syncInOrder(otherDevice, device);
  await setIsPro(server, user, false);
  const editedAllergy = await editAllergy(device, allergy);
  await device.runSync();
  expect(device.status?.state).toBe('needsAttention');

  await setIsPro(server, user, true);
  await syncInOrder(device, otherDevice);

  expect(await otherDevice.listRecords()).toContainEqual(editedAllergy);
});

test('records of 6 MB in all sync, and one that exceeds the body limit is refused alone', async ({
  server,
  createDevice,
}) => {
  const user = await server.signIn();
  const [device, otherDevice] = [createDevice(user), createDevice(user)];
  await device.runTransaction(async (transaction) => {
    for (const length of [1_000_000, ...Array<number>(100).fill(20_000)]) {
      const food = { id: randomUUID(), name: 'Treats', barcode: null, ingredientsText: '鶏'.repeat(length) };
      await saveRecord(transaction, 'personalFood', food);
    }
  });

  await syncInOrder(device, otherDevice);

  expect((await otherDevice.listRecords()).length).toBe(100);
  expect((await device.runTransaction(listRefusals)).map((refusal) => refusal.code)).toEqual(['invalid_record']);
});
