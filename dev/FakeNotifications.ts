import type { NotificationService } from '@/services/notifications/NotificationService';

export class FakeNotifications implements NotificationService {
  async cancelAllNotifications(): Promise<void> {}
}
