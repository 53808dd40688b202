import Bookmark from 'lucide-react-native/icons/bookmark';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Pill, WrapRow } from '@/components';
import { joinDetails } from '@/domain/text';
import { spacing } from '@/theme';

import type { ResolvedFood } from '../utils/resolveFood';

export function FoodTitle({ food: { name, product, savedFood, unsavedText } }: { food: ResolvedFood }): ReactElement {
  const { t } = useTranslation();
  const isPending = product?.status === 'pending';
  const isSaved = savedFood !== null && !unsavedText;
  const details = joinDetails([
    product?.brand !== name && product?.brand,
    product?.species && t(`products.species.${product.species}`),
  ]);

  return (
    <View style={styles.container}>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {name || t('products.checkedList')}
        </AppText>
        {details !== '' && (
          <AppText variant="caption" tone="muted">
            {details}
          </AppText>
        )}
      </View>
      {(isPending || isSaved) && (
        <WrapRow>
          {isPending && <Pill label={t('products.notReviewed')} icon={Hourglass} tone="warning" />}
          {isSaved && <Pill label={t('products.savedFoods.badge')} icon={Bookmark} tone="primary" />}
        </WrapRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  text: { gap: 2 },
});
