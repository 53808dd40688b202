import type { Diet } from '@/services/database/diets';
import { useToday } from '@/services/useToday';
import { useListOpenDietsQuery } from '@/store/eliminationDietApi';

import { getDayNumber } from '../utils/dietDays';

export interface OpenDiet extends Diet {
  /** Exceeds `plan.lengthDays` while the plan stays open for challenges. */
  dayNumber: number;
}

/** Returns the pet's uncompleted diet, also if it starts in the future. */
export function useOpenDiet(petId: string | undefined): OpenDiet | null {
  const today = useToday();
  const diet = useListOpenDietsQuery().data?.find(({ plan }) => plan.petId === petId);
  return diet ? { ...diet, dayNumber: getDayNumber(diet.plan, today) } : null;
}

/** Returns the diet that restricts the pet's food today. */
export function useRunningDiet(petId: string | undefined): OpenDiet | null {
  const diet = useOpenDiet(petId);
  return diet && diet.dayNumber >= 1 ? diet : null;
}
