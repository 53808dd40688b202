import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components';
import { usePetSelection } from '@/store/petHooks';
import { spacing } from '@/theme';

import { PetAvatar } from './PetAvatar';

/** Changes the selected pet. It has its own horizontal padding, and renders nothing for a single pet. */
export function PetSwitcher(): ReactElement | null {
  const { t } = useTranslation();
  const { pets, selectedPet, selectPet } = usePetSelection();
  if (pets.length < 2) return null;

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('pets.choosePet')}
      showsHorizontalScrollIndicator={false}
      style={styles.container}
      contentContainerStyle={styles.content}
    >
      {pets.map((pet) => (
        <Chip
          key={pet.id}
          role="radio"
          label={pet.name}
          leading={<PetAvatar pet={pet} size={32} />}
          isSelected={pet.id === selectedPet?.id}
          onPress={() => selectPet(pet.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
