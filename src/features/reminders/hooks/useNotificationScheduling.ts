import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { addForegroundListener } from '@/services/appLifecycle';
import { useToday } from '@/services/useToday';
import { useAppDispatch } from '@/store/hooks';
import { replaceNotifications, useGetNotificationPermissionQuery } from '@/store/notificationsApi';
import { useListPetsQuery } from '@/store/petsApi';
import { useListCurrentRemindersQuery, useListDosesSinceQuery } from '@/store/remindersApi';

import { useNotificationNavigation } from './useNotificationNavigation';
import { computeNotifications } from '../utils/computeNotifications';

/** Reschedules at launch, on foreground, and whenever an edit, sync, the language or the permission changes an input. */
export function useNotificationScheduling(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const today = useToday();
  const { currentData: pets } = useListPetsQuery();
  const { currentData: reminders } = useListCurrentRemindersQuery(today);
  const { currentData: doses } = useListDosesSinceQuery(today);
  const { data: permission, refetch: refetchPermission } = useGetNotificationPermissionQuery();

  useNotificationNavigation();

  // The user can change the permission in the system settings.
  useEffect(() => addForegroundListener(refetchPermission), [refetchPermission]);

  useEffect(() => {
    function scheduleNotifications(): void {
      if (!pets || !reminders || !doses) return;
      const requests = computeNotifications({ reminders, pets, doses, now: new Date(), t });
      dispatch(replaceNotifications(requests)).catch(() => {
        // Without the permission iOS can refuse to schedule, which the banner already explains.
        if (permission === 'granted') showToast({ message: t('reminders.schedulingFailed'), tone: 'error' });
      });
    }

    scheduleNotifications();
    return addForegroundListener(scheduleNotifications);
  }, [dispatch, doses, permission, pets, reminders, showToast, t]);
}
