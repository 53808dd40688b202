import type { Diet } from '@/services/database/diets';
import type { PetProfile } from '@/services/database/pets';

export interface DietProps {
  pet: PetProfile;
  diet: Diet;
}
