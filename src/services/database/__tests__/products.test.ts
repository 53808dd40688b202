import { buildProduct } from '@dev/testing/builders';
import { createTestDatabase } from '@dev/testing/createMemorySqlDriver';
import { buildPersonalFood } from '@dev/testing/scanBuilders';

import type { Database } from '../Database';
import { findFoodSources } from '../foodSources';
import {
  clearPendingProduct,
  findProduct,
  type Product,
  setPendingProduct,
  storeLookupResult,
  upsertProducts,
} from '../products';
import { saveRecord } from '../records';

const barcode = '2000000009995';
const approvedProduct = buildProduct({ barcode, name: 'Pâté "Lapin"', otherIngredientsTexts: ['Lapin, "riz"'] });
const pendingProduct = buildProduct({ barcode, status: 'pending', species: null, sourceUrl: null });

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  await database.runTransaction((transaction) => upsertProducts(transaction, [approvedProduct]));
});

function submitProduct({ isSent }: { isSent: boolean }) {
  return database.runTransaction((transaction) => setPendingProduct(transaction, pendingProduct, { isSent }));
}

function storeAnswer(product: Product | null) {
  return database.runTransaction((transaction) => storeLookupResult(transaction, barcode, product));
}

describe('products', () => {
  it('returns a stored product unchanged', async () => {
    expect(await findProduct(database, barcode)).toEqual(approvedProduct);
  });

  it('keeps a pending product above an updated approved one', async () => {
    await submitProduct({ isSent: true });

    await database.runTransaction((transaction) => upsertProducts(transaction, [approvedProduct]));

    expect(await findProduct(database, barcode)).toEqual(pendingProduct);
  });

  it('returns the approved product again when the pending one is cleared', async () => {
    await storeAnswer(pendingProduct);

    await database.runTransaction((transaction) => clearPendingProduct(transaction, barcode));

    expect(await findProduct(database, barcode)).toEqual(approvedProduct);
  });

  it('removes a sent submission that a lookup no longer returns', async () => {
    await submitProduct({ isSent: true });

    await storeAnswer(approvedProduct);

    expect(await findProduct(database, barcode)).toEqual(approvedProduct);
  });

  it('keeps an unsent submission that the server cannot know', async () => {
    await submitProduct({ isSent: false });

    await storeAnswer(null);

    expect(await findProduct(database, barcode)).toEqual(pendingProduct);
  });

  it('removes a product that the server no longer knows', async () => {
    await storeAnswer(null);

    expect(await findProduct(database, barcode)).toBeNull();
  });

  it('finds the product and the other lists of a saved food through its barcode', async () => {
    const food = buildPersonalFood({ barcode });
    const otherFood = buildPersonalFood({ barcode });
    await database.runTransaction(async (transaction) => {
      for (const draft of [food, otherFood, buildPersonalFood()]) await saveRecord(transaction, 'personalFood', draft);
    });

    const sources = await findFoodSources(database, { productBarcode: null, personalFoodId: food.id });

    expect(sources).toMatchObject({ product: approvedProduct, personalFoods: [{ id: food.id }, { id: otherFood.id }] });
  });
});
