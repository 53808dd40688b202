export const pets = {};
