/** An ingredient list that the user has confirmed and not saved. */
export interface CheckedList {
  ingredientsText: string;
  photoUri?: string;
}

export type ScanParamList = {
  /** In `ingredients` mode, `barcode` identifies the food whose list is photographed. */
  Scanner: { mode?: 'barcode' | 'ingredients'; barcode?: string } | undefined;
  IngredientCheck: { photoUri?: string; barcode?: string } | undefined;
  ScanResult: {
    barcode?: string;
    personalFoodId?: string;
    checkedList?: CheckedList;
    /** Adds the food to the scan history. */
    isNewScan?: boolean;
  };
  SavedFoods: undefined;
};
