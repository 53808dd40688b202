import { Image } from 'expo-image';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, NavigationHeader, Screen } from '@/components';
import { RecordPlaceholder } from '@/features/reminders';
import { useGetAttachmentQuery } from '@/store/healthRecordsApi';
import type { ScreenProps } from '@/types/navigation';

import { useAttachmentFile } from '../hooks/useAttachmentFile';
import { useFileSharing } from '../hooks/useFileSharing';

export function FindingPhotoScreen({ route }: ScreenProps<'FindingPhoto'>): ReactElement {
  const { t } = useTranslation();
  const { attachmentId } = route.params;
  const shareFile = useFileSharing();
  const query = useGetAttachmentQuery(attachmentId);
  const file = useAttachmentFile(attachmentId);
  if (!file) return <RecordPlaceholder query={query} missingTitle={t('healthRecords.files.missingPhoto')} />;

  return (
    <Screen
      layout="list"
      header={
        <NavigationHeader
          leading="close"
          title={t('photos.title')}
          action={<IconButton icon={Share} label={t('common.share')} onPress={() => shareFile(file)} />}
        />
      }
    >
      <Image
        accessible
        accessibilityLabel={t('healthRecords.files.photoLabel')}
        source={file.uri}
        contentFit="contain"
        style={styles.photo}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});
