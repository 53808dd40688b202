import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppRefreshControl,
  EmptyState,
  ErrorState,
  IconButton,
  LargeHeader,
  LoadingState,
  Screen,
  SectionLabel,
  useListContentStyle,
} from '@/components';
import type { Reminder } from '@/domain/records';
import { NoPetsState } from '@/features/pets';
import { formatDisplayDate } from '@/i18n/format';
import { useToday } from '@/services/useToday';
import { useAppDispatch } from '@/store/hooks';
import { usePetSelection } from '@/store/petHooks';
import { runSync } from '@/store/syncThunks';
import { spacing } from '@/theme';

import { ExactAlarmRow } from '../components/ExactAlarmRow';
import { ReminderCard } from '../components/ReminderCard';
import { ReminderListHeader } from '../components/ReminderListHeader';
import { useReminderList } from '../hooks/useReminderList';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const contentStyle = useListContentStyle();
  const dispatch = useAppDispatch();
  const { selectedPet } = usePetSelection();
  const [type, setType] = useState<Reminder['type']>('medication');
  const { items, hasActiveReminders, isError, refetch, loadNextPage } = useReminderList(type);

  function addReminder(): void {
    if (selectedPet) navigation.navigate('ReminderEditor', { petId: selectedPet.id, type });
  }

  const header = (
    <LargeHeader
      eyebrow={formatDisplayDate(today, 'weekday')}
      title={t('reminders.title')}
      action={selectedPet && <IconButton icon={Plus} label={t('reminders.add')} onPress={addReminder} />}
    />
  );
  if (!selectedPet)
    return (
      <Screen header={header}>
        <NoPetsState message={t('reminders.noPets')} />
      </Screen>
    );
  if (isError)
    return (
      <Screen header={header}>
        <ErrorState onRetry={refetch} />
      </Screen>
    );

  const emptyState = (
    <EmptyState
      mood="sleepy"
      title={t(`reminders.${type}.emptyTitle`)}
      message={t(`reminders.${type}.emptyMessage`)}
      action={{ label: t(`reminders.${type}.add`), icon: Plus, onPress: addReminder }}
    />
  );

  return (
    <Screen layout="list" header={header}>
      <FlashList
        data={items}
        keyExtractor={({ reminder }) => reminder.id}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            {items?.[index - 1]?.status !== item.status && (
              <SectionLabel title={t(`reminders.status.${item.status}`)} />
            )}
            <ReminderCard reminder={item.reminder} pet={item.pet} />
          </View>
        )}
        ListHeaderComponent={
          <ReminderListHeader hasActiveReminders={hasActiveReminders} type={type} onTypeChange={setType} />
        }
        ListEmptyComponent={items ? emptyState : <LoadingState />}
        ListFooterComponent={hasActiveReminders ? <ExactAlarmRow /> : null}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        refreshControl={<AppRefreshControl onRefresh={() => dispatch(runSync())} />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs, paddingBottom: spacing.md },
});
