import type { NotificationRequest, NotificationService } from './NotificationService';

export interface NotificationScheduler {
  /** Makes `requests` the only scheduled notifications. Rejects if one fails, after attempting all the others. */
  replaceNotifications(requests: NotificationRequest[], channelName: string): Promise<void>;
}

/** Runs one replacement at a time. A run stops early when a newer one is waiting or `signal` aborts. */
export function createNotificationScheduler(service: NotificationService, signal: AbortSignal): NotificationScheduler {
  let lastRun: Promise<unknown> = Promise.resolve();
  let latestRequests: NotificationRequest[] | undefined;

  function isObsolete(requests: NotificationRequest[]): boolean {
    return signal.aborted || requests !== latestRequests;
  }

  async function applyRequests(requests: NotificationRequest[], channelName: string): Promise<void> {
    if (isObsolete(requests)) return;
    await service.saveChannel(channelName);

    // Cancelling comes first, to stay within the limit of iOS throughout.
    const requestedIds = new Set(requests.map((request) => request.id));
    for (const id of await service.listScheduledIds()) {
      if (isObsolete(requests)) return;
      if (!requestedIds.has(id)) await service.cancelNotification(id);
    }

    // Unchanged requests are scheduled again: Android still lists a request whose alarm a force stop has removed,
    // and applies a new time zone or the exact alarm permission only when scheduling.
    const errors: unknown[] = [];
    for (const request of requests) {
      if (isObsolete(requests)) return;
      await service.scheduleNotification(request).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) {
      throw new Error(`Scheduling failed for ${errors.length} of ${requests.length} requests`, { cause: errors[0] });
    }
  }

  return {
    replaceNotifications(requests, channelName) {
      latestRequests = requests;
      const run = lastRun.then(() => applyRequests(requests, channelName));
      lastRun = run.catch(() => undefined);
      return run;
    },
  };
}
