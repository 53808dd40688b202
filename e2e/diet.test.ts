import { buildPet } from '@dev/testing/builders';
import { buildPlan } from '@dev/testing/dietBuilders';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function openDietOffline(phone: AppDriver): Promise<void> {
  await phone.pressButton(/Mila.*Cat/);
  await phone.pressRow('Elimination diet');
  await phone.page.context().setOffline(true);
}

/** Toggles the connection, which starts a sync, and waits for that sync's response. */
async function reconnectPhone({ page }: AppDriver): Promise<void> {
  await page.context().setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  const syncResponse = page.waitForResponse('**/sync');
  await page.context().setOffline(false);
  await syncResponse;
}

async function startPlan(phone: AppDriver, protein: string): Promise<void> {
  await phone.pressButton('Plan a diet');
  await phone.pressButton('Continue');
  await phone.fillField('Protein', protein);
  await phone.fillField('Carbohydrate', 'potato');
  await phone.pressButton('Continue');
  await phone.pressButton('Start the diet');
  await expect(phone.getByText(`Mila · ${protein} and potato only`)).toBeVisible();
}

async function saveCheck(phone: AppDriver, itchLabel: string): Promise<void> {
  await phone.page.getByRole('radio', { name: itchLabel }).click();
  await phone.page.getByRole('radio', { name: 'Firm' }).click();
  await phone.pressButton('Save check-in');
  await expect(phone.getByText('Checked in for today')).toBeVisible();
}

test('two phones that each start a plan offline agree on the current one', async ({ app, secondApp }) => {
  const { account } = await app.signInAsNewUser({ records: { pet: [buildPet()] } });
  await secondApp.signIn(account.email);
  const phones = [app, secondApp];
  for (const phone of phones) await openDietOffline(phone);

  await startPlan(app, 'rabbit');
  await startPlan(secondApp, 'horse');
  for (const phone of [app, secondApp, app]) await reconnectPhone(phone);

  for (const phone of phones) {
    await expect(phone.getByText('Two diets are running')).toBeVisible();
    await expect(phone.getByText('Mila · horse and potato only')).toBeVisible();
  }
});

test('two phones that check in on the same day write one record', async ({ app, secondApp }) => {
  const pet = buildPet();
  const { account } = await app.signInAsNewUser({
    records: { pet: [pet], eliminationPlan: [buildPlan({ petId: pet.id })] },
  });
  await secondApp.signIn(account.email);
  const phones = [app, secondApp];
  for (const phone of phones) await openDietOffline(phone);

  await saveCheck(app, 'Mild');
  await saveCheck(secondApp, 'Constant');
  for (const phone of [app, secondApp, app]) await reconnectPhone(phone);

  for (const phone of phones) await expect(phone.getByText('Constant itching')).toBeVisible();
});
