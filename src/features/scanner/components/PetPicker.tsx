import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, OptionSheet, Touchable } from '@/components';
import { PetAvatar, useAddPet } from '@/features/pets';
import { formatAllergy } from '@/i18n/allergens';
import { usePetSelection } from '@/store/petHooks';
import { overlayColors, radii, sizes, spacing } from '@/theme';

interface PetPickerProps {
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
}

export function PetPicker({ isOpen, onOpen, onClose }: PetPickerProps): ReactElement {
  const { t } = useTranslation();
  const { pets, selectedPet, selectPet } = usePetSelection();
  const addPet = useAddPet();
  const label = selectedPet ? t('scanner.forPet', { name: selectedPet.name }) : t('scanner.addPet');
  const Icon = selectedPet ? ChevronDown : Plus;

  return (
    <>
      <Touchable aria-label={label} onPress={selectedPet ? onOpen : addPet} style={styles.button}>
        {selectedPet && <PetAvatar pet={selectedPet} size={32} />}
        <AppText variant="button" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
          {label}
        </AppText>
        <Icon size={18} color={overlayColors.foreground} />
      </Touchable>
      <OptionSheet
        isVisible={isOpen}
        title={t('scanner.choosePet')}
        options={pets.map((pet) => ({
          value: pet.id,
          label: pet.name,
          subtitle: pet.allergies.map(formatAllergy).join(', ') || t('allergies.count', { count: 0 }),
          leading: <PetAvatar pet={pet} size={sizes.iconTile} />,
        }))}
        value={selectedPet?.id}
        onSelect={selectPet}
        onClose={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: 6,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: overlayColors.controlOutline,
    backgroundColor: overlayColors.control,
  },
  label: { flexShrink: 1, marginLeft: spacing.sm, marginRight: 6 },
});
