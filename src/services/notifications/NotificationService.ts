export interface NotificationService {
  cancelAllNotifications(): Promise<void>;
}
