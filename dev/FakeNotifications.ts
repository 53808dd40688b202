import type {
  NotificationPermission,
  NotificationPressListener,
  NotificationRequest,
  NotificationService,
  NotificationTrigger,
} from '@/services/notifications/NotificationService';

const MAX_SCHEDULED_COUNT = 64;

export interface DeliveredNotification extends NotificationRequest {
  /** Epoch milliseconds. */
  deliveredAt: number;
}

/** Evaluates `trigger` as the phone does, independently of the app's recurrence code. */
function findFireTime(trigger: NotificationTrigger, afterTime: number): number | null {
  if (trigger.type === 'date') return trigger.timestamp > afterTime ? trigger.timestamp : null;
  const start = new Date(afterTime);
  for (let dayOfMonth = start.getDate(); ; dayOfMonth += 1) {
    const date = new Date(start.getFullYear(), start.getMonth(), dayOfMonth, trigger.hour, trigger.minute);
    if (trigger.type === 'weekly' && date.getDay() + 1 !== trigger.weekday) continue;
    if (trigger.type === 'monthly' && date.getDate() !== trigger.day) continue;
    if (date.getTime() > afterTime) return date.getTime();
  }
}

/** A notification centre in memory. It holds no timers: each access first fires the triggers that the clock has passed. */
export class FakeNotifications implements NotificationService {
  permission: NotificationPermission = 'granted';
  /** The user's answer to the permission prompt. */
  promptResult: NotificationPermission = 'granted';
  hasExactAlarmSetting = false;
  exactAlarmSettingOpenCount = 0;
  channelName: string | null = null;

  private readonly scheduled = new Map<string, { request: NotificationRequest; fireTime: number }>();
  private delivered: DeliveredNotification[] = [];
  private pressListener: NotificationPressListener | null = null;
  private unreportedPress: Pick<NotificationRequest, 'reminderId'> | null = null;

  async openExactAlarmSetting(): Promise<void> {
    this.exactAlarmSettingOpenCount += 1;
  }

  async saveChannel(name: string): Promise<void> {
    this.channelName = name;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'promptable' && this.channelName !== null) this.permission = this.promptResult;
    return this.permission;
  }

  async listScheduledIds(): Promise<string[]> {
    return this.listScheduled().map((request) => request.id);
  }

  async scheduleNotification(request: NotificationRequest): Promise<void> {
    this.fireDueTriggers();
    if (!this.scheduled.has(request.id) && this.scheduled.size >= MAX_SCHEDULED_COUNT) {
      throw new Error(`Request ${request.id} exceeds the limit of ${MAX_SCHEDULED_COUNT} scheduled notifications`);
    }
    this.setNextFireTime(request, Date.now());
  }

  async cancelNotification(id: string): Promise<void> {
    this.fireDueTriggers();
    this.scheduled.delete(id);
  }

  async cancelAllNotifications(): Promise<void> {
    this.scheduled.clear();
    this.delivered = [];
  }

  addPressListener(listener: NotificationPressListener): () => void {
    this.pressListener = listener;
    if (this.unreportedPress) listener(this.unreportedPress.reminderId);
    this.unreportedPress = null;
    return () => {
      this.pressListener = null;
    };
  }

  listScheduled(): NotificationRequest[] {
    this.fireDueTriggers();
    return [...this.scheduled.values()].map(({ request }) => request);
  }

  listDelivered(): DeliveredNotification[] {
    this.fireDueTriggers();
    return [...this.delivered].sort((first, second) => first.deliveredAt - second.deliveredAt);
  }

  pressNotification(notification: Pick<NotificationRequest, 'reminderId'>): void {
    if (this.pressListener) this.pressListener(notification.reminderId);
    else this.unreportedPress = notification;
  }

  private setNextFireTime(request: NotificationRequest, afterTime: number): void {
    const fireTime = findFireTime(request.trigger, afterTime);
    this.scheduled.delete(request.id);
    if (fireTime !== null) this.scheduled.set(request.id, { request, fireTime });
  }

  private fireDueTriggers(): void {
    // A repeating request is inserted again at the end of the map, so this loop also visits its later fire times.
    for (const { request, fireTime } of this.scheduled.values()) {
      if (fireTime > Date.now()) continue;
      if (this.permission === 'granted') this.delivered.push({ ...request, deliveredAt: fireTime });
      this.setNextFireTime(request, fireTime);
    }
  }
}
