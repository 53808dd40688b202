import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components';
import { OpenDataCredit } from '@/features/foodSearch';
import { useListRecentScansQuery } from '@/store/scansApi';

import { ScanRow } from './ScanRow';

/** Renders nothing before the first scan. */
export function RecentScans(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: scannedFoods = [] } = useListRecentScansQuery();
  if (scannedFoods.length === 0) return null;

  return (
    <Section
      title={t('scanHistory.recent')}
      action={{
        label: t('scanHistory.seeAll'),
        'aria-label': t('scanHistory.seeAllScans'),
        onPress: () => navigation.navigate('ScanHistory'),
      }}
    >
      <RowGroup>
        {scannedFoods.map((scannedFood) => (
          <ScanRow key={scannedFood.scan.id} {...scannedFood} />
        ))}
      </RowGroup>
      {scannedFoods.some(({ sources }) => sources.product?.source === 'openData') && <OpenDataCredit />}
    </Section>
  );
}
