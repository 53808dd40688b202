import { z } from 'zod';
import { MAX_NOTE_LENGTH, textSchema } from '../../http/schemas.js';
import { productSchema } from '../products/schemas.js';
import { productDetailsSchema, submissionSchema } from '../submissions/schemas.js';

const moderationItemSchema = z
  .object({
    submission: submissionSchema,
    currentProduct: z.union([productSchema, z.null()]).describe('What other users see now, if this is a correction'),
  })
  .meta({ id: 'ModerationItem' });

export const moderationQueueSchema = z
  .object({ items: z.array(moderationItemSchema), totalCount: z.int() })
  .meta({ id: 'ModerationQueue' });
export type ModerationQueue = z.infer<typeof moderationQueueSchema>;

const submissionId = z.uuid().describe('Prevents the decision from applying to a later submission for the barcode');

export const decisionSchema = z
  .discriminatedUnion('action', [
    z.object({ action: z.literal('approve'), submissionId }),
    z.object({ action: z.literal('reject'), submissionId, reason: textSchema.min(1).max(MAX_NOTE_LENGTH) }),
    z.object({ action: z.literal('edit'), submissionId, product: productDetailsSchema }).describe('Edit, then approve'),
  ])
  .meta({ id: 'ModerationDecision' });
export type Decision = z.infer<typeof decisionSchema>;
