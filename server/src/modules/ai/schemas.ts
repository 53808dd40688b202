import { z } from 'zod';
import { MAX_DOCUMENT_LENGTH, MAX_LINE_LENGTH, textSchema } from '../../http/schemas.js';

export const aiRequestSchema = z.object({ text: textSchema.min(1).max(MAX_DOCUMENT_LENGTH) }).meta({ id: 'AiRequest' });

// The schemas below validate the model's reply and describe the route's response.

const allergenProposalSchema = z
  .object({
    name: textSchema.max(MAX_LINE_LENGTH).describe('The food, as the passage writes it'),
    status: z.enum(['suspected', 'confirmed']),
    passage: textSchema.describe('The part of the text that the proposal rests on'),
  })
  .meta({ id: 'AllergenProposal' });
export type AllergenProposal = z.infer<typeof allergenProposalSchema>;

export const allergenProposalsSchema = z
  .object({ proposals: z.array(allergenProposalSchema) })
  .meta({ id: 'AllergenProposals' });

export const ingredientListSchema = z
  .object({ ingredients: z.array(textSchema.min(1)) })
  .meta({ id: 'IngredientList' });
