import type { TFunction } from 'i18next';

import { SAMPLE_PRODUCTS } from '@dev/fakeServer/sampleProducts';
import { buildAllergy, buildPet } from '@dev/testing/builders';
import { buildScan, getPastTimestamp } from '@dev/testing/diaryBuilders';
import { buildPlan } from '@dev/testing/dietBuilders';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function openFoodSearch(
  app: AppDriver,
  t: TFunction,
  { allergenIds = ['beef', 'wheat'], hasDiet = false } = {},
): Promise<void> {
  const pet = buildPet({ name: 'Bruno', species: 'dog' });
  await app.signInAsNewUser({
    records: {
      pet: [pet],
      allergy: allergenIds.map((allergenId) => buildAllergy({ petId: pet.id, allergenId })),
      eliminationPlan: hasDiet ? [buildPlan({ petId: pet.id })] : [],
    },
  });
  await app.pressRow(pet.name);
  await app.pressRow(t('foodSearch.title'));
}

test('find a food', async ({ app, t }) => {
  await openFoodSearch(app, t);
  await expect(app.getByText('Cod Nibbles')).toBeVisible();
  await app.captureScreenshot('food-search');
  await app.fillField(t('foodSearch.search'), 'Beef & Barley');
  await app.captureScreenshot('food-search-no-match');
});

for (const [name, options] of Object.entries({
  diet: { hasDiet: true },
  empty: { allergenIds: ['fish', 'duck', 'pumpkin', 'grain'] },
  'no-allergies': { allergenIds: [] },
  'unknown-allergen': { allergenIds: ['crocodile'] },
})) {
  test(`find a food: ${name}`, async ({ app, t }) => {
    await openFoodSearch(app, t, options);
    await app.captureScreenshot(`food-search-${name}`);
  });
}

test('find a food before the catalogue has arrived', async ({ app, t }) => {
  await app.page.route('**/catalogue*', (route) => route.abort());
  await openFoodSearch(app, t);
  await expect(app.getByText(t('foodSearch.notDownloaded'))).toBeVisible();
  await app.captureScreenshot('food-search-offline');
  await app.page.route('**/catalogue*', () => undefined);
  await app.pressButton(t('common.retry'));
  await app.captureScreenshot('food-search-loading');
});

test('scan history', async ({ app, t }) => {
  const pet = buildPet();
  const scan = Object.values(SAMPLE_PRODUCTS).map(({ barcode, name }, index) =>
    buildScan({
      scannedPetId: pet.id,
      productBarcode: barcode,
      name,
      scannedAt: getPastTimestamp(Math.floor(index / 3)),
    }),
  );
  await app.signInAsNewUser({ records: { pet: [pet], allergy: [buildAllergy({ petId: pet.id })], scan } });
  await app.getByText(SAMPLE_PRODUCTS.chicken.name).scrollIntoViewIfNeeded();
  await app.captureScreenshot('food-recent-scans');
  await app.pressButton(t('scanHistory.seeAllScans'));
  await app.captureScreenshot('food-scan-history');
  for (const { name } of scan) await app.pressButton(t('scanHistory.remove', { name }));
  await app.captureScreenshot('food-scan-history-empty');
});
