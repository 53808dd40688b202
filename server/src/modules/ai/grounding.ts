import type { AllergenProposal } from './schemas.js';

const NON_ALPHANUMERIC_PATTERN = /[^\p{Letter}\p{Number}]/gu;

/** Removes what a model changes when it quotes: letter case, spacing, punctuation and hyphenation. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(NON_ALPHANUMERIC_PATTERN, '');
}

function containsQuote(normalizedText: string, quote: string): boolean {
  const normalizedQuote = normalizeText(quote);
  return normalizedQuote !== '' && normalizedText.includes(normalizedQuote);
}

/** Keeps one proposal per name, and only if `text` contains its passage and the passage contains its name. */
export function selectGroundedProposals(proposals: AllergenProposal[], text: string): AllergenProposal[] {
  const normalizedText = normalizeText(text);
  const proposalsByName = new Map<string, AllergenProposal>();
  for (const proposal of proposals) {
    const { name, passage } = proposal;
    const isGrounded = containsQuote(normalizedText, passage) && containsQuote(normalizeText(passage), name);
    if (isGrounded && proposalsByName.get(normalizeText(name))?.status !== 'confirmed') {
      proposalsByName.set(normalizeText(name), proposal);
    }
  }
  return [...proposalsByName.values()];
}

export function areIngredientsGrounded(ingredients: string[], text: string): boolean {
  const normalizedText = normalizeText(text);
  return ingredients.every((ingredient) => containsQuote(normalizedText, ingredient));
}
