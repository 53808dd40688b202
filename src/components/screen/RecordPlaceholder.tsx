import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from './NavigationHeader';
import { Screen } from './Screen';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { LoadingState } from '../LoadingState';

interface RecordPlaceholderProps {
  /** Its `currentData` is undefined while loading, and null for a deleted record. */
  query: { currentData?: unknown; isError: boolean; refetch: () => unknown };
  missingTitle: string;
}

/** Replaces a screen whose record is loading, failed to load or was deleted. */
export function RecordPlaceholder({ query, missingTitle }: RecordPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A screen that deletes its own record is still visible while it animates out.
  const isFocused = useIsFocused();

  function renderContent(): ReactElement | null {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.currentData === undefined) return <LoadingState />;
    if (!isFocused) return null;
    return (
      <EmptyState
        mood="searching"
        title={missingTitle}
        message={t('common.missingMessage')}
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    );
  }

  return <Screen header={<NavigationHeader />}>{renderContent()}</Screen>;
}
