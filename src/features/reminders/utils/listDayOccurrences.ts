import { getDatePart } from '@/domain/dates';
import type { Dose, LocalDate, LocalDateTime, Reminder } from '@/domain/records';
import type { PetProfile } from '@/services/database/pets';

import { listOccurrencesOn } from './occurrences';

export interface PetReminder {
  reminder: Reminder;
  pet: PetProfile;
}

export interface Occurrence extends PetReminder {
  /** Unique across reminders and days. */
  key: string;
  scheduledAt: LocalDateTime;
  /** Set once the dose is ticked off. */
  dose: Dose | undefined;
}

/** Omits the reminders of pets that are not in `pets`. */
export function joinPets(reminders: Reminder[], pets: PetProfile[]): PetReminder[] {
  return reminders.flatMap((reminder) => {
    const pet = pets.find(({ id }) => id === reminder.petId);
    return pet ? { reminder, pet } : [];
  });
}

/**
 * Returns the occurrences on `date` in time order. A given dose stays listed after its reminder is rescheduled or
 * switched off, and counts as the day's earliest open dose, so that nobody gives it again.
 */
export function listDayOccurrences(petReminders: PetReminder[], doses: Dose[], date: LocalDate): Occurrence[] {
  const dayDoses = doses.filter((dose) => getDatePart(dose.scheduledAt) === date);
  const occurrences = petReminders.flatMap(({ reminder, pet }) => {
    const givenDoses = dayDoses.filter((dose) => dose.reminderId === reminder.id);
    const plannedTimes = reminder.active ? listOccurrencesOn(reminder, date) : [];
    const givenTimes = givenDoses.map((dose) => dose.scheduledAt);
    const rescheduledCount = givenTimes.filter((time) => !plannedTimes.includes(time)).length;
    const openTimes = plannedTimes.filter((time) => !givenTimes.includes(time)).slice(rescheduledCount);
    return [...openTimes, ...givenTimes].map((scheduledAt) => ({
      key: `${reminder.id}/${scheduledAt}`,
      reminder,
      pet,
      scheduledAt,
      dose: givenDoses.find((dose) => dose.scheduledAt === scheduledAt),
    }));
  });
  return occurrences.sort((first, second) => first.scheduledAt.localeCompare(second.scheduledAt));
}
