// `otherIngredientsTexts` and `countries` are JSON arrays.
const PRODUCT_COLUMNS = `
  barcode TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  brand TEXT NOT NULL,
  species TEXT,
  ingredientsText TEXT NOT NULL,
  otherIngredientsTexts TEXT NOT NULL,
  countries TEXT NOT NULL,
  source TEXT NOT NULL,
  sourceUrl TEXT,
  updatedAt TEXT NOT NULL`;

// `products` holds what everyone sees. `pendingProducts` holds the user's unreviewed submissions, which overlay it.
export const CREATE_PRODUCT_TABLES = `
  CREATE TABLE products (${PRODUCT_COLUMNS});
  CREATE TABLE pendingProducts (${PRODUCT_COLUMNS}, isSent INTEGER NOT NULL);
`;
