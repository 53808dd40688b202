import { deleteRecord, type RecordDraft, saveRecord } from '@/services/database/records';

import { baseApi, createQueryFn } from './baseApi';

export const { useDeleteAllergyMutation, useSaveAllergyMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    saveAllergy: build.mutation({
      queryFn: createQueryFn((allergy: RecordDraft<'allergy'>, { database }) =>
        database.runTransaction((transaction) => saveRecord(transaction, 'allergy', allergy)),
      ),
      invalidatesTags: ['allergy'],
    }),
    deleteAllergy: build.mutation({
      queryFn: createQueryFn((allergyId: string, { database }) =>
        database.runTransaction((transaction) => deleteRecord(transaction, 'allergy', allergyId)),
      ),
      invalidatesTags: ['allergy'],
    }),
  }),
});
