import { z } from 'zod';
import { defineRoute, downloadSchema, uploadSchema, type Route } from '../../http/route.js';
import { idSchema } from '../../http/schemas.js';
import { loadAttachmentContent, storeAttachmentContent } from './service.js';

const attachmentParamsSchema = z.object({ id: idSchema });

export const attachmentRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/attachments/{id}/content',
    summary: 'Upload the JPEG, PNG or PDF content of a synced attachment record',
    params: attachmentParamsSchema,
    body: uploadSchema,
    errors: { 404: ['attachment_not_found'], 413: ['storage_full'], 415: ['unsupported_media_type'] },
    handler: ({ params, body, user }, { database }) => storeAttachmentContent(database, user.id, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/attachments/{id}/content',
    summary: 'Download the content of an attachment',
    params: attachmentParamsSchema,
    response: downloadSchema,
    errors: { 404: ['attachment_not_found'] },
    handler: ({ params, user }, { database }) => loadAttachmentContent(database, user.id, params.id),
  }),
];
