import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, EmptyState, ListRow, RowGroup } from '@/components';
import { MIN_GOOD_DAY_COUNT, MIN_REACTION_DAY_COUNT, type TriggerRanking } from '@/domain/triggers';
import type { PetProfile } from '@/services/database/pets';

import { DayCountBar } from './DayCountBar';
import { TriggerCard } from './TriggerCard';

function TooLittleData({ ranking }: { ranking: TriggerRanking }): ReactElement {
  const { t } = useTranslation();
  const reactionDayCount = Math.min(ranking.reactionDayCount, MIN_REACTION_DAY_COUNT);
  const goodDayCount = Math.min(ranking.goodDayCount, MIN_GOOD_DAY_COUNT);

  return (
    <>
      <EmptyState
        isCompact
        mood="searching"
        title={t('diary.triggers.tooLittleTitle')}
        message={t('diary.triggers.tooLittleMessage')}
      />
      <Card>
        <DayCountBar
          tone="primary"
          label={t('diary.triggers.loggedReactionDays', { dayCount: reactionDayCount, total: MIN_REACTION_DAY_COUNT })}
          dayCount={reactionDayCount}
          totalDayCount={MIN_REACTION_DAY_COUNT}
        />
        <DayCountBar
          tone="primary"
          label={t('diary.triggers.loggedGoodDays', { dayCount: goodDayCount, total: MIN_GOOD_DAY_COUNT })}
          dayCount={goodDayCount}
          totalDayCount={MIN_GOOD_DAY_COUNT}
        />
      </Card>
    </>
  );
}

export function TriggerResults({ pet, ranking }: { pet: PetProfile; ranking: TriggerRanking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasEnoughData, triggers, reactionDayCount, goodDayCount } = ranking;
  if (!hasEnoughData) return <TooLittleData ranking={ranking} />;

  return (
    <>
      {triggers.length > 0 ? (
        <AppText tone="muted">{t('diary.triggers.intro', { name: pet.name })}</AppText>
      ) : (
        <EmptyState
          isCompact
          mood="searching"
          title={t('diary.triggers.noPatternTitle')}
          message={t('diary.triggers.noPatternMessage', { reactionDayCount, goodDayCount })}
        />
      )}
      {triggers.map((trigger) => (
        <TriggerCard key={trigger.allergenId} pet={pet} trigger={trigger} ranking={ranking} />
      ))}
      <RowGroup>
        <ListRow
          icon={CalendarCheck}
          title={t('diary.triggers.dietTitle')}
          subtitle={t('diary.triggers.dietMessage')}
          onPress={() => navigation.navigate('EliminationDiet', { petId: pet.id })}
        />
      </RowGroup>
    </>
  );
}
