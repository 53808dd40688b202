import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';

import { AppText, Touchable } from '@/components';
import { computeVerdict, type FoodAnalysis } from '@/domain/verdict';
import { PetAvatar } from '@/features/pets';
import { usePetSelection } from '@/store/petHooks';
import { overlayColors, radii, sizes, spacing } from '@/theme';

import { describeVerdict } from '../utils/describeVerdict';

interface PetVerdictSwitcherProps {
  analysis: FoodAnalysis;
  /** The text colour on the gradient behind the switcher. */
  foreground: string;
}

export function PetVerdictSwitcher({ analysis, foreground }: PetVerdictSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { pets, selectedPet, selectPet } = usePetSelection();
  const scrollRef = useRef<ScrollView>(null);
  const tint = foreground === overlayColors.foreground ? overlayColors.shadedControl : overlayColors.control;

  function scrollIntoView({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: nativeEvent.layout.x - spacing.xxxl, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('pets.choosePet')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {pets.map((pet) => {
        const { icon: Icon, title } = describeVerdict(computeVerdict(analysis, pet.allergies), pet);
        const isSelected = pet.id === selectedPet?.id;
        const color = isSelected ? overlayColors.onSurface : foreground;
        return (
          <Touchable
            key={pet.id}
            role="radio"
            aria-label={`${pet.name}: ${title}`}
            aria-checked={isSelected}
            onPress={() => selectPet(pet.id)}
            onLayout={isSelected ? scrollIntoView : undefined}
            style={[styles.option, { backgroundColor: isSelected ? overlayColors.surface : tint }]}
          >
            <PetAvatar pet={pet} size={32} />
            <AppText variant="captionStrong" color={color} numberOfLines={1} style={styles.name}>
              {pet.name}
            </AppText>
            <Icon size={17} color={color} strokeWidth={2.25} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm, paddingRight: spacing.gutter },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingLeft: 6,
    paddingRight: 10,
    borderRadius: radii.pill,
  },
  name: { maxWidth: 96 },
});
