import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, LargeHeader, Screen } from '@/components';
import { NoPetsState, useAddPet } from '@/features/pets';
import { RecentScans } from '@/features/scanHistory';
import { SyncStatusPill } from '@/features/sync';
import { formatDisplayDate } from '@/i18n/format';
import { useToday } from '@/services/useToday';
import { useAppDispatch } from '@/store/hooks';
import { usePetSelection } from '@/store/petHooks';
import { runSync } from '@/store/syncThunks';
import { spacing } from '@/theme';
import type { PetsStackParamList } from '@/types/navigation';

import { PetCard } from '../components/PetCard';
import { TodaySection } from '../components/TodaySection';

export function PetListScreen({ navigation }: NativeStackScreenProps<PetsStackParamList, 'PetList'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const addPet = useAddPet();
  const { pets, selectPet } = usePetSelection();

  function openPet(petId: string): void {
    selectPet(petId);
    navigation.navigate('PetOverview', { petId });
  }

  return (
    <Screen
      onRefresh={() => dispatch(runSync())}
      header={
        <LargeHeader
          eyebrow={formatDisplayDate(today, 'weekday')}
          title={t('home.title')}
          action={pets.length > 0 && <IconButton icon={Plus} label={t('home.addPet')} onPress={addPet} />}
        />
      }
    >
      {pets.length === 0 ? (
        <NoPetsState />
      ) : (
        <View style={styles.syncStatus}>
          <SyncStatusPill />
        </View>
      )}
      {pets.map((pet) => (
        <PetCard key={pet.id} pet={pet} onPress={() => openPet(pet.id)} />
      ))}
      <TodaySection />
      <RecentScans />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The pill's touch target is taller than the pill.
  syncStatus: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
