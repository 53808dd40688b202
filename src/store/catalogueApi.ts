import { downloadCatalogue, getFeedState } from '@/services/catalogue/feed';
import {
  findSuitableFoods,
  type FoodPage,
  type FoodQuery,
  type ProductQuery,
  searchProducts,
} from '@/services/catalogue/search';
import { hasOutdatedSummaries, refreshSummaries } from '@/services/catalogue/summaries';
import { supersedeRefusedSubmissions } from '@/services/database/submissions';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';

/** An open search shows new results after this many summaries. */
const SUMMARIES_PER_INVALIDATION = 500;
const FEED_TAG = { type: 'catalogue', id: 'feed' } as const;
const SUMMARIES_TAG = { type: 'catalogue', id: 'summaries' } as const;

interface CatalogueStatus {
  isDownloaded: boolean;
  isSummarized: boolean;
}

async function updateCatalogue(_argument: void, context: EndpointContext): Promise<void> {
  const { database, dispatch } = context;
  try {
    await downloadCatalogue(context, () => dispatch(baseApi.util.invalidateTags(['product'])));
    if (await database.runTransaction(supersedeRefusedSubmissions)) {
      dispatch(baseApi.util.invalidateTags(['product', 'submission']));
    }
  } finally {
    // A new engine version outdates every summary, also while the phone is offline.
    do {
      await refreshSummaries(database, SUMMARIES_PER_INVALIDATION);
      dispatch(baseApi.util.invalidateTags([SUMMARIES_TAG]));
    } while (await hasOutdatedSummaries(database));
  }
}

async function getCatalogueStatus(_argument: void, { database }: EndpointContext): Promise<CatalogueStatus> {
  const { isDownloaded } = await getFeedState(database);
  return { isDownloaded, isSummarized: !(await hasOutdatedSummaries(database)) };
}

/** Starts an update. During a running update it starts another one afterwards, which `refetch` would not. */
export function requestCatalogueUpdate(): ReturnType<typeof baseApi.util.invalidateTags> {
  return baseApi.util.invalidateTags([FEED_TAG]);
}

export const {
  useFindSuitableFoodsInfiniteQuery,
  useGetCatalogueStatusQuery,
  useSearchProductsQuery,
  useUpdateCatalogueQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** A query, because RTK Query runs only one at a time. */
    updateCatalogue: build.query({ queryFn: createQueryFn(updateCatalogue), providesTags: [FEED_TAG] }),
    getCatalogueStatus: build.query({ queryFn: createQueryFn(getCatalogueStatus), providesTags: [SUMMARIES_TAG] }),
    findSuitableFoods: build.infiniteQuery<FoodPage, FoodQuery, number>({
      queryFn: createQueryFn(({ queryArg, pageParam }, { database }) =>
        findSuitableFoods(database, queryArg, pageParam),
      ),
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (page) => page.nextOffset },
      providesTags: [SUMMARIES_TAG, 'product', 'personalFood'],
    }),
    searchProducts: build.query({
      queryFn: createQueryFn((query: ProductQuery, { database }) => searchProducts(database, query)),
      providesTags: [SUMMARIES_TAG, 'product'],
    }),
  }),
});
