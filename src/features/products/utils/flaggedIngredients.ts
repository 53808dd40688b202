import { joinDetails } from '@/domain/text';
import type { Hit, IngredientLocation } from '@/domain/verdict';
import { i18n } from '@/i18n';

import { formatHitAllergens, LEVEL_STYLES } from './describeVerdict';

export const HIT_STYLES = { match: LEVEL_STYLES.red, possible: LEVEL_STYLES.orange };

/** One ingredient with every allergy that it touches. */
export interface FlaggedIngredient extends IngredientLocation {
  /** The most severe kind among `hits`. */
  kind: Hit['kind'];
  hits: Hit[];
}

function groupHits(hits: Hit[], getKey: (hit: Hit) => string): [Hit, ...Hit[]][] {
  const groups = new Map<string, [Hit, ...Hit[]]>();
  for (const hit of hits) {
    const group = groups.get(getKey(hit));
    if (group) group.push(hit);
    else groups.set(getKey(hit), [hit]);
  }
  return [...groups.values()];
}

/** `hits` must list matches first, as a verdict does. */
export function listFlaggedIngredients(hits: Hit[]): FlaggedIngredient[] {
  return groupHits(hits, (hit) => `${hit.source} ${hit.range?.start ?? hit.ingredient}`).map((group) => {
    const { ingredient, range, source, kind } = group[0];
    return { ingredient, range, source, kind, hits: group };
  });
}

/** A multipack repeats its ingredients in every recipe. */
export function removeRepeatedIngredients(ingredients: FlaggedIngredient[]): FlaggedIngredient[] {
  const entries = ingredients.map((item) => [`${item.kind} ${item.ingredient.toLowerCase()}`, item] as const);
  return [...new Map(entries).values()];
}

/** Returns a line such as "Matches chicken · vet-confirmed" for each kind and status among `hits`. */
export function formatHitReasons(hits: Hit[]): string {
  return groupHits(hits, (hit) => `${hit.kind} ${hit.allergy.status}`)
    .map((group) => {
      const { kind, allergy, source } = group[0];
      return joinDetails([
        i18n.t(`products.hits.${kind}`, { allergens: formatHitAllergens(group) }),
        i18n.t(`allergies.statusInline.${allergy.status}`),
        source !== 'displayText' && i18n.t(`products.hits.sources.${source}`),
      ]);
    })
    .join('\n');
}
