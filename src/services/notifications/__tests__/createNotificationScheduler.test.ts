import { FakeNotifications } from '@dev/FakeNotifications';

import { createNotificationScheduler } from '../createNotificationScheduler';

function createScheduler() {
  const service = new FakeNotifications();
  const controller = new AbortController();
  const scheduler = createNotificationScheduler(service, controller.signal);

  function scheduleIds(ids) {
    const requests = ids.map((id) => ({ id, trigger: { type: 'daily', hour: 8, minute: 0 } }));
    return scheduler.replaceNotifications(requests, 'Reminders');
  }

  function interruptFirstRequest(interrupt) {
    jest.spyOn(service, 'scheduleNotification').mockImplementationOnce(async (request) => {
      interrupt();
      await new Promise((resolve) => setTimeout(resolve));
      await service.scheduleNotification(request);
    });
  }
  return { service, controller, scheduleIds, interruptFirstRequest };
}

it('replaces 64 notifications with 64 others without exceeding the limit', async () => {
  const { service, scheduleIds } = createScheduler();
  const ids = Array.from({ length: 128 }, (_, index) => String(index));
  await scheduleIds(ids.slice(0, 64));

  await scheduleIds(ids.slice(64));

  expect(await service.listScheduledIds()).toEqual(ids.slice(64));
});

it('ends with the newest requests when they arrive during a run', async () => {
  const { service, scheduleIds, interruptFirstRequest } = createScheduler();
  let secondRun;
  interruptFirstRequest(() => {
    secondRun = scheduleIds(['new']);
  });

  await scheduleIds(['old 1', 'old 2']);
  await secondRun;

  expect(await service.listScheduledIds()).toEqual(['new']);
});

it('starts no further request once the session has closed', async () => {
  const { service, controller, scheduleIds, interruptFirstRequest } = createScheduler();
  interruptFirstRequest(() => controller.abort());

  await scheduleIds(['first', 'second']);

  expect(await service.listScheduledIds()).toEqual(['first']);
});

it('schedules the other requests when one fails', async () => {
  const { service, scheduleIds } = createScheduler();
  jest.spyOn(service, 'scheduleNotification').mockRejectedValueOnce(new Error('Failed to schedule'));

  await expect(scheduleIds(['first', 'second'])).rejects.toThrow('1 of 2');

  expect(await service.listScheduledIds()).toEqual(['second']);
});
