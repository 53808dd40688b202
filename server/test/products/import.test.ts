import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildProviderProduct, createBarcode } from '../../dev/inventedProducts.js';
import { importProducts } from '../../src/modules/openData/exportImport.js';
import { openDataProducts } from '../../src/modules/openData/tables.js';
import { database } from '../support/database.js';
import { startHttpServer } from '../support/httpServer.js';
import { runScript } from '../support/processes.js';

const BARCODE = createBarcode(1);
const exportDirectory = await mkdtemp(join(tmpdir(), 'bowlwise-import-'));

function formatJsonLines(products: object[]) {
  return products.map((product) => `${JSON.stringify(product)}\n`).join('');
}

function buildExport(productCount: number) {
  return formatJsonLines(
    Array.from({ length: productCount }, (_, index) => buildProviderProduct(createBarcode(index))),
  );
}

async function writeExport(content: string | Buffer, fileName = 'products.jsonl') {
  const path = join(exportDirectory, fileName);
  await writeFile(path, content);
  return pathToFileURL(path);
}

async function importEntries(...products: object[]) {
  return importProducts(database, await writeExport(formatJsonLines(products)));
}

async function listIngredientsTexts() {
  return (await database.select().from(openDataProducts)).map((row) => row.ingredientsText);
}

beforeEach(async () => {
  await database.delete(openDataProducts);
});
afterAll(() => rm(exportDirectory, { recursive: true }));

describe('importProducts', () => {
  it('stores every product of a gzip file', async () => {
    await importProducts(database, await writeExport(gzipSync(buildExport(1200)), 'products.jsonl.gz'));

    expect(await database.$count(openDataProducts)).toBe(1200);
  });

  it('reports progress after each batch', async () => {
    const counts: number[] = [];

    await importProducts(database, await writeExport(buildExport(1200)), ({ productCount }) =>
      counts.push(productCount),
    );

    expect(counts).toEqual([500, 1000, 1200]);
  });

  it('downloads an export', async () => {
    const { url } = await startHttpServer((_request, response) => response.send(gzipSync(buildExport(3))));

    const result = await importProducts(database, new URL(`${url}/products.jsonl.gz?day=1`));

    expect(result.productCount).toBe(3);
  });

  it('completes a download whose server closes the connection before the body is consumed', async () => {
    const { url } = await startHttpServer((request, response) =>
      response.end(buildExport(1000), () => request.socket.end()),
    );

    const result = await importProducts(database, new URL(`${url}/products.jsonl`));

    expect(result.productCount).toBe(1000);
  });

  it('follows a redirect', async () => {
    const mirror = await startHttpServer((_request, response) => response.send(buildExport(3)));
    const { url } = await startHttpServer((_request, response) => response.redirect(mirror.url));

    expect((await importProducts(database, new URL(`${url}/products.jsonl`))).productCount).toBe(3);
  });

  it('names the status of a failed download', async () => {
    const { url } = await startHttpServer((_request, response) => response.sendStatus(503));

    await expect(importProducts(database, new URL(`${url}/products.jsonl.gz`))).rejects.toThrow('status 503');
  });

  it('fails when a download is interrupted', async () => {
    const { url } = await startHttpServer((_request, response) =>
      response.write(buildExport(600), () => response.destroy()),
    );

    await expect(importProducts(database, new URL(`${url}/products.jsonl`))).rejects.toThrow('Cannot read');
  });

  it('reads a byte order mark, CRLF and blank lines', async () => {
    const content = `\ufeff${buildExport(2).replaceAll('\n', '\r\n\r\n')}`;

    expect((await importProducts(database, await writeExport(content))).productCount).toBe(2);
  });

  it('does not split an entry at U+2028', async () => {
    await importEntries(buildProviderProduct(BARCODE, { ingredients_text: 'Duck,\u2028rice' }));

    expect(await listIngredientsTexts()).toEqual(['Duck,\u2028rice']);
  });

  it('changes nothing when rerun', async () => {
    await importEntries(buildProviderProduct(BARCODE));

    const result = await importEntries(buildProviderProduct(BARCODE));

    expect(result).toEqual({ productCount: 1, changedCount: 0, skippedCount: 0 });
  });

  it('counts the entries that it skips', async () => {
    const result = await importEntries(buildProviderProduct('123'), {}, buildProviderProduct(BARCODE));

    expect(result).toEqual({ productCount: 1, changedCount: 1, skippedCount: 2 });
  });

  it.each([
    { editTime: 300, expected: 'Imported' },
    { editTime: 100, expected: 'Stored' },
  ])('keeps the later edit of a product: $expected', async ({ editTime, expected }) => {
    await importEntries(buildProviderProduct(BARCODE, { ingredients_text: 'Stored', last_modified_t: 200 }));

    await importEntries(buildProviderProduct(BARCODE, { ingredients_text: 'Imported', last_modified_t: editTime }));

    expect(await listIngredientsTexts()).toEqual([expected]);
  });

  const completeEntry = buildProviderProduct('04252614', { ingredients_text: 'Duck', last_modified_t: 100 });
  const emptyEntry = buildProviderProduct('0042100005264', { ingredients_text: '', last_modified_t: 200 });

  it.each([
    [completeEntry, emptyEntry],
    [emptyEntry, completeEntry],
  ])('prefers the entry with ingredients among two spellings of a barcode, in order %#', async (...entries) => {
    await importEntries(...entries);

    expect(await listIngredientsTexts()).toEqual(['Duck']);
  });

  it.each([
    { fileName: 'empty.jsonl', content: '', expectedMessage: 'holds no product' },
    { fileName: 'empty.jsonl.gz', content: gzipSync(''), expectedMessage: 'holds no product' },
    { fileName: 'zero-bytes.jsonl.gz', content: '', expectedMessage: 'unexpected end of file' },
    { fileName: 'truncated.jsonl', content: buildExport(2).slice(0, -20), expectedMessage: 'Line 2 is not JSON' },
    {
      fileName: 'truncated.jsonl.gz',
      content: gzipSync(buildExport(1200)).subarray(0, -500),
      expectedMessage: 'unexpected end of file',
    },
  ])('fails on $fileName and removes nothing', async ({ fileName, content, expectedMessage }) => {
    await importProducts(database, await writeExport(buildExport(1200)));

    await expect(importProducts(database, await writeExport(content, fileName))).rejects.toThrow(expectedMessage);

    expect(await database.$count(openDataProducts)).toBe(1200);
  });

  it('removes nothing for a file that is truncated at a line break', async () => {
    await importProducts(database, await writeExport(buildExport(10)));

    await importProducts(database, await writeExport(buildExport(2)));

    expect(await database.$count(openDataProducts)).toBe(10);
  });
});

describe('npm run import:products', () => {
  it("resolves a relative path against the caller's directory", async () => {
    await writeExport(buildExport(3), 'my export.jsonl');

    const result = await runScript('import:products', ['my export.jsonl'], exportDirectory);

    expect(result).toMatchObject({ exitCode: 0, output: expect.stringContaining('Imported 3 products') });
  });

  it('exits with 1 and names a missing file', async () => {
    const result = await runScript('import:products', ['missing.jsonl.gz'], exportDirectory);

    expect(result).toMatchObject({ exitCode: 1, output: expect.stringContaining('missing.jsonl.gz') });
  });
});
