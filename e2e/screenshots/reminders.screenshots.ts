import { buildPet } from '@dev/testing/builders';
import { buildDose, buildReminder } from '@dev/testing/careBuilders';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function selectRadio(app: AppDriver, name: string): Promise<void> {
  await app.page.getByRole('radio', { name, exact: true }).click();
}

test.beforeEach(({ app }) => app.page.clock.install({ time: '2027-01-09T12:30' }));

test('first reminder', async ({ app, t }) => {
  await app.signInAsNewUser({ records: { pet: [buildPet(), buildPet({ name: 'Bruno', species: 'dog' })] } });
  await app.page.evaluate(() => {
    Object.assign(window.standIns.notifications, { permission: 'promptable', hasExactAlarmSetting: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await app.pressTab('Reminders');
  await app.captureScreenshot('reminders-empty');
  await app.pressButton(t('reminders.add'));
  await selectRadio(app, t('reminders.appointment.name'));
  await app.pressButton(t('common.save'));
  await app.captureScreenshot('reminders-editor-invalid');
  await selectRadio(app, t('reminders.medication.name'));
  await app.fillField(t('reminders.medication.titleLabel'), 'Prednisolone');
  await selectRadio(app, '2×');
  await expect(app.getByText(t('common.formInvalid'))).toBeHidden();
  await app.captureScreenshot('reminders-editor');
  await app.pressButton(t('common.save'));
  await app.captureScreenshot('reminders-exact-alarms');
  await app.pressButton(t('reminders.exactAlarms.later'));
  await app.pressButton(t('common.back'));
  await app.page.evaluate(() => {
    window.standIns.notifications.permission = 'denied';
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(app.getByText(t('reminders.saved'))).toBeHidden();
  await app.captureScreenshot('reminders-denied');
});

test('lists and details', async ({ app, server, t }) => {
  const cat = buildPet();
  const dog = buildPet({ name: 'Bruno', species: 'dog' });
  const readOnlyPet = buildPet({ name: 'Sir Bartholomew Fluffington of Riverside' });
  const tablet = buildReminder({ petId: cat.id, additionalTimes: ['20:00'] });
  const appointment = { type: 'appointment', repeat: 'none', dose: null } as const;
  const reminder = [
    tablet,
    buildReminder({
      petId: dog.id,
      title: 'Ear drops',
      dose: '3 drops',
      at: '2027-01-05T12:00',
      endDate: '2027-01-18',
    }),
    buildReminder({ petId: dog.id, title: 'Flea treatment', dose: null, repeat: 'monthly', active: false }),
    buildReminder({ ...appointment, petId: cat.id, title: 'Skin check-up', at: '2027-01-14T10:30' }),
    buildReminder({ ...appointment, petId: readOnlyPet.id, title: 'Blood test', at: '2027-02-02T16:00' }),
    buildReminder({ ...appointment, petId: dog.id, title: 'Dental cleaning', at: '2026-11-03T09:00' }),
  ];
  const dose = ['2027-01-07T20:00', '2027-01-08T08:00', '2027-01-09T08:00'].map((scheduledAt) =>
    buildDose({ petId: cat.id, reminderId: tablet.id, scheduledAt }),
  );
  const { account } = await app.signInAsNewUser({
    isPro: true,
    records: { pet: [cat, dog, readOnlyPet], reminder, dose },
  });
  await server.runSql('UPDATE users SET is_pro = false, pro_expires_at = NULL WHERE id = $1', [account.id]);
  await app.page.goto('/');

  await app.pressTab('Reminders');
  await app.captureScreenshot('reminders-medication');
  await app.pressRow('Prednisolone');
  await app.captureScreenshot('reminders-detail');
  await app.pressButton(t('common.back'));
  await selectRadio(app, t('reminders.appointment.list'));
  await app.getByText('Dental cleaning').scrollIntoViewIfNeeded();
  await app.captureScreenshot('reminders-appointments');
  await app.pressRow('Blood test');
  await app.captureScreenshot('reminders-read-only');
  await app.page.evaluate(() => window.standIns.notifications.pressNotification({ reminderId: 'deleted' }));
  await app.captureScreenshot('reminders-missing');
});
