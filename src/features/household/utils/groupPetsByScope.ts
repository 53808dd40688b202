import { isSharedPet } from '@/domain/records';
import type { PetProfile } from '@/services/database/pets';

export function groupPetsByScope(pets: PetProfile[]): { personalPets: PetProfile[]; sharedPets: PetProfile[] } {
  return {
    personalPets: pets.filter((pet) => 'userId' in pet.ownerScope),
    sharedPets: pets.filter(isSharedPet),
  };
}
