import { z } from 'zod';
import type { Config } from '../../config.js';
import { HttpError } from '../../http/HttpError.js';
import { ALLERGEN_INSTRUCTIONS, INGREDIENT_INSTRUCTIONS } from './prompts.js';
import { allergenProposalsSchema, ingredientListSchema, type AllergenProposal } from './schemas.js';

const DEFAULT_TIMEOUT_MS = 15_000;
/** Some servers ignore `response_format`, and their models wrap the JSON in a Markdown code fence. */
const CODE_FENCE_PATTERN = /^```(json)?|```$/g;

const choiceSchema = z.object({ message: z.object({ content: z.string().trim() }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** Its results are well-formed, but not yet checked against `text`. */
export interface LanguageModel {
  extractAllergens: (text: string) => Promise<AllergenProposal[]>;
  extractIngredients: (text: string) => Promise<string[]>;
}

/** Returns a client for an OpenAI-compatible chat endpoint, or undefined if AI_BASE_URL is unset. */
export function createLanguageModel(config: Config, timeoutMs = DEFAULT_TIMEOUT_MS): LanguageModel | undefined {
  if (!config.AI_BASE_URL) {
    return undefined;
  }

  async function requestCompletion(instructions: string, text: string, signal: AbortSignal): Promise<string> {
    const response = await fetch(`${config.AI_BASE_URL}/chat/completions`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(config.AI_API_KEY && { Authorization: `Bearer ${config.AI_API_KEY}` }),
      },
      body: JSON.stringify({
        model: config.AI_MODEL,
        response_format: { type: 'json_object' },
        // The user's text is a message of its own and is never interpolated into the instructions.
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: text },
        ],
      }),
      signal,
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`The chat endpoint returned status ${response.status}`);
    }
    return completionSchema.parse(await response.json()).choices[0].message.content;
  }

  async function requestJson<Reply>(instructions: string, text: string, schema: z.ZodType<Reply>): Promise<Reply> {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const content = await requestCompletion(instructions, text, signal);
      return schema.parse(JSON.parse(content.replace(CODE_FENCE_PATTERN, '')));
    } catch (error) {
      if (signal.aborted) {
        throw new HttpError(504, 'ai_timeout', `The model did not respond within ${timeoutMs} ms`);
      }
      // A SyntaxError quotes the reply, which can hold the user's text, so it stays out of the log.
      const cause = error instanceof SyntaxError ? new Error('The reply is not JSON') : error;
      throw new HttpError(502, 'ai_failed', 'The model refused the request or sent an invalid reply', { cause });
    }
  }

  return {
    extractAllergens: async (text) =>
      (await requestJson(ALLERGEN_INSTRUCTIONS, text, allergenProposalsSchema)).proposals,
    extractIngredients: async (text) =>
      (await requestJson(INGREDIENT_INSTRUCTIONS, text, ingredientListSchema)).ingredients,
  };
}
