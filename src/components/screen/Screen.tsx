import { StatusBar } from 'expo-status-bar';
import { useContext, useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useAppTheme } from '@/theme';

import { AppRefreshControl } from './AppRefreshControl';
import { ScreenFooter } from './ScreenFooter';
import { useBottomInsets } from './useBottomInsets';
import { useIsScreenFocused } from './useIsScreenFocused';
import { ToastAnchorContext } from '../overlays/ToastProvider';

// Space below the caret for the rest of the field and its error message.
const FIELD_CLEARANCE = 56;

interface ScreenProps {
  children: ReactNode;
  /** A LargeHeader or a NavigationHeader. It does not scroll. */
  header?: ReactNode;
  /** Fixed at the bottom, and lifted above the keyboard. */
  footer?: ReactNode;
  /** `fixed` is padded like `scroll`. `list` has no padding: its FlashList takes `useListContentStyle()`. */
  layout?: 'scroll' | 'fixed' | 'list';
  /** Removes the gutter, the gap and the top inset, for content that is drawn under the status bar. */
  isFullBleed?: boolean;
  /** Fills the screen behind the header and the content. */
  background?: ReactNode;
  /** Defaults to the style that contrasts with the theme's background. */
  statusBarStyle?: 'light' | 'dark';
  /** Enables pull-to-refresh in the `scroll` layout. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  footer,
  layout = 'scroll',
  isFullBleed = false,
  background,
  statusBarStyle,
  onRefresh,
  scrollRef,
  contentStyle,
}: ScreenProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  const { top: topInset } = useSafeAreaInsets();
  const { contentInset, windowOffset } = useBottomInsets();
  const isFocused = useIsScreenFocused();
  const setToastAnchor = useContext(ToastAnchorContext);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;

  useEffect(() => {
    if (isFocused) {
      setToastAnchor?.({ windowOffset, footerHeight });
    }
  }, [footerHeight, isFocused, setToastAnchor, windowOffset]);

  const paddingStyle = [!isFullBleed && styles.padded, { paddingBottom: spacing.xl + (footer ? 0 : contentInset) }];

  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: isFullBleed ? 0 : topInset }]}>
      {isFocused && <StatusBar style={statusBarStyle ?? (isDark ? 'light' : 'dark')} />}
      {background ? <View style={StyleSheet.absoluteFill}>{background}</View> : null}
      {header}
      {layout === 'scroll' ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={FIELD_CLEARANCE + (footer ? footerHeight : sizes.button)}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <AppRefreshControl onRefresh={onRefresh} />}
          style={styles.fill}
          contentContainerStyle={[styles.scrollContent, paddingStyle, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={footerHeight} style={styles.fill}>
          <View style={[styles.fill, layout === 'fixed' && paddingStyle, contentStyle]}>{children}</View>
        </KeyboardAvoidingView>
      )}
      {footer ? <ScreenFooter onHeightChange={setMeasuredFooterHeight}>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  padded: { gap: 14, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
