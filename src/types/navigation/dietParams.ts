export type DietParamList = {
  EliminationDiet: { petId: string };
};
