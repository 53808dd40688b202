import {
  date,
  foreignKey,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
  type ForeignKeyBuilder,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { MAX_AMOUNT_GRAMS, MAX_CHECK_SCORE, MAX_PLAN_LENGTH_DAYS, MIN_PLAN_LENGTH_DAYS } from '../limits.js';
import { checkRange, foodReferenceColumns, isoTimestamp } from './columns.js';
import { createPetRecordKeys, petRecordColumns } from './petTables.js';

export const diaryTolerance = pgEnum('diary_tolerance', ['good', 'mild', 'bad']);
export const planPhase = pgEnum('plan_phase', ['elimination', 'challenge', 'done']);
export const checkAppetite = pgEnum('check_appetite', ['normal', 'reduced', 'none']);
export const challengeOutcome = pgEnum('challenge_outcome', ['reacted', 'tolerated']);

export const diaryEntries = pgTable(
  'diary_entries',
  {
    ...petRecordColumns,
    ...foodReferenceColumns,
    date: isoTimestamp().notNull(),
    foodText: text().notNull(),
    amountGrams: integer(),
    tolerance: diaryTolerance().notNull(),
    symptoms: text(),
  },
  (table) => [
    ...createPetRecordKeys('diary_entries', table),
    checkRange('diary_entries_amount_grams_check', table.amountGrams, 0, MAX_AMOUNT_GRAMS),
  ],
);

export const eliminationPlans = pgTable(
  'elimination_plans',
  {
    ...petRecordColumns,
    protein: text(),
    carb: text(),
    prescribedFood: text(),
    startDate: date().notNull(),
    lengthDays: smallint().notNull(),
    phase: planPhase().notNull(),
    challengeAllergenId: text(),
    completedOn: date(),
  },
  (table) => [
    ...createPetRecordKeys('elimination_plans', table),
    checkRange('elimination_plans_length_days_check', table.lengthDays, MIN_PLAN_LENGTH_DAYS, MAX_PLAN_LENGTH_DAYS),
  ],
);

const planRecordColumns = { ...petRecordColumns, planId: uuid().notNull() };

function createPlanForeignKey(tableName: string, table: Record<'petId' | 'planId', PgColumn>): ForeignKeyBuilder {
  return foreignKey({
    name: `${tableName}_plan_fk`,
    columns: [table.petId, table.planId],
    foreignColumns: [eliminationPlans.petId, eliminationPlans.id],
  }).onDelete('cascade');
}

export const trialFoods = pgTable(
  'trial_foods',
  { ...planRecordColumns, ...foodReferenceColumns, name: text().notNull() },
  (table) => [...createPetRecordKeys('trial_foods', table), createPlanForeignKey('trial_foods', table)],
);

export const dailyChecks = pgTable(
  'daily_checks',
  {
    ...planRecordColumns,
    date: date().notNull(),
    itch: smallint().notNull(),
    stool: smallint().notNull(),
    appetite: checkAppetite().notNull(),
    note: text(),
  },
  (table) => [
    ...createPetRecordKeys('daily_checks', table),
    createPlanForeignKey('daily_checks', table),
    checkRange('daily_checks_itch_check', table.itch, 0, MAX_CHECK_SCORE),
    checkRange('daily_checks_stool_check', table.stool, 0, MAX_CHECK_SCORE),
  ],
);

export const challenges = pgTable(
  'challenges',
  {
    ...planRecordColumns,
    allergenId: text().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    outcome: challengeOutcome(),
  },
  (table) => [...createPetRecordKeys('challenges', table), createPlanForeignKey('challenges', table)],
);
