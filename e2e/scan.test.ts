import { SAMPLE_PRODUCTS } from '@dev/fakeServer/sampleProducts';
import { buildAllergicPets } from '@dev/testing/scanBuilders';

import { CAMERA_LAUNCH_OPTIONS, showBarcodeToCamera } from './support/camera';
import { expect, test } from './support/fixtures';
import { confirmIngredientList, pickLabelPhoto, scanTypedBarcode, submitTypedBarcode } from './support/scanning';

const UNKNOWN_BARCODE = '2000000009995';

test.use({ launchOptions: CAMERA_LAUNCH_OPTIONS });

test.beforeEach(async ({ app }) => {
  await app.signInAsNewUser({ records: buildAllergicPets() });
});

test('acceptance check 2: a filmed barcode of a food with chicken meal is red', async ({ app }) => {
  await showBarcodeToCamera(app, SAMPLE_PRODUCTS.chicken.barcode);

  await app.pressTab('Scan');

  await expect(app.page.getByRole('heading', { name: 'Contains chicken' })).toBeVisible();
  await expect(app.getByText('Matches chicken · vet-confirmed')).toBeVisible();
  await app.page.getByRole('link', { name: 'chicken meal' }).click();
  await expect(app.getByText('Named on the label')).toBeVisible();
});

test('acceptance check 3: a generic poultry term is orange', async ({ app, t }) => {
  await scanTypedBarcode(app, t, SAMPLE_PRODUCTS.poultry.barcode);

  await expect(app.page.getByRole('heading', { name: 'May contain chicken' })).toBeVisible();
  await expect(app.page.getByRole('link', { name: 'poultry by-products' })).toBeVisible();
});

test('acceptance check 4: salmon and rice is green', async ({ app, t }) => {
  await scanTypedBarcode(app, t, SAMPLE_PRODUCTS.salmon.barcode);

  await expect(app.page.getByRole('heading', { name: 'Nothing Mila reacts to is listed' })).toBeVisible();
});

test('acceptance check 8: a denied camera is explained, and the barcode can be typed', async ({ app, t }) => {
  await app.pressTab('Scan');

  await expect(app.getByText('The camera is switched off')).toBeVisible();
  await app.pressButton('Open settings');
  await expect.poll(() => app.page.evaluate(() => window.standIns.settingsOpenCount)).toBe(1);
  await submitTypedBarcode(app, t, '2 000000 000015');
  await expect(app.page.getByRole('heading', { name: 'Tender Bites Adult' })).toBeVisible();
});

test('an offline result loads by itself when the connection returns', async ({ app, t }) => {
  // The offline catalogue leaves out products without ingredients.
  const { barcode, name } = SAMPLE_PRODUCTS.withoutIngredients;
  await app.page.context().setOffline(true);
  await scanTypedBarcode(app, t, barcode);
  await expect(app.page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();

  await app.page.context().setOffline(false);

  await expect(app.page.getByRole('heading', { name })).toBeVisible();
});

test('a list from a picked photo gets a verdict, and is used on a rescan once saved', async ({ app, t }) => {
  await scanTypedBarcode(app, t, UNKNOWN_BARCODE);
  await expect(app.getByText('Plum doesn’t know this food')).toBeVisible();
  await app.pressRow('Check the ingredient list');
  await pickLabelPhoto(app, t, ['Lamb (40%), rice, chick-', 'en fat, minerals']);
  await expect(app.page.getByRole('textbox', { name: 'Ingredients' })).toHaveValue(
    'Lamb (40%), rice, chicken fat, minerals',
  );
  await confirmIngredientList(app, t);
  await expect(app.page.getByRole('heading', { name: 'Contains chicken' })).toBeVisible();
  await app.pressRow('Save this food');
  await app.fillField('Name', 'Market Lamb');
  await app.pressButton('Save');
  await expect(app.getByText('Your saved list')).toBeVisible();

  await app.pressButton('Scan next');
  await submitTypedBarcode(app, t, UNKNOWN_BARCODE);

  await expect(app.page.getByRole('heading', { name: 'Market Lamb' })).toBeVisible();
  await expect(app.page.getByRole('heading', { name: 'Contains chicken' })).toBeVisible();
});
