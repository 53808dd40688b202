import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListRow, NavigationHeader, Pill, RowGroup, Screen } from '@/components';
import { joinDetails } from '@/domain/text';
import { MissingPetScreen, ReadOnlyBanner } from '@/features/pets';
import { formatAllergy } from '@/i18n/allergens';
import { useAccount, useAppDispatch } from '@/store/hooks';
import { usePet, usePetSelection } from '@/store/petHooks';
import { runSync } from '@/store/syncThunks';
import type { ScreenProps } from '@/types/navigation';

import { AllergySheet } from '../components/AllergySheet';

export function AllergyProfileScreen({ navigation, route }: ScreenProps<'AllergyProfile'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { petId } = route.params;
  const pet = usePet(petId);
  const { isPro } = useAccount();
  const { selectPet } = usePetSelection();
  const [editedAllergyId, setEditedAllergyId] = useState<string | null>(null);
  if (!pet) return <MissingPetScreen />;

  const editedAllergy = pet.allergies.find((allergy) => allergy.id === editedAllergyId);
  const hasAllergies = pet.allergies.length > 0;

  function closeSheet(): void {
    setEditedAllergyId(null);
  }

  function openScanner(): void {
    selectPet(petId);
    navigation.navigate('Scanner', undefined, { pop: true });
  }

  return (
    <Screen
      onRefresh={() => dispatch(runSync())}
      header={<NavigationHeader title={t('allergies.profileTitle', { name: pet.name })} />}
      footer={
        !pet.isReadOnly && (
          <Button
            icon={Plus}
            label={t('allergies.add')}
            onPress={() => navigation.navigate('AllergenPicker', { petId })}
          />
        )
      }
    >
      <ReadOnlyBanner pet={pet} />
      {hasAllergies ? (
        <RowGroup>
          {pet.allergies.map((allergy) => (
            <ListRow
              key={allergy.id}
              icon={allergy.status === 'confirmed' ? BadgeCheck : CircleQuestionMark}
              tone={allergy.status === 'confirmed' ? 'error' : 'warning'}
              title={formatAllergy(allergy)}
              subtitle={joinDetails([
                t(`allergies.status.${allergy.status}`),
                allergy.freeText && t('allergies.freeTextHint'),
                allergy.note,
              ])}
              onPress={pet.isReadOnly ? undefined : () => setEditedAllergyId(allergy.id)}
            />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          mood="searching"
          title={t('allergies.emptyTitle', { name: pet.name })}
          message={t('allergies.emptyMessage')}
        />
      )}
      {!pet.isReadOnly && (
        <RowGroup>
          {hasAllergies && (
            <ListRow
              icon={ScanBarcode}
              title={t('allergies.scan')}
              subtitle={t('allergies.scanMessage', { name: pet.name })}
              onPress={openScanner}
            />
          )}
          <ListRow
            icon={Sparkles}
            title={t('allergies.aiHelp')}
            subtitle={t('allergies.aiHelpMessage')}
            trailing={!isPro && <Pill tone="primary" label={t('allergies.pro')} />}
            onPress={() =>
              isPro
                ? navigation.navigate('AllergenAssistant', { petId })
                : navigation.navigate('Paywall', { reason: 'aiHelp' })
            }
          />
        </RowGroup>
      )}
      {editedAllergy && (
        <AllergySheet
          petId={petId}
          choice={editedAllergy}
          allergy={editedAllergy}
          onClose={closeSheet}
          onSaved={closeSheet}
        />
      )}
    </Screen>
  );
}
