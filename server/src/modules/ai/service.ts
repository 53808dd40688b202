import type { AppDependencies } from '../../dependencies.js';
import { DAY_MS } from '../../durations.js';
import { HttpError } from '../../http/HttpError.js';
import { consumeRateLimit, type RateLimit } from '../rateLimits/service.js';
import { refreshEntitlement } from '../subscriptions/service.js';
import { areIngredientsGrounded, selectGroundedProposals } from './grounding.js';
import type { LanguageModel } from './languageModel.js';
import type { AllergenProposal } from './schemas.js';

const AI_RATE_LIMIT: RateLimit = { name: 'ai', maxCount: 50, windowMs: DAY_MS };

/** Returns the model if the user may call it, and counts the call. */
async function acquireLanguageModel(dependencies: AppDependencies, userId: string): Promise<LanguageModel> {
  const { isPro } = await refreshEntitlement(dependencies, userId);
  if (!isPro) {
    throw new HttpError(403, 'pro_required', `User ${userId} has no Pro subscription`);
  }
  if (!dependencies.languageModel) {
    throw new HttpError(503, 'ai_not_configured', 'AI_BASE_URL is not set');
  }
  await consumeRateLimit(dependencies.database, AI_RATE_LIMIT, userId);
  return dependencies.languageModel;
}

export async function proposeAllergens(
  dependencies: AppDependencies,
  userId: string,
  text: string,
): Promise<AllergenProposal[]> {
  const languageModel = await acquireLanguageModel(dependencies, userId);
  return selectGroundedProposals(await languageModel.extractAllergens(text), text);
}

export async function proposeIngredients(
  dependencies: AppDependencies,
  userId: string,
  text: string,
): Promise<string[]> {
  const languageModel = await acquireLanguageModel(dependencies, userId);
  const ingredients = await languageModel.extractIngredients(text);
  // Dropping only the unknown entry could remove a reworded allergen, so the whole list is refused.
  if (!areIngredientsGrounded(ingredients, text)) {
    throw new HttpError(502, 'ai_failed', 'The model listed an ingredient that is not in the text');
  }
  return ingredients;
}
