import { addLocalDays, getToday, parseLocalDate } from '@/domain/dates';

import { buildWeightEntry } from './careBuilders';
import { buildDiaryEntry } from './diaryBuilders';
import { buildChecks, buildPlan } from './dietBuilders';
import type { RecordSet } from './RecordSet';

/** Two meals a day, a weight every week and a completed diet every year. */
export function buildPetHistory(petId: string, yearCount: number): RecordSet {
  const dates = Array.from({ length: 365 * yearCount }, (_, index) => addLocalDays(getToday(), -index - 1));
  const plans = Array.from({ length: yearCount }, (_, index) =>
    buildPlan({ petId, phase: 'done', startDate: dates[365 * index + 255], completedOn: dates[365 * index + 200] }),
  );
  const mealTimes = dates.flatMap((date) => [`${date}T18:00`, `${date}T08:00`]);

  return {
    eliminationPlan: plans,
    dailyCheck: plans.flatMap((plan) => buildChecks(plan, '3232221'.repeat(8), '10'.repeat(28))),
    weightEntry: dates
      .filter((_, index) => index % 7 === 0)
      .map((date, index) => buildWeightEntry({ petId, date, kg: Math.round(420 + 30 * Math.sin(index / 20)) / 100 })),
    diaryEntry: mealTimes.map((mealTime, index) =>
      buildDiaryEntry({
        petId,
        date: parseLocalDate(mealTime).toISOString(),
        foodText: `Recipe ${Math.floor(index / 40) + 1}`,
        ...(index % 23 === 0 && { tolerance: index % 2 === 0 ? 'mild' : 'bad', symptoms: 'Itchy ears, soft stool' }),
      }),
    ),
  };
}
