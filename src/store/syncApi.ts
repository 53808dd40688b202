import { RECORD_TYPES } from '@/services/database/recordRows';
import { discardRefusal } from '@/services/sync/discardRefusal';
import { listRefusals, type Refusal, retryRefusal } from '@/services/sync/refusals';

import { baseApi, createQueryFn } from './baseApi';

export const syncApi = baseApi.enhanceEndpoints({ addTagTypes: ['refusal'] }).injectEndpoints({
  endpoints: (build) => ({
    listRefusals: build.query<Refusal[], void>({
      queryFn: createQueryFn((_argument, { database }) => listRefusals(database)),
      providesTags: ['refusal'],
    }),
    retryRefusal: build.mutation({
      queryFn: createQueryFn((refusal: Refusal, { database }) =>
        database.runTransaction((transaction) => retryRefusal(transaction, refusal)),
      ),
      invalidatesTags: ['refusal'],
    }),
    discardRefusal: build.mutation({
      queryFn: createQueryFn((refusal: Refusal, { database, files }) =>
        database.runTransaction((transaction) => discardRefusal(transaction, files, refusal)),
      ),
      invalidatesTags: [...RECORD_TYPES, 'refusal'],
    }),
  }),
});

export const { useDiscardRefusalMutation, useListRefusalsQuery, useRetryRefusalMutation } = syncApi;
