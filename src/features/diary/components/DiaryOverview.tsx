import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components';
import { isBadDuringElimination } from '@/features/eliminationDiet';
import { ReadOnlyBanner } from '@/features/pets';
import type { Diet } from '@/services/database/diets';
import type { PetProfile } from '@/services/database/pets';
import { spacing } from '@/theme';

import { RecentFoods } from './RecentFoods';
import { WeekCard } from './WeekCard';
import type { DiaryContent } from '../hooks/useDiary';

interface DiaryOverviewProps {
  pet: PetProfile;
  diet: Diet | null;
  content: DiaryContent;
}

/** The part of the diary above the timeline. */
export function DiaryOverview({ pet, diet, content: { weekDays, recentFoods } }: DiaryOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const petId = pet.id;
  const hasDietReaction = weekDays.some((day) => day.items.some((entry) => isBadDuringElimination(diet, entry)));

  return (
    <View style={styles.overview}>
      <ReadOnlyBanner pet={pet} />
      {!pet.isReadOnly && recentFoods.length > 0 && <RecentFoods petId={petId} foods={recentFoods} />}
      {hasDietReaction && (
        <Banner tone="warning" title={t('diary.diet.reactionTitle')} message={t('diary.diet.reactionAdvice')} />
      )}
      <WeekCard weekDays={weekDays} onOpenTriggers={() => navigation.navigate('PossibleTriggers', { petId })} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg },
});
