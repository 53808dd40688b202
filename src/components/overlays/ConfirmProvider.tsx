import { createContext, useCallback, useContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>((nextOptions) => {
    // A dialog that is replaced counts as cancelled, so that its caller does not wait forever.
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleResolve(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <View aria-hidden={options !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {options && <ConfirmDialog {...options} onResolve={handleResolve} />}
    </ConfirmContext>
  );
}

/** Returns `confirm`, which opens a dialog and resolves to false if it is cancelled or dismissed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm requires an OverlayProvider ancestor');
  }
  return confirm;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
