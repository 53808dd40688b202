import { useNavigation } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Skeleton } from '@/components';
import { joinDetails } from '@/domain/text';
import { analyzeFood } from '@/domain/verdict';
import { describeFoodRow } from '@/features/products';
import { buildFoodInput } from '@/services/database/foodSources';
import { usePetSelection } from '@/store/petHooks';
import { useGetFoodSourcesQuery } from '@/store/productsApi';
import { sizes } from '@/theme';

/** The selected pet's verdict on the text that is in force for this user. It opens the result. */
export function SubmissionVerdictRow({ barcode }: { barcode: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectedPet } = usePetSelection();
  const { currentData: sources } = useGetFoodSourcesQuery({ productBarcode: barcode, personalFoodId: null });
  const analysis = useMemo(() => sources?.product && analyzeFood(buildFoodInput(sources)), [sources]);

  function openResult(): void {
    navigation.navigate('ScanResult', { barcode });
  }

  if (!sources) return <Skeleton height={sizes.row} />;
  if (!analysis) return <ListRow icon={ScanBarcode} title={t('submissions.list.showVerdict')} onPress={openResult} />;

  const { icon, tone, title } = describeFoodRow(analysis, selectedPet);
  const subtitle = joinDetails([
    selectedPet && t('submissions.list.forPet', { name: selectedPet.name }),
    sources.product?.status === 'pending' && t('submissions.list.notReviewed'),
  ]);
  return <ListRow icon={icon} tone={tone} title={title} subtitle={subtitle} onPress={openResult} />;
}
