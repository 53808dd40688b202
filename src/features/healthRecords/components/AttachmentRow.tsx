import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { PickedFile } from '@/services/database/attachments';

import { FileRow } from './FileRow';
import { useAttachmentFile } from '../hooks/useAttachmentFile';
import { useFileSharing } from '../hooks/useFileSharing';

/** A saved attachment. A photo opens in the app, and a PDF through the system. */
export function AttachmentRow({
  attachmentId,
  onRemove,
}: {
  attachmentId: string;
  onRemove?: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const shareFile = useFileSharing();
  const file = useAttachmentFile(attachmentId);

  async function openFile(storedFile: PickedFile): Promise<void> {
    if (storedFile.mimeType === 'application/pdf') await shareFile(storedFile);
    else navigation.navigate('FindingPhoto', { attachmentId });
  }

  return <FileRow file={file} onPress={file ? () => openFile(file) : undefined} onRemove={onRemove} />;
}
