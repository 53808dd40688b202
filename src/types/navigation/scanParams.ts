export type ScanParamList = {
  Scanner: { mode?: 'barcode' | 'ingredients'; barcode?: string } | undefined;
  IngredientCheck: { photoUri?: string; barcode?: string } | undefined;
  ScanResult: { barcode: string } | { personalFoodId: string };
};
