import { hideAsync } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing, useAppTheme } from '@/theme';

import { ErrorState } from './ErrorState';

// Does not use Screen, so that it renders without the safe-area and keyboard providers.
function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
      <ErrorState title={t('common.crashTitle')} message={t('common.crashMessage')} onRetry={onRetry} />
    </ScrollView>
  );
}

interface AppErrorBoundaryState {
  hasError: boolean;
}

export class AppErrorBoundary extends Component<PropsWithChildren, AppErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): AppErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    // After an error during launch, the splash screen would cover the fallback.
    void hideAsync();
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.gutter },
});
