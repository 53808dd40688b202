import type { LocalDate, Pet, Reminder } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import { formatPetAge } from '@/features/pets';
import { formatSchedule } from '@/features/reminders';
import { i18n } from '@/i18n';
import { formatDisplayDate } from '@/i18n/format';

/** Returns "Cat · Siamese · female · 4 years". */
export function formatPetDetails({ species, breed, sex, birthDate }: Pet, today: LocalDate): string {
  return joinDetails([
    i18n.t(`common.species.${species}`),
    breed,
    sex && i18n.t(`pets.sexes.${sex}`).toLowerCase(),
    formatPetAge(birthDate, today),
  ]);
}

/** Returns "2.5 mg, daily at 08:00". */
export function formatMedicationDetails(medication: Reminder): string {
  return [medication.dose, formatSchedule(medication)].filter(Boolean).join(', ');
}

export function formatDocumentFooter(today: LocalDate): string {
  return i18n.t('emergencyCard.footer', { date: formatDisplayDate(today, 'long') });
}
