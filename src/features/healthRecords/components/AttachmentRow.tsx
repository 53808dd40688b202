import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { PickedFile } from '@/services/database/attachments';

import { FileRow } from './FileRow';
import { useAttachmentFile } from '../hooks/useAttachmentFile';
import { useFileActions } from '../hooks/useFileActions';

/** A saved attachment. A photo opens in the app, and a PDF through the system. */
export function AttachmentRow({
  attachmentId,
  onRemove,
}: {
  attachmentId: string;
  onRemove?: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { openFile } = useFileActions();
  const file = useAttachmentFile(attachmentId);

  async function openAttachment(storedFile: PickedFile): Promise<void> {
    if (storedFile.mimeType === 'application/pdf') await openFile(storedFile);
    else navigation.navigate('FindingPhoto', { attachmentId });
  }

  return <FileRow file={file} onPress={file ? () => openAttachment(file) : undefined} onRemove={onRemove} />;
}
