import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Chevron, Pill, WrapRow } from '@/components';
import { joinDetails } from '@/domain/text';
import { formatAllergy } from '@/i18n/allergens';
import type { PetProfile } from '@/services/database/pets';

export function AllergySummaryCard({ pet, onPress }: { pet: PetProfile; onPress: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress}>
      <View style={styles.header}>
        <AppText variant="section">{t('allergies.title')}</AppText>
        <Chevron />
      </View>
      {pet.allergies.length === 0 ? (
        <AppText variant="caption" tone="muted">
          {t('home.noAllergies', { name: pet.name })}
        </AppText>
      ) : (
        <WrapRow>
          {pet.allergies.map((allergy) => (
            <Pill
              key={allergy.id}
              tone={allergy.status === 'confirmed' ? 'error' : 'neutral'}
              icon={allergy.status === 'confirmed' ? BadgeCheck : undefined}
              label={joinDetails([formatAllergy(allergy), t(`allergies.statusShort.${allergy.status}`)])}
            />
          ))}
        </WrapRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
