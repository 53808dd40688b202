import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, Section, useConfirm, useMutationFeedback } from '@/components';
import { joinDetails } from '@/domain/text';
import { PetAvatar } from '@/features/pets';
import type { PetProfile } from '@/services/database/pets';
import { useSharePetMutation } from '@/store/householdApi';
import { usePets } from '@/store/petHooks';
import { sizes } from '@/theme';

import type { HouseholdSectionProps } from './HouseholdSectionProps';
import { getHouseholdErrorMessage } from '../utils/getHouseholdErrorMessage';
import { groupPetsByScope } from '../utils/groupPetsByScope';

function PetRow({ pet, action }: { pet: PetProfile; action?: ReactNode }): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<PetAvatar pet={pet} size={sizes.iconTile} />}
      title={pet.name}
      subtitle={joinDetails([t(`common.species.${pet.species}`), pet.isReadOnly && t('pets.readOnly.label')])}
      action={action}
    />
  );
}

export function PetSections({ household, isOffline }: HouseholdSectionProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const reportMutation = useMutationFeedback(getHouseholdErrorMessage);
  const { personalPets, sharedPets } = groupPetsByScope(usePets());
  const [sharePet, { isLoading, originalArgs }] = useSharePetMutation();

  async function confirmSharing({ id: petId, name }: PetProfile): Promise<void> {
    const isConfirmed = await confirm({
      title: t('household.share.title', { name }),
      message: t(household.isCreatorPro ? 'household.share.message' : 'household.share.limitMessage', { name }),
      confirmLabel: t('household.share.confirm'),
    });
    if (!isConfirmed) return;
    await reportMutation(sharePet({ householdId: household.id, petId }), {
      message: t('household.share.done', { name }),
    });
  }

  return (
    <>
      <Section title={t('household.pets.shared')}>
        <RowGroup>
          {sharedPets.length === 0 && (
            <ListRow
              icon={PawPrint}
              tone="neutral"
              title={t('household.pets.emptyTitle')}
              subtitle={t('household.pets.emptyMessage')}
            />
          )}
          {sharedPets.map((pet) => (
            <PetRow key={pet.id} pet={pet} />
          ))}
        </RowGroup>
      </Section>
      {personalPets.length > 0 && (
        <Section title={t('household.pets.personal')}>
          <RowGroup>
            {personalPets.map((pet) => (
              <PetRow
                key={pet.id}
                pet={pet}
                action={
                  <Button
                    variant="tonal"
                    size="compact"
                    label={t('common.share')}
                    aria-label={t('household.share.action', { name: pet.name })}
                    isLoading={isLoading && originalArgs?.petId === pet.id}
                    isDisabled={isOffline}
                    onPress={() => confirmSharing(pet)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
