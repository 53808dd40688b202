/** `YYYY-MM-DD`, without a time zone. */
export type LocalDate = string;
/** `HH:mm`, wall-clock time. */
export type LocalTime = string;
/** `YYYY-MM-DDTHH:mm`, wall-clock time, so that 08:00 stays 08:00 across daylight saving. */
export type LocalDateTime = string;
/** ISO 8601 in UTC with milliseconds, as `Date.toISOString` returns it. */
export type Timestamp = string;

export type Species = 'dog' | 'cat';
export type OwnerScope = { userId: string } | { householdId: string };

export interface SyncFields {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface Pet extends SyncFields {
  ownerScope: OwnerScope;
  name: string;
  species: Species;
  birthDate: LocalDate | null;
  sex: 'female' | 'male' | null;
  breed: string | null;
  chipNumber: string | null;
  vetName: string | null;
  vetPhone: string | null;
  photoAttachmentId: string | null;
  notes: string | null;
}

export interface Allergy extends SyncFields {
  petId: string;
  allergenId: string | null;
  freeText: string | null;
  status: 'suspected' | 'confirmed';
  note: string | null;
}

/** Identifies a food with a known ingredient list. Both fields are null for free text. */
export interface FoodReference {
  productBarcode: string | null;
  personalFoodId: string | null;
}

export interface DiaryEntry extends SyncFields, FoodReference {
  petId: string;
  date: Timestamp;
  /** The free text, or the name of the referenced food. */
  foodText: string;
  amountGrams: number | null;
  tolerance: 'good' | 'mild' | 'bad';
  symptoms: string | null;
}

export interface EliminationPlan extends SyncFields {
  petId: string;
  /** `protein` and `carb` hold a catalogue allergen id or free text, and are null when `prescribedFood` is set. */
  protein: string | null;
  carb: string | null;
  prescribedFood: string | null;
  startDate: LocalDate;
  lengthDays: number;
  phase: 'elimination' | 'challenge' | 'done';
  challengeAllergenId: string | null;
  completedOn: LocalDate | null;
}

export interface TrialFood extends SyncFields, FoodReference {
  petId: string;
  planId: string;
  name: string;
}

export interface DailyCheck extends SyncFields {
  petId: string;
  planId: string;
  date: LocalDate;
  itch: number;
  stool: number;
  appetite: 'normal' | 'reduced' | 'none';
  note: string | null;
}

export interface Challenge extends SyncFields {
  petId: string;
  planId: string;
  allergenId: string;
  startDate: LocalDate;
  endDate: LocalDate | null;
  outcome: 'reacted' | 'tolerated' | null;
}

export interface Reminder extends SyncFields {
  petId: string;
  type: 'medication' | 'appointment';
  title: string;
  dose: string | null;
  /** The first occurrence. */
  at: LocalDateTime;
  /** Later times on each day on which the reminder occurs. */
  additionalTimes: LocalTime[];
  repeat: 'none' | 'daily' | 'weekly' | 'monthly';
  endDate: LocalDate | null;
  active: boolean;
}

export interface Dose extends SyncFields {
  petId: string;
  reminderId: string;
  scheduledAt: LocalDateTime;
  givenAt: Timestamp;
  givenByName: string;
}

export interface WeightEntry extends SyncFields {
  petId: string;
  date: LocalDate;
  kg: number;
}

export interface Vaccination extends SyncFields {
  petId: string;
  name: string;
  givenOn: LocalDate;
  dueOn: LocalDate | null;
}

export interface Finding extends SyncFields {
  petId: string;
  title: string;
  date: LocalDate;
  note: string | null;
  attachmentIds: string[];
}

/** Metadata of an immutable file. The content is transferred apart from the records. */
export interface Attachment extends SyncFields {
  petId: string;
  fileName: string;
  mimeType: 'image/jpeg' | 'image/png' | 'application/pdf';
}

/** A food that the user saved from an ingredient list. It belongs to the user, not to a pet. */
export interface PersonalFood extends SyncFields {
  name: string;
  barcode: string | null;
  ingredientsText: string;
}

/** An entry of the user's scan history. It belongs to the user, and holds no verdict. */
export interface Scan extends SyncFields, FoodReference {
  scannedPetId: string | null;
  name: string;
  scannedAt: Timestamp;
}

export interface RecordsByType {
  pet: Pet;
  allergy: Allergy;
  diaryEntry: DiaryEntry;
  eliminationPlan: EliminationPlan;
  trialFood: TrialFood;
  dailyCheck: DailyCheck;
  challenge: Challenge;
  reminder: Reminder;
  dose: Dose;
  weightEntry: WeightEntry;
  vaccination: Vaccination;
  finding: Finding;
  attachment: Attachment;
  personalFood: PersonalFood;
  scan: Scan;
}

export type RecordType = keyof RecordsByType;
