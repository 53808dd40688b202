export type DietParamList = {
  /** `planId` defaults to the pet's current plan. */
  EliminationDiet: { petId: string; planId?: string };
  DietWizard: { petId: string; restartedPlanId?: string };
  DailyChecks: { petId: string; planId: string };
};
