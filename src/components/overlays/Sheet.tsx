import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { FormikContext } from 'formik';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppThemeProvider, spacing, useAppTheme } from '@/theme';

import { SheetModal } from './SheetModal';
import { SheetScrollView } from './SheetScrollView';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useIsScreenFocused } from '../screen/useIsScreenFocused';

export interface SheetProps {
  isVisible: boolean;
  /** Must set `isVisible` to false: after a swipe or a backdrop press, the sheet has already closed. */
  onClose: () => void;
  title: string;
  /** Set to false when the content has its own vertical gestures, such as a picker wheel. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet as tall as its content, hidden while its screen is unfocused. The content is portalled to
 * OverlayProvider: of the contexts in between, only the theme, navigation, route and Formik ones reach it.
 */
export function Sheet({
  isVisible,
  onClose,
  title,
  isContentDraggable = true,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { isDark } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const isScreenFocused = useIsScreenFocused();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const formik = useContext(FormikContext);

  if (!isVisible || !isScreenFocused) {
    return null;
  }
  return (
    <SheetModal onClose={onClose} isContentDraggable={isContentDraggable}>
      <SheetScrollView>
        <AppThemeProvider appearance={isDark ? 'dark' : 'light'}>
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: bottom + spacing.xl }]}
          >
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </View>
            <NavigationContext value={navigation}>
              <NavigationRouteContext value={route}>
                <FormikContext value={formik}>{children}</FormikContext>
              </NavigationRouteContext>
            </NavigationContext>
          </View>
        </AppThemeProvider>
      </SheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
