import { useNavigation } from '@react-navigation/native';
import PawPrint from 'lucide-react-native/icons/paw-print';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components';
import { ReadOnlyBanner, useAddPet } from '@/features/pets';
import type { PetProfile } from '@/services/database/pets';

/** Leads to what a verdict still needs: a pet, or the pet's first allergy. */
export function ProfilePrompt({ pet }: { pet: PetProfile | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addPet = useAddPet();
  if (pet && pet.allergies.length > 0) return null;
  if (pet?.isReadOnly) return <ReadOnlyBanner pet={pet} />;

  return (
    <RowGroup>
      {pet ? (
        <ListRow
          icon={ShieldPlus}
          title={t('products.addAllergy')}
          subtitle={t('products.addAllergyMessage', { name: pet.name })}
          onPress={() => navigation.navigate('AllergenPicker', { petId: pet.id })}
        />
      ) : (
        <ListRow icon={PawPrint} title={t('pets.empty.action')} subtitle={t('pets.empty.message')} onPress={addPet} />
      )}
    </RowGroup>
  );
}
