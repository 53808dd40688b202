import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { RECORD_TYPES } from '../../src/modules/records/recordTypes.js';
import { createSignedInClient, type SignedInClient } from '../support/clients.js';
import {
  BASE_TIME,
  buildEdit,
  buildRecord,
  buildRecords,
  buildRecordSet,
  buildTombstone,
  EARLIER_TIME,
  TYPE_NAMES,
  type TypeName,
} from './recordBuilders.js';
import { postSync, pullAllRecords, pullNextPage, pullRecord, pushRecords, pushRecordSet } from './syncRequests.js';

let client: SignedInClient;
let stored: ReturnType<typeof buildRecordSet>;

beforeEach(async () => {
  client = await createSignedInClient();
  stored = await pushRecordSet(client);
});

it('has a builder for every record type', () => {
  expect(TYPE_NAMES).toEqual(RECORD_TYPES.map((type) => type.name));
});

describe.each(TYPE_NAMES)('%s', (type) => {
  it('is pulled exactly as it was pushed', async () => {
    expect(await pullRecord(client, stored[type])).toEqual(stored[type].record);
  });

  it('is replaced by a later tombstone', async () => {
    const tombstone = buildTombstone(stored[type]);

    await pushRecords(client, [tombstone]);

    expect(await pullRecord(client, tombstone)).toEqual(tombstone.record);
  });
});

describe('conflicts', () => {
  it.each([
    ['an earlier', EARLIER_TIME],
    ['an equal', BASE_TIME],
  ])('returns the stored record for %s updatedAt', async (_name, updatedAt) => {
    const results = await pushRecords(client, [buildEdit(stored.weightEntry, { kg: 9, updatedAt })]);

    expect(results).toEqual([{ status: 'superseded', stored: stored.weightEntry }]);
  });

  it('keeps a record that is newer than its tombstone', async () => {
    await pushRecords(client, [buildTombstone(stored.allergy, EARLIER_TIME)]);

    expect(await pullRecord(client, stored.allergy)).toEqual(stored.allergy.record);
  });

  it('changes nothing on a retry', async () => {
    const response = await postSync(client);

    await pushRecords(client, Object.values(stored));

    expect((await pullNextPage(client, response)).records).toEqual([]);
  });

  it('keeps the latest of several versions in one push', async () => {
    const latest = buildEdit(stored.weightEntry, { kg: 6, updatedAt: '2026-04-01T00:00:00.000Z' });

    await pushRecords(client, [buildEdit(stored.weightEntry), latest, buildEdit(stored.weightEntry)]);

    expect(await pullRecord(client, latest)).toEqual(latest.record);
  });
});

describe('a deleted pet', () => {
  it('has its records deleted', async () => {
    await pushRecords(client, [buildTombstone(stored.pet)]);

    expect((await pullAllRecords(client)).map((pulled) => pulled.type)).toEqual(['pet', 'personalFood', 'scan']);
  });

  it('is deleted by a tombstone with an earlier updatedAt', async () => {
    await pushRecords(client, [buildTombstone(stored.pet, EARLIER_TIME)]);

    expect(await pullRecord(client, stored.pet)).toMatchObject({ deletedAt: EARLIER_TIME });
  });

  it('is not restored by a later edit', async () => {
    const tombstone = buildTombstone(stored.pet, EARLIER_TIME);
    await pushRecords(client, [tombstone]);

    expect(await pushRecords(client, [buildEdit(stored.pet)])).toEqual([{ status: 'superseded', stored: tombstone }]);
  });

  it('accepts no further record', async () => {
    const results = await pushRecords(client, [buildTombstone(stored.pet), buildEdit(stored.allergy)]);

    expect(results[1]).toMatchObject({ status: 'refused', code: 'pet_not_found' });
  });
});

describe('omitted fields', () => {
  it('keep their stored value', async () => {
    const { breed, ...record } = buildEdit(stored.pet, { name: 'Milly' }).record;

    await pushRecords(client, [{ type: 'pet', record }]);

    expect(await pullRecord(client, stored.pet)).toMatchObject({ name: 'Milly', breed });
  });

  it('are null in a new record', async () => {
    const pet = buildRecord('pet', { breed: undefined });

    await pushRecords(client, [pet]);

    expect(await pullRecord(client, pet)).toMatchObject({ breed: null });
  });
});

