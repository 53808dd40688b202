import { SAMPLE_PRODUCTS } from '@dev/fakeServer/sampleProducts';
import { buildAllergy, buildPet } from '@dev/testing/builders';
import { buildDiaryEntry, buildDiaryWithTrigger, getPastTimestamp } from '@dev/testing/diaryBuilders';
import { buildPlan } from '@dev/testing/dietBuilders';

import { expect, test } from '../support/fixtures';

test('diary without a pet', async ({ app }) => {
  await app.signInAsNewUser();
  await app.pressTab('Diary');
  await app.captureScreenshot('diary-no-pets');
});

test('first diary entry', async ({ app, t }) => {
  const pet = buildPet();
  await app.signInAsNewUser({ records: { pet: [pet], allergy: [buildAllergy({ petId: pet.id })] } });
  await app.pressTab('Diary');
  await expect(app.getByText(t('diary.emptyTitle'))).toBeVisible();
  await app.captureScreenshot('diary-empty');
  await app.pressButton(t('diary.add'));
  await app.fillField(t('diary.editor.amount'), '20000');
  await app.pressButton(t('common.save'));
  await app.captureScreenshot('diary-editor-invalid');
  await app.fillField(t('diary.editor.amount'), '60');
  await app.fillField(t('diary.editor.food'), 'north');
  await app.captureScreenshot('diary-editor-suggestions');
  await app.pressRow(SAMPLE_PRODUCTS.salmon.name);
  await app.captureScreenshot('diary-editor');
  await app.pressButton(t('common.save'));
  await expect(app.getByText(t('diary.logAgain'))).toBeVisible();
  await app.captureScreenshot('diary-first-entry');
  await app.pressRow(t('diary.triggers.title'));
  await app.captureScreenshot('diary-triggers-too-little');
});

test('diaries with history', async ({ app, t }) => {
  const cat = buildPet();
  const dog = buildPet({ name: 'Bruno', species: 'dog' });
  const readOnlyPet = buildPet({ name: 'Sir Bartholomew Whiskerington the Fourth' });
  const salmon = { foodText: SAMPLE_PRODUCTS.salmon.name, productBarcode: SAMPLE_PRODUCTS.salmon.barcode };
  await app.signInAsNewUser({
    records: {
      pet: [cat, dog, readOnlyPet],
      allergy: [buildAllergy({ petId: dog.id, allergenId: 'pork' })],
      eliminationPlan: [buildPlan({ petId: dog.id })],
      diaryEntry: [
        ...buildDiaryWithTrigger(cat.id, 'Chicken and cheese bites'),
        buildDiaryEntry({ petId: cat.id, date: getPastTimestamp(0, '07:45'), ...salmon, amountGrams: 60 }),
        buildDiaryEntry({
          petId: cat.id,
          date: getPastTimestamp(1, '18:10'),
          ...salmon,
          tolerance: 'mild',
          symptoms: 'Scratched her ears',
        }),
        buildDiaryEntry({ petId: dog.id, date: getPastTimestamp(0), foodText: 'Rabbit and potato', amountGrams: 320 }),
        buildDiaryEntry({
          petId: dog.id,
          date: getPastTimestamp(0, '12:30'),
          foodText: 'Ham',
          tolerance: 'bad',
          symptoms: 'Vomiting',
        }),
        ...buildDiaryWithTrigger(readOnlyPet.id, 'Something from the garden'),
      ],
    },
  });
  await app.pressTab('Diary');
  await app.page.getByRole('radio', { name: cat.name }).click();
  await app.captureScreenshot('diary-timeline');
  await app.pressRow(t('diary.triggers.title'));
  await app.captureScreenshot('diary-triggers');
  await app.pressRow(t('diary.triggers.add'));
  await app.captureScreenshot('diary-triggers-added');
  await app.pressButton(t('common.back'));

  await app.page.getByRole('radio', { name: readOnlyPet.name }).click();
  await app.captureScreenshot('diary-read-only');
  await app.pressRow(t('diary.triggers.title'));
  await app.captureScreenshot('diary-triggers-none');
  await app.pressButton(t('common.back'));

  await app.page.getByRole('radio', { name: dog.name }).click();
  await app.getByText(t('diary.diet.outside')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('diary-diet');
  await app.pressRow('Vomiting');
  await app.captureScreenshot('diary-editor-diet');
  await app.pressButton(t('diary.symptoms.pawLicking'));
  await app.captureScreenshot('diary-editor-symptoms');
});
