import { beforeEach, describe, expect, it, vi } from 'vitest';
import { buildProviderProduct } from '../../dev/inventedProducts.js';
import { DAY_MS } from '../../src/durations.js';
import { createOpenDataClient } from '../../src/modules/openData/client.js';
import { rateLimits } from '../../src/modules/rateLimits/tables.js';
import { createTestApp, createTestClock, createTestConfig } from '../support/app.js';
import { createSignedInClient } from '../support/clients.js';
import { database } from '../support/database.js';
import { startHttpServer, type RequestResponder } from '../support/httpServer.js';
import { createUniqueBarcode, storeOpenDataProduct } from '../support/products.js';
import { TEST_TIMEOUT_MS } from '../support/timeouts.js';

const STALE_AGE_MS = 8 * DAY_MS;

const respondNotFound: RequestResponder = (_request, response) =>
  response.status(404).json({ result: { id: 'product_not_found' } });
const respondOverloaded: RequestResponder = (_request, response) => response.sendStatus(503);

function respondWithProduct(code: string, fields: object = {}): RequestResponder {
  const body = {
    status: 'success_with_warnings',
    result: { id: 'product_found' },
    product: buildProviderProduct(code, fields),
  };
  return (request, response) =>
    request.path.endsWith(`/${code}`) ? response.json(body) : respondNotFound(request, response);
}

async function createClientWithProvider(respond: RequestResponder, timeoutMs = TEST_TIMEOUT_MS) {
  const { url, requests } = await startHttpServer(respond);
  const clock = createTestClock();
  const openDataClient = createOpenDataClient(createTestConfig({ OPEN_DATA_BASE_URL: `${url}/` }), timeoutMs);
  return { requests, clock, client: await createSignedInClient({ app: createTestApp({ openDataClient, clock }) }) };
}

beforeEach(async () => {
  await database.delete(rateLimits);
  // The rate limiter reads Date.now(). A constant time keeps its 30-second window open for the whole test.
  vi.setSystemTime(Date.now());
  return () => vi.useRealTimers();
});

describe('GET /products/{barcode} for a stored product', () => {
  it('returns the product with its source', async () => {
    const barcode = await storeOpenDataProduct({ ingredients_text_de: 'Ente, "Reis", {Mineralstoffe}' });
    const client = await createSignedInClient();

    const response = await client.get(`/products/${barcode}`);

    expect(response.body).toEqual({
      barcode,
      name: 'Duck Dinner',
      brand: 'Clover Lane',
      species: 'dog',
      ingredientsText: 'Duck, rice, minerals',
      otherIngredientsTexts: ['Ente, "Reis", {Mineralstoffe}'],
      countries: ['DE'],
      source: 'openData',
      sourceUrl: `https://world.openpetfoodfacts.org/product/${barcode}`,
      status: 'approved',
      updatedAt: '2023-11-14T22:13:20.000Z',
    });
  });

  it.each(['04252614', '042100005264', '0042100005264', '0 42100 00526 4'])('finds it as %j', async (spelling) => {
    await storeOpenDataProduct({ code: '04252614' });
    const client = await createSignedInClient();

    const response = await client.get(`/products/${spelling}`);

    expect(response.body.barcode).toBe('0042100005264');
  });

  it('returns invalid_barcode for a wrong check digit', async () => {
    const client = await createSignedInClient();

    const response = await client.get('/products/042100005265');

    expect(response.body).toMatchObject({ status: 400, code: 'invalid_barcode' });
  });
});

