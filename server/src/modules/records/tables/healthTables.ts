import { boolean, date, doublePrecision, foreignKey, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../limits.js';
import { checkRange, isoTimestamp } from './columns.js';
import { createPetRecordKeys, petRecordColumns } from './petTables.js';

export const reminderType = pgEnum('reminder_type', ['medication', 'appointment']);
export const reminderRepeat = pgEnum('reminder_repeat', ['none', 'daily', 'weekly', 'monthly']);

export const reminders = pgTable(
  'reminders',
  {
    ...petRecordColumns,
    type: reminderType().notNull(),
    title: text().notNull(),
    dose: text(),
    at: text().notNull(),
    additionalTimes: text().array().notNull(),
    repeat: reminderRepeat().notNull(),
    endDate: date(),
    active: boolean().notNull(),
  },
  (table) => createPetRecordKeys('reminders', table),
);

export const doses = pgTable(
  'doses',
  {
    ...petRecordColumns,
    reminderId: uuid().notNull(),
    scheduledAt: text().notNull(),
    givenAt: isoTimestamp().notNull(),
    givenByName: text().notNull(),
  },
  (table) => [
    ...createPetRecordKeys('doses', table),
    foreignKey({
      name: 'doses_reminder_fk',
      columns: [table.petId, table.reminderId],
      foreignColumns: [reminders.petId, reminders.id],
    }).onDelete('cascade'),
  ],
);

export const weightEntries = pgTable(
  'weight_entries',
  { ...petRecordColumns, date: date().notNull(), kg: doublePrecision().notNull() },
  (table) => [
    ...createPetRecordKeys('weight_entries', table),
    checkRange('weight_entries_kg_check', table.kg, MIN_WEIGHT_KG, MAX_WEIGHT_KG),
  ],
);

export const vaccinations = pgTable(
  'vaccinations',
  { ...petRecordColumns, name: text().notNull(), givenOn: date().notNull(), dueOn: date() },
  (table) => createPetRecordKeys('vaccinations', table),
);

export const findings = pgTable(
  'findings',
  {
    ...petRecordColumns,
    title: text().notNull(),
    date: date().notNull(),
    note: text(),
    attachmentIds: uuid().array().notNull(),
  },
  (table) => createPetRecordKeys('findings', table),
);
