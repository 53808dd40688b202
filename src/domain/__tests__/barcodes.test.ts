import { assert, property, stringMatching } from 'fast-check';

import { findBarcodeDefect, normalizeBarcode } from '../barcodes';

describe('normalizeBarcode', () => {
  it.each([
    ['UPC-A', '042100005264'],
    ['EAN-13', '0042100005264'],
    ['GTIN-14', '00042100005264'],
    ['UPC-E', '04252614'],
    ['UPC-E padded to 13 digits', '0000004252614'],
    ['spaces', ' 0 42100 00526 4 '],
    ['hyphens and dots', '0-42100.00526–4'],
    ['full-width digits', '０４２１００００５２６４'],
    ['a direction mark', '\u200E042100005264'],
  ])('returns the canonical form for %s', (_spelling, text) => {
    expect(normalizeBarcode(text)).toBe('0042100005264');
  });

  it.each([
    ['01234505', '0012000003455'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234565', '0012345000065'],
  ])('expands UPC-E %s', (text, expected) => {
    expect(normalizeBarcode(text)).toBe(expected);
  });

  it('keeps an EAN-8', () => {
    expect(normalizeBarcode('96385074')).toBe('96385074');
  });

  it('does not change a normalized barcode', () => {
    assert(
      property(stringMatching(/^[01]{1,6}\d{7,8}$/), (digits) => {
        const barcode = normalizeBarcode(digits);
        expect(barcode && normalizeBarcode(barcode)).toBe(barcode);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('findBarcodeDefect', () => {
  it.each([
    ['042100005264', null],
    ['042100005265', 'checkDigit'],
    ['1234567', 'format'],
    ['123456789012345', 'format'],
    ['04210000526A', 'format'],
    ['00000000', 'format'],
  ])('classifies %s as %s', (text, expected) => {
    expect(findBarcodeDefect(text)).toBe(expected);
  });
});
