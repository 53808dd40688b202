import { SAMPLE_PRODUCTS } from '@dev/fakeServer/sampleProducts';
import { buildAllergy, buildPet } from '@dev/testing/builders';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { scanTypedBarcode } from './support/scanning';

/** Ends on Find a food, whose list shows that the catalogue is on the phone. */
async function signInAndOpenFoodSearch(app: AppDriver): Promise<void> {
  const pet = buildPet();
  await app.signInAsNewUser({ records: { pet: [pet], allergy: [buildAllergy({ petId: pet.id })] } });
  await app.pressRow('Mila');
  await app.pressRow('Find a food');
  await expect(app.getByText('Rabbit & Potato')).toBeVisible();
}

test('gives a verdict offline for a product that this phone never scanned', async ({ app, t }) => {
  await signInAndOpenFoodSearch(app);
  await app.pressButton('Back');
  await app.page.context().setOffline(true);

  await scanTypedBarcode(app, t, SAMPLE_PRODUCTS.chicken.barcode);

  await expect(app.getByText(/^Contains chicken$/)).toBeVisible();
});

test('finds a food by its brand offline, and its result is green', async ({ app }) => {
  await signInAndOpenFoodSearch(app);
  await app.page.context().setOffline(true);

  await app.fillField('Search by name or brand', 'north');
  await expect(app.getByText('Rabbit & Potato')).toBeHidden();
  await app.pressRow('Salmon & Rice');

  await expect(app.getByText('Nothing Mila reacts to is listed')).toBeVisible();
});
