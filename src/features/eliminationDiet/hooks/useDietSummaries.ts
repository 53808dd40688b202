import type { PetProfile } from '@/services/database/pets';
import { useToday } from '@/services/useToday';
import { useListOpenDietsQuery } from '@/store/eliminationDietApi';
import { usePets } from '@/store/petHooks';

import { useOpenDiet } from './useRunningDiet';
import { formatDietStatus } from '../utils/dietLabels';

interface TodayCheckIn {
  pet: PetProfile;
  isDone: boolean;
}

/** Returns a line such as "Day 23 of 56", or null for a pet without an uncompleted diet. */
export function useDietStatusLine(petId: string): string | null {
  const today = useToday();
  const diet = useOpenDiet(petId);
  return diet && formatDietStatus(diet, today);
}

/** Lists the editable pets whose daily check is due or done today. */
export function useTodayCheckIns(): TodayCheckIn[] {
  const today = useToday();
  const pets = usePets();
  const { data: diets } = useListOpenDietsQuery();

  return pets.flatMap((pet) => {
    const diet = diets?.find(({ plan }) => plan.petId === pet.id);
    if (!diet || diet.plan.startDate > today || pet.isReadOnly) return [];
    return { pet, isDone: diet.checks.some(({ date }) => date === today) };
  });
}
