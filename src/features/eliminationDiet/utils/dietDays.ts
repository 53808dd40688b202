import { addLocalDays, countDaysBetween } from '@/domain/dates';
import type { Challenge, DailyCheck, EliminationPlan, LocalDate } from '@/domain/records';
import type { Diet } from '@/services/database/diets';

export interface DietDay {
  dayNumber: number;
  date: LocalDate;
  /** Undefined for a missed day. */
  check: DailyCheck | undefined;
}

/** `startDate` is day 1. The result is 0 or less before the start. */
export function getDayNumber({ startDate }: { startDate: LocalDate }, date: LocalDate): number {
  return countDaysBetween(startDate, date) + 1;
}

export function getPlannedEndDate(plan: Pick<EliminationPlan, 'startDate' | 'lengthDays'>): LocalDate {
  return addLocalDays(plan.startDate, plan.lengthDays - 1);
}

/** Returns every day from the plan's start to its completion or `today`. */
export function listDietDays({ plan, checks }: Diet, today: LocalDate): DietDay[] {
  const checksByDate = new Map(checks.map((check) => [check.date, check]));
  // A phone that was offline or in another time zone can have saved a check after that date.
  const endDates = [plan.completedOn ?? today, ...checks.slice(-1).map((check) => check.date)];
  const dayCount = Math.max(0, ...endDates.map((date) => getDayNumber(plan, date)));
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addLocalDays(plan.startDate, index);
    return { dayNumber: index + 1, date, check: checksByDate.get(date) };
  });
}

/** Reads the challenges and not `plan.phase`, which a concurrent edit of the plan on another phone can overwrite. */
export function listRunningChallenges({ plan, challenges }: Diet): Challenge[] {
  return plan.phase === 'done' ? [] : challenges.filter((challenge) => challenge.endDate === null);
}

/** Returns `diet` with only the challenges that covered `date`, as running ones. */
export function getDietOnDate(diet: Diet, date: LocalDate): Diet {
  const challenges = diet.challenges.filter(
    ({ startDate, endDate }) => startDate <= date && (endDate === null || date <= endDate),
  );
  return { ...diet, challenges: challenges.map((challenge) => ({ ...challenge, endDate: null })) };
}
