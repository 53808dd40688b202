import type { Allergy, PersonalFood, Pet } from '@/domain/records';

import { buildAllergy, buildPet, buildSyncFields } from './builders';

export function buildPersonalFood(fields: Partial<PersonalFood> = {}): PersonalFood {
  return {
    ...buildSyncFields(),
    name: 'Farm Shop Rabbit',
    barcode: null,
    ingredientsText: 'Rabbit (80%), carrots, minerals',
    ...fields,
  };
}

/** The cat Mila, with a confirmed chicken allergy, and the dog Bruno, with a suspected wheat allergy. */
export function buildAllergicPets(): { pet: [Pet, Pet]; allergy: Allergy[] } {
  const cat = buildPet();
  const dog = buildPet({ name: 'Bruno', species: 'dog', createdAt: '2026-01-02T00:00:00.000Z' });
  return {
    pet: [cat, dog],
    allergy: [
      buildAllergy({ petId: cat.id }),
      buildAllergy({ petId: dog.id, allergenId: 'wheat', status: 'suspected' }),
    ],
  };
}
