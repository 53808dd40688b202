import { addLocalDays, countDaysBetween } from '@/domain/dates';
import type { Challenge, EliminationPlan, LocalDate } from '@/domain/records';
import type { Diet } from '@/services/database/diets';

/** `startDate` is day 1. The result is 0 or less before the start. */
export function getDayNumber({ startDate }: { startDate: LocalDate }, date: LocalDate): number {
  return countDaysBetween(startDate, date) + 1;
}

export function getPlannedEndDate(plan: Pick<EliminationPlan, 'startDate' | 'lengthDays'>): LocalDate {
  return addLocalDays(plan.startDate, plan.lengthDays - 1);
}

/** Reads the challenges and not `plan.phase`, which a concurrent edit of the plan on another phone can overwrite. */
export function listRunningChallenges({ plan, challenges }: Diet): Challenge[] {
  return plan.phase === 'done' ? [] : challenges.filter((challenge) => challenge.endDate === null);
}
