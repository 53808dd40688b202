const SEPARATOR_PATTERN = /[\s.\p{Dash}\p{Format}]/gu;
const GTIN_PATTERN = /^(?!0+$)\d{8,14}$/;
const LEADING_ZEROS_PATTERN = /^0+/;
const SHORT_LENGTH = 8;
const LONG_LENGTH = 13;

export type BarcodeDefect = 'format' | 'checkDigit';

function removeSeparators(text: string): string {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
}

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits].reverse().reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0);
  return weightedSum % 10 === 0;
}

function padDigits(digits: string): string {
  const significantDigits = digits.replace(LEADING_ZEROS_PATTERN, '');
  return significantDigits.padStart(significantDigits.length > SHORT_LENGTH ? LONG_LENGTH : SHORT_LENGTH, '0');
}

/** Returns the UPC-A form. The seventh digit of a UPC-E code tells where zeros were suppressed. */
function expandUpcE(code: string): string {
  const mode = code.charAt(6);
  const checkDigit = code.charAt(7);
  if (mode <= '2') return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${checkDigit}`;
  if (mode === '3') return `${code.slice(0, 4)}00000${code.slice(4, 6)}${checkDigit}`;
  if (mode === '4') return `${code.slice(0, 5)}00000${code.slice(5, 6)}${checkDigit}`;
  return `${code.slice(0, 6)}0000${mode}${checkDigit}`;
}

/** Eight digits can be valid both as UPC-E and as EAN-8. They are then UPC-E if they start with 0. */
function isUpcE(code: string): boolean {
  const hasUpcEPrefix = code.startsWith('0') || (code.startsWith('1') && !hasValidCheckDigit(code));
  if (code.length !== SHORT_LENGTH || !hasUpcEPrefix) return false;
  const expandedCode = padDigits(expandUpcE(code));
  return expandedCode.length === LONG_LENGTH && hasValidCheckDigit(expandedCode);
}

/**
 * Returns the one form shared by all spellings of a barcode, or null if `text` is no valid barcode. The rule must
 * equal that of server/src/modules/products/barcode.ts, because cached products are keyed by the server's form.
 */
export function normalizeBarcode(text: string): string | null {
  const digits = removeSeparators(text);
  if (!GTIN_PATTERN.test(digits)) return null;
  const code = padDigits(digits);
  if (isUpcE(code)) return padDigits(expandUpcE(code));
  return hasValidCheckDigit(code) ? code : null;
}

/** Returns why `normalizeBarcode` rejects `text`, or null if it accepts it. */
export function findBarcodeDefect(text: string): BarcodeDefect | null {
  if (normalizeBarcode(text)) return null;
  return GTIN_PATTERN.test(removeSeparators(text)) ? 'checkDigit' : 'format';
}
