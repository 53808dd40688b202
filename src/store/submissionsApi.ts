import { countUnsentSubmissions } from '@/services/database/submissions';

import { baseApi, createQueryFn } from './baseApi';

export const { useCountUnsentSubmissionsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    countUnsentSubmissions: build.query<number, void>({
      queryFn: createQueryFn((_argument, { database }) => countUnsentSubmissions(database)),
      providesTags: ['submission'],
    }),
  }),
});
