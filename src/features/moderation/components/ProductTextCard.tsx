import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider } from '@/components';
import { joinDetails } from '@/domain/text';
import type { ApiSchemas } from '@/types/ApiSchemas';

interface ProductTextCardProps {
  title: string;
  product: Pick<ApiSchemas['Product'], 'barcode' | 'name' | 'brand' | 'species' | 'ingredientsText'>;
}

export function ProductTextCard({ title, product }: ProductTextCardProps): ReactElement {
  const { t } = useTranslation();
  const { barcode, name, brand, species, ingredientsText } = product;

  return (
    <Card>
      <AppText role="heading" variant="label" tone="muted">
        {title}
      </AppText>
      <AppText selectable tone={ingredientsText ? 'neutral' : 'muted'}>
        {ingredientsText || t('moderation.review.noIngredients')}
      </AppText>
      <Divider />
      <View style={styles.details}>
        {name ? <AppText variant="row">{name}</AppText> : null}
        <AppText selectable variant="caption" tone="muted">
          {joinDetails([brand, species && t(`moderation.species.${species}`), barcode])}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: 2 },
});
