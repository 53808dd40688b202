export type FoodParamList = {
  FoodSearch: { petId: string };
  ScanHistory: undefined;
};
