import { describe, expect, it } from 'vitest';
import { createSignedInClient } from '../support/clients.js';
import { buildRecords, PET_TYPE_NAMES } from '../sync/recordBuilders.js';
import {
  postSync,
  pullAllRecords,
  pullNextPage,
  pullRecord,
  pushRecords,
  pushRecordSet,
} from '../sync/syncRequests.js';
import { addMember, createHousehold, deleteMember, expirePro, postJoin } from './householdBuilders.js';

describe('creating', () => {
  it('requires Pro', async () => {
    const client = await createSignedInClient();

    expect(await client.post('/households')).toMatchObject({ status: 403, body: { code: 'pro_required' } });
  });

  it("moves the creator's pets into the household", async () => {
    const { id, creator, recordSet } = await createHousehold();

    expect((await pullRecord(creator, recordSet.pet))?.ownerScope).toEqual({ householdId: id });
  });

  it('succeeds once for two concurrent requests', async () => {
    const client = await createSignedInClient({ isPro: true });

    const responses = await Promise.all([client.post('/households'), client.post('/households')]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });
});

it('lists the members in the order of joining, also after Pro has ended', async () => {
  const household = await createHousehold();
  const member = await addMember(household);
  await expirePro(household.creator);

  expect((await member.get(household.path)).body).toMatchObject({
    members: [{ id: household.creatorId }, { id: member.user.id, displayName: member.user.displayName }],
    isCreatorPro: false,
  });
});

describe('sharing a pet', () => {
  it('delivers its earlier records to the other members', async () => {
    const household = await createHousehold();
    const member = await addMember(household);
    const { pet } = await pushRecordSet(member);
    const response = await postSync(household.creator);

    await member.post(`${household.path}/pets`).send({ petId: pet.record.id }).expect(204);

    expect((await pullAllRecords(household.creator, response)).map((pulled) => pulled.type)).toEqual(PET_TYPE_NAMES);
  });

  it('delivers many records in several pages', async () => {
    const { creator, path } = await createHousehold();
    const petId = (await pushRecordSet(creator)).pet.record.id;
    const response = await postSync(creator);
    for (const count of [500, 500, 500, 500]) {
      await pushRecords(creator, buildRecords(count, 'weightEntry', { petId }));
    }

    await creator.post(`${path}/pets`).send({ petId }).expect(204);

    expect((await pullNextPage(creator, response)).records.length).toBeLessThan(1500);
  });

  it('succeeds on a retry', async () => {
    const { creator, path, recordSet } = await createHousehold();

    expect((await creator.post(`${path}/pets`).send({ petId: recordSet.pet.record.id })).status).toBe(204);
  });

  it("returns 404 for another member's personal pet", async () => {
    const household = await createHousehold();
    const { pet } = await pushRecordSet(await addMember(household));

    expect((await household.creator.post(`${household.path}/pets`).send({ petId: pet.record.id })).status).toBe(404);
  });
});

describe('leaving and removing', () => {
  it('revokes a pet that the leaving member had shared', async () => {
    const household = await createHousehold();
    const member = await addMember(household);
    const petId = (await pushRecordSet(member)).pet.record.id;
    await member.post(`${household.path}/pets`).send({ petId });

    await deleteMember(member, household, member).expect(204);

    expect((await postSync(member, { knownPetIds: [petId] })).revokedPetIds).toEqual([petId]);
  });

  it('keeps the personal records of a leaving member', async () => {
    const household = await createHousehold();
    const member = await addMember(household);
    const recordSet = await pushRecordSet(member);

    await deleteMember(member, household, member);

    expect(await pullAllRecords(member)).toEqual(Object.values(recordSet));
  });

  it('lets only the creator remove another member', async () => {
    const household = await createHousehold();

    const response = await deleteMember(await addMember(household), household, household.creator);

    expect(response).toMatchObject({ status: 403, body: { code: 'creator_required' } });
  });

  it('does not remove a member of another household', async () => {
    const [household, otherHousehold] = [await createHousehold(), await createHousehold()];

    const response = await deleteMember(household.creator, household, otherHousehold.creator);

    expect(response).toMatchObject({ status: 404, body: { code: 'member_not_found' } });
  });

  it('makes the longest-standing member the creator when the creator leaves', async () => {
    const household = await createHousehold();
    const firstMember = await addMember(household);
    await addMember(household);

    await deleteMember(household.creator, household, household.creator);

    expect((await firstMember.get(household.path)).body.creatorId).toBe(firstMember.user.id);
  });

  it('keeps one member when all leave at once', async () => {
    const household = await createHousehold();
    const members = [household.creator, await addMember(household), await addMember(household)];

    const responses = await Promise.all(members.map((member) => deleteMember(member, household, member)));

    expect(responses.map((response) => response.status).sort()).toEqual([204, 204, 409]);
  });

  it('does not deadlock with concurrent syncs and joins', async () => {
    const [household, otherHousehold] = [await createHousehold(), await createHousehold()];
    const members = [await addMember(household), await addMember(household), await addMember(household)];
    const records = buildRecords(20, 'weightEntry', { petId: household.recordSet.pet.record.id });

    const responses = await Promise.all(
      members.flatMap((member) => [
        member.post('/sync').send({ records }),
        deleteMember(household.creator, household, member),
        postJoin(member, otherHousehold.inviteCode),
        member.post('/sync').send({ records }),
        postJoin(otherHousehold.creator, household.inviteCode),
      ]),
    );

    expect(responses.filter((response) => response.serverError)).toEqual([]);
  });
});

describe('dissolving', () => {
  it('makes the pets personal', async () => {
    const { creator, path, recordSet } = await createHousehold();
    const response = await postSync(creator);

    await creator.delete(path).expect(204);

    expect(await pullAllRecords(creator, response)).toEqual(Object.values(recordSet));
  });

  it('returns 409 while another member remains', async () => {
    const household = await createHousehold();
    await addMember(household);

    expect((await household.creator.delete(household.path)).status).toBe(409);
  });

  it('returns 403 for a member', async () => {
    const household = await createHousehold();
    const member = await addMember(household);

    expect((await member.delete(household.path)).status).toBe(403);
  });
});
