import type { AxiosInstance } from 'axios';

import type { FoodReference } from '@/domain/records';
import { createAppError } from '@/services/api/AppError';
import { findFoodSources, type Product, storeLookupResult } from '@/services/database/products';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';

async function fetchProduct(http: AxiosInstance, barcode: string): Promise<Product | null> {
  try {
    return (await http.get<Product>(`/products/${barcode}`)).data;
  } catch (error) {
    if (createAppError(error).code === 'product_not_found') return null;
    throw error;
  }
}

async function refreshProduct(barcode: string, { database, http }: EndpointContext): Promise<{ isFound: boolean }> {
  const product = await fetchProduct(http, barcode);
  await database.runTransaction((transaction) => storeLookupResult(transaction, barcode, product));
  return { isFound: product !== null };
}

export const { useGetFoodSourcesQuery, useRefreshProductMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getFoodSources: build.query({
      queryFn: createQueryFn((reference: FoodReference, { database }) => findFoodSources(database, reference)),
      providesTags: ['product', 'personalFood'],
    }),
    refreshProduct: build.mutation({ queryFn: createQueryFn(refreshProduct), invalidatesTags: ['product'] }),
  }),
});
