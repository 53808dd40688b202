import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { addLocalDays, getLocalDate } from '@/domain/dates';
import { formatDisplayDate } from '@/i18n/format';
import { useToday } from '@/services/useToday';
import { useListDiaryEntriesQuery } from '@/store/diaryApi';

import type { DietProps } from './DietProps';
import { useTrialFoodActions } from '../hooks/useTrialFoodActions';
import { isBadDuringElimination, isOutsideDiet } from '../utils/dietWarnings';

/** A flare can follow a meal by this long. */
const WARNING_DURATION_DAYS = 14;

/** Warns of the latest bad entry and the latest food outside the plan. A flare in a challenge is expected. */
export function DiaryWarnings({ pet, diet }: DietProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { markTrialFood } = useTrialFoodActions();
  const { currentData: entries = [] } = useListDiaryEntriesQuery({
    petId: diet.plan.petId,
    startDate: addLocalDays(today, -WARNING_DURATION_DAYS),
    endDate: today,
  });
  const meals = entries.map((entry) => ({ ...entry, name: entry.foodText })).reverse();
  const badMeal = meals.find((meal) => isBadDuringElimination(diet, meal));
  const outsideMeal = meals.find((meal) => isOutsideDiet(diet, meal));

  return (
    <>
      {badMeal && (
        <Banner
          tone="warning"
          title={t('eliminationDiet.badEntry.title')}
          message={t('eliminationDiet.badEntry.message', {
            food: badMeal.name,
            date: formatDisplayDate(getLocalDate(badMeal.date)),
          })}
        />
      )}
      {outsideMeal && (
        <Banner
          tone="warning"
          title={t('eliminationDiet.outsideFood.title')}
          message={t('eliminationDiet.outsideFood.message', {
            food: outsideMeal.name,
            date: formatDisplayDate(getLocalDate(outsideMeal.date)),
          })}
          action={
            pet.isReadOnly
              ? undefined
              : { label: t('eliminationDiet.outsideFood.mark'), onPress: () => markTrialFood(diet.plan, outsideMeal) }
          }
        />
      )}
    </>
  );
}
