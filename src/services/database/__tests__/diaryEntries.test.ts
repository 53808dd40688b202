import { parseLocalDate } from '@/domain/dates';
import { buildProduct } from '@dev/testing/builders';
import { createTestDatabase } from '@dev/testing/createMemorySqlDriver';
import { buildDiaryEntry } from '@dev/testing/diaryBuilders';

import { listDiaryAllergenIds } from '../diaryAllergens';
import { DIARY_PAGE_SIZE, listDiaryEntries, listDiaryPage, listRecentFoods } from '../diaryEntries';
import { upsertProducts } from '../products';
import { saveRecord } from '../records';

const petId = 'pet';

async function createDiary(...entryFields) {
  const database = await createTestDatabase();
  await database.runTransaction(async (transaction) => {
    for (const { localTime = '2027-01-09T12:00', ...fields } of entryFields) {
      const date = parseLocalDate(localTime).toISOString();
      await saveRecord(transaction, 'diaryEntry', buildDiaryEntry({ petId, date, ...fields }));
    }
  });
  return database;
}

describe('diary queries', () => {
  it('pages through entries that share a timestamp', async () => {
    const database = await createDiary(...Array(DIARY_PAGE_SIZE + 5).fill({}));

    const firstPage = await listDiaryPage(database, petId, null);
    const secondPage = await listDiaryPage(database, petId, firstPage.at(-1));

    expect(secondPage).toHaveLength(5);
    expect(new Set([...firstPage, ...secondPage].map(({ id }) => id)).size).toBe(DIARY_PAGE_SIZE + 5);
  });

  it('bounds a date range at local midnight', async () => {
    const localTimes = ['2027-01-08T23:59', '2027-01-09T00:00', '2027-01-09T23:59', '2027-01-10T00:00'];
    const database = await createDiary(...localTimes.map((localTime) => ({ localTime, foodText: localTime })));

    const entries = await listDiaryEntries(database, { petId, startDate: '2027-01-09', endDate: '2027-01-09' });

    expect(entries.map((entry) => entry.foodText)).toEqual(['2027-01-09T00:00', '2027-01-09T23:59']);
  });

  it('lists a recent food once, with its latest amount', async () => {
    const database = await createDiary(
      { localTime: '2027-01-07T08:00', foodText: 'tuna', amountGrams: 40 },
      { localTime: '2027-01-08T08:00', foodText: 'Egg' },
      { localTime: '2027-01-09T08:00', foodText: 'Tuna', amountGrams: 60 },
    );

    expect(await listRecentFoods(database, petId)).toMatchObject([
      { foodText: 'Tuna', amountGrams: 60 },
      { foodText: 'Egg' },
    ]);
  });

  it('reads allergens from products, saved foods and free text', async () => {
    const database = await createDiary(
      { foodText: 'Dinner', productBarcode: '1' },
      { foodText: 'Snack', personalFoodId: 'food' },
      { foodText: 'Ein Stück Käse vom Tisch' },
    );
    await database.runTransaction(async (transaction) => {
      await upsertProducts(transaction, [buildProduct({ barcode: '1', ingredientsText: 'Lamb, minerals' })]);
      await saveRecord(transaction, 'personalFood', {
        id: 'food',
        name: 'Snack',
        barcode: null,
        ingredientsText: 'Beef',
      });
    });

    expect((await listDiaryAllergenIds(database, petId)).sort()).toEqual(['beef', 'dairy', 'lamb']);
  });
});
