import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compressToUpcE, normalizeBarcode } from '../../src/modules/products/barcode.js';

/** Returns the normalized barcodes among the ten codes that `payload` and a check digit form. */
function listValidBarcodes(payload: string) {
  return [...'0123456789'].flatMap((checkDigit) => normalizeBarcode(payload + checkDigit) ?? []);
}

describe('normalizeBarcode', () => {
  it.each([
    ['EAN-13', '0042100005264'],
    ['UPC-A', '042100005264'],
    ['UPC-A without its leading zero', '42100005264'],
    ['UPC-E', '04252614'],
    ['zero-padded UPC-E', '0000004252614'],
    ['GTIN-14', '00042100005264'],
    ['spaces', ' 0 42100 00526 4\n'],
    ['hyphens and dashes', '0-42100–00526-4'],
    ['no-break and zero-width spaces', '0\u00a042100\u200b005264'],
    ['full-width digits', '０４２１００００５２６４'],
  ])('reads %s', (_spelling, text) => {
    expect(normalizeBarcode(text)).toBe('0042100005264');
  });

  it.each([
    ['01234505', '0012000003455'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234565', '0012345000065'],
  ])('expands UPC-E %s to %s', (upcE, expected) => {
    expect(normalizeBarcode(upcE)).toBe(expected);
  });

  it.each(['96385074', '0000096385074'])('keeps EAN-8 %s at eight digits', (text) => {
    expect(normalizeBarcode(text)).toBe('96385074');
  });

  it.each(['', '17', '00000000', '042100005265', '0421OOOO5264', '000042100005264', 'https://example.test/96385074'])(
    'refuses %j',
    (text) => {
      expect(normalizeBarcode(text)).toBeUndefined();
    },
  );

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^0{0,6}\d{4,12}$/), (payload) => {
        const barcodes = listValidBarcodes(payload);
        expect(barcodes.map(normalizeBarcode)).toEqual(barcodes);
      }),
      { numRuns: 2000, seed: 1 },
    );
  });
});

describe('compressToUpcE', () => {
  it('finds an eight-digit spelling for every expanded code', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^0[1-9]\d{5}$/), (payload) => {
        const barcode = listValidBarcodes(payload).find(({ length }) => length === 13)!;
        expect(normalizeBarcode(compressToUpcE(barcode)!)).toBe(barcode);
      }),
      { seed: 1 },
    );
  });

  it.each(['2000000000015', '0036000291452', '96385074'])('returns undefined for %s', (barcode) => {
    expect(compressToUpcE(barcode)).toBeUndefined();
  });
});
