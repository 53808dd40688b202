import { getStoredFileName } from '@/services/database/attachments';
import { findRecord } from '@/services/database/records';

import { baseApi, createQueryFn } from './baseApi';

export const { useGetAttachmentUriQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to null until sync has downloaded the file. */
    getAttachmentUri: build.query({
      queryFn: createQueryFn(async (attachmentId: string, { database, files }) => {
        const attachment = await findRecord(database, 'attachment', attachmentId);
        return attachment && files.findUri(getStoredFileName(attachment));
      }),
      providesTags: ['attachment'],
    }),
  }),
});
