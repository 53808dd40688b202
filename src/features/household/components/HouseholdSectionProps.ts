import type { Household } from '@/store/householdApi';

export interface HouseholdSectionProps {
  household: Household;
  isCreator: boolean;
  /** Disables the actions that need the server. */
  isOffline: boolean;
}
