import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';

import { ConfirmProvider } from './ConfirmProvider';
import { ToastProvider } from './ToastProvider';

/**
 * Hosts sheets, dialogs and toasts, stacked in that order. Mount it inside the providers that sheet content reads.
 * An iOS native modal covers all three, so routes use the `card` presentation, with `slide_from_bottom` if needed.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <ToastProvider>
      <ConfirmProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </ConfirmProvider>
    </ToastProvider>
  );
}
