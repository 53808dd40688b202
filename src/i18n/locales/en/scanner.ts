export const scanner = { typeBarcode: 'Type the barcode', checkBarcode: 'Check this food' };
