import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';
import { Sheet, type SheetProps } from '../overlays/Sheet';

/** A sheet for a Formik form, open while it is mounted. It asks before closing with unsaved changes. */
export function FormSheet({ onClose, ...sheetProps }: Omit<SheetProps, 'isVisible'>): ReactElement {
  const { dirty } = useFormikContext();
  const confirmDiscard = useDiscardConfirmation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleClose(): Promise<void> {
    if (!dirty) return onClose();
    // A swipe has already closed the sheet, so it opens again if the user keeps editing.
    setIsConfirming(true);
    if (await confirmDiscard()) onClose();
    else setIsConfirming(false);
  }

  return <Sheet {...sheetProps} isVisible={!isConfirming} onClose={handleClose} />;
}
