import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { formatDisplayDate } from '@/i18n/format';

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
  const challenges = listRunningChallenges(diet);
  const lengthDays = CHALLENGE_LENGTH_DAYS[pet.species];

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
          message={t('eliminationDiet.challenge.instruction', {
            date: formatDisplayDate(getPlannedEndDate({ startDate, lengthDays }), 'short'),
          })}
          action={
            pet.isReadOnly ? undefined : { label: t('eliminationDiet.challenge.record'), onPress: () => onEdit(id) }
          }
        />
      ))}
    </>
  );
}