describe('GET /products/{barcode} for an uncached product', () => {
  it('queries the provider once and then serves the cache', async () => {
    const barcode = createUniqueBarcode();
    const { client, requests } = await createClientWithProvider(respondWithProduct(barcode));

    const firstResponse = await client.get(`/products/${barcode}`).expect(200);
    const secondResponse = await client.get(`/products/${barcode}`);

    expect(secondResponse.body).toEqual(firstResponse.body);
    expect(requests).toHaveLength(1);
  });

  it('identifies Bowlwise to the provider', async () => {
    const barcode = createUniqueBarcode();
    const { client, requests } = await createClientWithProvider(respondNotFound);

    await client.get(`/products/${barcode}`);

    expect(requests[0]?.url).toBe(`/api/v3/product/${barcode}?product_type=all`);
    expect(requests[0]?.get('User-Agent')).toMatch(/^Bowlwise\/[\d.]+ \(hello@bowlwise\.test\)$/);
  });

  it('follows the redirect to a product filed as human food', async () => {
    const barcode = createUniqueBarcode();
    const { client } = await createClientWithProvider((request, response) =>
      request.path.startsWith('/food')
        ? respondWithProduct(barcode)(request, response)
        : response.redirect(`/food/${barcode}`),
    );

    expect((await client.get(`/products/${barcode}`)).status).toBe(200);
  });

  it('finds a product that the provider holds only as UPC-E', async () => {
    const { client } = await createClientWithProvider(respondWithProduct('01234505'));

    const response = await client.get('/products/012000003455');

    expect(response.body).toMatchObject({ barcode: '0012000003455', sourceUrl: expect.stringContaining('/01234505') });
  });

  it.each(['product_not_found', 'product_found_with_a_different_product_type'])(
    'returns 404 for result %s',
    async (id) => {
      const { client } = await createClientWithProvider((_request, response) =>
        response.status(404).json({ result: { id } }),
      );

      const response = await client.get(`/products/${createUniqueBarcode()}`);

      expect(response.body).toMatchObject({ status: 404, code: 'product_not_found' });
    },
  );

  it.each([
    { elapsedMs: DAY_MS - 1, expectedRequestCount: 1 },
    { elapsedMs: DAY_MS, expectedRequestCount: 2 },
  ])(
    'sends $expectedRequestCount requests for two misses $elapsedMs ms apart',
    async ({ elapsedMs, expectedRequestCount }) => {
      const barcode = createUniqueBarcode();
      const { client, requests, clock } = await createClientWithProvider(respondNotFound);
      await client.get(`/products/${barcode}`);
      clock.advance(elapsedMs);

      await client.get(`/products/${barcode}`).expect(404);

      expect(requests).toHaveLength(expectedRequestCount);
    },
  );

  it.each<[string, RequestResponder]>([
    ['returns 429 in HTML', (_request, response) => response.status(429).send('<h1>Too many requests</h1>')],
    ['returns 503', respondOverloaded],
    ['returns 404 in HTML', (_request, response) => response.status(404).send('<h1>Not found</h1>')],
    ['returns 200 in HTML', (_request, response) => response.send('<h1>Maintenance</h1>')],
    ['omits the product', (_request, response) => response.json({ result: { id: 'product_found' } })],
    [
      'sends another product',
      (_request, response) => response.json({ result: { id: 'product_found' }, product: { code: '96385074' } }),
    ],
    ['drops the connection', (request) => request.socket.destroy()],
  ])('returns provider_unavailable when the provider %s', async (_failure, respond) => {
    const { client } = await createClientWithProvider(respond);

    const response = await client.get(`/products/${createUniqueBarcode()}`);

    expect(response.body).toMatchObject({ status: 503, code: 'provider_unavailable' });
  });

  it('returns provider_unavailable when the provider exceeds the timeout', async () => {
    const { client } = await createClientWithProvider(() => {}, 50);

    const response = await client.get(`/products/${createUniqueBarcode()}`);

    expect(response.body).toMatchObject({ status: 503, code: 'provider_unavailable' });
  });

  it('does not cache a provider failure as a miss', async () => {
    const barcode = createUniqueBarcode();
    const duringOutage = await createClientWithProvider(respondOverloaded);
    await duringOutage.client.get(`/products/${barcode}`);
    const { client } = await createClientWithProvider(respondWithProduct(barcode));

    expect((await client.get(`/products/${barcode}`)).status).toBe(200);
  });

  it("holds the provider's rate limit across instances", async () => {
    const instances = await Promise.all(Array.from({ length: 8 }, () => createClientWithProvider(respondNotFound)));

    const responses = await Promise.all(
      instances.map(({ client }) => client.get(`/products/${createUniqueBarcode()}`)),
    );

    expect(instances.flatMap(({ requests }) => requests)).toHaveLength(5);
    expect(responses.filter(({ status, headers }) => status === 503 && headers['retry-after'])).toHaveLength(3);
  });
});

describe('GET /products/{barcode} for a stale product', () => {
  it("returns and stores the provider's current text", async () => {
    const barcode = await storeOpenDataProduct();
    const edit = { ingredients_text: 'Chicken', last_modified_t: 1_800_000_000 };
    const { client, clock } = await createClientWithProvider(respondWithProduct(barcode, edit));
    clock.advance(STALE_AGE_MS);

    const firstResponse = await client.get(`/products/${barcode}`);
    const secondResponse = await client.get(`/products/${barcode}`);

    expect([firstResponse.body.ingredientsText, secondResponse.body.ingredientsText]).toEqual(['Chicken', 'Chicken']);
  });

  it('returns the stored text when the provider fails', async () => {
    const barcode = await storeOpenDataProduct();
    const { client, clock } = await createClientWithProvider(respondOverloaded);
    clock.advance(STALE_AGE_MS);

    expect((await client.get(`/products/${barcode}`)).body.ingredientsText).toBe('Duck, rice, minerals');
  });

  it('removes a product that the provider has deleted', async () => {
    const barcode = await storeOpenDataProduct();
    const { client, clock } = await createClientWithProvider(respondNotFound);
    clock.advance(STALE_AGE_MS);

    await client.get(`/products/${barcode}`).expect(404);

    expect((await client.get('/catalogue')).body.removedBarcodes).toContain(barcode);
  });

  it("leaves part of the provider's rate limit to uncached products", async () => {
    const staleBarcodes = await Promise.all(Array.from({ length: 6 }, () => storeOpenDataProduct()));
    const uncachedBarcode = createUniqueBarcode();
    const { client, clock } = await createClientWithProvider(respondWithProduct(uncachedBarcode));
    clock.advance(STALE_AGE_MS);

    await Promise.all(staleBarcodes.map((barcode) => client.get(`/products/${barcode}`)));

    expect((await client.get(`/products/${uncachedBarcode}`)).status).toBe(200);
  });
});
