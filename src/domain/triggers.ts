import { type AllergenId, coversAllergen, getAllergen } from './allergens';
import type { DiaryEntry, Species } from './records';

export const MIN_REACTION_DAY_COUNT = 3;
export const MIN_GOOD_DAY_COUNT = 5;

/** The percentage of food-allergic pets that react to each allergen, from Mueller, Olivry and Prélaud (2016). */
export const PREVALENCE_PERCENTAGES: Record<Species, Partial<Record<AllergenId, number>>> = {
  dog: { beef: 34, dairy: 17, chicken: 15, wheat: 13, soy: 6, lamb: 5, corn: 4, egg: 4, pork: 2, fish: 2, rice: 2 },
  cat: { beef: 18, fish: 17, chicken: 5, wheat: 4, corn: 4, dairy: 4, lamb: 3 },
};
const DEFAULT_PREVALENCE_PERCENTAGE = 1;
/** Lower than a member's, so that a group such as poultry outranks duck only if it fits the diary better. */
const DEFAULT_GROUP_PREVALENCE_PERCENTAGE = 0.3;

/** Pets differ in how long after a meal they react. 0 is the same day. */
const DELAY_RANGES = [0, 1, 2, 3, 4, 5, 6, 7].map((maxDelayDays) => ({
  minDelayDays: Math.max(0, maxDelayDays - 1),
  maxDelayDays,
}));
/** The probability that a reaction lasts into the next logged day. */
const PERSISTENCE_RATES = [0.2, 0.5, 0.8];
const ALLERGY_HYPOTHESIS: Hypothesis = { backgroundRates: [0.03, 0.1], allergenRates: [0.5, 0.8] };
const NULL_HYPOTHESIS: Hypothesis = { backgroundRates: [0.03, 0.1, 0.2, 0.4, 0.8], allergenRates: [0] };
/** Calibrated with scripts/bench/triggers.ts, so that random reactions rarely reach it. */
const MIN_ODDS = 1.5;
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
  /** The posterior odds of "this allergen causes reactions" against "no food does". */
  odds: number;
  /** The allergens that were eaten on exactly the same days, so that only prevalence orders them. */
  inseparableIds: AllergenId[];
}

export interface TriggerRanking extends DayCounts {
  hasEnoughData: boolean;
  /** The likeliest first. Empty if no allergen stands out from chance. */
  triggers: Trigger[];
}

/** The daily probabilities of a reaction. A pet's own are unknown, so a likelihood is the mean over these values. */
interface Hypothesis {
  /** For a cause other than the allergen. */
  backgroundRates: number[];
  /** For the allergen, on a day that follows a meal with it. */
  allergenRates: number[];
}

interface Day {
  dayIndex: number;
  hasReaction: boolean;
}

/** Days that have the same probability of a reaction. */
interface Stratum extends DayCounts {
  isExposed: boolean;
  followsReaction: boolean;
}

/** A day's first meal with an allergen. */
interface Exposure {
  dayIndex: number;
  /** Food that is given in response to a reaction, such as a bland diet, did not cause that reaction. */
  isAfterReaction: boolean;
}

type Candidate = Omit<Trigger, 'inseparableIds'>;

function indexMeals(meals: readonly Meal[]): { days: Day[]; exposuresByAllergen: Map<AllergenId, Exposure[]> } {
  const days = new Map<number, Day>();
  const exposuresByAllergen = new Map<AllergenId, Exposure[]>();
  for (const { dayIndex, tolerance, allergenIds } of meals) {
    const isAfterReaction = days.get(dayIndex)?.hasReaction ?? false;
    days.set(dayIndex, { dayIndex, hasReaction: isAfterReaction || tolerance !== 'good' });
    for (const allergenId of allergenIds) {
      const exposures = exposuresByAllergen.get(allergenId) ?? [];
      if (exposures.at(-1)?.dayIndex !== dayIndex) exposures.push({ dayIndex, isAfterReaction });
      exposuresByAllergen.set(allergenId, exposures);
    }
  }
  return { days: [...days.values()], exposuresByAllergen };
}

function getExposedDayIndexes(exposures: Exposure[], minDelayDays: number, maxDelayDays: number): Set<number> {
  const dayIndexes = new Set<number>();
  for (const { dayIndex, isAfterReaction } of exposures) {
    for (let delayDays = minDelayDays; delayDays <= maxDelayDays; delayDays += 1) {
      if (delayDays > 0 || !isAfterReaction) dayIndexes.add(dayIndex + delayDays);
    }
  }
  return dayIndexes;
}

function countDays(days: Day[]): DayCounts {
  const reactionDayCount = days.filter((day) => day.hasReaction).length;
  return { reactionDayCount, goodDayCount: days.length - reactionDayCount };
}

