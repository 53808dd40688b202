import { loadReportRecords, type ReportScope } from '@/services/database/vetReport';

import { baseApi, createQueryFn } from './baseApi';
import { DIET_TAGS } from './eliminationDietApi';

export const { useGetReportRecordsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getReportRecords: build.query({
      queryFn: createQueryFn((scope: ReportScope, { database }) => loadReportRecords(database, scope)),
      providesTags: [...DIET_TAGS, 'diaryEntry', 'weightEntry', 'reminder'],
    }),
  }),
});
