import type { ApiSchemas } from '@/types/ApiSchemas';

import type { Database, SqlReader } from '../database/Database';
import { deleteProducts, upsertProducts } from '../database/products';
import type { UserSession } from '../UserSession';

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

/** The cursor commits with the products, so an interrupted page is requested again. */
async function storePage(database: Database, page: CataloguePage): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await upsertProducts(transaction, page.products);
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
