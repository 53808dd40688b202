import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { useServices } from '@/services/AppServices';

/** Returns `manageSubscription`, which opens the store's subscription page. */
export function useManageSubscription(): () => Promise<void> {
  const { t } = useTranslation();
  const { billing } = useServices();
  const showToast = useToast();

  return async function manageSubscription() {
    try {
      await billing.manageSubscription();
    } catch {
      showToast({ message: t('subscription.outcomes.storeUnreachable.title'), tone: 'error' });
    }
  };
}
