import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppRefreshControl, ErrorState, NavigationHeader, Screen, useListContentStyle } from '@/components';
import { getErrorMessage } from '@/services/api/getErrorMessage';
import { useAppDispatch } from '@/store/hooks';
import { useListRefusalsQuery } from '@/store/syncApi';
import { runSync } from '@/store/syncThunks';

import { RefusalCard } from '../components/RefusalCard';
import { SyncOverview } from '../components/SyncOverview';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const contentStyle = useListContentStyle();
  const { data: refusals = [], error, refetch } = useListRefusalsQuery();

  return (
    <Screen layout="list" header={<NavigationHeader title={t('sync.title')} />}>
      <FlashList
        data={refusals}
        keyExtractor={({ type, record, code }) => `${type}/${record.id}/${code}`}
        renderItem={({ item }) => <RefusalCard refusal={item} />}
        ListHeaderComponent={
          error ? <ErrorState message={getErrorMessage(error)} onRetry={refetch} /> : <SyncOverview />
        }
        refreshControl={<AppRefreshControl onRefresh={() => dispatch(runSync())} />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
