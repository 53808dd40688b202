import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/services/AppServices';
import { useAppSelector } from '@/store/hooks';

/** Opens the reminder of a pressed notification. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const isIntroSeen = useAppSelector((state) => state.session.account?.introSeen === true);

  useEffect(() => {
    // The reminder routes exist only after the introduction.
    if (!isIntroSeen) return undefined;
    return notifications.addPressListener((reminderId) => {
      if (reminderId) navigation.navigate('ReminderDetail', { reminderId });
      else navigation.navigate('Tabs', { screen: 'Reminders' }, { pop: true });
    });
  }, [isIntroSeen, navigation, notifications]);
}
