import { z } from 'zod';
import { accountSchema, emailSchema } from '../users/schemas.js';

/** Six digits, with the spaces or hyphens that a pasted code can carry. */
const SIGN_IN_CODE_PATTERN = /^[\s-]*(\d[\s-]*){6}$/;
const NON_DIGIT_PATTERN = /\D/g;

const mailLanguageSchema = z.enum(['en', 'de']);
export type MailLanguage = z.infer<typeof mailLanguageSchema>;

export const codeRequestSchema = z
  .object({ email: emailSchema, language: mailLanguageSchema.optional().describe('Language of the email') })
  .meta({ id: 'CodeRequest' });

export const verificationRequestSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .regex(SIGN_IN_CODE_PATTERN, 'Expected six digits')
      .overwrite((code) => code.replace(NON_DIGIT_PATTERN, '')),
  })
  .meta({ id: 'VerificationRequest' });

export const sessionSchema = z.object({ token: z.string(), account: accountSchema }).meta({ id: 'Session' });
