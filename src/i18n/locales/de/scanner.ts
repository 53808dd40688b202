import type { scanner as englishScanner } from '../en/scanner';

export const scanner: typeof englishScanner = { typeBarcode: 'Barcode eintippen', checkBarcode: 'Futter prüfen' };
