export type HealthParamList = {
  HealthRecords: { petId: string };
  FindingDetail: { findingId: string };
  FindingEditor: { petId: string; findingId?: string };
  FindingPhoto: { attachmentId: string };
  EmergencyCard: { petId: string };
  VetReport: { petId: string };
};
