import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, ProgressRing, RowGroup } from '@/components';
import { joinDetails } from '@/domain/text';
import { getQualityLabel } from '@/domain/verdict';
import { QUALITY_TONES } from '@/features/products';
import type { SuitableFood } from '@/services/catalogue/search';

const RING_SIZE = 46;

export function FoodCard({ food, onPress }: { food: SuitableFood; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { name, brand, qualityScore, status } = food;
  const quality = getQualityLabel(qualityScore);

  return (
    <RowGroup>
      <ListRow
        leading={
          <ProgressRing
            size={RING_SIZE}
            progress={qualityScore / 100}
            text={String(qualityScore)}
            label={t('foodSearch.score', { score: qualityScore })}
            tone={QUALITY_TONES[quality]}
          />
        }
        title={name}
        subtitle={joinDetails([
          brand,
          t(`products.quality.labels.${quality}`),
          status === 'pending' && t('products.notReviewed'),
        ])}
        onPress={onPress}
      />
    </RowGroup>
  );
}
