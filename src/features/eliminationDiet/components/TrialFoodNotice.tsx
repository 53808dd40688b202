import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup } from '@/components';
import type { FoodReference } from '@/domain/records';
import { i18n } from '@/i18n';
import { formatDisplayDate } from '@/i18n/format';
import type { PetProfile } from '@/services/database/pets';

import { type OpenDiet, useOpenDiet } from '../hooks/useRunningDiet';
import { useTrialFoodActions } from '../hooks/useTrialFoodActions';
import { formatChallengedFood, formatPlanFood } from '../utils/dietLabels';
import { findTrialFood, getTrialFoodStatus } from '../utils/trialFoods';

interface TrialFoodNoticeProps {
  pet: PetProfile;
  food: FoodReference & { name: string };
}

function formatRestriction(diet: OpenDiet): string {
  const { plan, dayNumber } = diet;
  const food = formatPlanFood(plan);
  const allergen = formatChallengedFood(diet);
  if (allergen) return i18n.t('eliminationDiet.notice.challenge', { food, allergen });
  if (dayNumber < 1) return i18n.t('eliminationDiet.notice.from', { food, date: formatDisplayDate(plan.startDate) });
  if (dayNumber >= plan.lengthDays) return i18n.t('eliminationDiet.notice.untilComplete', { food });
  return i18n.t('eliminationDiet.notice.remaining', { food, count: plan.lengthDays - dayNumber });
}

/** Says whether `food` belongs to the pet's diet. Renders nothing for a pet without one. */
export function TrialFoodNotice({ pet, food }: TrialFoodNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const diet = useOpenDiet(pet.id);
  const { markTrialFood, unmarkTrialFood } = useTrialFoodActions();
  if (!diet) return null;

  const markedFood = findTrialFood(diet, food);
  const isTrialFood = getTrialFoodStatus(diet, food) === 'trialFood';

  return (
    <RowGroup>
      <ListRow
        icon={isTrialFood ? CalendarCheck : CalendarX}
        tone={isTrialFood ? 'primary' : 'warning'}
        title={t(`eliminationDiet.notice.${isTrialFood ? 'trialFood' : 'outsideDiet'}`, { name: pet.name })}
        subtitle={formatRestriction(diet)}
      />
      {!pet.isReadOnly && markedFood && (
        <Button
          variant="text"
          size="compact"
          label={t('eliminationDiet.notice.unmark')}
          onPress={() => unmarkTrialFood(markedFood)}
        />
      )}
      {!pet.isReadOnly && !isTrialFood && food.name.trim() !== '' && (
        <Button
          variant="text"
          size="compact"
          label={t('eliminationDiet.notice.mark')}
          onPress={() => markTrialFood(diet.plan, food)}
        />
      )}
    </RowGroup>
  );
}
