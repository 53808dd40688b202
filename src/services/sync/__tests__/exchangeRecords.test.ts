import { buildPage, createNetworkError, createTestSession, FUTURE_TIME, type TestSession } from './createTestSession';
import { buildAllergy, buildPet } from '../../../../dev/testing/builders';
import { listPetProfiles } from '../../database/pets';
import { findRecord } from '../../database/records';
import type { SyncRecord } from '../types';

const pet = buildPet();
const allergy = buildAllergy({ petId: pet.id });

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession();
});

async function pullFirstPageOnly(page: Parameters<typeof buildPage>[0]) {
  session.onSync.mockResolvedValueOnce(buildPage(page, { hasMore: true })).mockRejectedValueOnce(createNetworkError());
  await expect(session.runSync()).rejects.toThrow('Network Error');
}

describe('push', () => {
  it('sends each write once, parents first', async () => {
    const savedAllergy = await session.saveRecord('allergy', allergy);
    const savedPet = await session.saveRecord('pet', pet);

    await session.runSync();
    await session.runSync();

    expect(session.listPushedRecords()).toEqual([savedPet, savedAllergy]);
  });

  it('sends at most 500 records in a request', async () => {
    await Promise.all(
      Array.from({ length: 501 }, () => session.saveRecord('allergy', buildAllergy({ petId: pet.id }))),
    );

    await session.runSync();

    expect(session.onSync.mock.calls.map(([request]) => request.records.length)).toEqual([500, 1]);
  });

  it('sends a record again that was edited during the request', async () => {
    await session.saveRecord('pet', pet);
    session.onSync.mockImplementationOnce(() => session.saveRecord('pet', { ...pet, name: 'Milly' }).then(() => ({})));

    await session.runSync();

    expect(session.listPushedRecords()).toMatchObject([{ name: 'Mila' }, { name: 'Milly' }]);
  });

  it("takes the server's version on a tie", async () => {
    const stored = { ...(await session.saveRecord('pet', pet)), name: 'Milly' };

    await session.runSync({ results: [{ status: 'superseded', stored: { type: 'pet', record: stored } }] });

    expect(await findRecord(session.database, 'pet', pet.id)).toEqual(stored);
  });

  it.each([{ unknownPetIds: [pet.id] }, { isFullPushRequired: true }])(
    'sends synced records again for %j',
    async (response) => {
      await session.runSync(buildPage({ pet: [pet], allergy: [allergy] }));

      await session.runSync(response);

      expect(session.listPushedRecords()).toEqual([pet, allergy]);
    },
  );
});

describe('pull', () => {
  it('sends the since and the membership of the previous response', async () => {
    const cursor = { since: FUTURE_TIME, householdJoinedAt: pet.createdAt };

    await session.runSync({ ...cursor, hasMore: true });

    expect(session.onSync).toHaveBeenLastCalledWith(expect.objectContaining(cursor));
  });

  it('does not advance since when a page cannot be stored', async () => {
    const records = [{ type: 'pet', record: { ...pet, name: null } }] as unknown as SyncRecord[];
    await expect(session.runSync({ records })).rejects.toThrow('NOT NULL');

    await session.runSync();

    expect(session.onSync).toHaveBeenLastCalledWith(expect.objectContaining({ since: null }));
  });

  it("skips a newer server's unknown record type", async () => {
    const records = [
      { type: 'toy', record: allergy },
      { type: 'pet', record: pet },
    ] as SyncRecord[];

    await session.runSync({ records });

    expect(await listPetProfiles(session.database)).toHaveLength(1);
  });

  it('keeps a newer local version', async () => {
    const edited = await session.saveRecord('allergy', { ...allergy, note: 'Hives' });

    await session.runSync(buildPage({ allergy: [allergy] }));

    expect(await findRecord(session.database, 'allergy', allergy.id)).toEqual(edited);
  });

  it("takes a pet's ownerScope also from an older version", async () => {
    const ownerScope = { householdId: allergy.id };
    await session.saveRecord('pet', { ...pet, name: 'Milly' });

    await session.runSync(buildPage({ pet: [{ ...pet, ownerScope }] }));

    expect(await findRecord(session.database, 'pet', pet.id)).toMatchObject({ name: 'Milly', ownerScope });
  });

  it('marks the read-only pets', async () => {
    await session.runSync(buildPage({ pet: [pet, buildPet()] }, { readOnlyPetIds: [pet.id] }));

    expect(await listPetProfiles(session.database)).toMatchObject([{ isReadOnly: true }, { isReadOnly: false }]);
  });
});

describe('an incomplete pull', () => {
  it('hides a new pet', async () => {
    await pullFirstPageOnly({ pet: [pet] });

    expect(await listPetProfiles(session.database)).toEqual([]);
  });

  it('shows the pet with its allergies after the last page', async () => {
    await pullFirstPageOnly({ pet: [pet] });

    await session.runSync(buildPage({ allergy: [allergy] }));

    expect(await listPetProfiles(session.database)).toMatchObject([{ id: pet.id, allergies: [allergy] }]);
  });

  it('keeps a known pet visible', async () => {
    await session.runSync(buildPage({ pet: [pet] }));

    await pullFirstPageOnly({ pet: [pet] });

    expect(await listPetProfiles(session.database)).toHaveLength(1);
  });

  it('reports a pet of which only records have arrived, so that it can be revoked', async () => {
    await pullFirstPageOnly({ allergy: [allergy] });

    expect(session.onSync).toHaveBeenLastCalledWith(expect.objectContaining({ knownPetIds: [pet.id] }));
  });
});

describe('a deleted or revoked pet', () => {
  it.each([
    ['an older tombstone', buildPage({ pet: [{ ...pet, deletedAt: pet.updatedAt }] })],
    ['a revocation', { revokedPetIds: [pet.id] }],
  ])('is removed with its records by %s', async (_name, response) => {
    await session.saveRecord('pet', pet);
    await session.saveRecord('allergy', allergy);

    await session.runSync(response);

    expect(await listPetProfiles(session.database)).toEqual([]);
    expect(await findRecord(session.database, 'allergy', allergy.id)).toBeNull();
  });

  it('does not return with a newer version that arrives after the local deletion', async () => {
    await session.runSync(buildPage({ pet: [pet] }));
    const page = buildPage({ pet: [{ ...pet, updatedAt: FUTURE_TIME }], allergy: [allergy] });
    session.onSync.mockImplementationOnce(() => session.deleteRecord('pet', pet.id).then(() => page));

    await session.runSync();

    expect(await listPetProfiles(session.database)).toEqual([]);
    expect(await findRecord(session.database, 'allergy', allergy.id)).toBeNull();
  });
});
