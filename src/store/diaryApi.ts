import type { AllergenId } from '@/domain/allergens';
import {
  type DiaryRange,
  listBadDiaryEntries,
  listDiaryEntries,
  listDiaryFoods,
} from '@/services/database/diaryEntries';
import { listNamedAllergenIds } from '@/services/database/foodInputs';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';

async function listDiaryAllergenIds(petId: string, { database }: EndpointContext): Promise<AllergenId[]> {
  const foods = await listDiaryFoods(database, petId);
  const allergenIds = await Promise.all(foods.map((food) => listNamedAllergenIds(database, food)));
  return [...new Set(allergenIds.flat())];
}

export const { useListBadDiaryEntriesQuery, useListDiaryAllergenIdsQuery, useListDiaryEntriesQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      listDiaryEntries: build.query({
        queryFn: createQueryFn((range: DiaryRange, { database }) => listDiaryEntries(database, range)),
        providesTags: ['diaryEntry'],
      }),
      listBadDiaryEntries: build.query({
        queryFn: createQueryFn((range: Omit<DiaryRange, 'endDate'>, { database }) =>
          listBadDiaryEntries(database, range),
        ),
        providesTags: ['diaryEntry'],
      }),
      listDiaryAllergenIds: build.query({
        queryFn: createQueryFn(listDiaryAllergenIds),
        providesTags: ['diaryEntry', 'product', 'personalFood'],
      }),
    }),
  });
