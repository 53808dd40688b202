import { mergeEdits } from '@/domain/mergeEdits';
import type { DiaryEntry } from '@/domain/records';
import { createTriggerReport, listDiaryAllergenIds, type TriggerQuery } from '@/services/database/diaryAllergens';
import {
  DIARY_PAGE_SIZE,
  type DiaryCursor,
  type DiaryRange,
  listDiaryEntries,
  listDiaryPage,
  listRecentFoods,
} from '@/services/database/diaryEntries';
import { deleteRecord, findRecord, type RecordDraft, saveRecord } from '@/services/database/records';

import { baseApi, createQueryFn } from './baseApi';

const DIARY_FOOD_TAGS = ['diaryEntry', 'product', 'personalFood'] as const;

export const {
  useDeleteDiaryEntryMutation,
  useGetDiaryEntrySnapshotQuery,
  useGetTriggerReportQuery,
  useListDiaryAllergenIdsQuery,
  useListDiaryEntriesQuery,
  useListDiaryPagesInfiniteQuery,
  useListRecentFoodsQuery,
  useSaveDiaryEntryMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listDiaryPages: build.infiniteQuery<DiaryEntry[], string, DiaryCursor | null>({
      queryFn: createQueryFn(({ queryArg, pageParam }, { database }) => listDiaryPage(database, queryArg, pageParam)),
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page[DIARY_PAGE_SIZE - 1] },
      providesTags: ['diaryEntry'],
    }),
    listDiaryEntries: build.query({
      queryFn: createQueryFn((range: DiaryRange, { database }) => listDiaryEntries(database, range)),
      providesTags: ['diaryEntry'],
    }),
    listRecentFoods: build.query({
      queryFn: createQueryFn((petId: string, { database }) => listRecentFoods(database, petId)),
      providesTags: ['diaryEntry'],
    }),
    listDiaryAllergenIds: build.query({
      queryFn: createQueryFn((petId: string, { database }) => listDiaryAllergenIds(database, petId)),
      providesTags: DIARY_FOOD_TAGS,
    }),
    getTriggerReport: build.query({
      queryFn: createQueryFn((query: TriggerQuery, { database }) => createTriggerReport(database, query)),
      providesTags: DIARY_FOOD_TAGS,
    }),
    /** Has no tag, so an open form keeps its input when sync changes or deletes the entry. */
    getDiaryEntrySnapshot: build.query({
      queryFn: createQueryFn((entryId: string, { database }) => findRecord(database, 'diaryEntry', entryId)),
      keepUnusedDataFor: 0,
    }),
    saveDiaryEntry: build.mutation({
      queryFn: createQueryFn(
        ({ original, edited }: Record<'original' | 'edited', RecordDraft<'diaryEntry'>>, { database }) =>
          database.runTransaction(async (transaction) => {
            const latest = (await findRecord(transaction, 'diaryEntry', edited.id)) ?? original;
            return saveRecord(transaction, 'diaryEntry', mergeEdits({ original, edited, latest }));
          }),
      ),
      invalidatesTags: ['diaryEntry'],
    }),
    deleteDiaryEntry: build.mutation({
      queryFn: createQueryFn((entryId: string, { database }) =>
        database.runTransaction((transaction) => deleteRecord(transaction, 'diaryEntry', entryId)),
      ),
      invalidatesTags: ['diaryEntry'],
    }),
  }),
});
