import { type AllergenChoice, coversChoice, getAllergenKey, parseAllergenChoices } from '@/domain/allergenChoices';
import type { ApiSchemas } from '@/types/ApiSchemas';

export interface Proposal extends AllergenChoice, Pick<ApiSchemas['AllergenProposal'], 'status' | 'passage'> {}

export interface ResolvedProposals {
  newProposals: Proposal[];
  /** The proposals that the pet's allergies already cover. */
  knownProposals: Proposal[];
}

/** Maps the model's names to the catalogue, else to free text, with one proposal for each allergen. */
export function resolveProposals(
  modelProposals: ApiSchemas['AllergenProposal'][],
  allergies: AllergenChoice[],
): ResolvedProposals {
  const proposalsByKey = new Map<string, Proposal>();
  for (const { name, status, passage } of modelProposals) {
    for (const choice of parseAllergenChoices(name)) {
      const key = getAllergenKey(choice);
      if (proposalsByKey.get(key)?.status !== 'confirmed') proposalsByKey.set(key, { ...choice, status, passage });
    }
  }
  const proposals = [...proposalsByKey.values()];
  const knownProposals = proposals.filter((proposal) => allergies.some((allergy) => coversChoice(allergy, proposal)));
  return { knownProposals, newProposals: proposals.filter((proposal) => !knownProposals.includes(proposal)) };
}
