export type HealthParamList = {
  HealthRecords: { petId: string };
  EmergencyCard: { petId: string };
  VetReport: { petId: string };
};
