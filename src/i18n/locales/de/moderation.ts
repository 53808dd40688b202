import type { moderation as englishModeration } from '../en/moderation';

export const moderation: typeof englishModeration = {};
