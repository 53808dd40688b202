import type { ApiSchemas } from '@/types/ApiSchemas';
import { buildPet } from '@dev/testing/builders';

import { expect, test } from '../support/fixtures';

test('profile, legal documents and account deletion', async ({ app, t }) => {
  const records = { pet: [buildPet(), buildPet({ name: 'Bruno', species: 'dog' })] };
  await app.signInAsNewUser({ records, isPro: true, role: 'moderator' });
  await app.pressTab('Account');
  await app.captureScreenshot('account-profile');
  await app.pressRow(t('account.addPhoneNumber'));
  await app.captureScreenshot('account-editor');
  await app.pressButton(t('common.back'));
  await app.pressRow(t('subscription.restore'));
  await app.captureScreenshot('account-restore');
  await app.pressRow(t('account.appearance'));
  await app.captureScreenshot('account-appearance');
  await app.page.getByRole('radio', { name: t('account.system') }).click();
  await app.getByText(t('account.export.action')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('account-profile-middle');
  await app.pressRow(t('account.signOut.action'));
  await app.captureScreenshot('account-sign-out');
  await app.pressButton(t('common.cancel'));

  for (const document of ['privacy', 'terms'] as const) {
    await app.pressRow(t(`legal.titles.${document}`));
    await app.captureScreenshot(`account-${document}`);
    await app.pressButton(t('common.back'));
  }
  await app.getByText(t('account.deletion.title')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('account-profile-end');
  await app.pressRow(t('account.deletion.title'));
  await app.captureScreenshot('account-deletion');
  await app.pressButton(t('account.deletion.action'));
  await app.captureScreenshot('account-deletion-confirm');
});

test('sync status', async ({ app, t }) => {
  await app.signInAsNewUser({ records: { pet: [buildPet()] } });
  await app.pressTab('Account');
  await app.captureScreenshot('account-profile-free');
  await app.pressRow(t('sync.title'));
  await app.captureScreenshot('sync-synced');
  await app.pressButton(t('common.back'));

  await app.page.route('**/sync', (route) => route.abort());
  await app.pressTab('Pets');
  await app.pressRow('Mila');
  await app.pressButton(t('pets.editTitle'));
  await app.fillField(t('pets.name'), 'Mila Marshmallow');
  await app.pressButton(t('common.save'));
  await app.pressTab('Account');
  await expect(app.getByText(t('pets.saved', { name: 'Mila Marshmallow' }))).toBeHidden();
  await app.pressRow(t('account.signOut.action'));
  await app.captureScreenshot('account-sign-out-unsynced');
  await app.pressButton(t('account.signOut.unsentCancel'));
  await app.pressRow(t('sync.title'));
  await app.captureScreenshot('sync-offline');

  await app.page.route('**/sync', (route) => route.fulfill({ status: 500 }));
  await app.pressButton(t('sync.syncNow'));
  await app.captureScreenshot('sync-waiting');

  // The server refuses a pet without a name.
  await app.page.route('**/sync', (route) => {
    const request = route.request().postDataJSON() as ApiSchemas['SyncRequest'];
    const records = request.records.map(({ type, record }) => ({ type, record: { ...record, name: '' } }));
    return route.continue({ postData: { ...request, records } });
  });
  await expect(app.getByText(t('sync.reasons.invalid_record'))).toBeVisible({ timeout: 60_000 });
  await app.captureScreenshot('sync-needs-attention');
  await app.pressButton(t('sync.discard'));
  await app.captureScreenshot('sync-discard');
});
