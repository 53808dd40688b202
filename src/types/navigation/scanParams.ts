export type ScanParamList = {
  /** In `ingredients` mode, `barcode` identifies the food whose list is photographed. */
  Scanner: { mode?: 'barcode' | 'ingredients'; barcode?: string } | undefined;
  IngredientCheck: { photoUri?: string; barcode?: string } | undefined;
  ScanResult: {
    barcode?: string;
    personalFoodId?: string;
    /** An ingredient list that the user has confirmed. `draftId` becomes its id if it is saved as a new food. */
    checkedList?: { draftId: string; ingredientsText: string; photoUri?: string };
    /** Adds the food to the scan history. */
    isNewScan?: boolean;
  };
  SavedFoods: undefined;
  SavedFoodEditor: { personalFoodId: string };
};
