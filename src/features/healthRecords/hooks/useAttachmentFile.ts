import type { PickedFile } from '@/services/database/attachments';
import { useGetAttachmentUriQuery } from '@/store/attachmentsApi';
import { useGetAttachmentQuery } from '@/store/healthRecordsApi';

/** Returns undefined while loading, and null until sync has delivered both the record and its content. */
export function useAttachmentFile(attachmentId: string): PickedFile | null | undefined {
  const { currentData: attachment, isLoading: isRecordLoading } = useGetAttachmentQuery(attachmentId);
  const { currentData: uri, isLoading: isUriLoading } = useGetAttachmentUriQuery(attachmentId);
  if (isRecordLoading || isUriLoading) return undefined;
  return attachment && uri ? { ...attachment, uri } : null;
}
