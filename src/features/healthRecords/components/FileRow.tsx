import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '@/components';
import { useIsOnline } from '@/services/appLifecycle';
import type { PickedFile } from '@/services/database/attachments';

import { AttachmentThumbnail } from './AttachmentThumbnail';

interface FileRowProps {
  /** Undefined while loading, and null for a file that is not on this phone yet. */
  file: PickedFile | null | undefined;
  onPress?: () => unknown;
  onRemove?: () => void;
}

export function FileRow({ file, onPress, onRemove }: FileRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function getLabels(): { title: string; subtitle?: string } {
    if (file === undefined) return { title: t('common.loading') };
    if (file === null) {
      return {
        title: t('healthRecords.files.pending'),
        subtitle: t(isOnline ? 'healthRecords.files.pendingOnline' : 'healthRecords.files.pendingOffline'),
      };
    }
    if (file.mimeType === 'application/pdf') return { title: file.fileName, subtitle: t('healthRecords.files.pdf') };
    return { title: t('photos.title') };
  }

  const { title, subtitle } = getLabels();
  return (
    <ListRow
      leading={<AttachmentThumbnail uri={file?.uri ?? null} mimeType={file?.mimeType} />}
      title={title}
      subtitle={subtitle}
      action={
        onRemove && (
          <IconButton variant="plain" icon={X} label={t('healthRecords.files.remove', { title })} onPress={onRemove} />
        )
      }
      onPress={onPress}
    />
  );
}
