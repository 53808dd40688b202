import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';

export function MissingDietState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      title={t('eliminationDiet.missing.title')}
      message={t('eliminationDiet.missing.message')}
      action={{ label: t('common.back'), onPress: navigation.goBack }}
    />
  );
}
