import { FormikProvider } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormSubmitButton, NavigationHeader, Screen } from '@/components';
import type { PetProfile } from '@/services/database/pets';
import { usePet } from '@/store/petHooks';
import type { ScreenProps } from '@/types/navigation';

import { MissingPetScreen } from './MissingPetScreen';
import { PetFields } from '../components/PetFields';
import { PetPhotoField } from '../components/PetPhotoField';
import { PetSharingField } from '../components/PetSharingField';
import { ReadOnlyBanner } from '../components/ReadOnlyBanner';
import { usePetEditor } from '../hooks/usePetEditor';

function PetForm({ pet }: { pet: PetProfile | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formik, confirmDeletion } = usePetEditor(pet);
  const isReadOnly = pet?.isReadOnly ?? false;

  return (
    <FormikProvider value={formik}>
      <Screen
        header={<NavigationHeader title={t(pet ? 'pets.editTitle' : 'pets.newTitle')} />}
        footer={!isReadOnly && <FormSubmitButton label={t('common.save')} />}
      >
        {pet && <ReadOnlyBanner pet={pet} />}
        <PetPhotoField savedPhotoId={pet?.photoAttachmentId ?? null} isDisabled={isReadOnly} />
        {!pet && <PetSharingField />}
        <PetFields isDisabled={isReadOnly} />
        {pet && <Button variant="destructiveText" icon={Trash} label={t('pets.delete')} onPress={confirmDeletion} />}
      </Screen>
    </FormikProvider>
  );
}

export function PetEditorScreen({ route }: ScreenProps<'PetEditor'>): ReactElement {
  const pet = usePet(route.params?.petId);
  return route.params && !pet ? <MissingPetScreen /> : <PetForm pet={pet} />;
}
