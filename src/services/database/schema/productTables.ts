export const CREATE_PRODUCT_TABLES = '';
