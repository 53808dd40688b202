import * as Notifications from 'expo-notifications';

import type { NotificationService } from './NotificationService';

export function createNativeNotifications(): NotificationService {
  return { cancelAllNotifications: Notifications.cancelAllScheduledNotificationsAsync };
}
