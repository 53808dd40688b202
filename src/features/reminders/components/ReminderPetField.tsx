import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Field, useFormField, WrapRow } from '@/components';
import { PetAvatar } from '@/features/pets';
import { usePets } from '@/store/petHooks';

export function ReminderPetField(): ReactElement {
  const { t } = useTranslation();
  const pets = usePets();
  const { value: petId, setValue } = useFormField<string>('petId');

  return (
    <Field label={t('reminders.editor.pet')}>
      <WrapRow>
        {pets.map((pet) => (
          <Chip
            key={pet.id}
            role="radio"
            label={pet.name}
            leading={<PetAvatar pet={pet} size={32} />}
            isSelected={pet.id === petId}
            onPress={() => setValue(pet.id)}
          />
        ))}
      </WrapRow>
    </Field>
  );
}
