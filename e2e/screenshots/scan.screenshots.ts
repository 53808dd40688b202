import type { TFunction } from 'i18next';

import { SAMPLE_PRODUCTS } from '@dev/fakeServer/sampleProducts';
import { buildAllergy, buildPet, buildProduct } from '@dev/testing/builders';
import { buildPlan } from '@dev/testing/dietBuilders';
import { buildAllergicPets, buildPersonalFood } from '@dev/testing/scanBuilders';

import type { AppDriver } from '../support/AppDriver';
import { CAMERA_LAUNCH_OPTIONS, showBarcodeToCamera } from '../support/camera';
import { expect, test } from '../support/fixtures';
import { confirmIngredientList, pickLabelPhoto, scanTypedBarcode, submitTypedBarcode } from '../support/scanning';

const UNKNOWN_BARCODE = '2000000009995';
const LOOKUP_URL = `**/products/${UNKNOWN_BARCODE}`;
const LABEL_LINES = [
  'Composition: lamb (45%), brown rice,',
  'peas, natural flavouring, linseed oil,',
  'minerals, dried',
];

test.use({ launchOptions: CAMERA_LAUNCH_OPTIONS });

async function scanNext(app: AppDriver, t: TFunction, barcode: string): Promise<void> {
  await app.pressButton(t('products.scanNext'));
  await submitTypedBarcode(app, t, barcode);
}

async function selectIngredientMode(app: AppDriver, t: TFunction): Promise<void> {
  await app.page.getByRole('radio', { name: t('scanner.modes.ingredients.label') }).click();
}

async function drawLabelPhoto(app: AppDriver): Promise<string> {
  const path = test.info().outputPath('label.png');
  const page = await app.page.context().newPage();
  await page.setViewportSize({ width: 700, height: 470 });
  await page.setContent(
    `<body style="margin: 70px 50px; background: tan; font: 32px/1.5 serif"><h2>Highland Lamb</h2>${LABEL_LINES.join('<br>')} nettle`,
  );
  await page.screenshot({ path });
  await page.close();
  return path;
}

test('scanner and ingredient check', async ({ app, t }) => {
  await app.signInAsNewUser({ records: buildAllergicPets() });
  await app.pressTab('Scan');
  await expect(app.getByText(t('scanner.camera.denied.title'))).toBeVisible();
  await app.captureScreenshot('scanner-denied');
  await selectIngredientMode(app, t);
  await app.captureScreenshot('scanner-denied-ingredients');
  await app.pressButton(t('common.close'));

  // The Scanner ignores Code 128, so it stays open.
  await showBarcodeToCamera(app, '2000000000', 'code128');
  await app.pressTab('Scan');
  await app.page.waitForFunction(() => document.querySelector('video')?.currentTime);
  await app.captureScreenshot('scanner-barcode');
  await app.pressButton(t('scanner.forPet', { name: 'Mila' }));
  await app.captureScreenshot('scanner-pets');
  await app.page.getByRole('radio', { name: 'Mila' }).click();
  await app.pressButton(t('scanner.typeBarcode'));
  await app.page.getByRole('textbox').fill('2000000000016');
  await app.pressButton(t('scanner.checkBarcode'));
  await app.captureScreenshot('scanner-typed-invalid');
  await app.pressButton(t('common.close'));
  await selectIngredientMode(app, t);
  await app.captureScreenshot('scanner-ingredients');

  await app.pressButton(t('scanner.capture'));
  await expect(app.getByText(t('scanner.check.noText.title'))).toBeVisible();
  await app.captureScreenshot('check-no-text');
  await app.pressButton(t('scanner.check.retake'));
  await app.pressButton(t('scanner.typeList'));
  await app.captureScreenshot('check-typing');
  await app.pressButton(t('scanner.check.submit'));
  await app.captureScreenshot('check-invalid');
  await app.pressButton(t('scanner.check.usePhoto'));
  await pickLabelPhoto(app, t, [...LABEL_LINES, 'ncttlc'], await drawLabelPhoto(app));
  await expect(app.getByText(t('scanner.check.compareHint'))).toBeVisible();
  await app.captureScreenshot('check-photo');
  await confirmIngredientList(app, t);
  await app.captureScreenshot('check-result');
  await app.pressRow(t('products.savedFoods.save'));
  await app.captureScreenshot('check-save');
});

