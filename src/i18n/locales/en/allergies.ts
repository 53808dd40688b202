export const allergies = {};
