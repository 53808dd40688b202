import type { AnalyzedIngredient, Caution, FoodAnalysis, FoodInput, IngredientLocation, TextSource } from './types';
import { coversAllergen } from '../allergens';
import { parseLabel } from '../ingredients/parse';
import { isSubstance } from '../ingredients/terms';
import type { Label, ListDefect, Mention, Segment } from '../ingredients/types';
import type { Species } from '../records';

/** With these defects a text says nothing about the food, so a readable text in another language replaces it. */
const REPLACEABLE_DEFECTS: (ListDefect | null)[] = ['empty', 'notAList', 'analysisOnly', 'unsupportedLanguage'];

function selectDisplayedLabel(primaryLabel: Label, otherLabels: Label[]): Label {
  if (!REPLACEABLE_DEFECTS.includes(primaryLabel.defect)) return primaryLabel;
  const labels = [primaryLabel, ...otherLabels];
  return (
    labels.find(({ defect }) => defect === null) ?? labels.find(({ defect }) => defect !== 'empty') ?? primaryLabel
  );
}

function locateSegment({ start, end }: Segment, label: Label, source: TextSource): IngredientLocation {
  return {
    ingredient: source === 'productName' ? label.text : label.text.slice(start, end),
    range: source === 'displayText' ? { start, end } : null,
    source,
  };
}

function removeNegatedWords({ start, end, terms }: Segment, text: string): string {
  let remainingText = '';
  let offset = start;
  for (const term of terms) {
    if (!term.isNegated) continue;
    remainingText += text.slice(offset, term.start);
    offset = term.end;
  }
  return remainingText + text.slice(offset, end);
}

function hasHydrolysate({ terms }: Segment): boolean {
  return terms.some(({ meaning }) => meaning.id === 'hydrolysate');
}

/** "hydrolysed chicken", "hydrolysed protein (chicken)", "chicken protein (hydrolysed)". */
function isHydrolyzed(segment: Segment, next: Segment | undefined): boolean {
  if (hasHydrolysate(segment) || (segment.parent && hasHydrolysate(segment.parent))) return true;
  return next?.parent === segment && hasHydrolysate(next) && next.terms.filter(isSubstance).length === 1;
}

function analyzeIngredients(label: Label, source: TextSource): AnalyzedIngredient[] {
  return label.segments.map((segment, index) => ({
    location: locateSegment(segment, label, source),
    mentions: segment.mentions,
    searchText: removeNegatedWords(segment, label.text),
    isTrace:
      segment.terms.some(({ isTrace }) => isTrace) && segment.terms.every((term) => term.isTrace || !isSubstance(term)),
    isHydrolyzed: isHydrolyzed(segment, label.segments[index + 1]),
  }));
}

/** A name counts only for the allergens that it mentions and the lists do not: "fish" is explained by listed salmon. */
function analyzeName(name: string, listedIngredients: AnalyzedIngredient[]): AnalyzedIngredient[] {
  const isNamed = (mention: Mention): boolean => mention.cause === 'named';
  const listedIds = listedIngredients
    .flatMap(({ mentions }) => mentions.filter(isNamed))
    .flatMap(({ allergenIds }) => allergenIds);
  const isUnexplained = ({ cause, groupId, vagueTermId }: Mention): boolean => {
    if (groupId) return !listedIds.some((id) => coversAllergen(groupId, id));
    return cause === 'named' || vagueTermId === 'game';
  };
  return analyzeIngredients(parseLabel(name), 'productName').map((ingredient) => ({
    ...ingredient,
    mentions: ingredient.mentions.filter(isUnexplained),
  }));
}

function findToxinCautions(labels: { label: Label; source: TextSource }[]): Caution[] {
  const cautionsByToxin = new Map<string, Caution>();
  for (const { label, source } of labels) {
    for (const segment of label.segments) {
      for (const { meaning, isNegated } of segment.terms) {
        if (meaning.role !== 'toxin' || isNegated || cautionsByToxin.has(meaning.id)) continue;
        cautionsByToxin.set(meaning.id, {
          kind: 'toxicIngredient',
          toxinId: meaning.id,
          ...locateSegment(segment, label, source),
        });
      }
    }
  }
  return [...cautionsByToxin.values()];
}

/** Parses a food's texts. This is the expensive step; every function that takes its result is cheap. */
export function analyzeFood({ name, species, ingredientsText, otherIngredientsTexts }: FoodInput): FoodAnalysis {
  const primaryLabel = parseLabel(ingredientsText ?? '');
  const otherLabels = (otherIngredientsTexts ?? []).filter((text) => text !== ingredientsText).map(parseLabel);
  const displayedLabel = selectDisplayedLabel(primaryLabel, otherLabels);
  const hiddenLabels = [primaryLabel, ...otherLabels].filter((label) => label !== displayedLabel);
  const labels = [
    { label: displayedLabel, source: 'displayText' as const },
    ...hiddenLabels.map((label) => ({ label, source: 'otherText' as const })),
  ];
  const listedIngredients = analyzeIngredients(displayedLabel, 'displayText').concat(
    ...hiddenLabels.map((label) => analyzeIngredients(label, 'otherText')),
  );

  return {
    displayText: displayedLabel.text,
    unrecognizedRanges: displayedLabel.unrecognizedRanges,
    unknownReason: displayedLabel.defect,
    species: species ?? null,
    ingredients: name ? [...listedIngredients, ...analyzeName(name, listedIngredients)] : listedIngredients,
    toxinCautions: findToxinCautions(labels),
    displayedLabel,
  };
}

/** Returns one caution for each toxic ingredient, and one if the food is made for another species than `petSpecies`. */
export function listCautions({ species, toxinCautions }: FoodAnalysis, petSpecies?: Species | null): Caution[] {
  if (!petSpecies || species === null || species === 'both' || species === petSpecies) return toxinCautions;
  return [...toxinCautions, { kind: 'otherSpecies', foodSpecies: species }];
}
