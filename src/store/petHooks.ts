import type { PetProfile } from '@/services/database/pets';

import { useAppDispatch, usePreferences } from './hooks';
import { useListPetsQuery } from './petsApi';
import { updatePreferences } from './preferencesSlice';

/** The navigator loads the pets before it shows a screen, so the list has no loading state here. */
export function usePets(): PetProfile[] {
  return useListPetsQuery().data ?? [];
}

/** Returns undefined once the pet is deleted, which sync can do while its screen is open. */
export function usePet(petId: string | undefined): PetProfile | undefined {
  return usePets().find((pet) => pet.id === petId);
}

interface PetSelection {
  pets: PetProfile[];
  /** Undefined only when there are no pets. */
  selectedPet: PetProfile | undefined;
  selectPet: (petId: string) => void;
}

/** The selection is shared by all tabs and persists across launches. */
export function usePetSelection(): PetSelection {
  const dispatch = useAppDispatch();
  const pets = usePets();
  const { selectedPetId } = usePreferences();
  return {
    pets,
    selectedPet: pets.find((pet) => pet.id === selectedPetId) ?? pets[0],
    selectPet: (petId) => dispatch(updatePreferences({ selectedPetId: petId })),
  };
}
