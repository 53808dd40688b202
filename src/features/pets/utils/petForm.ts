import { type AnyObjectSchema, object, string } from 'yup';

import { createTextSchema } from '@/components';
import { MAX_LINE_LENGTH, MAX_NOTE_LENGTH, MAX_PET_NAME_LENGTH, MAX_PHONE_NUMBER_LENGTH } from '@/domain/limits';
import type { LocalDate, Pet, Species } from '@/domain/records';
import { trimToNull } from '@/domain/text';
import { i18n } from '@/i18n';
import type { PickedFile } from '@/services/database/attachments';
import type { PetDetails } from '@/store/petsApi';

export interface PetFormValues {
  name: string;
  species: Species | null;
  birthDate: LocalDate | null;
  sex: 'female' | 'male' | 'unknown';
  breed: string;
  chipNumber: string;
  vetName: string;
  vetPhone: string;
  notes: string;
  /** Whether a new pet goes to the household. */
  isShared: boolean;
  /** A new photo, null to remove the photo, or undefined to keep it. */
  photo?: PickedFile | null;
}

export function createPetSchema(): AnyObjectSchema {
  return object({
    name: createTextSchema(MAX_PET_NAME_LENGTH).required(i18n.t('pets.nameRequired')),
    species: string().required(i18n.t('pets.speciesRequired')),
    breed: createTextSchema(MAX_LINE_LENGTH),
    chipNumber: createTextSchema(MAX_LINE_LENGTH),
    vetName: createTextSchema(MAX_LINE_LENGTH),
    vetPhone: createTextSchema(MAX_PHONE_NUMBER_LENGTH),
    notes: createTextSchema(MAX_NOTE_LENGTH),
  });
}

export function createPetFormValues(pet: Pet | undefined, isShared: boolean): PetFormValues {
  return {
    name: pet?.name ?? '',
    species: pet?.species ?? null,
    birthDate: pet?.birthDate ?? null,
    sex: pet?.sex ?? 'unknown',
    breed: pet?.breed ?? '',
    chipNumber: pet?.chipNumber ?? '',
    vetName: pet?.vetName ?? '',
    vetPhone: pet?.vetPhone ?? '',
    notes: pet?.notes ?? '',
    isShared,
  };
}

export function parsePetFormValues(values: PetFormValues): PetDetails {
  if (!values.species) throw new Error('values.species is null: validate the form first');
  return {
    name: values.name.trim(),
    species: values.species,
    birthDate: values.birthDate,
    sex: values.sex === 'unknown' ? null : values.sex,
    breed: trimToNull(values.breed),
    chipNumber: trimToNull(values.chipNumber),
    vetName: trimToNull(values.vetName),
    vetPhone: trimToNull(values.vetPhone),
    notes: trimToNull(values.notes),
  };
}
