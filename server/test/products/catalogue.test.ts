import { beforeEach, describe, expect, it } from 'vitest';
import type { CataloguePage } from '../../src/modules/catalogue/schemas.js';
import { catalogueChanges } from '../../src/modules/catalogue/tables.js';
import { publishCommunityProduct } from '../../src/modules/products/service.js';
import { createSignedInClient } from '../support/clients.js';
import { database, waitForBlockedQuery } from '../support/database.js';
import { buildSubmission, decideSubmission, storeOpenDataProduct, submitProduct } from '../support/products.js';

const client = await createSignedInClient();

async function getPage(query: object = {}): Promise<CataloguePage> {
  return (await client.get('/catalogue').query(query).expect(200)).body;
}

function listBarcodes(...pages: CataloguePage[]) {
  return pages.flatMap(({ products }) => products.map(({ barcode }) => barcode));
}

beforeEach(async () => {
  await database.delete(catalogueChanges);
});

describe('GET /catalogue', () => {
  it('lists a product as the lookup returns it', async () => {
    const barcode = await storeOpenDataProduct();

    const page = await getPage();

    expect(page.products).toEqual([(await client.get(`/products/${barcode}`)).body]);
  });

  it('omits a product without ingredients', async () => {
    await storeOpenDataProduct({ ingredients_text: '' });

    expect(await getPage()).toEqual({ products: [], removedBarcodes: [], cursor: '0', hasMore: false });
  });

  it('omits a pending submission, also for its submitter', async () => {
    await submitProduct(client);

    expect((await getPage()).products).toEqual([]);
  });

  it('pages without gaps or repeats', async () => {
    const barcodes = [await storeOpenDataProduct(), await storeOpenDataProduct(), await storeOpenDataProduct()];

    const firstPage = await getPage({ limit: 2 });
    const secondPage = await getPage({ limit: 1, cursor: firstPage.cursor });

    expect(listBarcodes(firstPage, secondPage)).toEqual(barcodes);
    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  });

  it('does not resend a product that was stored again unchanged', async () => {
    const code = await storeOpenDataProduct();
    const { cursor } = await getPage();

    await storeOpenDataProduct({ code });

    expect(await getPage({ cursor })).toEqual({ products: [], removedBarcodes: [], cursor, hasMore: false });
  });

  it('sends an approved correction in place of the open data', async () => {
    const barcode = await storeOpenDataProduct();
    const { cursor } = await getPage();

    await decideSubmission(await submitProduct(client, { barcode, ingredientsText: 'Chicken' }));

    expect((await getPage({ cursor })).products).toMatchObject([
      { barcode, source: 'community', ingredientsText: 'Chicken' },
    ]);
  });

  it('sends a removal for a product that has lost its ingredients', async () => {
    const code = await storeOpenDataProduct();
    const { cursor } = await getPage();

    await storeOpenDataProduct({ code, ingredients_text: '' });

    expect(await getPage({ cursor })).toMatchObject({ products: [], removedBarcodes: [code] });
  });

  it('keeps a community product whose open data has lost its ingredients', async () => {
    const barcode = await storeOpenDataProduct();
    await decideSubmission(await submitProduct(client, { barcode }));

    await storeOpenDataProduct({ code: barcode, ingredients_text: '' });

    expect(await getPage()).toMatchObject({ products: [{ barcode, source: 'community' }], removedBarcodes: [] });
  });

  it('does not skip a write that was uncommitted when a later write began', async () => {
    const earlierProduct = { ...buildSubmission(), species: 'cat' as const, updatedAt: new Date() };
    const { firstPage, laterWrite } = await database.transaction(async (transaction) => {
      await publishCommunityProduct(transaction, earlierProduct);
      const laterWrite = storeOpenDataProduct();
      await waitForBlockedQuery();
      return { firstPage: await getPage(), laterWrite };
    });
    const laterBarcode = await laterWrite;

    const secondPage = await getPage({ cursor: firstPage.cursor });

    expect(listBarcodes(firstPage, secondPage)).toEqual([earlierProduct.barcode, laterBarcode]);
  });

  it('sends new changes for a cursor that was issued before a backup was restored', async () => {
    await storeOpenDataProduct();
    const { cursor } = await getPage();
    await database.delete(catalogueChanges);

    const barcode = await storeOpenDataProduct();

    expect(listBarcodes(await getPage({ cursor }))).toEqual([barcode]);
  });

  it('compresses the page', async () => {
    await storeOpenDataProduct({ ingredients_text: 'rice, '.repeat(1000) });

    const response = await client.get('/catalogue').set('Accept-Encoding', 'gzip');

    expect(response.headers['content-encoding']).toBe('gzip');
  });

  it.each([{ cursor: 'abc' }, { cursor: '9'.repeat(30) }, { limit: 0 }, { limit: 1001 }])(
    'returns 400 for %j',
    async (query) => {
      expect((await client.get('/catalogue').query(query)).status).toBe(400);
    },
  );
});
