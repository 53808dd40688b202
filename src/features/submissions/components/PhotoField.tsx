import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, ListRow, PhotoSourceSheet, RowGroup, useFormField, ZoomablePhoto } from '@/components';
import type { EditedSubmission } from '@/store/submissionsApi';

import { RemotePhoto } from './RemotePhoto';
import type { SubmissionFormValues } from '../utils/submissionForm';

const PHOTO_HEIGHT = 200;

interface PhotoFieldProps {
  previous: EditedSubmission | null;
  onPick: (uri: string) => unknown;
}

export function PhotoField({ previous, onPick }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<SubmissionFormValues['photoUri']>('photoUri');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const localUri = value === undefined ? previous?.photoUri : value;
  const remotePhotoId = localUri ? null : previous?.remotePhotoId;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      {localUri ? (
        <ZoomablePhoto key={localUri} uri={localUri} label={t('submissions.photo.label')} height={PHOTO_HEIGHT} />
      ) : null}
      {remotePhotoId ? <RemotePhoto submissionId={remotePhotoId} height={PHOTO_HEIGHT} /> : null}
      {localUri || remotePhotoId ? (
        <Button
          variant="secondary"
          size="compact"
          icon={Camera}
          label={t('submissions.photo.change')}
          onPress={openSheet}
        />
      ) : (
        <RowGroup>
          <ListRow
            icon={Camera}
            title={t('submissions.photo.add')}
            subtitle={t('submissions.photo.addHint')}
            onPress={openSheet}
          />
        </RowGroup>
      )}
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPick={({ uri }) => onPick(uri)}
        onRemove={localUri ? () => setValue(null) : undefined}
      />
    </>
  );
}
