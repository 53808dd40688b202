import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, LoadingState, NavigationHeader, Screen } from '@/components';
import { useGetFoodSourcesQuery } from '@/store/productsApi';
import type { ScreenProps } from '@/types/navigation';

import { SavedFoodForm } from '../components/SavedFoodForm';

export function SavedFoodEditorScreen({ route }: ScreenProps<'SavedFoodEditor'>): ReactElement {
  const { t } = useTranslation();
  const { personalFoodId } = route.params;
  const { currentData: sources, isError, refetch } = useGetFoodSourcesQuery({ productBarcode: null, personalFoodId });
  const food = sources?.personalFoods[0];
  if (food) return <SavedFoodForm food={food} />;

  function renderState(): ReactElement {
    if (isError) return <ErrorState message={t('errors.storage')} onRetry={refetch} />;
    if (!sources) return <LoadingState />;
    return <EmptyState title={t('products.lookup.missing.title')} message={t('products.lookup.missing.message')} />;
  }

  return <Screen header={<NavigationHeader title={t('products.savedFoods.edit')} />}>{renderState()}</Screen>;
}
