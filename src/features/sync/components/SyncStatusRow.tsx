import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { joinDetails } from '@/domain/text';

import { useSyncSummary } from '../hooks/useSyncSummary';

export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { label, unsyncedLabel, icon, tone } = useSyncSummary();

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t('sync.title')}
      subtitle={joinDetails([label, unsyncedLabel])}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
