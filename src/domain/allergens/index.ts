export type { AllergenFamily, AllergenId } from '../vocabulary/catalogue';
export { ALLERGENS, coversAllergen, getAllergen, getAllergenLabel, listCommonestAllergens } from './allergens';
export type { Allergen } from './allergens';
export { findAllergenByName, searchAllergens } from './search';
