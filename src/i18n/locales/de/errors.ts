import type { errors as englishErrors } from '../en/errors';

export const errors: typeof englishErrors = {};
