import type { legal as englishLegal } from '../en/legal';

export const legal: typeof englishLegal = {};
