import { getToday } from '@/domain/dates';
import { MAX_LINE_LENGTH } from '@/domain/limits';
import type { Reminder, Vaccination } from '@/domain/records';
import { classifyVaccinations, computeVaccinationReminderTime } from '@/domain/vaccinations';

import type { SqlReader, Transaction } from './Database';
import { listVaccinations } from './healthRecords';
import { deleteRecord, findRecord, type RecordDraft, saveRecord } from './records';
import { deriveRecordId } from '../ids';

/** The derived id links a vaccination to its one reminder, whichever phone creates it. */
function deriveReminderId(vaccinationId: string): Promise<string> {
  return deriveRecordId(vaccinationId, 'reminder');
}

export async function findVaccinationReminder(reader: SqlReader, vaccinationId: string): Promise<Reminder | null> {
  return findRecord(reader, 'reminder', await deriveReminderId(vaccinationId));
}

export async function saveVaccinationReminder(
  transaction: Transaction,
  { id, petId, dueOn }: Vaccination,
  title: string,
): Promise<Reminder> {
  if (!dueOn) throw new Error(`Vaccination ${id} has no dueOn`);
  return saveRecord(transaction, 'reminder', {
    id: await deriveReminderId(id),
    petId,
    type: 'appointment',
    title: title.slice(0, MAX_LINE_LENGTH),
    dose: null,
    at: computeVaccinationReminderTime(dueOn, getToday()),
    additionalTimes: [],
    repeat: 'none',
    endDate: null,
    active: true,
  });
}

/** Moves the vaccination's reminder with its due date, and deletes the reminders that no due date calls for any more. */
export async function saveVaccination(transaction: Transaction, draft: RecordDraft<'vaccination'>): Promise<void> {
  const previous = await findRecord(transaction, 'vaccination', draft.id);
  await saveRecord(transaction, 'vaccination', draft);

  const reminder = await findVaccinationReminder(transaction, draft.id);
  if (reminder && draft.dueOn && draft.dueOn !== previous?.dueOn) {
    await saveRecord(transaction, 'reminder', {
      ...reminder,
      at: computeVaccinationReminderTime(draft.dueOn, getToday()),
    });
  }

  for (const { id, status } of classifyVaccinations(await listVaccinations(transaction, draft.petId), getToday())) {
    if (status === 'renewed' || status === 'undated') {
      await deleteRecord(transaction, 'reminder', await deriveReminderId(id));
    }
  }
}

export async function deleteVaccination(transaction: Transaction, vaccinationId: string): Promise<void> {
  await deleteRecord(transaction, 'vaccination', vaccinationId);
  await deleteRecord(transaction, 'reminder', await deriveReminderId(vaccinationId));
}
