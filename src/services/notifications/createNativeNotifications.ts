import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  NotificationPermission,
  NotificationPressListener,
  NotificationRequest,
  NotificationService,
  NotificationTrigger,
} from './NotificationService';

const CHANNEL_ID = 'reminders';
/** Android 14 denies `SCHEDULE_EXACT_ALARM` by default. expo-notifications does not report its state. */
const ANDROID_14_API_LEVEL = 34;

function convertTrigger(trigger: NotificationTrigger): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY, MONTHLY } = Notifications.SchedulableTriggerInputTypes;
  switch (trigger.type) {
    case 'date':
      return { type: DATE, date: trigger.timestamp };
    case 'daily':
      return { ...trigger, type: DAILY };
    case 'weekly':
      return { ...trigger, type: WEEKLY };
    case 'monthly':
      return { ...trigger, type: MONTHLY };
  }
}

/** Android 13 reports `denied` before its first prompt, so `canAskAgain` decides. */
function convertPermission({ status, canAskAgain }: Notifications.PermissionResponse): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'promptable' : 'denied';
}

async function scheduleNotification({ id, title, body, reminderId, trigger }: NotificationRequest): Promise<void> {
  // iOS rejects a date that has passed since the request was computed.
  if (trigger.type === 'date' && trigger.timestamp <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: reminderId ? { reminderId } : {} },
    trigger: { ...convertTrigger(trigger), channelId: CHANNEL_ID },
  });
}

function addPressListener(listener: NotificationPressListener): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const reminderId = notification.request.content.data?.reminderId;
    listener(typeof reminderId === 'string' ? reminderId : null);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const earlierResponse = Notifications.getLastNotificationResponse();
  if (earlierResponse) handleResponse(earlierResponse);
  return () => subscription.remove();
}

export function createNativeNotifications(): NotificationService {
  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL,
    async openExactAlarmSetting() {
      // Without `data`, Android opens the list of all apps.
      const data = `package:${Constants.expoConfig?.android?.package}`;
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data });
    },
    async saveChannel(name) {
      if (Platform.OS !== 'android') return;
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
    },
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    scheduleNotification,
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async cancelAllNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    addPressListener,
  };
}
