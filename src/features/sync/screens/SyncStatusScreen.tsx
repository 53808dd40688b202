import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, ListRow, NavigationHeader, RowGroup, Screen } from '@/components';
import { getErrorMessage } from '@/services/api/getErrorMessage';
import { useListRefusalsQuery } from '@/store/syncApi';

import { RefusalList } from '../components/RefusalList';
import { SyncButton } from '../components/SyncButton';
import { useSyncSummary } from '../hooks/useSyncSummary';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const { state, label, unsyncedLabel, icon, tone, mood } = useSyncSummary();
  const { data: refusals = [], error, refetch } = useListRefusalsQuery();
  const header = <NavigationHeader title={t('sync.title')} />;

  if (error) {
    return (
      <Screen header={header}>
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      </Screen>
    );
  }
  if (refusals.length > 0) {
    return (
      <Screen layout="list" header={header}>
        <RefusalList refusals={refusals} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<SyncButton />}>
      <EmptyState mood={mood} title={t(`sync.states.${state}.title`)} message={t(`sync.states.${state}.message`)} />
      <RowGroup>
        <ListRow icon={icon} tone={tone} title={label} subtitle={unsyncedLabel ?? t('sync.nothingUnsynced')} />
      </RowGroup>
    </Screen>
  );
}
