import type { home as englishHome } from '../en/home';

export const home: typeof englishHome = {};
