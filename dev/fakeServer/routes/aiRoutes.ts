import { findAllergenByName } from '@/domain/allergens';
import type { ApiSchemas } from '@/types/ApiSchemas';

import { FakeProblem, type FakeRequest, type FakeRoute } from '../FakeRoute';

const SENTENCE_PATTERN = /[^.\s][^.\n]*\.?/g;
const WORD_PATTERN = /\p{Letter}{3,}/gu;
const CONFIRMATION_PATTERN = /confirmed|bestätigt/i;
const HEADING_PATTERN = /^[^:,]*:/;
const SEPARATOR_PATTERN = /[,;](?!\d)|\n/;

function readText({ getAccount, body }: FakeRequest): string {
  if (!getAccount().isPro) throw new FakeProblem(403, 'pro_required');
  return (body as ApiSchemas['AiRequest']).text;
}

/** Proposes every catalogue allergen that a sentence names. */
function proposeAllergens(request: FakeRequest): ApiSchemas['AllergenProposals'] {
  const passages = readText(request).match(SENTENCE_PATTERN) ?? [];
  return {
    proposals: passages.flatMap((passage) => {
      const names = (passage.match(WORD_PATTERN) ?? []).filter((word) => findAllergenByName(word));
      const status = CONFIRMATION_PATTERN.test(passage) ? 'confirmed' : 'suspected';
      return names.map((name) => ({ name, status, passage }));
    }),
  };
}

function proposeIngredients(request: FakeRequest): ApiSchemas['IngredientList'] {
  const entries = readText(request).replace(HEADING_PATTERN, '').split(SEPARATOR_PATTERN);
  return { ingredients: entries.map((entry) => entry.trim()).filter(Boolean) };
}

export function createAiRoutes(): FakeRoute[] {
  return [
    { method: 'post', path: '/ai/allergens', handle: proposeAllergens },
    { method: 'post', path: '/ai/ingredients', handle: proposeIngredients },
  ];
}
