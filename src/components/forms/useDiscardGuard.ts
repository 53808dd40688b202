import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDiscardConfirmation } from './useDiscardConfirmation';

interface FormState {
  dirty: boolean;
  isSubmitting: boolean;
}

/**
 * Asks before a screen with unsaved changes is removed: `useDiscardGuard(formik)`. The guard is off while the form is
 * submitting, so an async `onSubmit` can save and then navigate away without a prompt.
 */
export function useDiscardGuard({ dirty, isSubmitting }: FormState): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(dirty && !isSubmitting, async ({ data }) => {
    const shouldDiscard = await confirmDiscard();
    if (shouldDiscard) {
      navigation.dispatch(data.action);
    }
  });
}
