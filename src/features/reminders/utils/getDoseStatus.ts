import type { LocalDateTime } from '@/domain/records';
import { i18n } from '@/i18n';
import type { Tone } from '@/theme';

import { formatGivenDose } from './formatSchedule';
import type { Occurrence } from './listDayOccurrences';

interface DoseStatus {
  tone: Tone;
  /** Null for an appointment and for a dose that is not due yet. */
  text: string | null;
}

export function getDoseStatus({ reminder, scheduledAt, dose }: Occurrence, now: LocalDateTime): DoseStatus {
  if (dose) return { tone: 'success', text: formatGivenDose(dose) };
  const isDue = reminder.type === 'medication' && scheduledAt <= now;
  return isDue ? { tone: 'warning', text: i18n.t('reminders.dose.due') } : { tone: 'primary', text: null };
}
