import { createContext, useCallback, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { playErrorHaptic, playSuccessHaptic } from '@/services/haptics';
import { spacing } from '@/theme';

import { Toast, type ToastOptions } from './Toast';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

type ShowToast = (options: ToastOptions) => void;

interface ToastAnchor {
  windowOffset: number;
  footerHeight: number;
}

const ToastContext = createContext<ShowToast | null>(null);

/** The focused Screen reports its tab bar and footer heights here, so that a toast is placed above both. */
export const ToastAnchorContext = createContext<((anchor: ToastAnchor) => void) | null>(null);

/** A sheet dismisses the current toast when it opens, because the toast would cover its button. */
export const ToastDismissalContext = createContext<(() => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<{ id: number; options: ToastOptions } | null>(null);
  const [{ windowOffset, footerHeight }, setAnchor] = useState<ToastAnchor>({ windowOffset: 0, footerHeight: 0 });

  const showToast = useCallback<ShowToast>(({ tone = 'success', ...options }) => {
    if (tone === 'success') {
      playSuccessHaptic();
    } else if (tone === 'error') {
      playErrorHaptic();
    }
    setToast((previous) => ({ id: (previous?.id ?? 0) + 1, options: { ...options, tone } }));
  }, []);

  const dismissToast = useCallback(() => setToast(null), []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const { onUndo, tone } = toast.options;
    const timeoutId = setTimeout(
      () => setToast(null),
      onUndo || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <ToastAnchorContext value={setAnchor}>
        <ToastDismissalContext value={dismissToast}>{children}</ToastDismissalContext>
      </ToastAnchorContext>
      {toast && (
        <KeyboardStickyView
          offset={{ opened: windowOffset }}
          style={[
            styles.container,
            { bottom: windowOffset + footerHeight + spacing.md, pointerEvents: toast.options.onUndo ? 'auto' : 'none' },
          ]}
        >
          <Toast key={toast.id} {...toast.options} onDismiss={dismissToast} />
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

/** Returns `showToast`. A new toast replaces the current one, and plays its tone's haptic. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires an OverlayProvider ancestor');
  }
  return showToast;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
});
