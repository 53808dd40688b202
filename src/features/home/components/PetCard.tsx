import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Chevron, Pill, WrapRow } from '@/components';
import { joinDetails } from '@/domain/text';
import { useDietStatusLine } from '@/features/eliminationDiet';
import { formatPetAge, PetAvatar } from '@/features/pets';
import { formatAllergy } from '@/i18n/allergens';
import type { PetProfile } from '@/services/database/pets';
import { spacing } from '@/theme';

const MAX_ALLERGY_PILL_COUNT = 4;

export function PetCard({ pet, onPress }: { pet: PetProfile; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const dietStatusLine = useDietStatusLine(pet.id);
  const hiddenAllergyCount = pet.allergies.length - MAX_ALLERGY_PILL_COUNT;
  const hasPills = pet.allergies.length > 0 || dietStatusLine !== null || pet.isReadOnly;

  return (
    <Card tint={pet.species === 'cat' ? 'purple' : 'blue'} onPress={onPress}>
      <View style={styles.header}>
        <PetAvatar pet={pet} size={64} />
        <View style={styles.titles}>
          <AppText variant="section">{pet.name}</AppText>
          <AppText variant="caption" tone="muted">
            {joinDetails([
              t(`common.species.${pet.species}`),
              formatPetAge(pet.birthDate),
              t('allergies.count', { count: pet.allergies.length }),
            ])}
          </AppText>
        </View>
        <Chevron />
      </View>
      {hasPills && (
        <WrapRow>
          {pet.allergies.slice(0, MAX_ALLERGY_PILL_COUNT).map((allergy) => (
            <Pill key={allergy.id} tone="error" label={formatAllergy(allergy)} />
          ))}
          {hiddenAllergyCount > 0 && <Pill tone="error" label={`+${hiddenAllergyCount}`} />}
          {dietStatusLine ? <Pill tone="primary" icon={CalendarCheck} label={dietStatusLine} /> : null}
          {pet.isReadOnly && <Pill tone="neutral" icon={Lock} label={t('pets.readOnly.label')} />}
        </WrapRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
});
