import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Pill, WrapRow } from '@/components';
import { formatPlanFood, useRunningDiet } from '@/features/eliminationDiet';
import { formatAllergy, formatInlineLabel } from '@/i18n/allergens';
import type { PetProfile } from '@/services/database/pets';
import { spacing } from '@/theme';

import type { FoodSearch } from '../hooks/useFoodSearch';

export function FoodListHeader({ pet, search }: { pet: PetProfile; search: FoodSearch }): ReactElement {
  const { t } = useTranslation();
  const diet = useRunningDiet(pet.id);
  const { catalogueState, refresh } = search;

  return (
    <View style={styles.header}>
      <WrapRow>
        <Pill tone="primary" label={t(`foodSearch.species.${pet.species}`, { name: pet.name })} />
        {pet.allergies.map((allergy) => (
          <Pill
            key={allergy.id}
            tone="success"
            icon={Check}
            label={t('foodSearch.without', { allergen: formatInlineLabel(formatAllergy(allergy)) })}
          />
        ))}
      </WrapRow>
      {diet && (
        <Banner
          tone="warning"
          icon={CalendarX}
          title={t('foodSearch.dietTitle', { name: pet.name })}
          message={t('foodSearch.dietMessage', { food: formatPlanFood(diet.plan) })}
        />
      )}
      {catalogueState !== 'ready' && (
        <Banner
          message={t(catalogueState === 'preparing' ? 'foodSearch.stillPreparing' : 'foodSearch.incomplete')}
          action={catalogueState === 'preparing' ? undefined : { label: t('common.retry'), onPress: refresh }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
