import type { allergies as englishAllergies } from '../en/allergies';

export const allergies: typeof englishAllergies = {};
