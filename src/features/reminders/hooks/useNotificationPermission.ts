import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components';
import { useServices } from '@/services/AppServices';
import type { NotificationPermission } from '@/services/notifications/NotificationService';
import { useGetNotificationPermissionQuery, useRequestNotificationPermissionMutation } from '@/store/notificationsApi';

interface NotificationPermissionControls {
  /** Undefined while loading. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt if it can still be shown, and then offers exact alarms. */
  requestPermission: () => Promise<void>;
  openExactAlarmSetting: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionControls {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { notifications, openSystemSettings } = useServices();
  const { data: permission } = useGetNotificationPermissionQuery();
  const [showSystemPrompt] = useRequestNotificationPermissionMutation();

  function openExactAlarmSetting(): Promise<void> {
    // Android does not guarantee a screen for this intent. The app's settings page also leads to the switch.
    return notifications.openExactAlarmSetting().catch(() => openSystemSettings());
  }

  async function requestPermission(): Promise<void> {
    if (permission !== 'promptable') return;
    const { data: result } = await showSystemPrompt();
    if (result !== 'granted' || !notifications.hasExactAlarmSetting) return;
    const shouldOpenSetting = await confirm({
      title: t('reminders.exactAlarms.title'),
      message: t('reminders.exactAlarms.message'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('reminders.exactAlarms.later'),
    });
    if (shouldOpenSetting) await openExactAlarmSetting();
  }

  return { permission, requestPermission, openExactAlarmSetting };
}
