import { REGION_CODE } from '@/i18n/format';
import { getErrorCode } from '@/services/api/AppError';
import type { SuitableFood } from '@/services/catalogue/search';
import type { PetProfile } from '@/services/database/pets';
import {
  useFindSuitableFoodsInfiniteQuery,
  useGetCatalogueStatusQuery,
  useUpdateCatalogueQuery,
} from '@/store/catalogueApi';

/** `offline` and `failed` apply only until the first download has finished. */
export type CatalogueState = 'ready' | 'preparing' | 'offline' | 'failed';

export interface FoodSearch {
  /** Undefined until the first page has loaded. */
  foods: SuitableFood[] | undefined;
  hasMoreFoods: boolean;
  hasUnknownAllergen: boolean;
  isError: boolean;
  catalogueState: CatalogueState;
  refresh: () => Promise<unknown>;
  loadNextPage: () => void;
}

/** The previous foods stay while new ones load, so remount the caller when the pet's allergies or species change. */
export function useFoodSearch({ species, allergies }: PetProfile, typedText: string): FoodSearch {
  const search = useFindSuitableFoodsInfiniteQuery({ typedText, species, allergies, regionCode: REGION_CODE });
  const update = useUpdateCatalogueQuery();
  const { data: status } = useGetCatalogueStatusQuery();
  const pages = search.isError ? undefined : search.data?.pages;

  function getCatalogueState(): CatalogueState {
    if (!status || (status.isDownloaded && status.isSummarized)) return 'ready';
    if (update.isFetching) return 'preparing';
    if (status.isDownloaded || !update.isError) return 'ready';
    return getErrorCode(update.error) === 'network_error' ? 'offline' : 'failed';
  }

  return {
    foods: pages?.flatMap((page) => page.foods),
    hasMoreFoods: search.hasNextPage,
    hasUnknownAllergen: pages?.some((page) => page.hasUnknownAllergen) ?? false,
    isError: search.isError,
    catalogueState: getCatalogueState(),
    refresh: () => Promise.all([update.refetch(), search.refetch()]),
    loadNextPage() {
      if (search.hasNextPage) void search.fetchNextPage();
    },
  };
}
