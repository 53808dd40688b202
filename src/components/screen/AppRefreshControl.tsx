import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAppTheme } from '@/theme';

interface AppRefreshControlProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  /** The spinner shows until the returned promise settles. */
  onRefresh: () => Promise<unknown>;
}

/** The themed `refreshControl` of a list. */
export function AppRefreshControl({ onRefresh, ...controlProps }: AppRefreshControlProps): ReactElement {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
