import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { isSharedPet } from '@/domain/records';
import { useIsOnline } from '@/services/appLifecycle';
import { useSyncStatus } from '@/store/syncHooks';

import type { PetReminder } from '../utils/listDayOccurrences';

/** Warns that a household member's tick cannot reach this phone. */
export function OfflineDoseBanner({ petReminders }: { petReminders: PetReminder[] }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isRetrying } = useSyncStatus();
  const hasSharedMedication = petReminders.some(
    ({ reminder, pet }) => reminder.type === 'medication' && isSharedPet(pet),
  );
  if ((isOnline && !isRetrying) || !hasSharedMedication) return null;

  return <Banner tone="warning" icon={CloudOff} message={t('reminders.dose.offline')} />;
}
