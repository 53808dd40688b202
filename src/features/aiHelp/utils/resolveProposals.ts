import { coversAllergen, findAllergenByName } from '@/domain/allergens';
import type { Allergy } from '@/domain/records';
import { analyzeFood } from '@/domain/verdict';
import type { ApiSchemas } from '@/types/ApiSchemas';

type AllergenChoice = Pick<Allergy, 'allergenId' | 'freeText'>;

export interface Proposal extends AllergenChoice, Pick<ApiSchemas['AllergenProposal'], 'status' | 'passage'> {}

export interface ResolvedProposals {
  newProposals: Proposal[];
  /** The proposals that the pet's allergies already cover. */
  knownProposals: Proposal[];
}

export function getAllergenKey({ allergenId, freeText }: AllergenChoice): string {
  return allergenId ?? `freeText:${freeText?.toLowerCase()}`;
}

/** Reads `name` like an ingredient, because "chicken protein" as free text would not match "chicken meal". */
function findAllergenIds(name: string): string[] {
  const allergen = findAllergenByName(name);
  if (allergen) return [allergen.id];
  return analyzeFood({ ingredientsText: name })
    .ingredients.flatMap(({ mentions }) => mentions)
    .flatMap(({ cause, groupId, allergenIds }) => groupId ?? (cause === 'vagueTerm' ? [] : allergenIds));
}

function listChoices(name: string): AllergenChoice[] {
  const allergenIds = findAllergenIds(name);
  if (allergenIds.length === 0) return [{ allergenId: null, freeText: name }];
  return allergenIds.map((allergenId) => ({ allergenId, freeText: null }));
}

function coversChoice(allergy: AllergenChoice, choice: AllergenChoice): boolean {
  if (allergy.allergenId && choice.allergenId) return coversAllergen(allergy.allergenId, choice.allergenId);
  return getAllergenKey(allergy) === getAllergenKey(choice);
}

/** Maps the model's names to the catalogue, else to free text, with one proposal for each allergen. */
export function resolveProposals(
  modelProposals: ApiSchemas['AllergenProposal'][],
  allergies: AllergenChoice[],
): ResolvedProposals {
  const proposalsByKey = new Map<string, Proposal>();
  for (const { name, status, passage } of modelProposals) {
    for (const choice of listChoices(name)) {
      const key = getAllergenKey(choice);
      if (proposalsByKey.get(key)?.status !== 'confirmed') proposalsByKey.set(key, { ...choice, status, passage });
    }
  }
  const proposals = [...proposalsByKey.values()];
  const knownProposals = proposals.filter((proposal) => allergies.some((allergy) => coversChoice(allergy, proposal)));
  return { knownProposals, newProposals: proposals.filter((proposal) => !knownProposals.includes(proposal)) };
}
