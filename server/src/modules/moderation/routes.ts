import { defineRoute, type Route } from '../../http/route.js';
import { pageQuerySchema } from '../../http/schemas.js';
import { parseBarcode } from '../products/barcode.js';
import { barcodeParamsSchema } from '../products/schemas.js';
import { submissionSchema } from '../submissions/schemas.js';
import { decisionSchema, moderationQueueSchema } from './schemas.js';
import { decideSubmission, getModerationQueue } from './service.js';

export const moderationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/moderation',
    summary: 'List pending submissions, oldest first',
    requiredRole: 'moderator',
    query: pageQuerySchema,
    response: moderationQueueSchema,
    handler: ({ query }, { database }) => getModerationQueue(database, query),
  }),
  defineRoute({
    method: 'post',
    path: '/moderation/{barcode}',
    summary: 'Approve, reject, or edit and approve a pending submission',
    requiredRole: 'moderator',
    params: barcodeParamsSchema,
    body: decisionSchema,
    response: submissionSchema,
    errors: { 400: ['invalid_barcode'], 404: ['submission_not_found'], 409: ['already_decided'] },
    handler: ({ user, params, body }, dependencies) =>
      decideSubmission(dependencies, user.id, parseBarcode(params.barcode), body),
  }),
];
