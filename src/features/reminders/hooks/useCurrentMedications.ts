import type { Reminder } from '@/domain/records';
import { useToday } from '@/services/useToday';
import { useListCurrentRemindersQuery } from '@/store/remindersApi';

import { findOccurrenceDate } from '../utils/occurrences';

interface CurrentMedications {
  /** Undefined while loading. */
  medications: Reminder[] | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** A medication is current if its reminder is switched on and has a dose today or later. */
export function useCurrentMedications(petId: string): CurrentMedications {
  const today = useToday();
  const { currentData, isError, refetch } = useListCurrentRemindersQuery(today);
  const medications = currentData?.filter(
    (reminder) =>
      reminder.petId === petId &&
      reminder.type === 'medication' &&
      reminder.active &&
      findOccurrenceDate(reminder, today) !== null,
  );
  return { medications, isError, refetch };
}
