import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useServices } from '@/services/AppServices';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Before the first reminder exists it shows only a denial, because saving that reminder shows the system's prompt. */
export function PermissionBanner({ hasActiveReminders }: { hasActiveReminders: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const isVisible = permission === 'denied' || (permission === 'promptable' && hasActiveReminders);
  if (!isVisible) return null;

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('reminders.permission.title')}
      message={t('reminders.permission.message')}
      action={
        permission === 'denied'
          ? { label: t('common.openSettings'), onPress: openSystemSettings }
          : { label: t('reminders.permission.allow'), onPress: requestPermission }
      }
    />
  );
}
