import type { LocalDateTime } from '@/domain/records';

import type { PetReminder } from './listDayOccurrences';
import { findNextOccurrence } from './occurrences';

/** In the order of the list's sections. */
const STATUSES = ['upcoming', 'off', 'past'] as const;

export interface ReminderItem extends PetReminder {
  status: (typeof STATUSES)[number];
  /** Null for a past reminder. */
  nextAt: LocalDateTime | null;
}

/** A reminder without a further occurrence is `past`. That follows from `now`, and is never stored. */
export function createReminderItem(petReminder: PetReminder, now: LocalDateTime): ReminderItem {
  const nextAt = findNextOccurrence(petReminder.reminder, now);
  if (!nextAt) return { ...petReminder, nextAt, status: 'past' };
  return { ...petReminder, nextAt, status: petReminder.reminder.active ? 'upcoming' : 'off' };
}

/** Sorts by status, then by next occurrence. Past reminders keep their order. */
export function listReminderItems(petReminders: PetReminder[], now: LocalDateTime): ReminderItem[] {
  const items = petReminders.map((petReminder) => createReminderItem(petReminder, now));
  return STATUSES.flatMap((status) => {
    const section = items.filter((item) => item.status === status);
    return status === 'past'
      ? section
      : section.sort((first, second) => String(first.nextAt).localeCompare(String(second.nextAt)));
  });
}
