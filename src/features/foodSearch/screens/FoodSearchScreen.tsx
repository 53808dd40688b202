import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, NavigationHeader, Screen, SearchField } from '@/components';
import { MAX_LINE_LENGTH } from '@/domain/limits';
import { MissingPetScreen, ReadOnlyBanner } from '@/features/pets';
import { usePet } from '@/store/petHooks';
import { spacing } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { FoodList } from '../components/FoodList';

export function FoodSearchScreen({ navigation, route }: ScreenProps<'FoodSearch'>): ReactElement {
  const { t } = useTranslation();
  const { petId } = route.params;
  const pet = usePet(petId);
  const [typedText, setTypedText] = useState('');
  const deferredText = useDeferredValue(typedText.trim());
  if (!pet) return <MissingPetScreen />;

  const header = <NavigationHeader title={t('foodSearch.title')} />;
  // Without an allergy nothing is compared, so no food is green.
  if (pet.allergies.length === 0) {
    const addAction = {
      icon: Plus,
      label: t('allergies.add'),
      onPress: () => navigation.navigate('AllergenPicker', { petId }),
    };
    return (
      <Screen header={header}>
        <ReadOnlyBanner pet={pet} />
        <EmptyState
          mood="searching"
          title={t('allergies.emptyTitle', { name: pet.name })}
          message={t('foodSearch.noAllergies')}
          action={pet.isReadOnly ? undefined : addAction}
        />
      </Screen>
    );
  }

  return (
    <Screen
      layout="list"
      header={
        <>
          {header}
          <View style={styles.search}>
            <SearchField
              label={t('foodSearch.search')}
              maxLength={MAX_LINE_LENGTH}
              value={typedText}
              onChangeText={setTypedText}
            />
          </View>
        </>
      }
    >
      <FoodList key={JSON.stringify([pet.species, pet.allergies])} pet={pet} typedText={deferredText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
