import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { isSharedPet } from '@/domain/records';
import type { PetProfile } from '@/services/database/pets';

/** Renders nothing for an editable pet. */
export function ReadOnlyBanner({ pet }: { pet: PetProfile }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!pet.isReadOnly) return null;

  return (
    <Banner
      icon={Lock}
      tone="primary"
      title={t('pets.readOnly.title', { name: pet.name })}
      message={t(isSharedPet(pet) ? 'pets.readOnly.householdMessage' : 'pets.readOnly.message')}
      action={{
        label: t('pets.readOnly.action'),
        onPress: () => navigation.navigate('Paywall', { reason: 'petLimit' }),
      }}
    />
  );
}
