import { SAMPLE_PRODUCTS } from '@dev/fakeServer/sampleProducts';
import { buildAllergy, buildPet } from '@dev/testing/builders';
import { buildDiaryEntry, getPastTimestamp } from '@dev/testing/diaryBuilders';

import { expect, test } from './support/fixtures';
import { scanTypedBarcode } from './support/scanning';

test('logs a food from its result, and again in two taps', async ({ app, server, t }) => {
  const { barcode, name } = SAMPLE_PRODUCTS.salmon;
  const pet = buildPet();
  await app.signInAsNewUser({ records: { pet: [pet], allergy: [buildAllergy({ petId: pet.id })] } });
  await scanTypedBarcode(app, t, barcode);
  await app.pressButton('Add to diary');
  await app.fillField('Amount', '85');
  await app.pressButton('Save');
  await expect(app.getByText('Saved in Mila’s diary')).toBeVisible();
  await app.page.goto('/');
  await app.pressTab('Diary');

  await app.pressButton(`Log ${name} again`);
  await app.pressButton('Save');

  await expect(app.getByText(/85\sg/)).toHaveCount(2);
  await expect
    .poll(() => server.runSql('SELECT product_barcode FROM diary_entries WHERE pet_id = $1', [pet.id]))
    .toEqual([{ product_barcode: barcode }, { product_barcode: barcode }]);
});

test('scrolls to the oldest entry of a diary with several pages', async ({ app }) => {
  const pet = buildPet();
  const diaryEntry = Array.from({ length: 120 }, (_, index) =>
    buildDiaryEntry({ petId: pet.id, date: getPastTimestamp(index + 1), symptoms: `Note ${index + 1}` }),
  );
  await app.signInAsNewUser({ records: { pet: [pet], diaryEntry } });
  await app.pressTab('Diary');
  await app.getByText('Yesterday').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 10_000);
    await expect(app.getByText('Note 120')).toBeVisible({ timeout: 500 });
  }).toPass();
});
