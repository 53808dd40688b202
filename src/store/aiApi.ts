import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from '@/types/ApiSchemas';

import { baseApi, createQueryFn } from './baseApi';

/** The server gives the model 15 s. The extra second lets its `ai_timeout` response arrive. */
const AI_TIMEOUT_MS = 16_000;

async function postText<Reply>(http: AxiosInstance, path: string, text: string): Promise<Reply> {
  const body: ApiSchemas['AiRequest'] = { text };
  return (await http.post<Reply>(path, body, { timeout: AI_TIMEOUT_MS })).data;
}

export const { useProposeAllergensMutation, useProposeIngredientsMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    proposeAllergens: build.mutation({
      queryFn: createQueryFn((text: string, { http }) =>
        postText<ApiSchemas['AllergenProposals']>(http, '/ai/allergens', text),
      ),
    }),
    proposeIngredients: build.mutation({
      queryFn: createQueryFn((text: string, { http }) =>
        postText<ApiSchemas['IngredientList']>(http, '/ai/ingredients', text),
      ),
    }),
  }),
});
