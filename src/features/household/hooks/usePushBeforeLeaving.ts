import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useConfirm } from '@/components';
import type { RootState } from '@/store/createAppStore';
import { useAppDispatch } from '@/store/hooks';
import { runSync } from '@/store/syncThunks';

/**
 * Returns `pushChanges`, for the steps that end a membership and so delete the shared pets from this phone.
 * It resolves to false if changes remain unsent and the user chooses to keep them.
 */
export function usePushBeforeLeaving(): () => Promise<boolean> {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  return async function pushChanges() {
    await dispatch(runSync());
    const { unsyncedCount } = store.getState().sync;
    if (unsyncedCount === 0) return true;
    return confirm({
      title: t('household.leave.unsyncedTitle'),
      message: t('household.leave.unsyncedMessage', { count: unsyncedCount }),
      confirmLabel: t('household.leave.unsyncedConfirm'),
      isDestructive: true,
    });
  };
}
