import type { ApiSchemas } from '@/types/ApiSchemas';

import { JSON_LIST, type SqlReader, type Transaction } from './Database';

export type Product = ApiSchemas['Product'];

export interface ProductRow extends Omit<Product, 'otherIngredientsTexts' | 'countries'> {
  otherIngredientsTexts: string;
  countries: string;
}

const COLUMNS = [
  'barcode',
  'name',
  'brand',
  'species',
  'ingredientsText',
  'otherIngredientsTexts',
  'countries',
  'source',
  'sourceUrl',
  'updatedAt',
];
const COLUMN_LIST = COLUMNS.join(', ');
// Products are bound as one JSON array, so that a batch of any size takes one statement.
const JSON_VALUE_LIST = COLUMNS.map((column) => `value ->> '${column}'`).join(', ');
const ASSIGNMENT_LIST = COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ');

/** Returns the user's pending product for a normalized `barcode`, else the approved one. */
export async function findProduct(reader: SqlReader, barcode: string): Promise<Product | null> {
  const row = await reader.getFirstAsync<ProductRow>(
    `SELECT ${COLUMN_LIST}, 'pending' AS status FROM pendingProducts WHERE barcode = ?
     UNION ALL SELECT ${COLUMN_LIST}, 'approved' FROM products WHERE barcode = ?
     ORDER BY status DESC`,
    [barcode, barcode],
  );
  if (!row) return null;
  return {
    ...row,
    otherIngredientsTexts: JSON.parse(row.otherIngredientsTexts) as string[],
    countries: JSON.parse(row.countries) as string[],
  };
}

/** Stores approved products. It keeps the user's pending product for the same barcode. */
export async function upsertProducts(transaction: Transaction, products: Omit<Product, 'status'>[]): Promise<void> {
  await transaction.runAsync(
    `INSERT INTO products (${COLUMN_LIST}) SELECT ${JSON_VALUE_LIST} FROM json_each(?) WHERE TRUE
     ON CONFLICT (barcode) DO UPDATE SET ${ASSIGNMENT_LIST}`,
    [JSON.stringify(products)],
  );
}

/** Removes approved products. It keeps the user's pending product for the same barcode. */
export async function deleteProducts(transaction: Transaction, barcodes: string[]): Promise<void> {
  await transaction.runAsync(`DELETE FROM products WHERE barcode IN ${JSON_LIST}`, [JSON.stringify(barcodes)]);
}

/**
 * Overlays the approved product with the user's submission. `isSent` tells whether the server has received it: only
 * then does a lookup that no longer returns it mean that it was decided, and remove it.
 */
export async function setPendingProduct(
  transaction: Transaction,
  product: Omit<Product, 'status'>,
  { isSent }: { isSent: boolean },
): Promise<void> {
  await transaction.runAsync(
    `REPLACE INTO pendingProducts (${COLUMN_LIST}, isSent) SELECT ${JSON_VALUE_LIST}, ? FROM json_each(?)`,
    [Number(isSent), JSON.stringify([product])],
  );
}

export async function clearPendingProduct(transaction: Transaction, barcode: string): Promise<void> {
  await transaction.runAsync('DELETE FROM pendingProducts WHERE barcode = ?', [barcode]);
}

/** Stores the server's answer for `barcode`. `product` is null if the server knows none. */
export async function storeLookupResult(
  transaction: Transaction,
  barcode: string,
  product: Product | null,
): Promise<void> {
  if (product?.status === 'pending') return setPendingProduct(transaction, product, { isSent: true });
  await transaction.runAsync('DELETE FROM pendingProducts WHERE barcode = ? AND isSent = 1', [barcode]);
  if (product) await upsertProducts(transaction, [product]);
  else await deleteProducts(transaction, [barcode]);
}
