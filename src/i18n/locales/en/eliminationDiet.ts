export const eliminationDiet = {};
