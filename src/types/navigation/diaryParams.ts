export type DiaryParamList = {
  DiaryEntryEditor: {
    petId: string;
    entryId?: string;
    foodText?: string;
    productBarcode?: string;
    personalFoodId?: string;
    amountGrams?: number;
  };
  PossibleTriggers: { petId: string };
};
