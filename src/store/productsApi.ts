import type { AxiosInstance } from 'axios';

import type { FoodReference } from '@/domain/records';
import { createAppError } from '@/services/api/AppError';
import { findFoodSources, findProduct, type Product, storeLookupResult } from '@/services/database/products';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';

async function fetchProduct(http: AxiosInstance, barcode: string): Promise<Product | null> {
  try {
    return (await http.get<Product>(`/products/${barcode}`)).data;
  } catch (error) {
    if (createAppError(error).code === 'product_not_found') return null;
    throw error;
  }
}

interface RefreshResult {
  isFound: boolean;
  hasChanged: boolean;
}

async function refreshProduct(barcode: string, { database, http }: EndpointContext): Promise<RefreshResult> {
  const product = await fetchProduct(http, barcode);
  return database.runTransaction(async (transaction) => {
    const previousProduct = await findProduct(transaction, barcode);
    await storeLookupResult(transaction, barcode, product);
    const storedProduct = await findProduct(transaction, barcode);
    return {
      isFound: storedProduct !== null,
      hasChanged: JSON.stringify(storedProduct) !== JSON.stringify(previousProduct),
    };
  });
}

export const { useGetFoodSourcesQuery, useRefreshProductMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getFoodSources: build.query({
      queryFn: createQueryFn((reference: FoodReference, { database }) => findFoodSources(database, reference)),
      providesTags: ['product', 'personalFood'],
    }),
    refreshProduct: build.mutation<RefreshResult, string>({
      queryFn: createQueryFn(refreshProduct),
      invalidatesTags: (result) => (result?.hasChanged ? ['product'] : []),
    }),
  }),
});
