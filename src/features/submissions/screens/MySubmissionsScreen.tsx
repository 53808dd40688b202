import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppRefreshControl,
  Banner,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  NavigationHeader,
  Screen,
  useListContentStyle,
} from '@/components';
import { getErrorCode } from '@/services/api/AppError';
import { getErrorMessage } from '@/services/api/getErrorMessage';
import { spacing } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { SubmissionCard } from '../components/SubmissionCard';
import { useMySubmissions } from '../hooks/useMySubmissions';

function SyncErrorBanner({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  if (getErrorCode(error) === 'network_error') {
    return <Banner tone="neutral" icon={WifiOff} message={t('submissions.list.offline')} />;
  }
  if (getErrorCode(error) === 'rate_limited') return <Banner message={t('submissions.list.rateLimited')} />;
  return (
    <Banner tone="warning" message={getErrorMessage(error)} action={{ label: t('common.retry'), onPress: onRetry }} />
  );
}

export function MySubmissionsScreen({ navigation }: ScreenProps<'MySubmissions'>): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const { submissions, isLoading, error, refreshSubmissions, loadNextPage } = useMySubmissions();
  const addAction = {
    icon: Plus,
    label: t('submissions.form.titles.newProduct'),
    onPress: () => navigation.navigate('ProductSubmission', {}),
  };
  const header = (
    <NavigationHeader title={t('submissions.title')} action={submissions.length > 0 && <IconButton {...addAction} />} />
  );

  function renderPlaceholder(): ReactElement {
    if (isLoading) return <LoadingState />;
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refreshSubmissions} />;
    return (
      <EmptyState
        title={t('submissions.list.emptyTitle')}
        message={t('submissions.list.emptyMessage')}
        action={addAction}
      />
    );
  }

  if (submissions.length === 0) return <Screen header={header}>{renderPlaceholder()}</Screen>;
  return (
    <Screen header={header} layout="list">
      <FlashList
        data={submissions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SubmissionCard submission={item} />}
        ListHeaderComponent={error ? <SyncErrorBanner error={error} onRetry={refreshSubmissions} /> : null}
        ListHeaderComponentStyle={styles.banner}
        // A new submission is inserted at the top, and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        refreshControl={<AppRefreshControl onRefresh={refreshSubmissions} />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: spacing.md },
});
