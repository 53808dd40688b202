import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '@/components';
import { useServices } from '@/services/AppServices';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

export function ExactAlarmRow(): ReactElement | null {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { openExactAlarmSetting } = useNotificationPermission();
  if (!notifications.hasExactAlarmSetting) return null;

  return (
    <Section title={t('reminders.exactAlarms.section')}>
      <RowGroup>
        <ListRow
          icon={AlarmClock}
          title={t('reminders.exactAlarms.title')}
          subtitle={t('reminders.exactAlarms.message')}
          onPress={openExactAlarmSetting}
        />
      </RowGroup>
    </Section>
  );
}
