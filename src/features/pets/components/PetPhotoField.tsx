import { useFormikContext } from 'formik';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, PhotoSourceSheet } from '@/components';

import { PetAvatar } from './PetAvatar';
import type { PetFormValues } from '../utils/petForm';

const AVATAR_SIZE = 104;

interface PetPhotoFieldProps {
  savedPhotoId: string | null;
  isDisabled: boolean;
}

export function PetPhotoField({ savedPhotoId, isDisabled }: PetPhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<PetFormValues>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const species = values.species ?? 'cat';
  const photoAttachmentId = values.photo === undefined ? savedPhotoId : null;
  const hasPhoto = Boolean(values.photo ?? photoAttachmentId);

  return (
    <View style={styles.container}>
      {values.photo ? (
        <Avatar species={species} photoUri={values.photo.uri} size={AVATAR_SIZE} />
      ) : (
        <PetAvatar pet={{ species, photoAttachmentId }} size={AVATAR_SIZE} />
      )}
      <Button
        variant="text"
        size="compact"
        icon={Camera}
        label={t(hasPhoto ? 'pets.changePhoto' : 'pets.addPhoto')}
        isDisabled={isDisabled}
        onPress={() => setIsSheetVisible(true)}
      />
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPick={(photo) => setFieldValue('photo', photo)}
        onRemove={hasPhoto ? () => setFieldValue('photo', null) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
