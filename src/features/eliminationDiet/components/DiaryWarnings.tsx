import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { addLocalDays, formatLocalDate } from '@/domain/dates';
import { formatDisplayDate } from '@/i18n/format';
import type { Diet } from '@/services/database/diets';
import { useToday } from '@/services/useToday';
import { useListDiaryEntriesQuery } from '@/store/diaryApi';

import { isChallengeDay } from '../utils/dietDays';
import { getTrialFoodStatus } from '../utils/trialFoods';

/** A flare can follow a meal by this long. */
const WARNING_DURATION_DAYS = 14;

/** Warns of the latest bad entry and the latest food outside the plan. Days of a challenge do not count. */
export function DiaryWarnings({ diet }: { diet: Diet }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { currentData: entries = [] } = useListDiaryEntriesQuery({
    petId: diet.plan.petId,
    startDate: addLocalDays(today, -WARNING_DURATION_DAYS),
    endDate: today,
  });
  const meals = entries
    .map((entry) => ({ ...entry, name: entry.foodText, date: formatLocalDate(new Date(entry.date)) }))
    .filter(({ date }) => date >= diet.plan.startDate && !isChallengeDay(diet, date))
    .reverse();
  const warnings = [
    { key: 'badEntry', meal: meals.find((meal) => meal.tolerance === 'bad') },
    { key: 'outsideFood', meal: meals.find((meal) => getTrialFoodStatus(diet, meal) === 'outsideDiet') },
  ] as const;

  return (
    <>
      {warnings.map(
        ({ key, meal }) =>
          meal && (
            <Banner
              key={key}
              tone="warning"
              title={t(`eliminationDiet.${key}.title`)}
              message={t(`eliminationDiet.${key}.message`, {
                food: meal.name,
                date: formatDisplayDate(meal.date, 'short'),
              })}
            />
          ),
      )}
    </>
  );
}
