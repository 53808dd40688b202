import { buildAllergy, buildPet } from '@dev/testing/builders';
import { createMemorySqlDriver, createTestDatabase } from '@dev/testing/createMemorySqlDriver';

import { createDatabase } from '../Database';
import { migrateDatabase } from '../migrations';
import { deleteRecord, findRecord, saveRecord, updateRecord } from '../records';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT);';
const ADD_TITLE = "ALTER TABLE notes ADD COLUMN title TEXT DEFAULT 'Untitled';";

async function createNotesDatabase() {
  const database = createDatabase(await createMemorySqlDriver().openDatabaseAsync('notes.db'));
  await migrateDatabase(database, [CREATE_NOTES]);
  await database.runTransaction((transaction) => transaction.execAsync("INSERT INTO notes VALUES ('first')"));
  return database;
}

describe('transactions', () => {
  it('hides the writes of a failed transaction from a concurrent read', async () => {
    const database = await createNotesDatabase();

    const failure = database.runTransaction(async (transaction) => {
      await transaction.execAsync('DELETE FROM notes');
      throw new Error('Interrupted');
    });
    const rows = database.getAllAsync('SELECT * FROM notes', []);

    await expect(failure).rejects.toThrow('Interrupted');
    expect(await rows).toEqual([{ text: 'first' }]);
  });
});

describe('migrateDatabase', () => {
  it('applies only new migrations and keeps the rows', async () => {
    const database = await createNotesDatabase();

    await migrateDatabase(database, [CREATE_NOTES, ADD_TITLE]);

    expect(await database.getAllAsync('SELECT * FROM notes', [])).toEqual([{ text: 'first', title: 'Untitled' }]);
  });

  it('changes nothing when a migration fails', async () => {
    const database = await createNotesDatabase();

    await expect(migrateDatabase(database, [CREATE_NOTES, ADD_TITLE, 'INVALID'])).rejects.toThrow();

    expect(await database.getAllAsync('SELECT * FROM notes', [])).toEqual([{ text: 'first' }]);
  });

  it('refuses a database of a newer release', async () => {
    const database = await createNotesDatabase();

    await expect(migrateDatabase(database, [])).rejects.toThrow('user_version 1 is newer');
  });
});

describe('records', () => {
  it('increases updatedAt when the clock has moved backward', async () => {
    let currentTime = Date.parse('2027-01-09T12:00:00.000Z');
    const database = await createTestDatabase(() => currentTime);
    const pet = await database.runTransaction((transaction) => saveRecord(transaction, 'pet', buildPet()));
    currentTime = Date.parse('2027-01-09T09:00:00.000Z');

    const edited = await database.runTransaction((transaction) =>
      updateRecord(transaction, 'pet', pet.id, { name: 'Luna' }),
    );

    expect(edited.updatedAt).toBe('2027-01-09T12:00:00.001Z');
  });

  it('reads back what it saved', async () => {
    const database = await createTestDatabase();

    const pet = await database.runTransaction((transaction) =>
      saveRecord(transaction, 'pet', buildPet({ name: `O'Malley "Jr" 🐈` })),
    );

    expect(await findRecord(database, 'pet', pet.id)).toEqual(pet);
  });

  it('keeps a dirty tombstone of a deleted record', async () => {
    const database = await createTestDatabase();
    const allergy = buildAllergy({ petId: buildPet().id });
    await database.runTransaction((transaction) => saveRecord(transaction, 'allergy', allergy));

    await database.runTransaction((transaction) => deleteRecord(transaction, 'allergy', allergy.id));

    expect(await database.getAllAsync('SELECT deletedAt, isDirty FROM allergies', [])).toEqual([
      { deletedAt: expect.any(String), isDirty: 1 },
    ]);
  });
});
