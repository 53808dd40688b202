import { HttpError } from '../../http/HttpError.js';

const SEPARATOR_PATTERN = /[\s.\p{Dash}\p{Format}]/gu;
const GTIN_PATTERN = /^(?!0+$)\d{8,14}$/;
const LEADING_ZEROS_PATTERN = /^0+/;
const SHORT_LENGTH = 8;
const LONG_LENGTH = 13;

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits].reverse().reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0);
  return weightedSum % 10 === 0;
}

function padDigits(digits: string): string {
  const significantDigits = digits.replace(LEADING_ZEROS_PATTERN, '');
  return significantDigits.padStart(significantDigits.length > SHORT_LENGTH ? LONG_LENGTH : SHORT_LENGTH, '0');
}

/** Returns the UPC-A form. The seventh digit of a UPC-E code encodes where zeros were suppressed. */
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
  if (code.length !== SHORT_LENGTH || !hasUpcEPrefix) {
    return false;
  }
  const expandedCode = padDigits(expandUpcE(code));
  return expandedCode.length === LONG_LENGTH && hasValidCheckDigit(expandedCode);
}

/** Returns the one form shared by all spellings of a barcode, or undefined if `text` is not a valid barcode. */
export function normalizeBarcode(text: string): string | undefined {
  const digits = text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
  if (!GTIN_PATTERN.test(digits)) {
    return undefined;
  }
  const code = padDigits(digits);
  if (isUpcE(code)) {
    return padDigits(expandUpcE(code));
  }
  return hasValidCheckDigit(code) ? code : undefined;
}

/** Like `normalizeBarcode`, but throws 400 `invalid_barcode`. */
export function parseBarcode(text: string): string {
  const barcode = normalizeBarcode(text);
  if (!barcode) {
    throw new HttpError(400, 'invalid_barcode', `Barcode "${text}" is not 8 to 14 digits with a valid check digit`);
  }
  return barcode;
}

/** Returns the eight-digit spelling of a normalized barcode, if it has one. */
export function compressToUpcE(barcode: string): string | undefined {
  const upcA = barcode.slice(1);
  const candidates = [
    `${upcA.slice(0, 3)}${upcA.slice(8, 11)}${upcA.charAt(3)}`,
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
    `${upcA.slice(0, 5)}${upcA.charAt(10)}4`,
    `${upcA.slice(0, 6)}${upcA.charAt(10)}`,
  ];
  return candidates.map((digits) => digits + upcA.charAt(11)).find((code) => normalizeBarcode(code) === barcode);
}
