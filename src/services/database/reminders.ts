import { MAX_ADDITIONAL_TIME_COUNT } from '@/domain/limits';
import type { Dose, LocalDate, Reminder } from '@/domain/records';

import type { SqlReader } from './Database';
import { selectRecords } from './records';

/** The date after which a reminder cannot occur. */
const LAST_DATE = `CASE "repeat" WHEN 'none' THEN substr(at, 1, 10) ELSE coalesce(endDate, '9999-12-31') END`;

/** Returns every pet's reminders that have not ended before `today`, including those that are switched off. */
export function listCurrentReminders(reader: SqlReader, today: LocalDate): Promise<Reminder[]> {
  return selectRecords(reader, 'reminder', `${LAST_DATE} >= ? ORDER BY createdAt, id`, [today]);
}

/** Returns the reminders that ended before `today`, latest first. */
export function listPastReminders(
  reader: SqlReader,
  { type, today, limit }: { type: Reminder['type']; today: LocalDate; limit: number },
): Promise<Reminder[]> {
  const condition = `type = ? AND ${LAST_DATE} < ? ORDER BY ${LAST_DATE} DESC, id LIMIT ?`;
  return selectRecords(reader, 'reminder', condition, [type, today, limit]);
}

export function listDosesSince(reader: SqlReader, startDate: LocalDate): Promise<Dose[]> {
  return selectRecords(reader, 'dose', 'scheduledAt >= ?', [startDate]);
}

/** Returns the latest doses: enough to cover `dayCount` days with doses, however many each day has. */
export function listReminderDoses(
  reader: SqlReader,
  { reminderId, dayCount }: { reminderId: string; dayCount: number },
): Promise<Dose[]> {
  const limit = dayCount * (MAX_ADDITIONAL_TIME_COUNT + 1);
  return selectRecords(reader, 'dose', 'reminderId = ? ORDER BY scheduledAt DESC LIMIT ?', [reminderId, limit]);
}
