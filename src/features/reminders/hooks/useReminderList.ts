import { useState } from 'react';

import { getDatePart } from '@/domain/dates';
import type { Reminder } from '@/domain/records';
import { useCurrentMinute } from '@/services/useCurrentMinute';
import { usePets } from '@/store/petHooks';
import { useListCurrentRemindersQuery, useListPastRemindersQuery } from '@/store/remindersApi';

import { joinPets } from '../utils/listDayOccurrences';
import { listReminderItems, type ReminderItem } from '../utils/listReminderItems';

const PAGE_SIZE = 30;

interface ReminderList {
  /** Undefined while loading. */
  items: ReminderItem[] | undefined;
  /** Of either type. */
  hasActiveReminders: boolean;
  isError: boolean;
  refetch: () => Promise<unknown>;
  loadNextPage: () => void;
}

export function useReminderList(type: Reminder['type']): ReminderList {
  const now = useCurrentMinute();
  const today = getDatePart(now);
  const pets = usePets();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const current = useListCurrentRemindersQuery(today);
  const past = useListPastRemindersQuery({ type, today, limit });
  // `data` keeps the rows in place while a longer page loads. Until both queries have refetched, it can overlap.
  const reminders = [...(current.data ?? []), ...(past.data ?? [])].filter((reminder) => reminder.type === type);
  const distinctReminders = [...new Map(reminders.map((reminder) => [reminder.id, reminder])).values()];
  const isLoading = !current.data || (reminders.length === 0 && !past.currentData);

  return {
    items: isLoading ? undefined : listReminderItems(joinPets(distinctReminders, pets), now),
    hasActiveReminders: current.data?.some((reminder) => reminder.active) ?? false,
    isError: current.isError || past.isError,
    refetch: () => Promise.all([current.refetch(), past.refetch()]),
    loadNextPage() {
      if (past.currentData?.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
