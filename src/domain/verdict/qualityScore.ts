import type { FoodAnalysis, QualityFacts, QualityLabel, QualityScore } from './types';
import { isUnrecognized } from '../ingredients/lists';
import {
  containsRole,
  hasRole,
  isAsserted,
  isFood,
  isMeatSource,
  isPercentage,
  isSubstance,
  isVagueTerm,
  parsePercentage,
} from '../ingredients/terms';
import type { Label, Segment, Term } from '../ingredients/types';
import { VAGUE_TERMS } from '../vocabulary/vagueTerms';
import type { VagueTermId } from '../vocabulary/vagueTerms';

const MIN_HIGH_MEAT_PERCENTAGE = 50;
const MAX_PENALIZED_VAGUE_ENTRY_COUNT = 3;
const MAX_SHORT_LIST_ENTRY_COUNT = 10;
const MIN_FAIR_SCORE = 40;
const MIN_GOOD_SCORE = 70;

const VAGUE_MEAT_IDS: VagueTermId[] = ['meat', 'organ', 'game', 'animalDerivatives', 'animalProtein'];
/** These cost no points, however vague their source: "fish broth", "poultry flavour". */
const MINOR_FORM_IDS: VagueTermId[] = ['broth', 'gravy', 'flavouring', 'gelatine', 'lecithin'];
const MEAT_EXTRACT_IDS: VagueTermId[] = ['fat', 'oil', 'animalFat', 'oilsAndFats', ...MINOR_FORM_IDS];

function isEntry(segment: Segment): boolean {
  if (segment.depth > 0) return false;
  const substances = segment.terms.filter((term) => isSubstance(term) && !term.isNegated && !term.isTrace);
  if (substances.some(isFood) || segment.mentions.some(({ cause }) => cause === 'vagueTerm')) return true;
  return (substances.length > 0 || isUnrecognized(segment)) && !containsRole(segment, ['additive']);
}

/** Returns the terms before "with" or "in": the chicken of "chicken in broth". */
function getMainTerms({ terms }: Segment): Term[] {
  const firstFoodIndex = terms.findIndex(isFood);
  const end = terms.findIndex((term, index) => index > firstFoodIndex && hasRole(term, ['with', 'negation']));
  return end === -1 ? terms : terms.slice(0, end);
}

function isMeatEntry(entry: Segment): boolean {
  const terms = getMainTerms(entry).filter(({ isNegated }) => !isNegated);
  if (terms.some((term) => isVagueTerm(term, MEAT_EXTRACT_IDS))) return false;
  const isVagueMeat = entry.mentions.some(({ vagueTermId }) => vagueTermId && VAGUE_MEAT_IDS.includes(vagueTermId));
  return isVagueMeat || terms.some(isMeatSource);
}

function isMinorForm(entry: Segment): boolean {
  return !containsRole(entry, ['and']) && getMainTerms(entry).some((term) => isVagueTerm(term, MINOR_FORM_IDS));
}

function isVagueEntry(entry: Segment): boolean {
  const hasVagueSubstance = entry.mentions.some(
    ({ vagueTermId, cause }) => vagueTermId && cause !== 'trace' && !VAGUE_TERMS[vagueTermId].isMinor,
  );
  return hasVagueSubstance && !isMinorForm(entry);
}

function isSugar(term: Term): boolean {
  return term.meaning.role === 'sugar' && isAsserted(term);
}

function getLeadingTerms({ terms }: Segment): Term[] {
  const end = terms.findIndex((term) => hasRole(term, ['with']));
  return end === -1 ? terms : terms.slice(0, end);
}

/**
 * Reads "beef 40%", "beef (40%)" and "meat (40%, of which 4% beef)". The amount in "meat (4% beef)" is the beef's.
 * `followers` are the ingredients between `entry` and the next entry.
 */
function readPercentage(entry: Segment, followers: Segment[], text: string): number {
  const amounts = followers
    .filter(({ depth }, index) => depth === 0 || index === 0)
    .map(getLeadingTerms)
    .filter((terms) => !terms.some(isSubstance));
  const term = [getMainTerms(entry), ...amounts].flat().find(isPercentage);
  return term ? parsePercentage(term, text) : 0;
}

function sumMeatPercentages({ mainList, text }: Label): number {
  const entryIndexes = mainList.flatMap((segment, index) => (isEntry(segment) ? index : []));
  const sum = entryIndexes.reduce((total, entryIndex, position) => {
    const entry = mainList[entryIndex] as Segment;
    return isMeatEntry(entry)
      ? total + readPercentage(entry, mainList.slice(entryIndex + 1, entryIndexes[position + 1]), text)
      : total;
  }, 0);
  // Rounding removes the floating-point error that would put 16.7 + 16.6 + 16.7 below 50.
  return Math.min(100, Math.round(sum * 1000) / 1000);
}

function collectQualityFacts(label: Label): QualityFacts {
  const entries = label.mainList.filter(isEntry);
  return {
    isNamedMeatFirst: entries[0] !== undefined && isMeatEntry(entries[0]) && !isVagueEntry(entries[0]),
    meatPercentage: sumMeatPercentages(label),
    vagueEntryCount: entries.filter(isVagueEntry).length,
    hasSugar: label.segments.some(
      ({ section, terms }) => (section === 'list' || section === 'additives') && terms.some(isSugar),
    ),
    entryCount: entries.length,
  };
}

export function getQualityLabel(score: number): QualityLabel {
  if (score >= MIN_GOOD_SCORE) return 'good';
  return score >= MIN_FAIR_SCORE ? 'fair' : 'poor';
}

/** Returns null if the list is not understood. */
export function computeQualityScore({ unknownReason, displayedLabel }: FoodAnalysis): QualityScore | null {
  if (unknownReason !== null) return null;
  const facts = collectQualityFacts(displayedLabel);
  const allTerms: QualityScore['terms'] = [
    { id: 'base', points: 50 },
    { id: 'namedMeatFirst', points: facts.isNamedMeatFirst ? 20 : 0 },
    { id: 'highMeatPercentage', points: facts.meatPercentage >= MIN_HIGH_MEAT_PERCENTAGE ? 10 : 0 },
    { id: 'vagueTerms', points: -10 * Math.min(facts.vagueEntryCount, MAX_PENALIZED_VAGUE_ENTRY_COUNT) },
    { id: 'sugar', points: facts.hasSugar ? -10 : 0 },
    { id: 'shortList', points: facts.entryCount <= MAX_SHORT_LIST_ENTRY_COUNT ? 10 : 0 },
  ];
  const terms = allTerms.filter(({ points }) => points !== 0);
  const score = terms.reduce((sum, { points }) => sum + points, 0);
  return { score, label: getQualityLabel(score), terms, facts };
}
