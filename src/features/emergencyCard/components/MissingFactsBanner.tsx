import { useNavigation } from '@react-navigation/native';
import Cpu from 'lucide-react-native/icons/cpu';
import Phone from 'lucide-react-native/icons/phone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Weight from 'lucide-react-native/icons/weight';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, OptionSheet } from '@/components';
import { formatList } from '@/i18n/format';

import { type CardFacts, listMissingFacts, type MissingFact } from '../utils/cardContent';

const FACT_ICONS = {
  ownerPhone: Phone,
  vetPhone: Stethoscope,
  allergies: ShieldAlert,
  weight: Weight,
  chipNumber: Cpu,
};
const PET_FACT_ROUTES = {
  vetPhone: 'PetEditor',
  allergies: 'AllergyProfile',
  weight: 'HealthRecords',
  chipNumber: 'PetEditor',
} as const;

export function MissingFactsBanner({ facts }: { facts: CardFacts }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const missingFacts = listMissingFacts(facts);
  const editableFacts = missingFacts.filter((fact) => fact === 'ownerPhone' || !facts.pet.isReadOnly);
  if (missingFacts.length === 0) return null;

  function openEditor(fact: MissingFact): void {
    if (fact === 'ownerPhone') navigation.navigate('AccountEditor');
    else navigation.navigate(PET_FACT_ROUTES[fact], { petId: facts.pet.id });
  }

  return (
    <>
      <Banner
        tone="warning"
        message={t('emergencyCard.missing.message', {
          facts: formatList(missingFacts.map((fact) => t(`emergencyCard.missing.${fact}.inline`))),
        })}
        action={
          editableFacts.length > 0
            ? { label: t('emergencyCard.missing.add'), onPress: () => setIsSheetVisible(true) }
            : undefined
        }
      />
      <OptionSheet
        title={t('emergencyCard.missing.add')}
        isVisible={isSheetVisible}
        options={editableFacts.map((fact) => ({
          value: fact,
          icon: FACT_ICONS[fact],
          label: t(`emergencyCard.missing.${fact}.label`),
        }))}
        onClose={() => setIsSheetVisible(false)}
        onSelect={openEditor}
      />
    </>
  );
}
