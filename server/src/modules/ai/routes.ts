import { defineRoute, type Route } from '../../http/route.js';
import { aiRequestSchema, allergenProposalsSchema, ingredientListSchema } from './schemas.js';
import { proposeAllergens, proposeIngredients } from './service.js';

const errors = {
  403: ['pro_required'],
  429: ['rate_limited'],
  502: ['ai_failed'],
  503: ['ai_not_configured'],
  504: ['ai_timeout'],
};

export const aiRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/ai/allergens',
    summary: 'Propose allergens from the text of a vet report (Pro)',
    body: aiRequestSchema,
    response: allergenProposalsSchema,
    errors,
    handler: async ({ user, body }, dependencies) => ({
      proposals: await proposeAllergens(dependencies, user.id, body.text),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/ai/ingredients',
    summary: 'Extract a clean list from the text of an ingredient panel (Pro)',
    body: aiRequestSchema,
    response: ingredientListSchema,
    errors,
    handler: async ({ user, body }, dependencies) => ({
      ingredients: await proposeIngredients(dependencies, user.id, body.text),
    }),
  }),
];
