/** Returns a valid EAN-13 with a prefix that GS1 assigns to no manufacturer. */
export function createBarcode(serialNumber: number): string {
  const digits = `201${String(serialNumber).padStart(9, '0')}`;
  const weightedSum = [...digits].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0);
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

/** Returns a product in the format of Open Pet Food Facts, for tests and benchmarks. */
export function buildProviderProduct(code: string, overrides: object = {}): object {
  return {
    code,
    lang: 'en',
    product_name: 'Duck Dinner',
    brands: 'Clover Lane',
    ingredients_text: 'Duck, rice, minerals',
    categories_tags: ['en:dog-and-cat-food', 'en:dog-food'],
    countries_tags: ['en:germany'],
    last_modified_t: 1_700_000_000,
    ...overrides,
  };
}
