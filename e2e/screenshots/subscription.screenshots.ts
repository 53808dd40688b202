import { buildPet } from '@dev/testing/builders';

import { expect, test } from '../support/fixtures';

test.beforeEach(({ app }) =>
  app.signInAsNewUser({ records: { pet: [buildPet(), buildPet({ name: 'Bruno', species: 'dog' })] } }),
);

test('paywall and purchase outcomes', async ({ app, t }) => {
  await app.pressButton(t('home.addPet'));
  await app.captureScreenshot('paywall');
  for (const outcome of ['cancel', 'fail', 'pending'] as const) {
    await app.page.evaluate((value) => window.standIns.billing.setOutcome(value), outcome);
    await app.pressButton(t('subscription.startTrial'));
    await app.captureScreenshot(`paywall-${outcome}`);
  }

  await app.pressButton(t('common.done'));
  await app.pressButton(t('home.addPet'));
  await app.page.route('**/subscriptions', (route) => route.abort(), { times: 1 });
  await app.page.evaluate(() => window.standIns.billing.setOutcome('succeed'));
  await app.pressButton(t('subscription.startTrial'));
  await app.captureScreenshot('paywall-undelivered');
  await app.pressButton(t('common.retry'));
  await app.pressTab('Account');
  await app.pressRow(t('subscription.title'));
  await expect(app.getByText(t('subscription.activated'))).toBeHidden();
  await app.captureScreenshot('paywall-pro');
});

test('paywall without offers', async ({ app, t }) => {
  await app.page.evaluate(() => {
    window.standIns.billing.getOffers = () => Promise.reject(new Error('The store is unreachable'));
  });
  await app.pressButton(t('home.addPet'));
  await app.captureScreenshot('paywall-unreachable');
  await app.page.evaluate(() => {
    window.standIns.billing.getOffers = () => new Promise(() => undefined);
  });
  await app.pressButton(t('common.retry'));
  await app.captureScreenshot('paywall-loading');
});
