import type { products as englishProducts } from '../en/products';

export const products: typeof englishProducts = {};
