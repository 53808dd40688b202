import { useCatalogueUpdates } from '@/features/foodSearch/hooks/useCatalogueUpdates';
import { useNotificationScheduling } from '@/features/reminders/hooks/useNotificationScheduling';
import { useSubmissionQueue } from '@/features/submissions/hooks/useSubmissionQueue';
import { usePurchaseDelivery } from '@/features/subscription/hooks/usePurchaseDelivery';
import { useAccountRefresh } from '@/store/useAccountRefresh';
import { useSyncPolling } from '@/store/useSyncPolling';

/** The work that runs while a user is signed in, whichever screen is open. */
export function BackgroundTasks(): null {
  useAccountRefresh();
  useSyncPolling();
  useNotificationScheduling();
  useCatalogueUpdates();
  useSubmissionQueue();
  usePurchaseDelivery();
  return null;
}
