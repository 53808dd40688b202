import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, NavigationHeader, RowGroup, Screen, SwitchRow } from '@/components';
import { ReadOnlyBanner } from '@/features/pets';
import { useCurrentMinute } from '@/services/useCurrentMinute';
import { useAppDispatch } from '@/store/hooks';
import { runSync } from '@/store/syncThunks';

import { DoseHistory } from './DoseHistory';
import { OfflineDoseBanner } from './OfflineDoseBanner';
import { PermissionBanner } from './PermissionBanner';
import { ReminderSummaryCard } from './ReminderSummaryCard';
import { useReminderActions } from '../hooks/useReminderActions';
import type { PetReminder } from '../utils/listDayOccurrences';
import { createReminderItem } from '../utils/listReminderItems';

export function ReminderDetail({ reminder, pet }: PetReminder): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const item = createReminderItem({ reminder, pet }, useCurrentMinute());
  const { setActive, removeReminder } = useReminderActions(item);

  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('reminders.editor.editTitle')}
      onPress={() => navigation.navigate('ReminderEditor', { petId: pet.id, reminderId: reminder.id })}
    />
  );

  return (
    <Screen
      header={<NavigationHeader title={t(`reminders.${reminder.type}.name`)} action={!pet.isReadOnly && editButton} />}
      onRefresh={() => dispatch(runSync())}
    >
      <ReadOnlyBanner pet={pet} />
      {item.status === 'upcoming' && <PermissionBanner hasActiveReminders />}
      <OfflineDoseBanner petReminders={[item]} />
      <ReminderSummaryCard {...item} />
      {reminder.type === 'medication' && <DoseHistory reminder={reminder} pet={pet} />}
      {item.status !== 'past' && (
        <RowGroup>
          <SwitchRow
            icon={Bell}
            title={t('reminders.detail.active')}
            subtitle={t(`reminders.${reminder.type}.activeHint`)}
            value={reminder.active}
            isDisabled={pet.isReadOnly && !reminder.active}
            onChange={setActive}
          />
        </RowGroup>
      )}
      {!pet.isReadOnly && (
        <Button variant="destructiveText" icon={Trash} label={t('reminders.delete')} onPress={removeReminder} />
      )}
    </Screen>
  );
}
