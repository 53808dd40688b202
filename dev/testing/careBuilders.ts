import type { Attachment, Dose, Finding, Reminder, Vaccination, WeightEntry } from '@/domain/records';

import { buildSyncFields } from './builders';

export function buildReminder(fields: Partial<Reminder> & { petId: string }): Reminder {
  return {
    ...buildSyncFields(),
    type: 'medication',
    title: 'Prednisolone',
    dose: '2.5 mg',
    at: '2026-01-01T08:00',
    additionalTimes: [],
    repeat: 'daily',
    endDate: null,
    active: true,
    ...fields,
  };
}

export function buildDose(fields: Partial<Dose> & Pick<Dose, 'petId' | 'reminderId' | 'scheduledAt'>): Dose {
  return { ...buildSyncFields(), givenAt: new Date(fields.scheduledAt).toISOString(), givenByName: 'Alex', ...fields };
}

export function buildWeightEntry(fields: Partial<WeightEntry> & { petId: string }): WeightEntry {
  return { ...buildSyncFields(), date: '2026-01-01', kg: 4.2, ...fields };
}

export function buildVaccination(fields: Partial<Vaccination> & { petId: string }): Vaccination {
  return { ...buildSyncFields(), name: 'Rabies', givenOn: '2026-01-01', dueOn: null, ...fields };
}

export function buildFinding(fields: Partial<Finding> & { petId: string }): Finding {
  return { ...buildSyncFields(), title: 'Blood test', date: '2026-01-01', note: null, attachmentIds: [], ...fields };
}

export function buildAttachment(fields: Partial<Attachment> & { petId: string }): Attachment {
  return { ...buildSyncFields(), fileName: 'Lab report.pdf', mimeType: 'application/pdf', ...fields };
}
