import type { eliminationDiet as englishEliminationDiet } from '../en/eliminationDiet';

export const eliminationDiet: typeof englishEliminationDiet = {};
