import { FlashList } from '@shopify/flash-list';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppRefreshControl,
  EmptyState,
  ErrorState,
  LoadingState,
  NavigationHeader,
  Screen,
  useListContentStyle,
} from '@/components';
import { groupByDay } from '@/domain/groupByDay';
import { OpenDataCredit } from '@/features/foodSearch';
import { useAppDispatch } from '@/store/hooks';
import { useListScanPagesInfiniteQuery } from '@/store/scansApi';
import { runSync } from '@/store/syncThunks';
import type { ScreenProps } from '@/types/navigation';

import { ScanDay } from '../components/ScanDay';

export function ScanHistoryScreen({ navigation }: ScreenProps<'ScanHistory'>): ReactElement {
  const { t } = useTranslation();
  const listContentStyle = useListContentStyle();
  const dispatch = useAppDispatch();
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useListScanPagesInfiniteQuery();
  const header = <NavigationHeader title={t('scanHistory.title')} />;
  if (!data) return <Screen header={header}>{isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}</Screen>;

  const scannedFoods = data.pages.flat();
  if (scannedFoods.length === 0) {
    return (
      <Screen header={header} onRefresh={() => dispatch(runSync())}>
        <EmptyState
          title={t('scanHistory.emptyTitle')}
          message={t('scanHistory.emptyMessage')}
          action={{ icon: ScanBarcode, label: t('allergies.scan'), onPress: () => navigation.navigate('Scanner') }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} layout="list">
      <FlashList
        data={groupByDay(scannedFoods, ({ scan }) => scan.scannedAt)}
        keyExtractor={(day) => day.date}
        renderItem={({ item }) => <ScanDay day={item} />}
        ListFooterComponent={
          scannedFoods.some(({ sources }) => sources.product?.source === 'openData') ? <OpenDataCredit /> : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={hasNextPage ? fetchNextPage : undefined}
        refreshControl={<AppRefreshControl onRefresh={() => dispatch(runSync())} />}
        contentContainerStyle={listContentStyle}
      />
    </Screen>
  );
}
