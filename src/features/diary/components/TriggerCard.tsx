import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, Pill, useMutationFeedback, WrapRow } from '@/components';
import { coversAllergen } from '@/domain/allergens';
import type { Trigger, TriggerRanking } from '@/domain/triggers';
import { formatAllergen } from '@/i18n/allergens';
import type { PetProfile } from '@/services/database/pets';
import { createRecordId } from '@/services/ids';
import { useSaveAllergyMutation } from '@/store/allergiesApi';
import { spacing } from '@/theme';

import { DayCountBar } from './DayCountBar';

interface TriggerCardProps {
  pet: PetProfile;
  trigger: Trigger;
  ranking: TriggerRanking;
}

export function TriggerCard({ pet, trigger, ranking }: TriggerCardProps): ReactElement {
  const { t } = useTranslation();
  const reportMutation = useMutationFeedback();
  const [saveAllergy] = useSaveAllergyMutation();
  const [allergyId] = useState(createRecordId);
  const { allergenId, minDelayDays, maxDelayDays, inseparableIds } = trigger;
  const allergen = formatAllergen(allergenId);
  const isFirst = trigger === ranking.triggers[0];
  const isTied = inseparableIds.length > 0;
  const isLikeliest = isFirst && !isTied && ranking.triggers.length > 1;
  const isAdded = pet.allergies.some((allergy) => allergy.allergenId && coversAllergen(allergy.allergenId, allergenId));

  function addSuspectedAllergy(): Promise<boolean> {
    const note = t('diary.triggers.note', { dayCount: trigger.reactionDayCount, total: ranking.reactionDayCount });
    const mutation = saveAllergy({
      id: allergyId,
      petId: pet.id,
      allergenId,
      freeText: null,
      status: 'suspected',
      note,
    });
    return reportMutation(mutation, { message: t('allergies.saved', { allergen }) });
  }

  return (
    <Card tint={isFirst ? 'purple' : undefined}>
      <View>
        <View style={styles.heading}>
          <AppText role="heading" variant={isFirst ? 'heading' : 'section'}>
            {allergen}
          </AppText>
          {isLikeliest && <Pill tone="warning" label={t('diary.triggers.likeliest')} />}
        </View>
        <AppText variant="caption" tone="muted">
          {minDelayDays === 0
            ? t('diary.triggers.shortDelay', { count: maxDelayDays })
            : t('diary.triggers.delay', { minDelayDays, maxDelayDays })}
        </AppText>
      </View>
      <DayCountBar
        tone="error"
        label={t('diary.triggers.beforeReactionDays', {
          dayCount: trigger.reactionDayCount,
          total: ranking.reactionDayCount,
        })}
        dayCount={trigger.reactionDayCount}
        totalDayCount={ranking.reactionDayCount}
      />
      <DayCountBar
        tone="success"
        label={t('diary.triggers.beforeGoodDays', { dayCount: trigger.goodDayCount, total: ranking.goodDayCount })}
        dayCount={trigger.goodDayCount}
        totalDayCount={ranking.goodDayCount}
      />
      {isTied && (
        <View>
          <AppText variant="captionStrong">
            {t('diary.triggers.tieTitle', { allergens: inseparableIds.map(formatAllergen).join(', ') })}
          </AppText>
          <AppText variant="caption" tone="muted">
            {t('diary.triggers.tieMessage')}
          </AppText>
        </View>
      )}
      {isAdded && (
        <WrapRow>
          <Pill tone="primary" icon={Check} label={t('diary.triggers.added', { name: pet.name })} />
        </WrapRow>
      )}
      {!isAdded && !pet.isReadOnly && (
        <Button
          variant={isFirst ? 'primary' : 'secondary'}
          icon={Plus}
          label={t('diary.triggers.add')}
          aria-label={t('diary.triggers.addAllergen', { allergen })}
          onPress={addSuspectedAllergy}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
