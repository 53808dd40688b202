import { countDaysBetween, DAYS_PER_WEEK } from '@/domain/dates';
import type { DailyCheck, LocalDate, Species } from '@/domain/records';
import type { Diet } from '@/services/database/diets';

import { getDayNumber, listRunningChallenges } from './dietDays';

export const SCORES = [0, 1, 2, 3] as const;
export const SCORE_NAMES = ['itch', 'stool'] as const;
export type ScoreName = (typeof SCORE_NAMES)[number];

/** Over 90% of allergic pets improve within this time (Olivry, Mueller and Prélaud 2015). */
export const RECOMMENDED_LENGTH_DAYS = 56;
/** 90% of allergic pets flare within this time (Olivry and Mueller 2020). */
export const CHALLENGE_LENGTH_DAYS: Record<Species, number> = { dog: 14, cat: 7 };
export const CHALLENGE_CHECK_COUNT = 14;

const MAX_SETTLED_SCORE = 1;
const MIN_SCORE_CHANGE = 0.5;
const RECENT_CHECK_COUNT = 3;
const MAX_CHECK_AGE_DAYS = 3;
/** The time on the trial diet alone before the next challenge. */
const WASHOUT_DAYS = { reacted: 14, tolerated: 7 };

type WaitReason = 'lengthNotOver' | 'poorStool' | 'worsening' | 'washout' | 'noRecentCheck';
type DietOutcome = 'improved' | 'notImproved' | 'unknown';
type DietStage =
  | 'upcoming'
  | 'transition'
  | 'early'
  | 'middle'
  | 'late'
  | 'finalWeek'
  | 'lengthOver'
  | 'challenge'
  | 'washout'
  | 'done';

/** `checks` must not be empty. */
export function computeMeanScore(checks: DailyCheck[], scoreName: ScoreName): number {
  return checks.reduce((sum, check) => sum + check[scoreName], 0) / checks.length;
}

export function isChallengeOffered(checks: DailyCheck[]): boolean {
  const lastChecks = checks.slice(-CHALLENGE_CHECK_COUNT);
  return lastChecks.length === CHALLENGE_CHECK_COUNT && computeMeanScore(lastChecks, 'itch') <= MAX_SETTLED_SCORE;
}

function isInWashout({ challenges }: Diet, today: LocalDate): boolean {
  return challenges.some(
    ({ endDate, outcome }) => endDate && outcome && countDaysBetween(endDate, today) < WASHOUT_DAYS[outcome],
  );
}

/** Returns the reasons to delay a challenge that `isChallengeOffered` allows. */
export function listWaitReasons(diet: Diet, today: LocalDate): WaitReason[] {
  const recentChecks = diet.checks.slice(-RECENT_CHECK_COUNT);
  const earlierChecks = diet.checks.slice(-CHALLENGE_CHECK_COUNT, -RECENT_CHECK_COUNT);
  const isWorsening = SCORE_NAMES.some(
    (name) => computeMeanScore(recentChecks, name) - computeMeanScore(earlierChecks, name) >= MIN_SCORE_CHANGE,
  );

  const reasons: WaitReason[] = [];
  if (getDayNumber(diet.plan, today) <= diet.plan.lengthDays) reasons.push('lengthNotOver');
  if (computeMeanScore(diet.checks.slice(-DAYS_PER_WEEK), 'stool') > MAX_SETTLED_SCORE) reasons.push('poorStool');
  if (isWorsening) reasons.push('worsening');
  if (isInWashout(diet, today)) reasons.push('washout');
  if (recentChecks.every(({ date }) => countDaysBetween(date, today) > MAX_CHECK_AGE_DAYS))
    reasons.push('noRecentCheck');
  return reasons;
}

/** Returns the first and last checks of the elimination, up to a week of each, or null if there are too few. */
export function findComparisonChecks({ checks, challenges }: Diet): { first: DailyCheck[]; last: DailyCheck[] } | null {
  // A flare that a challenge provoked says nothing about the trial diet.
  const eliminationChecks = checks.filter(({ date }) => challenges.every(({ startDate }) => date < startDate));
  const checkCount = Math.min(DAYS_PER_WEEK, Math.floor(eliminationChecks.length / 2));
  if (checkCount < RECENT_CHECK_COUNT) return null;
  return { first: eliminationChecks.slice(0, checkCount), last: eliminationChecks.slice(-checkCount) };
}

export function computeDietOutcome(diet: Diet): DietOutcome {
  const checks = findComparisonChecks(diet);
  if (!checks) return 'unknown';
  const isSettled = SCORE_NAMES.every((name) => computeMeanScore(checks.last, name) <= MAX_SETTLED_SCORE);
  const hasDecreased = SCORE_NAMES.some(
    (name) => computeMeanScore(checks.first, name) - computeMeanScore(checks.last, name) >= MIN_SCORE_CHANGE,
  );
  return isSettled && hasDecreased ? 'improved' : 'notImproved';
}

export function getDietStage(diet: Diet, today: LocalDate): DietStage {
  const { plan } = diet;
  const dayNumber = getDayNumber(plan, today);
  const weekNumber = Math.ceil(dayNumber / DAYS_PER_WEEK);
  if (plan.phase === 'done') return 'done';
  if (dayNumber < 1) return 'upcoming';
  if (listRunningChallenges(diet).length > 0) return 'challenge';
  if (isInWashout(diet, today)) return 'washout';
  if (dayNumber > plan.lengthDays) return 'lengthOver';
  if (dayNumber > plan.lengthDays - DAYS_PER_WEEK) return 'finalWeek';
  if (weekNumber === 1) return 'transition';
  if (weekNumber === 2) return 'early';
  return weekNumber <= 4 ? 'middle' : 'late';
}
