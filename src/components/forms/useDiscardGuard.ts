import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../overlays/ConfirmProvider';

interface FormState {
  dirty: boolean;
  isSubmitting: boolean;
}

/**
 * Asks before a screen with unsaved changes is removed: `useDiscardGuard(formik)`. The guard is off while the form is
 * submitting, so an async `onSubmit` can save and then navigate away without a prompt.
 */
export function useDiscardGuard({ dirty, isSubmitting }: FormState): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(dirty && !isSubmitting, async ({ data }) => {
    const shouldDiscard = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (shouldDiscard) {
      navigation.dispatch(data.action);
    }
  });
}
