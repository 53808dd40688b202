import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, IconButton, ListRow, NavigationHeader, RowGroup, Screen } from '@/components';
import { joinDetails } from '@/domain/text';
import { useDietStatusLine } from '@/features/eliminationDiet';
import { useHealthSummary } from '@/features/healthRecords';
import { formatPetAge, MissingPetScreen, PetAvatar, ReadOnlyBanner } from '@/features/pets';
import { useAppDispatch } from '@/store/hooks';
import { usePet, usePetSelection } from '@/store/petHooks';
import { runSync } from '@/store/syncThunks';
import { spacing } from '@/theme';
import type { PetsStackParamList } from '@/types/navigation';

import { AllergySummaryCard } from '../components/AllergySummaryCard';
import { FeatureTile } from '../components/FeatureTile';

export function PetOverviewScreen({ route }: NativeStackScreenProps<PetsStackParamList, 'PetOverview'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { petId } = route.params;
  const pet = usePet(petId);
  const { selectPet } = usePetSelection();
  const dietStatusLine = useDietStatusLine(petId);
  const healthSummary = useHealthSummary(petId);
  if (!pet) return <MissingPetScreen />;

  function openScanner(): void {
    selectPet(petId);
    navigation.navigate('Scanner');
  }

  return (
    <Screen
      onRefresh={() => dispatch(runSync())}
      header={
        <NavigationHeader
          action={
            <IconButton
              icon={Pencil}
              label={t('pets.editTitle')}
              onPress={() => navigation.navigate('PetEditor', { petId })}
            />
          }
        />
      }
    >
      <View style={styles.identity}>
        <PetAvatar pet={pet} size={104} />
        <AppText role="heading" variant="title" align="center">
          {pet.name}
        </AppText>
        <AppText variant="caption" tone="muted" align="center">
          {joinDetails([
            pet.breed ?? t(`common.species.${pet.species}`),
            pet.sex && t(`pets.sexes.${pet.sex}`).toLowerCase(),
            formatPetAge(pet.birthDate),
          ])}
        </AppText>
      </View>
      <ReadOnlyBanner pet={pet} />
      <AllergySummaryCard pet={pet} onPress={() => navigation.navigate('AllergyProfile', { petId })} />
      <View style={styles.tiles}>
        <FeatureTile
          icon={CalendarCheck}
          title={t('home.diet')}
          subtitle={dietStatusLine ?? t('home.dietHint')}
          onPress={() => navigation.navigate('EliminationDiet', { petId })}
        />
        <FeatureTile
          icon={HeartPulse}
          title={t('home.health')}
          subtitle={healthSummary}
          onPress={() => navigation.navigate('HealthRecords', { petId })}
        />
        <FeatureTile
          icon={Search}
          title={t('home.food')}
          subtitle={t('home.foodHint')}
          onPress={() => navigation.navigate('FoodSearch', { petId })}
        />
        <FeatureTile
          icon={Siren}
          tone="error"
          title={t('home.emergency')}
          subtitle={t('home.emergencyHint')}
          onPress={() => navigation.navigate('EmergencyCard', { petId })}
        />
      </View>
      <Button icon={ScanBarcode} label={t('home.scanFor', { name: pet.name })} onPress={openScanner} />
      <RowGroup>
        <ListRow
          icon={FileText}
          title={t('home.vetReport')}
          subtitle={t('home.vetReportHint')}
          onPress={() => navigation.navigate('VetReport', { petId })}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
