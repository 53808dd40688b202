import { z } from 'zod';

export const MAX_LINE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_DOCUMENT_LENGTH = 20_000;

/** U+0000 and unpaired surrogates, which a PostgreSQL text column cannot store. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/gu;

/** Unstorable characters are removed, not refused: they are invisible, so the user could not correct the text. */
export const untrimmedTextSchema = z.string().overwrite((text) => text.replace(UNSTORABLE_CHARACTER_PATTERN, ''));
export const textSchema = untrimmedTextSchema.trim();

/** A UUID of any version, in the lower case in which PostgreSQL returns it. */
export const idSchema = z.uuid().toLowerCase();

export const pageQuerySchema = z.object({
  offset: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;
