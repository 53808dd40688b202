import { z } from 'zod';
import { textSchema } from '../../http/schemas.js';
import { MAX_DISPLAY_NAME_LENGTH, MAX_PHONE_NUMBER_LENGTH, userRole } from './tables.js';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH, { abort: true }).check(z.email());

export const accountSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string(),
    phoneNumber: z.string().nullable(),
    role: z.enum(userRole.enumValues),
    householdId: z.uuid().nullable(),
    isPro: z.boolean(),
    proExpiresAt: z.iso.datetime().nullable(),
    introSeen: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const accountUpdateSchema = z
  .strictObject({
    displayName: textSchema.min(1).max(MAX_DISPLAY_NAME_LENGTH),
    phoneNumber: textSchema
      .max(MAX_PHONE_NUMBER_LENGTH)
      .nullable()
      .overwrite((phoneNumber) => phoneNumber || null),
    introSeen: z.boolean(),
  })
  .partial()
  .meta({ id: 'AccountUpdate' });
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
