import { defineRoute, downloadSchema, uploadSchema, type Route } from '../../http/route.js';
import { pageQuerySchema } from '../../http/schemas.js';
import { getPhoto, savePhoto } from './photos.js';
import { submissionPageSchema, submissionParamsSchema, submissionRequestSchema, submissionSchema } from './schemas.js';
import { listSubmissions, submitProduct } from './service.js';

export const submissionRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/products',
    summary: 'Submit a new product or a correction for review',
    body: submissionRequestSchema,
    status: 201,
    response: submissionSchema,
    errors: {
      400: ['invalid_barcode'],
      409: ['already_under_review', 'submission_id_conflict'],
      429: ['rate_limited'],
    },
    handler: ({ user, body }, dependencies) => submitProduct(dependencies, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/submissions',
    summary: "List the caller's submissions, newest first",
    query: pageQuerySchema,
    response: submissionPageSchema,
    handler: ({ user, query }, { database }) => listSubmissions(database, user.id, query),
  }),
  defineRoute({
    method: 'put',
    path: '/submissions/{id}/photo',
    summary: 'Upload the photo of the ingredient panel (JPEG or PNG, at most 10 MB)',
    params: submissionParamsSchema,
    body: uploadSchema,
    errors: { 404: ['submission_not_found'], 413: ['storage_full'], 415: ['unsupported_media_type'] },
    handler: ({ user, params, body }, { database }) => savePhoto(database, user.id, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/submissions/{id}/photo',
    summary: 'Download the photo, as the submitter or a moderator',
    params: submissionParamsSchema,
    response: downloadSchema,
    errors: { 404: ['photo_not_found'] },
    handler: ({ user, params }, { database }) => getPhoto(database, user, params.id),
  }),
];
