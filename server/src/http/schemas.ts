import { z } from 'zod';

export const MAX_LINE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_DOCUMENT_LENGTH = 20_000;

/** Trimmed text without U+0000, which a PostgreSQL text column cannot store. */
export const textSchema = z
  .string()
  .trim()
  .refine((text) => !text.includes('\0'), 'Text must not contain U+0000');

export const pageQuerySchema = z.object({
  offset: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;
