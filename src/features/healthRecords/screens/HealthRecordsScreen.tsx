import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NavigationHeader, SegmentedControl } from '@/components';
import { MissingPetScreen } from '@/features/pets';
import { usePet } from '@/store/petHooks';
import { spacing } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { FindingsTab } from '../components/FindingsTab';
import { VaccinationsTab } from '../components/VaccinationsTab';
import { WeightTab } from '../components/WeightTab';

const TAB_NAMES = ['weight', 'vaccinations', 'findings'] as const;
const TAB_COMPONENTS = { weight: WeightTab, vaccinations: VaccinationsTab, findings: FindingsTab };

export function HealthRecordsScreen({ route }: ScreenProps<'HealthRecords'>): ReactElement {
  const { t } = useTranslation();
  const pet = usePet(route.params.petId);
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('weight');
  if (!pet) return <MissingPetScreen />;

  const Tab = TAB_COMPONENTS[tabName];
  const header = (
    <>
      <NavigationHeader title={t('healthRecords.title', { name: pet.name })} />
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('healthRecords.tabs')}
          isLabelHidden
          options={TAB_NAMES.map((value) => ({ value, label: t(`healthRecords.${value}.tab`) }))}
          value={tabName}
          onChange={setTabName}
        />
      </View>
    </>
  );

  // A tab shows its previous page while the next one loads. The key keeps that from being another pet's page.
  return <Tab key={pet.id} pet={pet} header={header} />;
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
