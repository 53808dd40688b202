import { getStoredFileName } from '@/services/database/attachments';
import { findRecord } from '@/services/database/records';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';

/** expo-print on iOS loads images only from data URIs. Returns null until sync has downloaded the file. */
async function getPhotoDataUri(attachmentId: string, { database, files }: EndpointContext): Promise<string | null> {
  const attachment = await findRecord(database, 'attachment', attachmentId);
  if (!attachment) return null;
  const fileName = getStoredFileName(attachment);
  const isDownloaded = (await files.findUri(fileName)) !== null;
  return isDownloaded ? `data:${attachment.mimeType};base64,${await files.readBase64(fileName)}` : null;
}

export const { useGetPhotoDataUriQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPhotoDataUri: build.query({
      queryFn: createQueryFn(getPhotoDataUri),
      providesTags: ['attachment'],
      keepUnusedDataFor: 0,
    }),
  }),
});
