import type { AllergenProposal } from './schemas.js';

const NON_ALPHANUMERIC_PATTERN = /[^\p{Letter}\p{Number}]/gu;

/** Drops what a model changes when it quotes: letter case, spacing, punctuation and hyphenation. */
function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(NON_ALPHANUMERIC_PATTERN, '');
}

function containsQuote(foldedText: string, quote: string): boolean {
  const foldedQuote = foldText(quote);
  return foldedQuote !== '' && foldedText.includes(foldedQuote);
}

/** Keeps one proposal per name, and only if `text` contains its passage and the passage contains its name. */
export function selectGroundedProposals(proposals: AllergenProposal[], text: string): AllergenProposal[] {
  const foldedText = foldText(text);
  const proposalsByName = new Map<string, AllergenProposal>();
  for (const proposal of proposals) {
    const { name, passage } = proposal;
    const isGrounded = containsQuote(foldedText, passage) && containsQuote(foldText(passage), name);
    if (isGrounded && proposalsByName.get(foldText(name))?.status !== 'confirmed') {
      proposalsByName.set(foldText(name), proposal);
    }
  }
  return [...proposalsByName.values()];
}

export function areIngredientsGrounded(ingredients: string[], text: string): boolean {
  const foldedText = foldText(text);
  return ingredients.every((ingredient) => containsQuote(foldedText, ingredient));
}
