import type { foodSearch as englishFoodSearch } from '../en/foodSearch';

export const foodSearch: typeof englishFoodSearch = {};
