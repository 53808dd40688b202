import { deleteProducts, setPendingProduct, storeLookupResult, upsertProducts } from '@/services/database/products';
import { saveRecord } from '@/services/database/records';
import { buildAllergy, buildProduct } from '@dev/testing/builders';
import { createTestDatabase } from '@dev/testing/createMemorySqlDriver';

import { findSuitableFoods, searchProducts } from '../search';
import { hasOutdatedSummaries, refreshSummaries } from '../summaries';

const CHICKEN_TEXT = 'Chicken, rice, minerals';
const QUERY = { typedText: '', species: 'cat', allergies: [buildAllergy({ petId: 'pet' })], regionCode: 'GB' };

/** The barcodes are "0", "1" and so on. */
async function createCatalogue(...productFields) {
  const database = await createTestDatabase();
  const products = productFields.map((fields, index) => buildProduct({ barcode: String(index), ...fields }));
  await database.runTransaction((transaction) => upsertProducts(transaction, products));
  await refreshSummaries(database);
  return database;
}

async function listBarcodes(database, query = {}) {
  const { foods } = await findSuitableFoods(database, { ...QUERY, ...query });
  return foods.map((food) => food.barcode);
}

function storeLookup(database, fields) {
  const product = buildProduct({ barcode: '0', ...fields });
  return database.runTransaction((transaction) => storeLookupResult(transaction, '0', product));
}

describe('findSuitableFoods', () => {
  it.each([
    ['red', { ingredientsText: CHICKEN_TEXT }],
    ['orange', { ingredientsText: 'Lamb, animal fat, minerals' }],
    ['orange for its name', { name: 'Chicken Dinner' }],
    ['red in another language', { otherIngredientsTexts: ['Huhn, Reis, Mineralstoffe'] }],
    ['not understood', { ingredientsText: 'see packaging' }],
    ['toxic', { ingredientsText: 'Rabbit, garlic, minerals' }],
    ['for dogs', { species: 'dog' }],
    ['for an unknown species', { species: null }],
    ['without a name', { name: '' }],
  ])('omits a food that is %s', async (_description, fields) => {
    expect(await listBarcodes(await createCatalogue({}, fields))).toEqual(['0']);
  });

  it('lists foods for both species and foods whose name gives the species', async () => {
    const database = await createCatalogue({ species: 'both' }, { species: null, name: 'Terrine pour chats' });

    expect(await listBarcodes(database)).toEqual(['0', '1']);
  });

  it('orders by country and then by score', async () => {
    const ingredientsText = 'Potato, rabbit, sugar';
    const database = await createCatalogue({ countries: ['FR'] }, { ingredientsText }, {});

    expect(await listBarcodes(database)).toEqual(['2', '1', '0']);
  });

  it.each(['pate', 'HILLS PÂTÉ', " pât  hill's "])('finds a name and brand by "%s"', async (typedText) => {
    const database = await createCatalogue({ brand: 'Acme' }, { name: 'Country Pâté', brand: 'Hill’s' });

    expect(await listBarcodes(database, { typedText })).toEqual(['1']);
  });

  it('pages past foods that a free-text allergy rules out', async () => {
    const productFields = Array.from({ length: 450 }, (_, index) => ({
      ingredientsText: index % 10 === 0 ? 'Rabbit, minerals' : 'Rabbit, parsley, minerals',
    }));
    const database = await createCatalogue(...productFields);
    const query = { ...QUERY, allergies: [buildAllergy({ petId: 'pet', allergenId: null, freeText: 'Parsley' })] };

    const barcodes = [];
    for (let offset = 0; offset !== null;) {
      const page = await findSuitableFoods(database, query, offset);
      barcodes.push(...page.foods.map((food) => food.barcode));
      offset = page.nextOffset;
    }

    expect(barcodes).toEqual(Array.from({ length: 45 }, (_, index) => String(index * 10)).sort());
  });

  it('lists nothing for an allergen id that this version lacks', async () => {
    const allergies = [buildAllergy({ petId: 'pet', allergenId: 'crocodile' })];

    const page = await findSuitableFoods(await createCatalogue({}), { ...QUERY, allergies });

    expect(page).toEqual({ foods: [], nextOffset: null, hasUnknownAllergen: true });
  });

  it('omits a food whose pending correction names the allergen', async () => {
    const database = await createCatalogue({});
    const product = buildProduct({ barcode: '0', ingredientsText: CHICKEN_TEXT });

    await database.runTransaction((transaction) => setPendingProduct(transaction, product, { isSent: false }));

    expect(await listBarcodes(database)).toEqual([]);
  });

  it('omits a food whose saved list names the allergen', async () => {
    const database = await createCatalogue({});
    const food = { id: 'food', name: 'My pack', barcode: '0', ingredientsText: CHICKEN_TEXT };

    await database.runTransaction((transaction) => saveRecord(transaction, 'personalFood', food));

    expect(await listBarcodes(database)).toEqual([]);
  });
});

describe('product summaries', () => {
  it('follow a text that a lookup has changed', async () => {
    const database = await createCatalogue({ ingredientsText: CHICKEN_TEXT });

    await storeLookup(database, { ingredientsText: 'Rabbit, minerals' });

    expect(await listBarcodes(database)).toEqual(['0']);
  });

  it('follow a text that changes while its summary is being computed', async () => {
    const database = await createCatalogue();
    await storeLookup(database, { ingredientsText: CHICKEN_TEXT });
    async function runAfterCorrection(operation) {
      await storeLookup(database, { ingredientsText: 'Rabbit, minerals' });
      return database.runTransaction(operation);
    }

    await refreshSummaries({ ...database, runTransaction: runAfterCorrection });

    expect(await listBarcodes(database)).toEqual(['0']);
  });

  it('stay valid when a lookup changes nothing', async () => {
    const database = await createCatalogue({});

    await storeLookup(database, {});

    expect(await hasOutdatedSummaries(database)).toBe(false);
  });

  it('are recomputed after a change of the engine version', async () => {
    const database = await createCatalogue({});

    await database.runTransaction((transaction) =>
      transaction.execAsync("UPDATE productSummaries SET version = 'previous', isRecommendable = 0"),
    );

    expect(await listBarcodes(database)).toEqual(['0']);
  });

  it('are deleted with their product', async () => {
    const database = await createCatalogue({});

    await database.runTransaction((transaction) => deleteProducts(transaction, ['0']));

    expect(await database.getAllAsync('SELECT * FROM productSummaries', [])).toEqual([]);
  });
});

describe('searchProducts', () => {
  it('finds foods of any verdict, those for the species first', async () => {
    const database = await createCatalogue({ species: 'dog' }, { ingredientsText: CHICKEN_TEXT }, { name: 'Stew' });

    const products = await searchProducts(database, { typedText: 'dinner', species: 'cat', limit: 5 });

    expect(products.map((product) => product.barcode)).toEqual(['1', '0']);
  });
});
