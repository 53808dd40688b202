import type { Species } from '../records';
import { ALLERGEN_IDS, CATALOGUE, MEMBER_IDS_BY_GROUP } from '../vocabulary/catalogue';
import type { AllergenFamily, AllergenId } from '../vocabulary/catalogue';

export interface Allergen {
  id: AllergenId;
  family: AllergenFamily;
  label: { en: string; de: string };
  /** The members of a group allergen (fish, poultry, shellfish, grain, gluten). Empty for every other allergen. */
  memberIds: readonly AllergenId[];
}

// In order of frequency. The first four for dogs and three for cats are from Mueller, Olivry and Prélaud (2016).
const COMMONEST_IDS_BY_SPECIES: Record<Species, AllergenId[]> = {
  dog: ['beef', 'dairy', 'chicken', 'wheat', 'soy', 'lamb', 'corn', 'egg'],
  cat: ['beef', 'fish', 'chicken', 'wheat', 'corn', 'dairy', 'lamb', 'egg'],
};

/** The whole catalogue, ordered by family. */
export const ALLERGENS: readonly Allergen[] = ALLERGEN_IDS.map((id) => {
  const { family, en, de } = CATALOGUE[id];
  return { id, family, label: { en, de }, memberIds: MEMBER_IDS_BY_GROUP[id] ?? [] };
});

const ALLERGENS_BY_ID = new Map<string, Allergen>(ALLERGENS.map((allergen) => [allergen.id, allergen]));

/** Returns undefined for an id that this version lacks, such as one synced from a newer version. */
export function getAllergen(id: string): Allergen | undefined {
  return ALLERGENS_BY_ID.get(id);
}

/** Returns the German label for a `language` tag such as `de` or `de-AT`, else the English one, or `id` if unknown. */
export function getAllergenLabel(id: string, language: string): string {
  return getAllergen(id)?.label[language.startsWith('de') ? 'de' : 'en'] ?? id;
}

/** Returns the eight commonest food allergens of `species`, the commonest first. */
export function listCommonestAllergens(species: Species): Allergen[] {
  return COMMONEST_IDS_BY_SPECIES[species].flatMap((id) => getAllergen(id) ?? []);
}

/** Whether an allergy to `coveringId` includes `coveredId`: it is the same id, or one of its groups. */
export function coversAllergen(coveringId: string, coveredId: string): boolean {
  return coveringId === coveredId || (getAllergen(coveringId)?.memberIds.some((id) => id === coveredId) ?? false);
}
