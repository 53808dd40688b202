import type { LocalDate, Reminder } from '@/domain/records';
import type { PetProfile } from '@/services/database/pets';
import type { ReportRecords } from '@/services/database/vetReport';
import type { Preferences } from '@/store/preferencesSlice';
import type { Account } from '@/store/sessionSlice';

export interface VetReport extends ReportRecords {
  pet: PetProfile;
  owner: Pick<Account, 'displayName' | 'phoneNumber'>;
  currentMedications: Reminder[];
  weightUnit: Preferences['weightUnit'];
  startDate: LocalDate | null;
  today: LocalDate;
}
