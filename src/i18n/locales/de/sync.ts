import type { sync as englishSync } from '../en/sync';

export const sync: typeof englishSync = {};
