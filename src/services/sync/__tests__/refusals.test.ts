import type { Allergy } from '@/domain/records';
import type { ApiSchemas } from '@/types/ApiSchemas';

import { buildPage, createTestSession, FUTURE_TIME, type TestSession } from './createTestSession';
import { buildAllergy, buildPet } from '../../../../dev/testing/builders';
import { findRecord } from '../../database/records';
import { discardRefusal } from '../discardRefusal';
import { listRefusals, retryRefusal } from '../refusals';
import type { SyncRecord } from '../types';

const pet = buildPet();
const allergy = buildAllergy({ petId: pet.id });

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession();
});

function buildRefusal(code: ApiSchemas['RefusalCode'], stored?: Allergy): ApiSchemas['PushResult'] {
  return { status: 'refused', code, detail: '', stored: stored && { type: 'allergy', record: stored } };
}

function discardRecord(syncRecord: SyncRecord) {
  return session.database.runTransaction((transaction) => discardRefusal(transaction, session.files, syncRecord));
}

function findAllergy() {
  return findRecord(session.database, 'allergy', allergy.id);
}

describe('a refused edit', () => {
  let edit: Allergy;

  beforeEach(async () => {
    edit = await session.saveRecord('allergy', { ...allergy, note: 'Hives' });
    await session.runSync({ results: [buildRefusal('invalid_record', allergy)] });
    session.onSync.mockClear();
  });

  it('is listed with its reason', async () => {
    expect(await listRefusals(session.database)).toEqual([
      { type: 'allergy', record: edit, petId: pet.id, code: 'invalid_record' },
    ]);
  });

  it('blocks no other record', async () => {
    const savedPet = await session.saveRecord('pet', pet);

    await session.runSync();

    expect(session.listPushedRecords()).toEqual([savedPet]);
  });

  it('is pushed again after a retry', async () => {
    await session.database.runTransaction((transaction) =>
      retryRefusal(transaction, { type: 'allergy', record: edit }),
    );

    await session.runSync();

    expect(session.listPushedRecords()).toEqual([edit]);
  });

  it('is pushed again after a correction', async () => {
    const correction = await session.saveRecord('allergy', allergy);

    await session.runSync();

    expect(session.listPushedRecords()).toEqual([correction]);
  });

  it('is resolved by a newer version from another phone', async () => {
    await session.runSync(buildPage({ allergy: [{ ...allergy, updatedAt: FUTURE_TIME }] }));

    expect(await listRefusals(session.database)).toEqual([]);
  });

  it("returns to the server's version when discarded", async () => {
    await discardRecord({ type: 'allergy', record: edit });

    expect(await findAllergy()).toEqual(allergy);
  });

  it('returns to a version that was pulled after the refusal', async () => {
    const pulled = { ...allergy, note: 'Itching', updatedAt: new Date(Date.parse(edit.updatedAt) - 1).toISOString() };
    await session.runSync(buildPage({ allergy: [pulled] }));

    await discardRecord({ type: 'allergy', record: edit });

    expect(await findAllergy()).toEqual(pulled);
  });

  it('is not discarded after a correction', async () => {
    const correction = await session.saveRecord('allergy', { ...allergy, note: 'Rash' });

    await discardRecord({ type: 'allergy', record: edit });

    expect(await findAllergy()).toEqual(correction);
  });
});

describe('a refused new pet', () => {
  beforeEach(async () => {
    await session.saveRecord('pet', pet);
    await session.saveRecord('allergy', allergy);
    await session.runSync({
      results: [buildRefusal('invalid_record'), buildRefusal('pet_not_found')],
      unknownPetIds: [pet.id],
    });
    session.onSync.mockClear();
  });

  it('is followed by its records once it is accepted', async () => {
    await session.saveRecord('pet', pet);

    await session.runSync();

    expect(session.listPushedRecords()).toMatchObject([{ id: pet.id }, { id: allergy.id }]);
  });

  it('is discarded with its records', async () => {
    await discardRecord({ type: 'pet', record: pet });

    expect(await findRecord(session.database, 'pet', pet.id)).toBeNull();
    expect(await findAllergy()).toBeNull();
  });
});

describe('a new record of a read-only pet', () => {
  const refusedResponse = { results: [buildRefusal('pet_read_only')], readOnlyPetIds: [pet.id] };

  beforeEach(async () => {
    await session.saveRecord('allergy', allergy);
    await session.runSync(refusedResponse);
    session.onSync.mockClear();
  });

  it('is pushed when the pet is editable again', async () => {
    await session.runSync({ readOnlyPetIds: [] });

    expect(session.listPushedRecords()).toMatchObject([{ id: allergy.id }]);
  });

  it('needs no attention after the user has deleted it', async () => {
    await session.deleteRecord('allergy', allergy.id);

    await session.runSync(refusedResponse);

    expect(await listRefusals(session.database)).toEqual([]);
  });
});
