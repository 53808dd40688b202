import { deleteRecord, type RecordDraft, saveRecord } from '@/services/database/records';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';
import { updatePetListCache } from './petsApi';

async function saveAllergy(allergy: RecordDraft<'allergy'>, context: EndpointContext): Promise<void> {
  await context.database.runTransaction((transaction) => saveRecord(transaction, 'allergy', allergy));
  await updatePetListCache(context);
}

export const { useDeleteAllergyMutation, useSaveAllergyMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    saveAllergy: build.mutation({ queryFn: createQueryFn(saveAllergy), invalidatesTags: ['allergy'] }),
    deleteAllergy: build.mutation({
      queryFn: createQueryFn((allergyId: string, { database }) =>
        database.runTransaction((transaction) => deleteRecord(transaction, 'allergy', allergyId)),
      ),
      invalidatesTags: ['allergy'],
    }),
  }),
});
