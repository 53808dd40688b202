export const foodSearch = {};
