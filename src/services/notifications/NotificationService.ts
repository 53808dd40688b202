/** The repeating triggers follow the phone's wall clock and have no start or end date. */
export type NotificationTrigger =
  | { type: 'date'; timestamp: number }
  | { type: 'daily'; hour: number; minute: number }
  /** `weekday` is 1 for Sunday to 7 for Saturday. */
  | { type: 'weekly'; weekday: number; hour: number; minute: number }
  | { type: 'monthly'; day: number; hour: number; minute: number };

export interface NotificationRequest {
  id: string;
  title: string;
  body: string;
  /** Null for the notification that asks the owner to open the app. */
  reminderId: string | null;
  trigger: NotificationTrigger;
}

/** `promptable` means that the system will still show its prompt. After `denied`, only the settings help. */
export type NotificationPermission = 'granted' | 'promptable' | 'denied';

export type NotificationPressListener = (reminderId: string | null) => void;

export interface NotificationService {
  /** True where notifications may be late until the user allows exact alarms. */
  hasExactAlarmSetting: boolean;
  openExactAlarmSetting(): Promise<void>;
  /** Creates or renames the Android channel. Android 13 shows no permission prompt until a channel exists. */
  saveChannel(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification with the same `id`. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also removes the delivered notifications. */
  cancelAllNotifications(): Promise<void>;
  /** Also reports, once, a press from before the call, as at a cold start. Returns a function that removes it. */
  addPressListener(listener: NotificationPressListener): () => void;
}
