import { addLocalDays } from './dates';
import type { LocalDate, LocalDateTime, Vaccination } from './records';

const DUE_WINDOW_DAYS = 30;
/** Leaves time to get an appointment. */
const REMINDER_LEAD_DAYS = 7;
const REMINDER_TIME = '09:00';

/** In order of urgency. `renewed` means that a later vaccination has the same name. */
const STATUSES = ['overdue', 'due', 'current', 'undated', 'renewed'] as const;

export type VaccinationStatus = (typeof STATUSES)[number];

export interface ClassifiedVaccination extends Vaccination {
  status: VaccinationStatus;
}

function getDueStatus({ dueOn }: Vaccination, today: LocalDate): VaccinationStatus {
  if (!dueOn) return 'undated';
  if (dueOn < today) return 'overdue';
  return dueOn <= addLocalDays(today, DUE_WINDOW_DAYS) ? 'due' : 'current';
}

/** Takes one pet's `vaccinations`, latest first, and returns them with the most urgent first. */
export function classifyVaccinations(vaccinations: Vaccination[], today: LocalDate): ClassifiedVaccination[] {
  const seenNames = new Set<string>();
  const classified = vaccinations.map((vaccination): ClassifiedVaccination => {
    const name = vaccination.name.toLowerCase();
    const status = seenNames.has(name) ? 'renewed' : getDueStatus(vaccination, today);
    seenNames.add(name);
    return { ...vaccination, status };
  });
  return STATUSES.flatMap((status) => classified.filter((vaccination) => vaccination.status === status));
}

export function isVaccinationDue({ status }: ClassifiedVaccination): boolean {
  return status === 'due' || status === 'overdue';
}

/** Returns a morning shortly before `dueOn`, and tomorrow at the earliest. */
export function computeVaccinationReminderTime(dueOn: LocalDate, today: LocalDate): LocalDateTime {
  const date = addLocalDays(dueOn, -REMINDER_LEAD_DAYS);
  return `${date > today ? date : addLocalDays(today, 1)}T${REMINDER_TIME}`;
}
