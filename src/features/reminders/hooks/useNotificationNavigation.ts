import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/services/AppServices';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { runSync } from '@/store/syncThunks';

/** Opens the reminder of a pressed notification. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const isIntroSeen = useAppSelector((state) => state.session.account?.introSeen === true);

  useEffect(() => {
    // The reminder routes exist only after the introduction.
    if (!isIntroSeen) return undefined;
    return notifications.addPressListener((reminderId) => {
      // Another phone may have ticked the dose off, and a press within the open app causes no foreground sync.
      void dispatch(runSync());
      if (reminderId) navigation.navigate('ReminderDetail', { reminderId });
      else navigation.navigate('Tabs', { screen: 'Reminders' }, { pop: true });
    });
  }, [dispatch, isIntroSeen, navigation, notifications]);
}
