export const CREATE_CATALOGUE_TABLES = '';
