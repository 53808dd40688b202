import { findProduct, upsertProducts } from '@/services/database/products';
import { buildProduct } from '@dev/testing/builders';
import { createTestDatabase } from '@dev/testing/createMemorySqlDriver';

import { downloadCatalogue, getFeedState } from '../feed';

function buildPage(fields) {
  return { products: [], removedBarcodes: [], cursor: '9', hasMore: false, ...fields };
}

/** Answers with the page under the request's cursor, and fails for any other cursor. */
function downloadPages(database, pagesByCursor, onChange = jest.fn()) {
  async function get(_path, { params: { cursor = 'start' } }) {
    if (!pagesByCursor[cursor]) throw new Error(`No page has cursor ${cursor}`);
    return { data: pagesByCursor[cursor] };
  }
  return downloadCatalogue({ database, http: { get } }, onChange);
}

const FIRST_PAGE = buildPage({ products: [buildProduct({ barcode: '1' })], cursor: '1', hasMore: true });
const LAST_PAGE = buildPage({ products: [buildProduct({ barcode: '2' })], cursor: '2' });

describe('downloadCatalogue', () => {
  it('stores the products of every page', async () => {
    const database = await createTestDatabase();

    await downloadPages(database, { start: FIRST_PAGE, 1: LAST_PAGE });

    expect(await findProduct(database, '1')).toEqual(FIRST_PAGE.products[0]);
    expect(await findProduct(database, '2')).toEqual(LAST_PAGE.products[0]);
    expect(await getFeedState(database)).toEqual({ cursor: '2', isDownloaded: true });
  });

  it('resumes after the last stored page', async () => {
    const database = await createTestDatabase();
    await expect(downloadPages(database, { start: FIRST_PAGE })).rejects.toThrow();
    expect(await getFeedState(database)).toEqual({ cursor: '1', isDownloaded: false });

    await downloadPages(database, { 1: LAST_PAGE });

    expect(await findProduct(database, '2')).not.toBeNull();
  });

  it('keeps the cursor when a page cannot be stored', async () => {
    const database = await createTestDatabase();
    const products = [buildProduct({ barcode: '1' }), buildProduct({ barcode: '2', name: null })];

    const download = downloadPages(database, { start: buildPage({ products }) });

    await expect(download).rejects.toThrow();
    expect(await getFeedState(database)).toEqual({ cursor: null, isDownloaded: false });
  });

  it('deletes removed products', async () => {
    const database = await createTestDatabase();
    await database.runTransaction((transaction) => upsertProducts(transaction, FIRST_PAGE.products));

    await downloadPages(database, { start: buildPage({ removedBarcodes: ['1'] }) });

    expect(await findProduct(database, '1')).toBeNull();
  });

  it('reports no change for an empty page', async () => {
    const onChange = jest.fn();

    await downloadPages(await createTestDatabase(), { start: buildPage() }, onChange);

    expect(onChange).not.toHaveBeenCalled();
  });
});
