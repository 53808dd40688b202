import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

const INVITE_CODE_SEPARATOR_PATTERN = /[^A-Z0-9]/g;
const MAX_TYPED_INVITE_CODE_LENGTH = 40;

export const householdParamsSchema = z.object({ id: idSchema });
export const memberParamsSchema = z.object({ id: idSchema, userId: idSchema });
export const sharePetRequestSchema = z.object({ petId: idSchema });

export const joinRequestSchema = z.object({
  inviteCode: z
    .string()
    .max(MAX_TYPED_INVITE_CODE_LENGTH)
    .overwrite((code) => code.toUpperCase().replace(INVITE_CODE_SEPARATOR_PATTERN, ''))
    .describe('Letter case, spaces and hyphens are ignored.'),
});

const memberSchema = z
  .object({ id: idSchema, displayName: z.string(), joinedAt: z.iso.datetime() })
  .meta({ id: 'HouseholdMember' });

export const householdSchema = z
  .object({
    id: idSchema,
    creatorId: idSchema,
    memberIds: z.array(idSchema),
    members: z.array(memberSchema).describe('The longest-standing member comes first.'),
    inviteCode: z.string(),
    inviteExpiresAt: z.iso.datetime(),
    isCreatorPro: z.boolean().describe('While it is false, nobody can join and the invite code cannot be renewed.'),
  })
  .meta({ id: 'Household' });

export type Household = z.infer<typeof householdSchema>;
export type HouseholdMember = z.infer<typeof memberSchema>;
