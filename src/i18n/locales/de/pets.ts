import type { pets as englishPets } from '../en/pets';

export const pets: typeof englishPets = {};