function stratifyDays(days: Day[], exposedDayIndexes: ReadonlySet<number>): Stratum[] {
  const strata = [false, true].flatMap((isExposed) =>
    [false, true].map((followsReaction) => ({ isExposed, followsReaction, reactionDayCount: 0, goodDayCount: 0 })),
  );
  let followsReaction = false;
  for (const { dayIndex, hasReaction } of days) {
    const isExposed = exposedDayIndexes.has(dayIndex);
    for (const stratum of strata) {
      if (stratum.isExposed !== isExposed || stratum.followsReaction !== followsReaction) continue;
      if (hasReaction) stratum.reactionDayCount += 1;
      else stratum.goodDayCount += 1;
    }
    followsReaction = hasReaction;
  }
  return strata;
}

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** A noisy-OR model: a day is good unless the background, a persisting flare or the allergen causes a reaction. */
function computeLikelihood(strata: Stratum[], { backgroundRates, allergenRates }: Hypothesis): number {
  const rateCombinations = backgroundRates.flatMap((background) =>
    PERSISTENCE_RATES.flatMap((persistence) =>
      allergenRates.map((allergen) => ({ background, persistence, allergen })),
    ),
  );
  const likelihoods = rateCombinations.map(({ background, persistence, allergen }) =>
    strata.reduce((product, { followsReaction, isExposed, goodDayCount, reactionDayCount }) => {
      const goodDayRate = (1 - background) * (followsReaction ? 1 - persistence : 1) * (isExposed ? 1 - allergen : 1);
      return product * goodDayRate ** goodDayCount * (1 - goodDayRate) ** reactionDayCount;
    }, 1),
  );
  return computeMean(likelihoods);
}

function getPriorOdds(allergenId: AllergenId, species: Species): number {
  const isGroup = Boolean(getAllergen(allergenId)?.memberIds.length);
  const defaultPercentage = isGroup ? DEFAULT_GROUP_PREVALENCE_PERCENTAGE : DEFAULT_PREVALENCE_PERCENTAGE;
  return (PREVALENCE_PERCENTAGES[species][allergenId] ?? defaultPercentage) / 100;
}

/** The odds are the mean over all delays. The counts are those of the delay that fits best. */
function scoreAllergen(allergenId: AllergenId, exposures: Exposure[], days: Day[], species: Species): Candidate {
  const fits = DELAY_RANGES.map((delayRange) => {
    const dayIndexes = getExposedDayIndexes(exposures, delayRange.minDelayDays, delayRange.maxDelayDays);
    const likelihood = computeLikelihood(stratifyDays(days, dayIndexes), ALLERGY_HYPOTHESIS);
    return { delayRange, dayIndexes, likelihood };
  });
  const bestFit = fits.reduce((best, fit) => (fit.likelihood > best.likelihood ? fit : best));
  const nullLikelihood = computeLikelihood(stratifyDays(days, new Set()), NULL_HYPOTHESIS);
  const bayesFactor = computeMean(fits.map((fit) => fit.likelihood)) / nullLikelihood;
  const odds = getPriorOdds(allergenId, species) * bayesFactor;
  const exposedDays = days.filter((day) => bestFit.dayIndexes.has(day.dayIndex));
  return { allergenId, odds, ...bestFit.delayRange, ...countDays(exposedDays) };
}

function areRelated(first: Candidate, second: Candidate): boolean {
  return coversAllergen(first.allergenId, second.allergenId) || coversAllergen(second.allergenId, first.allergenId);
}

/** Keeps the first of a group and its member, such as poultry and chicken. A removed group removes no other member. */
function removeRelatedCandidates(candidates: Candidate[]): Candidate[] {
  const keptCandidates: Candidate[] = [];
  for (const candidate of candidates) {
    if (!keptCandidates.some((other) => areRelated(other, candidate))) keptCandidates.push(candidate);
  }
  return keptCandidates;
}

/**
 * Ranks the allergens that were eaten before reaction days and not before good days. `meals` is in time order and
 * spans at most two years, beyond which the likelihoods can underflow.
 */
export function rankTriggers(meals: readonly Meal[], species: Species): TriggerRanking {
  const { days, exposuresByAllergen } = indexMeals(meals);
  const total = countDays(days);
  const hasEnoughData = total.reactionDayCount >= MIN_REACTION_DAY_COUNT && total.goodDayCount >= MIN_GOOD_DAY_COUNT;
  if (!hasEnoughData) return { ...total, hasEnoughData, triggers: [] };

  const candidates = removeRelatedCandidates(
    [...exposuresByAllergen]
      .map(([allergenId, exposures]) => scoreAllergen(allergenId, exposures, days, species))
      .filter((counts) => counts.reactionDayCount / total.reactionDayCount > counts.goodDayCount / total.goodDayCount)
      .sort((first, second) => second.odds - first.odds),
  );

  function listInseparableIds(allergenId: AllergenId): AllergenId[] {
    const exposureKey = JSON.stringify(exposuresByAllergen.get(allergenId));
    return candidates
      .map((candidate) => candidate.allergenId)
      .filter((id) => id !== allergenId && JSON.stringify(exposuresByAllergen.get(id)) === exposureKey);
  }

  const triggers = candidates
    .filter(({ odds }) => odds >= MIN_ODDS)
    .slice(0, MAX_TRIGGER_COUNT)
    .map((candidate) => ({ ...candidate, inseparableIds: listInseparableIds(candidate.allergenId) }));
  return { ...total, hasEnoughData, triggers };
}
