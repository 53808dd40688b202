import type { ApiSchemas } from '@/types/ApiSchemas';

import type { Database, SqlReader } from '../database/Database';
import { deleteProducts, upsertProducts } from '../database/products';
import type { UserSession } from '../UserSession';

/** A scan's lookup waits for at most one transaction of this many products. */
const PRODUCTS_PER_TRANSACTION = 100;

type CataloguePage = ApiSchemas['CataloguePage'];

interface FeedState {
  cursor: string | null;
  /** Whether the feed has been read to its end at least once. */
  isDownloaded: boolean;
}

export async function getFeedState(reader: SqlReader): Promise<FeedState> {
  const row = await reader.getFirstAsync<{ cursor: string | null; isDownloaded: number }>(
    'SELECT cursor, isDownloaded FROM catalogueFeed',
    [],
  );
  return { cursor: row?.cursor ?? null, isDownloaded: row?.isDownloaded === 1 };
}

/** The cursor is stored last, so an interrupted page is requested again. */
async function storePage(database: Database, page: CataloguePage): Promise<void> {
  for (let offset = 0; offset < page.products.length; offset += PRODUCTS_PER_TRANSACTION) {
    const products = page.products.slice(offset, offset + PRODUCTS_PER_TRANSACTION);
    await database.runTransaction((transaction) => upsertProducts(transaction, products));
  }
  await database.runTransaction(async (transaction) => {
    await deleteProducts(transaction, page.removedBarcodes);
    await transaction.runAsync('UPDATE catalogueFeed SET cursor = ?, isDownloaded = isDownloaded OR ?', [
      page.cursor,
      Number(!page.hasMore),
    ]);
  });
}

/** Reads the feed from the stored cursor to its end. Calls `onChange` after each page that changed a product. */
export async function downloadCatalogue(
  { database, http }: Pick<UserSession, 'database' | 'http'>,
  onChange: () => void,
): Promise<void> {
  let page: CataloguePage;
  do {
    const { cursor } = await getFeedState(database);
    page = (await http.get<CataloguePage>('/catalogue', { params: { cursor: cursor ?? undefined } })).data;
    await storePage(database, page);
    if (page.products.length > 0 || page.removedBarcodes.length > 0) onChange();
  } while (page.hasMore);
}
