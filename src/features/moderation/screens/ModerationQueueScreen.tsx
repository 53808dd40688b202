import { FlashList } from '@shopify/flash-list';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppRefreshControl,
  Banner,
  EmptyState,
  ErrorState,
  LoadingState,
  NavigationHeader,
  Screen,
  SectionLabel,
  useListContentStyle,
} from '@/components';
import { getErrorMessage } from '@/services/api/getErrorMessage';
import type { ScreenProps } from '@/types/navigation';

import { QueueCard } from '../components/QueueCard';
import { useModerationQueue } from '../hooks/useModerationQueue';

export function ModerationQueueScreen({ navigation }: ScreenProps<'ModerationQueue'>): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const { items, totalCount, isLoading, isForbidden, error, refreshQueue, loadNextPage } = useModerationQueue();
  const header = <NavigationHeader title={t('moderation.title')} />;

  function renderPlaceholder(): ReactElement {
    if (isForbidden) {
      return (
        <EmptyState
          mood="idle"
          title={t('moderation.queue.forbiddenTitle')}
          message={t('moderation.queue.forbiddenMessage')}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      );
    }
    if (isLoading) return <LoadingState />;
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refreshQueue} />;
    return (
      <EmptyState
        title={t('moderation.queue.emptyTitle')}
        message={t('moderation.queue.emptyMessage')}
        action={{ icon: RotateCw, label: t('moderation.queue.refresh'), onPress: refreshQueue }}
      />
    );
  }

  if (items.length === 0) return <Screen header={header}>{renderPlaceholder()}</Screen>;
  return (
    <Screen header={header} layout="list">
      <FlashList
        data={items}
        keyExtractor={({ submission }) => submission.id}
        renderItem={({ item }) => (
          <QueueCard item={item} onPress={() => navigation.navigate('SubmissionReview', item)} />
        )}
        ListHeaderComponent={
          <>
            {error ? (
              <Banner
                tone="warning"
                message={getErrorMessage(error)}
                action={{ label: t('common.retry'), onPress: refreshQueue }}
              />
            ) : null}
            <SectionLabel title={t('moderation.queue.count', { count: totalCount })} />
          </>
        }
        onEndReached={loadNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<AppRefreshControl onRefresh={refreshQueue} />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
