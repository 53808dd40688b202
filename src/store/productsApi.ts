import type { AxiosInstance } from 'axios';

import type { FoodReference } from '@/domain/records';
import { createAppError } from '@/services/api/AppError';
import { findFoodSources } from '@/services/database/foodSources';
import { findProduct, type Product, storeLookupResult } from '@/services/database/products';
import { supersedeRefusedSubmissions } from '@/services/database/submissions';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';

async function fetchProduct(http: AxiosInstance, barcode: string): Promise<Product | null> {
  try {
    return (await http.get<Product>(`/products/${barcode}`)).data;
  } catch (error) {
    if (createAppError(error).code === 'product_not_found') return null;
    throw error;
  }
}

async function refreshProduct(
  barcode: string,
  { database, http, dispatch }: EndpointContext,
): Promise<{ isFound: boolean }> {
  const product = await fetchProduct(http, barcode);
  const hasChanged = await database.runTransaction(async (transaction) => {
    const previousProduct = await findProduct(transaction, barcode);
    await storeLookupResult(transaction, barcode, product);
    await supersedeRefusedSubmissions(transaction);
    return JSON.stringify(await findProduct(transaction, barcode)) !== JSON.stringify(previousProduct);
  });
  if (hasChanged) dispatch(baseApi.util.invalidateTags(['product', 'submission']));
  return { isFound: product !== null };
}

export const { useGetFoodSourcesQuery, useRefreshProductQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getFoodSources: build.query({
      queryFn: createQueryFn((reference: FoodReference, { database }) => findFoodSources(database, reference)),
      providesTags: ['product', 'personalFood'],
    }),
    refreshProduct: build.query({ queryFn: createQueryFn(refreshProduct), keepUnusedDataFor: 0 }),
  }),
});
