export type DiaryParamList = {
  DiaryEntryEditor: {
    petId: string;
    entryId?: string;
    foodText?: string;
    productBarcode?: string;
    personalFoodId?: string;
  };
  PossibleTriggers: { petId: string };
};
