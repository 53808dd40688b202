import type { components } from '@/types/api';

type Schemas = components['schemas'];

/** `YYYY-MM-DD`, without a time zone. */
export type LocalDate = string;
/** `HH:mm`, wall-clock time. */
export type LocalTime = string;
/** `YYYY-MM-DDTHH:mm`, wall-clock time, so that 08:00 stays 08:00 across daylight saving. */
export type LocalDateTime = string;
/** ISO 8601 in UTC with milliseconds, as `Date.toISOString` returns it. */
export type Timestamp = string;

export type Pet = Schemas['Pet'];
export type Allergy = Schemas['Allergy'];
export type DiaryEntry = Schemas['DiaryEntry'];
export type EliminationPlan = Schemas['EliminationPlan'];
export type TrialFood = Schemas['TrialFood'];
export type DailyCheck = Schemas['DailyCheck'];
export type Challenge = Schemas['Challenge'];
export type Reminder = Schemas['Reminder'];
export type Dose = Schemas['Dose'];
export type WeightEntry = Schemas['WeightEntry'];
export type Vaccination = Schemas['Vaccination'];
export type Finding = Schemas['Finding'];
export type Attachment = Schemas['Attachment'];
export type PersonalFood = Schemas['PersonalFood'];
export type Scan = Schemas['Scan'];

export type Species = Pet['species'];
export type OwnerScope = Pet['ownerScope'];
export type SyncFields = Pick<Pet, 'id' | 'createdAt' | 'updatedAt' | 'deletedAt'>;
/** Identifies a food with a known ingredient list. Both fields are null for free text. */
export type FoodReference = Pick<DiaryEntry, 'productBarcode' | 'personalFoodId'>;

export type RecordsByType = { [Entry in Schemas['SyncRecord'] as Entry['type']]: Entry['record'] };
export type RecordType = keyof RecordsByType;

export const ALLERGY_STATUSES: Allergy['status'][] = ['suspected', 'confirmed'];
export const TOLERANCES: DiaryEntry['tolerance'][] = ['good', 'mild', 'bad'];

export function isSharedPet(pet: Pet): boolean {
  return 'householdId' in pet.ownerScope;
}
