import { buildPet } from '@dev/testing/builders';
import { buildWeightEntry } from '@dev/testing/careBuilders';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { createHousehold, joinHousehold, openHousehold } from './support/households';

async function openWeights(app: AppDriver): Promise<void> {
  await app.pressTab('Pets');
  await app.pressRow('Mila');
  await app.pressRow('Health records');
}

test.beforeEach(async ({ app, secondApp, t }) => {
  const pet = buildPet();
  const records = { pet: [pet], weightEntry: [buildWeightEntry({ petId: pet.id, kg: 4.2 })] };
  const creator = await app.signInAsNewUser({ isPro: true, records });
  await openHousehold(app, t);
  const { inviteCode } = await createHousehold(app, t, creator);

  await secondApp.signInAsNewUser({ displayName: 'Alex' });
  await openHousehold(secondApp, t);
  await joinHousehold(secondApp, t, [...inviteCode.toLowerCase()].join(' '));
  await expect(secondApp.getByText('Mila').last()).toBeVisible();
});

test('acceptance check 9: the creator sees the weight that a member edited', async ({ app, secondApp }) => {
  await secondApp.pressButton('Back');
  await openWeights(secondApp);
  await secondApp.pressRow('4.2 kg');
  await secondApp.fillField('Weight in kg', '4.6');
  const push = secondApp.page.waitForResponse(
    (response) => response.request().postData()?.includes('"kg":4.6') === true,
  );
  await secondApp.pressButton('Save');
  await push;

  await app.page.goto('/');
  await openWeights(app);

  await expect(app.page.getByRole('button', { name: '4.6 kg' })).toBeVisible();
});

test('a member who leaves keeps no shared pet', async ({ secondApp }) => {
  await secondApp.pressButton('Leave household');
  await secondApp.pressButton('Leave');
  await expect(secondApp.getByText('Create a household')).toBeVisible();

  await secondApp.pressButton('Back');
  await secondApp.pressTab('Pets');

  await expect(secondApp.getByText('Add your first pet')).toBeVisible();
});