test('verdicts', async ({ app, t }) => {
  await app.signInAsNewUser({ records: buildAllergicPets() });
  await scanTypedBarcode(app, t, SAMPLE_PRODUCTS.chicken.barcode);
  await app.captureScreenshot('result-red');
  await app.getByText(t('products.source.openData')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('result-red-scrolled');
  await app.pressRow(t('products.quality.labels.fair'));
  await app.captureScreenshot('result-quality');
  await app.pressButton(t('common.close'));
  await scanNext(app, t, SAMPLE_PRODUCTS.poultry.barcode);
  await app.captureScreenshot('result-orange');
  await app.pressRow('Poultry by-products');
  await app.captureScreenshot('result-explanation');
  await app.pressButton(t('common.close'));
  await scanNext(app, t, SAMPLE_PRODUCTS.salmon.barcode);
  await app.captureScreenshot('result-green');
  await scanNext(app, t, SAMPLE_PRODUCTS.garlic.barcode);
  await app.captureScreenshot('result-cautions');
  await scanNext(app, t, SAMPLE_PRODUCTS.withoutIngredients.barcode);
  await expect(app.getByText(t('products.unknownReasons.empty'))).toBeVisible();
  await app.captureScreenshot('result-grey');
});

test('lookup states', async ({ app, t }) => {
  await app.signInAsNewUser({ records: buildAllergicPets() });
  await scanTypedBarcode(app, t, UNKNOWN_BARCODE);
  await expect(app.getByText(t('products.lookup.notFound.title'))).toBeVisible();
  await app.captureScreenshot('lookup-not-found');
  await app.page.route(LOOKUP_URL, () => undefined);
  await scanNext(app, t, UNKNOWN_BARCODE);
  await app.captureScreenshot('lookup-loading');
  await app.page.route(LOOKUP_URL, (route) => route.abort());
  await scanNext(app, t, UNKNOWN_BARCODE);
  await app.captureScreenshot('lookup-offline');
  await app.page.route(LOOKUP_URL, (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }));
  await scanNext(app, t, UNKNOWN_BARCODE);
  await app.captureScreenshot('lookup-server-error');
  await app.page.route(LOOKUP_URL, (route) => route.fulfill({ status: 503, json: { code: 'provider_unavailable' } }));
  await app.pressButton(t('common.retry'));
  await app.captureScreenshot('lookup-provider-unavailable');

  const pendingProduct = buildProduct({
    barcode: UNKNOWN_BARCODE,
    ingredientsText: 'Rabbit (70%), potato, carrots, linseed oil, Vitalplex, minerals',
    source: 'community',
    sourceUrl: null,
    status: 'pending',
  });
  await app.page.route(LOOKUP_URL, (route) => route.fulfill({ json: pendingProduct }));
  await app.pressButton(t('common.retry'));
  await expect(app.getByText(t('products.notReviewed'))).toBeVisible();
  await app.captureScreenshot('result-pending');
});

test('no pet', async ({ app, t }) => {
  await app.signInAsNewUser();
  await app.pressTab('Scan');
  await app.captureScreenshot('scanner-no-pet');
  await submitTypedBarcode(app, t, SAMPLE_PRODUCTS.salmon.barcode);
  await app.captureScreenshot('result-no-pet');
});

test('long name, many allergies and no allergies', async ({ app, t }) => {
  const pet = buildPet({ name: 'Sir Bartholomew Fluffington of Northwood' });
  const otherPet = buildPet({ name: 'Luna', createdAt: '2026-01-02T00:00:00.000Z' });
  const allergy = ['chicken', 'soy', 'corn', 'fish'].map((allergenId) => buildAllergy({ petId: pet.id, allergenId }));
  const food = buildPersonalFood({
    name: 'Veterinary Diet Hypoallergenic Dry Food for Adult Cats',
    barcode: UNKNOWN_BARCODE,
    ingredientsText:
      'Maize starch, hydrolysed soya protein, hydrolysed chicken liver, oils and fats, vegetable fibres, fish oil, minerals',
  });
  await app.signInAsNewUser({ records: { pet: [pet, otherPet], allergy, personalFood: [food] } });
  await scanTypedBarcode(app, t, UNKNOWN_BARCODE);
  await app.captureScreenshot('result-many-hits');
  await app.getByText(t('products.notes.hydrolyzedTitle')).last().scrollIntoViewIfNeeded();
  await app.captureScreenshot('result-hydrolysed');
  await app.page.getByRole('radio', { name: 'Luna' }).click();
  await app.getByText(t('products.verdict.noAllergies.label')).last().scrollIntoViewIfNeeded();
  await app.captureScreenshot('result-no-allergies');
});

test('food outside a diet trial', async ({ app, t }) => {
  const records = buildAllergicPets();
  await app.signInAsNewUser({ records: { ...records, eliminationPlan: [buildPlan({ petId: records.pet[0].id })] } });
  await scanTypedBarcode(app, t, SAMPLE_PRODUCTS.salmon.barcode);
  await app.captureScreenshot('result-outside-diet');
});

test('saved foods', async ({ app, t }) => {
  const personalFood = [
    buildPersonalFood(),
    buildPersonalFood({ name: 'Highland Lamb', barcode: UNKNOWN_BARCODE, ingredientsText: LABEL_LINES.join(' ') }),
  ];
  await app.signInAsNewUser({ records: { ...buildAllergicPets(), personalFood } });
  await app.pressTab('Account');
  await app.pressRow(t('account.savedFoods'));
  await app.captureScreenshot('saved-foods');
  await app.pressButton(t('products.savedFoods.editNamed', { name: 'Highland Lamb' }));
  await app.captureScreenshot('saved-foods-editor');
});

test('no saved foods', async ({ app, t }) => {
  await app.signInAsNewUser();
  await app.pressTab('Account');
  await app.pressRow(t('account.savedFoods'));
  await app.captureScreenshot('saved-foods-empty');
});
