import { type AllergenId, coversAllergen, getAllergen, listCommonestAllergens } from './allergens';
import type { DiaryEntry, Species } from './records';

export const MIN_REACTION_DAY_COUNT = 3;
export const MIN_GOOD_DAY_COUNT = 5;

/** Pets differ in how long after a meal they react, so each of these delays is tried. 0 is the same day. */
const DELAY_RANGES = [0, 1, 2, 3, 4, 5, 6, 7].map((maxDelayDays) => ({
  minDelayDays: Math.max(0, maxDelayDays - 2),
  maxDelayDays,
}));
/** Calibrated with scripts/bench/triggers.ts, so that random reactions rarely reach it. */
const MIN_EVIDENCE = 4.25;
/** The bonus of the species' commonest allergen. It decides between ingredients that are always eaten together. */
const MAX_PREVALENCE_BONUS = 2;
const MAX_FLARE_DAY_COUNT = 2;
const MAX_TRIGGER_COUNT = 5;

export interface Meal extends Pick<DiaryEntry, 'tolerance'> {
  /** The number of calendar days since any fixed date. */
  dayIndex: number;
  allergenIds: readonly AllergenId[];
}

interface DayCounts {
  /** Days with a mild or bad entry. */
  reactionDayCount: number;
  /** Days with good entries only. */
  goodDayCount: number;
}

/** The counts are of the days that follow a meal with the allergen by `minDelayDays` to `maxDelayDays`. */
export interface Trigger extends DayCounts {
  allergenId: AllergenId;
  minDelayDays: number;
  maxDelayDays: number;
  evidence: number;
}

export interface TriggerRanking extends DayCounts {
  hasEnoughData: boolean;
  /** The likeliest first. Empty if no allergen stands out from chance. */
  triggers: Trigger[];
}

interface Day {
  dayIndex: number;
  hasReaction: boolean;
}

interface Exposure {
  dayIndex: number;
  /** Food that is given in response to a reaction, such as a bland diet, did not cause that reaction. */
  isAfterReaction: boolean;
}

function indexMeals(meals: readonly Meal[]): { days: Day[]; exposuresByAllergen: Map<AllergenId, Exposure[]> } {
  const days = new Map<number, Day>();
  const exposuresByAllergen = new Map<AllergenId, Exposure[]>();
  for (const { dayIndex, tolerance, allergenIds } of meals) {
    const isAfterReaction = days.get(dayIndex)?.hasReaction ?? false;
    days.set(dayIndex, { dayIndex, hasReaction: isAfterReaction || tolerance !== 'good' });
    for (const allergenId of allergenIds) {
      const exposures = exposuresByAllergen.get(allergenId) ?? [];
      exposures.push({ dayIndex, isAfterReaction });
      exposuresByAllergen.set(allergenId, exposures);
    }
  }
  return { days: [...days.values()], exposuresByAllergen };
}

function selectExposedDays(days: Day[], exposures: Exposure[], minDelayDays: number, maxDelayDays: number): Day[] {
  const dayIndexes = new Set<number>();
  for (const { dayIndex, isAfterReaction } of exposures) {
    for (let delayDays = minDelayDays; delayDays <= maxDelayDays; delayDays += 1) {
      if (delayDays > 0 || !isAfterReaction) dayIndexes.add(dayIndex + delayDays);
    }
  }
  return days.filter((day) => dayIndexes.has(day.dayIndex));
}

function countDays(days: Day[]): DayCounts {
  const reactionDayCount = days.filter((day) => day.hasReaction).length;
  return { reactionDayCount, goodDayCount: days.length - reactionDayCount };
}

/** The log-likelihood of the counts, if all their days have the same chance of a reaction. */
function computeLogLikelihood({ reactionDayCount, goodDayCount }: DayCounts): number {
  const dayCount = reactionDayCount + goodDayCount;
  const computeTerm = (count: number): number => (count === 0 ? 0 : count * Math.log(count / dayCount));
  return computeTerm(reactionDayCount) + computeTerm(goodDayCount);
}

/** The log-likelihood ratio of "reactions are likelier on the `exposed` days" to "they are as likely on any day". */
function computeLogLikelihoodRatio(exposed: DayCounts, total: DayCounts): number {
  if (exposed.reactionDayCount / total.reactionDayCount <= exposed.goodDayCount / total.goodDayCount) return 0;
  const unexposed = {
    reactionDayCount: total.reactionDayCount - exposed.reactionDayCount,
    goodDayCount: total.goodDayCount - exposed.goodDayCount,
  };
  return computeLogLikelihood(exposed) + computeLogLikelihood(unexposed) - computeLogLikelihood(total);
}

function getPrevalenceBonus(allergenId: AllergenId, species: Species): number {
  const commonestAllergens = listCommonestAllergens(species);
  const index = commonestAllergens.findIndex(({ id }) => id === allergenId);
  return index === -1 ? 0 : MAX_PREVALENCE_BONUS * (1 - index / commonestAllergens.length);
}

function countMembers({ allergenId }: Trigger): number {
  return getAllergen(allergenId)?.memberIds.length ?? 0;
}

function areRelated(first: Trigger, second: Trigger): boolean {
  return coversAllergen(first.allergenId, second.allergenId) || coversAllergen(second.allergenId, first.allergenId);
}

/** Ranks the allergens that were eaten before reaction days and not before good days. `meals` is in time order. */
export function rankTriggers(meals: readonly Meal[], species: Species): TriggerRanking {
  const { days, exposuresByAllergen } = indexMeals(meals);
  const total = countDays(days);
  const hasEnoughData = total.reactionDayCount >= MIN_REACTION_DAY_COUNT && total.goodDayCount >= MIN_GOOD_DAY_COUNT;
  if (!hasEnoughData) return { ...total, hasEnoughData, triggers: [] };

  // The days of one flare are not independent observations, so the mean flare length divides the evidence.
  const flareCount = days.filter((day, index) => day.hasReaction && !days[index - 1]?.hasReaction).length;
  const flareDayCount = Math.min(total.reactionDayCount / flareCount, MAX_FLARE_DAY_COUNT);
  const candidates = [...exposuresByAllergen].flatMap(([allergenId, exposures]) =>
    DELAY_RANGES.map(({ minDelayDays, maxDelayDays }): Trigger => {
      const exposed = countDays(selectExposedDays(days, exposures, minDelayDays, maxDelayDays));
      const evidence = computeLogLikelihoodRatio(exposed, total) / flareDayCount;
      return { ...exposed, allergenId, minDelayDays, maxDelayDays, evidence };
    }),
  );

  // Of a group and its members, such as poultry and chicken, only the best is kept, and on a tie the narrowest.
  const getScore = (trigger: Trigger): number => trigger.evidence + getPrevalenceBonus(trigger.allergenId, species);
  const triggers = candidates
    .filter(({ evidence }) => evidence >= MIN_EVIDENCE)
    .sort((first, second) => getScore(second) - getScore(first) || countMembers(first) - countMembers(second))
    .filter((trigger, index, ranked) => ranked.findIndex((other) => areRelated(other, trigger)) === index);
  return { ...total, hasEnoughData, triggers: triggers.slice(0, MAX_TRIGGER_COUNT) };
}
