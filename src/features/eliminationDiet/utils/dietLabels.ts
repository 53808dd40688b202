import { getAllergen } from '@/domain/allergens';
import type { Challenge, DailyCheck, EliminationPlan, LocalDate } from '@/domain/records';
import { i18n } from '@/i18n';
import { formatAllergen, formatInlineLabel } from '@/i18n/allergens';
import { formatDisplayDate, formatList } from '@/i18n/format';
import type { Diet } from '@/services/database/diets';

import { getDayNumber, listRunningChallenges } from './dietDays';
import type { ScoreName } from './dietRules';

const SCORE_KEYS = {
  itch: ['itch.none', 'itch.mild', 'itch.often', 'itch.constant'],
  stool: ['stool.firm', 'stool.soft', 'stool.loose', 'stool.watery'],
} as const;

/** Formats a catalogue id for the middle of a sentence. Free text stays as it was typed. */
export function formatInlineIngredient(ingredient: string): string {
  return getAllergen(ingredient) ? formatInlineLabel(formatAllergen(ingredient)) : ingredient;
}

/** Returns "rabbit and potato", or the name of the prescribed food. */
export function formatPlanFood(plan: Pick<EliminationPlan, 'protein' | 'carb' | 'prescribedFood'>): string {
  const ingredients = [plan.protein, plan.carb].filter((ingredient) => ingredient !== null);
  return plan.prescribedFood ?? formatList(ingredients.map(formatInlineIngredient));
}

/** Returns the ingredients that are being challenged, or an empty string. */
export function formatChallengedFood(diet: Diet): string {
  return formatList(listRunningChallenges(diet).map(({ allergenId }) => formatInlineIngredient(allergenId)));
}

/** Returns a line such as "Day 23 of 56". */
export function formatDietStatus(diet: Diet, today: LocalDate): string {
  const { phase, lengthDays } = diet.plan;
  const dayNumber = getDayNumber(diet.plan, today);
  const [challenge] = listRunningChallenges(diet);
  if (phase === 'done') return i18n.t('eliminationDiet.status.done');
  if (dayNumber < 1) return i18n.t('eliminationDiet.status.upcoming', { count: 1 - dayNumber });
  if (challenge) return i18n.t('eliminationDiet.status.challenge', { dayNumber: getDayNumber(challenge, today) });
  if (dayNumber > lengthDays) return i18n.t('eliminationDiet.status.lengthOver', { dayNumber });
  return i18n.t('eliminationDiet.status.day', { dayNumber, lengthDays });
}

export function formatDateRange(startDate: LocalDate, endDate: LocalDate | null): string {
  if (!endDate) return i18n.t('eliminationDiet.fromDate', { date: formatDisplayDate(startDate) });
  if (endDate <= startDate) return formatDisplayDate(endDate);
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDisplayDate(startDate, isSameYear ? 'short' : 'medium')} – ${formatDisplayDate(endDate)}`;
}

export function formatChallengeOutcome({ outcome, endDate }: Challenge): string {
  return i18n.t(`eliminationDiet.challenge.outcomes.${outcome ?? (endDate ? 'stopped' : 'running')}`);
}

export function formatScore(name: ScoreName, score: number, style: 'label' | 'summary' | 'description'): string {
  const key = SCORE_KEYS[name][score];
  return key ? i18n.t(`eliminationDiet.${key}.${style}`) : String(score);
}

export function formatCheckLabels(check: DailyCheck): Record<'itch' | 'stool' | 'appetite', string> {
  return {
    itch: formatScore('itch', check.itch, 'summary'),
    stool: formatScore('stool', check.stool, 'summary'),
    appetite: i18n.t(`eliminationDiet.appetite.${check.appetite}.summary`),
  };
}