describe('validation', () => {
  it.each<[TypeName, object]>([
    ['pet', { name: '' }],
    ['pet', { name: 'x'.repeat(41) }],
    ['pet', { birthDate: '0000-01-01' }],
    ['pet', { id: 'not-a-uuid' }],
    ['allergy', { allergenId: null }],
    ['allergy', { updatedAt: '0000-01-01T00:00:00.000Z' }],
    ['allergy', { petId: 7 }],
    ['diaryEntry', { amountGrams: 1.5 }],
    ['eliminationPlan', { lengthDays: 85 }],
    ['dailyCheck', { itch: 4 }],
    ['dailyCheck', { planId: 'x' }],
    ['reminder', { at: '2026-02-30T08:00' }],
    ['reminder', { additionalTimes: ['24:00'] }],
    ['weightEntry', { kg: 0 }],
    ['vaccination', { givenOn: '2026-02-30' }],
    ['attachment', { mimeType: 'text/html' }],
    ['personalFood', { ingredientsText: 'x'.repeat(20_001) }],
  ])('refuses invalid %s %# and accepts the next record', async (type, fields) => {
    const results = await pushRecords(client, [buildEdit(stored[type], fields), buildRecord('scan')]);

    expect(results).toMatchObject([{ status: 'refused', code: 'invalid_record' }, { status: 'accepted' }]);
  });

  it('refuses an unknown record type', async () => {
    expect(await pushRecords(client, [{ type: 'toy', record: {} }])).toMatchObject([{ code: 'invalid_record' }]);
  });

  it('returns the stored record with a refusal', async () => {
    const results = await pushRecords(client, [buildEdit(stored.weightEntry, { kg: 500 })]);

    expect(results).toMatchObject([{ stored: stored.weightEntry }]);
  });

  it('accepts a tombstone that holds invalid values', async () => {
    const tombstone = buildTombstone(buildEdit(stored.weightEntry, { kg: 500 }));

    expect(await pushRecords(client, [tombstone])).toEqual([{ status: 'accepted' }]);
  });

  it.each([
    ['U+0000', 'Mi\0la', 'Mila'],
    ['an unpaired surrogate', 'Mila \ud83d', 'Mila '],
    ['an emoji', 'Mila 🐈', 'Mila 🐈'],
    ['SQL', "'); drop table pets; --", "'); drop table pets; --"],
  ])('stores text with %s', async (_name, name, expectedName) => {
    await pushRecords(client, [buildEdit(stored.pet, { name })]);

    expect(await pullRecord(client, stored.pet)).toMatchObject({ name: expectedName });
  });

  it.each([5, 8])('accepts a version %i UUID', async (version) => {
    const check = buildEdit(stored.dailyCheck, { id: `2ed6657d-e927-${version}68b-95e1-2665a8aea6a2` });

    expect(await pushRecords(client, [check])).toEqual([{ status: 'accepted' }]);
  });

  it('matches an id in upper case with the stored record', async () => {
    const edit = buildEdit(stored.allergy, { id: stored.allergy.record.id.toUpperCase(), updatedAt: EARLIER_TIME });

    expect(await pushRecords(client, [edit])).toMatchObject([{ status: 'superseded' }]);
  });

  it('returns 400 for more than 500 records', async () => {
    const response = await client.post('/sync').send({ records: buildRecords(501, 'scan') });

    expect(response.status).toBe(400);
  });

  it('returns 413 for a body over 2 MB', async () => {
    const records = buildRecords(110, 'personalFood', { ingredientsText: 'x'.repeat(20_000) });

    expect((await client.post('/sync').send({ records })).status).toBe(413);
  });
});

describe('parents', () => {
  it('may follow their children in a push', async () => {
    const results = await pushRecords(client, Object.values(buildRecordSet()).toReversed());

    expect(results).toEqual(TYPE_NAMES.map(() => ({ status: 'accepted' })));
  });

  it.each<[TypeName, string]>([
    ['trialFood', 'planId'],
    ['dailyCheck', 'planId'],
    ['challenge', 'planId'],
    ['dose', 'reminderId'],
  ])('must exist for %s', async (type, field) => {
    const results = await pushRecords(client, [buildEdit(stored[type], { [field]: randomUUID() })]);

    expect(results).toMatchObject([{ code: 'parent_not_found' }]);
  });

  it("must belong to the record's pet", async () => {
    const otherPet = buildRecord('pet');
    const check = buildEdit(stored.dailyCheck, { id: randomUUID(), petId: otherPet.record.id });

    expect((await pushRecords(client, [otherPet, check]))[1]).toMatchObject({ code: 'parent_not_found' });
  });

  it('cannot change to another pet', async () => {
    const otherPet = buildRecord('pet');
    const edit = buildEdit(stored.allergy, { petId: otherPet.record.id });

    expect((await pushRecords(client, [otherPet, edit]))[1]).toMatchObject({ code: 'invalid_record' });
  });
});
