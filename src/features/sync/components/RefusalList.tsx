import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppRefreshControl, Banner, useListContentStyle } from '@/components';
import type { Refusal } from '@/services/sync/refusals';
import { useAppDispatch } from '@/store/hooks';
import { runSync } from '@/store/syncThunks';

import { RefusalCard } from './RefusalCard';

export function RefusalList({ refusals }: { refusals: Refusal[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const contentStyle = useListContentStyle();
  const paywallAction = {
    label: t('pets.readOnly.action'),
    onPress: () => navigation.navigate('Paywall', { reason: 'petLimit' }),
  };

  return (
    <FlashList
      data={refusals}
      keyExtractor={({ type, record, code }) => `${type}/${record.id}/${code}`}
      renderItem={({ item }) => <RefusalCard refusal={item} />}
      ListHeaderComponent={
        <Banner
          tone="warning"
          title={t('sync.states.needsAttention.title')}
          message={t('sync.states.needsAttention.message')}
          action={refusals.some(({ code }) => code === 'pet_read_only') ? paywallAction : undefined}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<AppRefreshControl onRefresh={() => dispatch(runSync())} />}
      contentContainerStyle={contentStyle}
    />
  );
}
