import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import type { LocalDate } from '@/domain/records';
import { formatDisplayDate } from '@/i18n/format';
import { useToday } from '@/services/useToday';

import type { DietProps } from './DietProps';
import { getPlannedEndDate, listRunningChallenges } from '../utils/dietDays';
import { formatInlineIngredient } from '../utils/dietLabels';
import { CHALLENGE_LENGTH_DAYS } from '../utils/dietRules';

interface RunningChallengesProps extends DietProps {
  onEdit: (challengeId: string) => void;
}

/** More than one challenge runs only when two phones each started one offline. */
export function RunningChallenges({ pet, diet, onEdit }: RunningChallengesProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const challenges = listRunningChallenges(diet);
  const lengthDays = CHALLENGE_LENGTH_DAYS[pet.species];

  function formatInstruction(startDate: LocalDate): string {
    const endDate = getPlannedEndDate({ startDate, lengthDays });
    if (endDate < today) return t('eliminationDiet.challenge.lengthOver', { lengthDays });
    return t('eliminationDiet.challenge.instruction', { date: formatDisplayDate(endDate, 'short') });
  }

  return (
    <>
      {challenges.length > 1 && (
        <Banner
          tone="warning"
          title={t('eliminationDiet.challenge.concurrentTitle')}
          message={t('eliminationDiet.challenge.concurrentMessage')}
        />
      )}
      {challenges.map(({ id, allergenId, startDate }) => (
        <Banner
          key={id}
          icon={FlaskConical}
          title={t('eliminationDiet.challenge.name', { allergen: formatInlineIngredient(allergenId) })}
          message={formatInstruction(startDate)}
          action={
            pet.isReadOnly ? undefined : { label: t('eliminationDiet.challenge.record'), onPress: () => onEdit(id) }
          }
        />
      ))}
    </>
  );
}
