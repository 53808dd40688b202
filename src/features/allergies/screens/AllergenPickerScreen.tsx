import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { NavigationHeader, RowGroup, Screen, SearchField, Section } from '@/components';
import { type AllergenChoice, getAllergenKey } from '@/domain/allergenChoices';
import { MAX_LINE_LENGTH } from '@/domain/limits';
import type { Allergy } from '@/domain/records';
import { MissingPetScreen } from '@/features/pets';
import { usePet } from '@/store/petHooks';
import { spacing } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { AllergenChoiceRow } from '../components/AllergenChoiceRow';
import { AllergySheet } from '../components/AllergySheet';
import { listPickerSections } from '../utils/listPickerSections';

function findAllergy(allergies: Allergy[], choice: AllergenChoice): Allergy | undefined {
  return allergies.find((allergy) => getAllergenKey(allergy) === getAllergenKey(choice));
}

export function AllergenPickerScreen({ navigation, route }: ScreenProps<'AllergenPicker'>): ReactElement {
  const { t } = useTranslation();
  const pet = usePet(route.params.petId);
  const [searchText, setSearchText] = useState('');
  const [selectedChoice, setSelectedChoice] = useState<AllergenChoice | null>(null);
  if (!pet) return <MissingPetScreen />;

  function selectChoice(choice: AllergenChoice): void {
    Keyboard.dismiss();
    setSelectedChoice(choice);
  }

  return (
    <Screen
      header={
        <>
          <NavigationHeader title={t('allergies.add')} />
          <View style={styles.search}>
            <SearchField
              label={t('allergies.search')}
              maxLength={MAX_LINE_LENGTH}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
        </>
      }
    >
      {listPickerSections(pet.species, searchText).map(({ title, choices }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {choices.map((choice) => (
              <AllergenChoiceRow
                key={getAllergenKey(choice)}
                choice={choice}
                isAdded={findAllergy(pet.allergies, choice) !== undefined}
                onPress={() => selectChoice(choice)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      {selectedChoice && (
        <AllergySheet
          petId={pet.id}
          choice={selectedChoice}
          allergy={findAllergy(pet.allergies, selectedChoice)}
          onClose={() => setSelectedChoice(null)}
          onSaved={navigation.goBack}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
