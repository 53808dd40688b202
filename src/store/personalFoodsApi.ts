import type { PersonalFood } from '@/domain/records';
import { deleteRecord, type RecordDraft, saveRecord, selectRecords } from '@/services/database/records';

import { baseApi, createQueryFn } from './baseApi';

export const { useDeletePersonalFoodMutation, useListPersonalFoodsQuery, useSavePersonalFoodMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      /** The newest first. Without a `limit` it returns all. */
      listPersonalFoods: build.query<PersonalFood[], { limit: number } | void>({
        queryFn: createQueryFn((page, { database }) =>
          selectRecords(database, 'personalFood', 'TRUE ORDER BY createdAt DESC LIMIT ?', [page?.limit ?? -1]),
        ),
        providesTags: ['personalFood'],
      }),
      savePersonalFood: build.mutation({
        queryFn: createQueryFn((food: RecordDraft<'personalFood'>, { database }) =>
          database.runTransaction((transaction) => saveRecord(transaction, 'personalFood', food)),
        ),
        invalidatesTags: ['personalFood'],
      }),
      deletePersonalFood: build.mutation({
        queryFn: createQueryFn((foodId: string, { database }) =>
          database.runTransaction((transaction) => deleteRecord(transaction, 'personalFood', foodId)),
        ),
        invalidatesTags: ['personalFood'],
      }),
    }),
  });
