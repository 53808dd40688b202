import type { DeliveredNotification } from '@dev/FakeNotifications';
import { buildPet } from '@dev/testing/builders';
import { buildReminder } from '@dev/testing/careBuilders';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

function listDelivered(app: AppDriver): Promise<DeliveredNotification[]> {
  return app.page.evaluate(() => window.standIns.notifications.listDelivered());
}

function countScheduled(app: AppDriver): Promise<number> {
  return app.page.evaluate(() => window.standIns.notifications.listScheduled().length);
}

test.use({ timezoneId: 'America/New_York' });

test('acceptance check 10: a daily 08:00 medication reminder fires at 08:00', async ({ app, t }) => {
  await app.page.clock.install({ time: '2027-01-09T07:00-05:00' });
  await app.signInAsNewUser({ records: { pet: [buildPet()] } });
  await app.pressTab('Reminders');
  await app.pressButton(t('reminders.add'));
  await app.fillField(t('reminders.medication.titleLabel'), 'Ear drops');
  await app.page.getByRole('radio', { name: t('reminders.repeat.daily') }).click();
  await app.pressButton(/^Time 1/);
  await app.page.getByTestId('date-time-input').fill('08:00');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('common.save'));
  await expect.poll(() => countScheduled(app)).toBe(1);

  await app.page.clock.setSystemTime('2027-01-09T07:58-05:00');
  expect(await listDelivered(app)).toEqual([]);
  await app.page.clock.fastForward('02:00');

  expect(await listDelivered(app)).toMatchObject([
    { title: 'Ear drops for Mila', deliveredAt: Date.parse('2027-01-09T08:00-05:00') },
  ]);
});

test('a dose ticked off from its notification shows as given on a second phone', async ({ app, secondApp }) => {
  const pet = buildPet();
  await app.page.clock.install({ time: '2027-01-09T07:00-05:00' });
  await secondApp.page.clock.install({ time: '2027-01-09T09:00-05:00' });
  const { account } = await app.signInAsNewUser({
    records: { pet: [pet], reminder: [buildReminder({ petId: pet.id })] },
  });
  await expect.poll(() => countScheduled(app)).toBe(1);
  await app.page.clock.setSystemTime('2027-01-09T08:00-05:00');

  await app.page.evaluate(() => {
    const { notifications } = window.standIns;
    notifications.listDelivered().forEach((notification) => notifications.pressNotification(notification));
  });
  await expect(app.page.getByRole('heading', { name: 'Prednisolone' })).toBeVisible();
  const push = app.page.waitForResponse((response) => response.request().postData()?.includes('givenByName') ?? false);
  await app.page.getByRole('checkbox', { name: /Today/ }).click();
  await push;
  await secondApp.signIn(account.email);
  await secondApp.pressTab('Reminders');

  await expect(secondApp.page.getByRole('button', { name: /Given by Sam at 08:0\d/ })).toBeVisible();
});
