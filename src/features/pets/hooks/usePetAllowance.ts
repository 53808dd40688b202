import { skipToken } from '@reduxjs/toolkit/query';

import { isSharedPet } from '@/domain/records';
import { useAccount } from '@/store/hooks';
import { useGetHouseholdQuery } from '@/store/householdApi';
import { usePets } from '@/store/petHooks';

const FREE_PET_LIMIT = 2;

interface PetAllowance {
  canAddPersonalPet: boolean;
  canAddHouseholdPet: boolean;
}

/** The limit follows the owner of the scope: the user for personal pets, and the creator for a household's. */
export function usePetAllowance(): PetAllowance {
  const { householdId, isPro } = useAccount();
  const { currentData: household } = useGetHouseholdQuery(householdId ?? skipToken);
  const pets = usePets();
  const householdPets = pets.filter(isSharedPet);
  // Offline, a read-only pet is the only evidence that the creator's Pro has ended.
  const isCreatorPro = household?.isCreatorPro ?? !householdPets.some((pet) => pet.isReadOnly);

  return {
    canAddPersonalPet: isPro || pets.length - householdPets.length < FREE_PET_LIMIT,
    canAddHouseholdPet: householdId !== null && (isCreatorPro || householdPets.length < FREE_PET_LIMIT),
  };
}
