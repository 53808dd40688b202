import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { users } from '../../src/modules/users/tables.js';
import { addMember, createHousehold, deleteMember } from '../households/householdBuilders.js';
import { createSignedInClient, type SignedInClient } from '../support/clients.js';
import { database } from '../support/database.js';
import {
  BASE_TIME,
  buildEdit,
  buildRecord,
  buildTombstone,
  PET_TYPE_NAMES,
  TYPE_NAMES,
  USER_TYPE_NAMES,
} from './recordBuilders.js';
import { downloadContent, postSync, pullRecord, pushRecords, pushRecordSet, uploadContent } from './syncRequests.js';

type TestHousehold = Awaited<ReturnType<typeof createHousehold>>;

const PET_NOT_FOUND = { status: 'refused', code: 'pet_not_found', detail: expect.any(String) };

async function createRemovedMember(household: TestHousehold) {
  const member = await addMember((await household.creator.get(household.path)).body);
  await deleteMember(household.creator, household, member).expect(204);
  return member;
}

describe.each([
  ['an outsider', () => createSignedInClient()],
  ['a moderator', () => createSignedInClient({ role: 'moderator' })],
  ['the creator of another household', async () => (await createHousehold()).creator],
  ['a removed member', createRemovedMember],
])('%s', (_name, createClient) => {
  let household: TestHousehold;
  let client: SignedInClient;

  beforeAll(async () => {
    household = await createHousehold();
    await uploadContent(household.creator, household.recordSet.attachment).expect(204);
    client = await createClient(household);
  });

  it.each(TYPE_NAMES)('pulls no %s record', async (type) => {
    expect(await pullRecord(client, household.recordSet[type])).toBeUndefined();
  });

  it.each(PET_TYPE_NAMES)('can neither edit a known %s record nor read it from the result', async (type) => {
    expect(await pushRecords(client, [buildEdit(household.recordSet[type])])).toEqual([PET_NOT_FOUND]);
  });

  it.each(PET_TYPE_NAMES)('cannot delete a known %s record', async (type) => {
    expect(await pushRecords(client, [buildTombstone(household.recordSet[type])])).toEqual([PET_NOT_FOUND]);
  });

  it.each(PET_TYPE_NAMES.filter((type) => type !== 'pet'))('cannot add a %s record to a known pet', async (type) => {
    const record = buildEdit(household.recordSet[type], { id: randomUUID() });

    expect(await pushRecords(client, [record])).toEqual([PET_NOT_FOUND]);
  });

  it.each(TYPE_NAMES)('cannot read a %s record by pushing only its id', async (type) => {
    const results = await pushRecords(client, [{ type, record: { id: household.recordSet[type].record.id } }]);

    expect(results).toEqual([{ status: 'refused', code: 'invalid_record', detail: expect.any(String) }]);
  });

  it.each(TYPE_NAMES)('cannot take over a %s record by reusing its id in an own scope', async (type) => {
    const otherClient = await createClient(household);
    const ownRecordSet = await pushRecordSet(otherClient);
    const target = household.recordSet[type];

    await pushRecords(otherClient, [buildEdit(ownRecordSet[type], { id: target.record.id })]);

    expect(await pullRecord(household.creator, target)).toMatchObject({ updatedAt: BASE_TIME });
  });

  it('cannot create a pet in the household', async () => {
    const pet = buildRecord('pet', { ownerScope: { householdId: household.id } });

    await pushRecords(client, [pet]);

    expect(await pullRecord(client, pet)).toMatchObject({ ownerScope: { userId: client.user.id } });
  });

  it('cannot create a pet for another user', async () => {
    const pet = buildRecord('pet', { ownerScope: { userId: household.creatorId } });

    await pushRecords(client, [pet]);

    expect(await pullRecord(household.creator, pet)).toBeUndefined();
  });

  it('is told to delete a known pet', async () => {
    const knownPetIds = [household.recordSet.pet.record.id];

    expect(await postSync(client, { knownPetIds })).toMatchObject({ revokedPetIds: knownPetIds, unknownPetIds: [] });
  });

  it.each([
    ['download an attachment', () => downloadContent(client, household.recordSet.attachment)],
    ['upload an attachment', () => uploadContent(client, household.recordSet.attachment)],
    ['get the household', () => client.get(household.path)],
    ['dissolve the household', () => client.delete(household.path)],
    ['renew the invite code', () => client.post(`${household.path}/invite`)],
    ['remove a member', () => deleteMember(client, household, household.creator)],
    [
      'share a pet',
      async () => client.post(`${household.path}/pets`).send({ petId: (await pushRecordSet(client)).pet.record.id }),
    ],
  ])('cannot %s', async (_action, sendRequest) => {
    expect((await sendRequest()).status).toBe(404);
  });
});

describe('a member', () => {
  let household: TestHousehold;
  let member: SignedInClient;

  beforeAll(async () => {
    household = await createHousehold();
    member = await addMember(household);
  });

  it.each(PET_TYPE_NAMES)('edits a %s record of a household pet', async (type) => {
    expect(await pushRecords(member, [buildEdit(household.recordSet[type])])).toEqual([{ status: 'accepted' }]);
  });

  it.each(USER_TYPE_NAMES)('pulls no %s record of another member', async (type) => {
    expect(await pullRecord(member, household.recordSet[type])).toBeUndefined();
  });

  it("cannot change a pet's ownerScope", async () => {
    const fields = { ownerScope: { userId: member.user.id }, updatedAt: '2026-12-01T00:00:00.000Z' };

    await pushRecords(member, [buildEdit(household.recordSet.pet, fields)]);

    expect((await pullRecord(member, household.recordSet.pet))?.ownerScope).toEqual({ householdId: household.id });
  });

  it("cannot set a scan's userId", async () => {
    const scan = buildRecord('scan', { userId: household.creatorId, ownerScope: { userId: household.creatorId } });

    await pushRecords(member, [scan]);

    expect(await pullRecord(household.creator, scan)).toBeUndefined();
  });

  it.each(['/sync', '/households', '/households/join'])('cannot set role or isPro through %s', async (path) => {
    const fields = { id: member.user.id, role: 'moderator', isPro: true };

    await member
      .post(path)
      .send({ ...fields, inviteCode: household.inviteCode, records: [{ type: 'user', record: fields }] });

    const rows = await database.select().from(users).where(eq(users.id, member.user.id));
    expect(rows).toMatchObject([{ role: 'user', isPro: false }]);
  });
});
