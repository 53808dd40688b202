import { describe, expect, it } from 'vitest';
import { addMember, createHousehold, expirePro } from '../households/householdBuilders.js';
import { createSignedInClient } from '../support/clients.js';
import {
  buildEdit,
  buildRecord,
  buildRecords,
  buildRecordSet,
  buildTombstone,
  EARLIER_TIME,
  PET_TYPE_NAMES,
} from './recordBuilders.js';
import { postSync, pullAllRecords, pushRecords, pushRecordSet, uploadContent } from './syncRequests.js';

async function createDowngradedUser() {
  const client = await createSignedInClient({ isPro: true });
  const editable = await pushRecordSet(client);
  await pushRecordSet(client);
  const readOnly = await pushRecordSet(client);
  await expirePro(client);
  return { client, editable, readOnly };
}

it('has no limit with Pro', async () => {
  const client = await createSignedInClient({ isPro: true });

  expect((await postSync(client, { records: buildRecords(5, 'pet') })).readOnlyPetIds).toEqual([]);
});

describe('a third pet created offline on the free tier', () => {
  it('is stored with its records', async () => {
    const client = await createSignedInClient();
    await pushRecords(client, buildRecords(2, 'pet'));
    const records = Object.values(buildRecordSet());

    expect(await pushRecords(client, records)).toEqual(records.map(() => ({ status: 'accepted' })));
  });

  it('is read-only although its createdAt is the earliest', async () => {
    const client = await createSignedInClient();
    await pushRecords(client, buildRecords(2, 'pet'));
    const pet = buildRecord('pet', { createdAt: EARLIER_TIME });

    expect((await postSync(client, { records: [pet] })).readOnlyPetIds).toEqual([pet.record.id]);
  });
});

describe('after a downgrade', () => {
  it('deletes nothing', async () => {
    const { client, readOnly } = await createDowngradedUser();

    expect(await pullAllRecords(client)).toEqual(expect.arrayContaining(Object.values(readOnly)));
  });

  it('keeps the first pets editable after an edit', async () => {
    const { client, editable, readOnly } = await createDowngradedUser();

    const response = await postSync(client, { records: [buildEdit(editable.pet)] });

    expect(response).toMatchObject({ results: [{ status: 'accepted' }], readOnlyPetIds: [readOnly.pet.record.id] });
  });

  it.each(PET_TYPE_NAMES)("refuses an edit of a read-only pet's %s record", async (type) => {
    const { client, readOnly } = await createDowngradedUser();

    expect(await pushRecords(client, [buildEdit(readOnly[type])])).toMatchObject([{ code: 'pet_read_only' }]);
  });

  it('does not refuse the retry of a stored record', async () => {
    const { client, readOnly } = await createDowngradedUser();

    expect(await pushRecords(client, [readOnly.allergy])).toMatchObject([{ status: 'superseded' }]);
  });

  it('allows switching a reminder off', async () => {
    const { client, readOnly } = await createDowngradedUser();

    expect(await pushRecords(client, [buildEdit(readOnly.reminder, { active: false })])).toEqual([
      { status: 'accepted' },
    ]);
  });

  it('refuses another change to a reminder that is being switched off', async () => {
    const { client, readOnly } = await createDowngradedUser();
    const edit = buildEdit(readOnly.reminder, { active: false, title: 'Eye drops' });

    expect(await pushRecords(client, [edit])).toMatchObject([{ code: 'pet_read_only' }]);
  });

  it('allows deleting a read-only pet', async () => {
    const { client, readOnly } = await createDowngradedUser();

    expect(await pushRecords(client, [buildTombstone(readOnly.pet)])).toEqual([{ status: 'accepted' }]);
  });

  it('allows uploading the content of a stored attachment', async () => {
    const { client, readOnly } = await createDowngradedUser();

    expect((await uploadContent(client, readOnly.attachment)).status).toBe(204);
  });

  it('makes the next pet editable when an editable one is deleted', async () => {
    const { client, editable } = await createDowngradedUser();

    expect((await postSync(client, { records: [buildTombstone(editable.pet)] })).readOnlyPetIds).toEqual([]);
  });
});

describe('in a household', () => {
  it("applies the creator's Pro to the household pets of a free member", async () => {
    const household = await createHousehold();
    const member = await addMember(household);
    const records = buildRecords(3, 'pet', { ownerScope: { householdId: household.id } });

    expect((await postSync(member, { records })).readOnlyPetIds).toEqual([]);
  });

  it('limits the personal pets of a free member', async () => {
    const member = await addMember(await createHousehold());

    expect((await postSync(member, { records: buildRecords(3, 'pet') })).readOnlyPetIds).toHaveLength(1);
  });

  it("limits the household pets when the creator's Pro ends", async () => {
    const household = await createHousehold();
    const member = await addMember(household);
    await pushRecords(member, buildRecords(3, 'pet', { ownerScope: { householdId: household.id } }));

    await expirePro(household.creator);

    expect((await postSync(member)).readOnlyPetIds).toHaveLength(2);
  });
});
