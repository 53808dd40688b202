import type { ApiSchemas } from '@/types/ApiSchemas';
import { buildPet } from '@dev/testing/builders';

import { expect, test } from '../support/fixtures';
import { createHousehold, openHousehold } from '../support/households';

test('household of its creator', async ({ app, server, t }) => {
  const records = { pet: [buildPet(), buildPet({ name: 'Bruno', species: 'dog' })] };
  const creator = await app.signInAsNewUser({ records, isPro: true });
  await openHousehold(app, t);
  await app.captureScreenshot('household-intro');
  await app.pressButton(t('household.create.action'));
  await app.captureScreenshot('household-create');
  await app.pressButton(t('common.cancel'));
  const { id, inviteCode } = await createHousehold(app, t, creator);
  await app.captureScreenshot('household-created');

  async function addMember(displayName: string): Promise<void> {
    const { http } = await server.signIn();
    await http.patch('/me', { displayName });
    await http.post('/households/join', { inviteCode });
  }

  async function captureAfterReopening(name: string): Promise<void> {
    await app.pressButton(t('common.back'));
    await openHousehold(app, t);
    await app.captureScreenshot(name);
  }

  await addMember('Alex');
  await addMember('Maximiliane Featherstonehaugh-Oberländer');
  await captureAfterReopening('household-members');
  await addMember('Noor');
  await captureAfterReopening('household-full');
  await app.pressButton(t('household.remove.action', { name: 'Noor' }));
  await app.captureScreenshot('household-remove');
  await app.pressButton(t('common.remove'));
  await expect(app.getByText(t('household.remove.done', { name: 'Noor' }))).toBeVisible();
  await server.runSql(`UPDATE households SET invite_expires_at = 'epoch' WHERE id = $1`, [id]);
  await captureAfterReopening('household-expired');
  await server.runSql('UPDATE users SET is_pro = false WHERE id = $1', [creator.account.id]);
  await captureAfterReopening('household-lapsed');
  await app.pressButton(t('household.leave.action'));
  await app.captureScreenshot('household-leave');
});

test('household of a member', async ({ app, server, t }) => {
  const creator = await server.signIn();
  await server.runSql(`UPDATE users SET is_pro = true, display_name = 'Alex' WHERE id = $1`, [creator.account.id]);
  const { data: household } = await creator.http.post<ApiSchemas['Household']>('/households');
  await app.signInAsNewUser({ records: { pet: [buildPet()] } });
  await openHousehold(app, t);
  await app.pressButton(t('household.join.action'));
  await app.captureScreenshot('household-join');
  await app.fillField(t('household.invite.title'), 'abc 100');
  await app.pressButton(t('household.join.confirm'));
  await expect(app.getByText(t('household.errors.invite_not_found'))).toBeVisible();
  await app.captureScreenshot('household-join-unknown');
  await app.fillField(t('household.invite.title'), household.inviteCode);
  await app.pressButton(t('household.join.confirm'));
  await expect(app.getByText(t('household.pets.personal'))).toBeVisible();
  await app.captureScreenshot('household-joined');
  await app.pressButton(t('household.share.action', { name: 'Mila' }));
  await app.captureScreenshot('household-share-pet');
  await app.pressButton(t('common.cancel'));
  await app.page.context().setOffline(true);
  await app.getByText(t('household.offline.title')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('household-offline');
  await app.page.context().setOffline(false);

  await app.page.route('**/households/*', (route) => route.fulfill({ status: 500 }));
  await app.page.goto('/');
  await openHousehold(app, t);
  await app.captureScreenshot('household-error');
  await app.page.route('**/households/*', () => undefined);
  await app.pressButton(t('common.retry'));
  await app.captureScreenshot('household-loading');
  await app.page.context().setOffline(true);
  await app.captureScreenshot('household-offline-empty');
});
