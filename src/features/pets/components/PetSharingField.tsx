import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SwitchRow, useFormField } from '@/components';

import { usePetAllowance } from '../hooks/usePetAllowance';

/** Chooses a new pet's scope. It renders nothing unless a household can take the pet. */
export function PetSharingField(): ReactElement | null {
  const { t } = useTranslation();
  const { canAddHouseholdPet, canAddPersonalPet } = usePetAllowance();
  const { value: isShared, setValue } = useFormField<boolean>('isShared');
  if (!canAddHouseholdPet) return null;

  return (
    <RowGroup>
      <SwitchRow
        icon={Users}
        title={t('pets.share')}
        subtitle={t(isShared ? 'pets.sharedHint' : 'pets.personalHint')}
        value={isShared}
        isDisabled={!canAddPersonalPet}
        onChange={setValue}
      />
    </RowGroup>
  );
}
