import { buildPet } from '@dev/testing/builders';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function signInAtPetLimit(app: AppDriver): Promise<void> {
  await app.signInAsNewUser({ records: { pet: [buildPet(), buildPet({ name: 'Bruno', species: 'dog' })] } });
}

test('acceptance check 7: a free user with two pets taps Add and sees the paywall', async ({ app }) => {
  await signInAtPetLimit(app);

  await app.pressButton('Add a pet');

  await expect(app.getByText('More than two pets need Pro.')).toBeVisible();
  await expect(app.page.getByRole('radio', { name: /Yearly.*€24\.99/ })).toBeChecked();
});

test('a third pet added with Pro becomes read-only when Pro expires', async ({ app }) => {
  await signInAtPetLimit(app);
  await app.pressButton('Add a pet');
  await app.pressButton('Start free trial');
  await expect(app.getByText('Bowlwise Pro is active')).toBeVisible();
  await app.pressButton('Add a pet');
  await app.fillField('Name', 'Luna');
  await app.page.getByRole('radio', { name: 'Cat' }).click();
  await app.pressButton('Save');
  await expect(app.getByText('Add allergen')).toBeVisible();

  await app.page.evaluate(() => window.standIns.billing.expireSubscription());

  await expect(app.getByText('Luna is read-only')).toBeVisible();
  await expect(app.getByText('Add allergen')).toBeHidden();
});
