import { useToday } from '@/services/useToday';
import { usePets } from '@/store/petHooks';
import { useListCurrentRemindersQuery, useListDosesSinceQuery } from '@/store/remindersApi';

import { joinPets, listDayOccurrences, type Occurrence } from '../utils/listDayOccurrences';

/** Returns every pet's doses and appointments of today, in time order. Empty until the given doses are known. */
export function useTodayOccurrences(): Occurrence[] {
  const today = useToday();
  const pets = usePets();
  const { currentData: reminders } = useListCurrentRemindersQuery(today);
  const { currentData: doses } = useListDosesSinceQuery(today);
  return reminders && doses ? listDayOccurrences(joinPets(reminders, pets), doses, today) : [];
}
