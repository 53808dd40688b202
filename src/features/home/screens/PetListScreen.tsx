import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, LargeHeader, Screen } from '@/components';
import { NoPetsState, useAddPet } from '@/features/pets';
import { formatDisplayDate } from '@/i18n/format';
import { useToday } from '@/services/useToday';
import { usePetSelection } from '@/store/petHooks';
import type { PetsStackParamList } from '@/types/navigation';

import { PetCard } from '../components/PetCard';

export function PetListScreen({ navigation }: NativeStackScreenProps<PetsStackParamList, 'PetList'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const addPet = useAddPet();
  const { pets, selectPet } = usePetSelection();

  function openPet(petId: string): void {
    selectPet(petId);
    navigation.navigate('PetOverview', { petId });
  }

  return (
    <Screen
      header={
        <LargeHeader
          eyebrow={formatDisplayDate(today, 'weekday')}
          title={t('home.title')}
          action={pets.length > 0 && <IconButton icon={Plus} label={t('home.addPet')} onPress={addPet} />}
        />
      }
    >
      {pets.length === 0 && <NoPetsState />}
      {pets.map((pet) => (
        <PetCard key={pet.id} pet={pet} onPress={() => openPet(pet.id)} />
      ))}
    </Screen>
  );
}
