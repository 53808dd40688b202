import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { timestampSchema } from '../records/fieldSchemas.js';
import { syncRecordSchema } from '../records/recordTypes.js';

export const MAX_PUSH_RECORD_COUNT = 500;

const pushedRecordSchema = z.object({ type: z.string(), record: z.record(z.string(), z.unknown()) }).meta({
  id: 'PushedRecord',
  description:
    'A SyncRecord. Each is validated separately, so an invalid one is refused alone. An omitted field keeps its value.',
});

export const syncRequestSchema = z
  .object({
    since: timestampSchema.nullable().default(null).describe('From the previous response; null pulls everything.'),
    householdJoinedAt: timestampSchema
      .nullable()
      .default(null)
      .describe('From the previous response. If the membership has changed, `since` is ignored.'),
    knownPetIds: z.array(idSchema).default([]).describe('The undeleted pets on the phone.'),
    records: z.array(pushedRecordSchema).max(MAX_PUSH_RECORD_COUNT).default([]),
  })
  .meta({ id: 'SyncRequest' });

const refusalCodeSchema = z
  .enum(['invalid_record', 'pet_not_found', 'parent_not_found', 'pet_read_only'])
  .meta({ id: 'RefusalCode' });

const pushResultSchema = z
  .union([
    z.object({ status: z.literal('accepted') }),
    z.object({ status: z.literal('superseded'), stored: syncRecordSchema }),
    z.object({
      status: z.literal('refused'),
      code: refusalCodeSchema,
      detail: z.string(),
      stored: syncRecordSchema.optional(),
    }),
  ])
  .meta({ id: 'PushResult' });

export const syncResponseSchema = z
  .object({
    results: z.array(pushResultSchema).describe('One for each pushed record, in the order of the request.'),
    records: z.array(syncRecordSchema),
    since: timestampSchema,
    hasMore: z.boolean(),
    householdJoinedAt: timestampSchema.nullable(),
    readOnlyPetIds: z.array(idSchema),
    revokedPetIds: z.array(idSchema).describe('Those of `knownPetIds` that the phone must delete.'),
    unknownPetIds: z.array(idSchema).describe('Those of `knownPetIds` that the phone must push again.'),
    missingContentIds: z.array(idSchema).describe('The pushed attachments whose content is not uploaded.'),
    isFullPushRequired: z.boolean().describe('The server was restored to a state older than `since`.'),
  })
  .meta({ id: 'SyncResponse' });

export type PushedRecord = z.infer<typeof pushedRecordSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type RefusalCode = z.infer<typeof refusalCodeSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
