import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, NavigationHeader, RecordPlaceholder, Screen, ZoomablePhoto } from '@/components';
import { useGetAttachmentQuery } from '@/store/healthRecordsApi';
import type { ScreenProps } from '@/types/navigation';

import { useAttachmentFile } from '../hooks/useAttachmentFile';
import { useFileActions } from '../hooks/useFileActions';

export function FindingPhotoScreen({ route }: ScreenProps<'FindingPhoto'>): ReactElement {
  const { t } = useTranslation();
  const { attachmentId } = route.params;
  const { shareFile } = useFileActions();
  const query = useGetAttachmentQuery(attachmentId);
  const file = useAttachmentFile(attachmentId);
  if (!file) return <RecordPlaceholder query={query} missingTitle={t('healthRecords.files.missingPhoto')} />;

  return (
    <Screen
      layout="fixed"
      header={
        <NavigationHeader
          leading="close"
          title={t('photos.title')}
          action={<IconButton icon={Share} label={t('common.share')} onPress={() => shareFile(file)} />}
        />
      }
    >
      <ZoomablePhoto uri={file.uri} label={t('healthRecords.files.photoLabel')} />
    </Screen>
  );
}
