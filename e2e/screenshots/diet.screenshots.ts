import type { TFunction } from 'i18next';

import { buildAllergy, buildPet } from '@dev/testing/builders';
import { buildDiaryEntry } from '@dev/testing/diaryBuilders';
import { buildChecks, buildPlan } from '@dev/testing/dietBuilders';
import type { RecordSet } from '@dev/testing/RecordSet';
import { buildPersonalFood } from '@dev/testing/scanBuilders';

import type { AppDriver } from '../support/AppDriver';
import { buildTrialRecords } from '../support/dietRecords';
import { test } from '../support/fixtures';
import { scanTypedBarcode } from '../support/scanning';

async function openPet(app: AppDriver, t: TFunction, records: RecordSet): Promise<void> {
  await app.signInAsNewUser({ records });
  await app.pressButton(new RegExp(`Mila.*${t('common.species.cat')}`));
}

async function selectRadio(app: AppDriver, name: string): Promise<void> {
  await app.page.getByRole('radio', { name }).last().click();
}

async function captureScrolled(app: AppDriver, topText: string, name: string): Promise<void> {
  await app
    .getByText(topText)
    .first()
    .evaluate((element) => element.scrollIntoView());
  await app.captureScreenshot(name);
}

test('diet wizard', async ({ app, t }) => {
  const pet = buildPet();
  await openPet(app, t, {
    pet: [pet, buildPet({ name: 'Bruno', species: 'dog' })],
    allergy: [buildAllergy({ petId: pet.id, allergenId: 'poultry' })],
  });
  await app.pressRow(t('home.diet'));
  await app.captureScreenshot('diet-empty');
  await app.pressButton(t('eliminationDiet.start'));
  await selectRadio(app, t('eliminationDiet.wizard.prescribed.option'));
  await app.captureScreenshot('diet-wizard-type');
  await app.pressButton(t('common.continue'));
  await app.fillField(t('eliminationDiet.wizard.prescribedFood'), ' ');
  await app.pressButton(t('common.continue'));
  await app.captureScreenshot('diet-wizard-prescribed-invalid');
  await app.pressButton(t('common.back'));
  await selectRadio(app, t('eliminationDiet.wizard.novel.option'));
  await app.pressButton(t('common.continue'));
  await app.fillField(t('eliminationDiet.wizard.carb'), 'Potato');
  await app.fillField(t('eliminationDiet.wizard.protein'), 'Duck');
  await app.captureScreenshot('diet-wizard-ingredients');
  await app.pressButton(t('common.continue'));
  await app.page.getByRole('textbox', { name: t('eliminationDiet.wizard.length') }).fill('49');
  await app.captureScreenshot('diet-wizard-schedule');
  await app.pressButton(t('eliminationDiet.wizard.submit'));
  await app.captureScreenshot('diet-first-day');
});

test('diet check-ins and documents', async ({ app, t }) => {
  await openPet(app, t, buildTrialRecords(23));
  await app.pressRow(t('home.emergency'));
  await app.captureScreenshot('emergency-card');
  await captureScrolled(app, t('emergencyCard.eyebrow'), 'emergency-card-scrolled');
  await app.pressButton(t('common.back'));
  await app.pressRow(t('home.vetReport'));
  await app.captureScreenshot('vet-report');
  await app.pressButton(t('common.back'));
  await app.pressRow(t('home.diet'));
  await selectRadio(app, t('eliminationDiet.itch.mild.label'));
  await selectRadio(app, t('eliminationDiet.stool.firm.label'));
  await app.captureScreenshot('diet-check-in');
  await app.pressButton(t('eliminationDiet.check.save'));
  await app.captureScreenshot('diet-checked-in');
  await captureScrolled(app, t('eliminationDiet.chart.title'), 'diet-progress');
  await app.pressRow(t('eliminationDiet.history.title'));
  await app.captureScreenshot('diet-history');
  await app.pressRow(t('formats.yesterday'));
  await selectRadio(app, t('eliminationDiet.appetite.none.label'));
  await app.captureScreenshot('diet-not-eating');
});

test('diet challenges', async ({ app, t }) => {
  await openPet(app, t, buildTrialRecords(75));
  await app.pressRow(t('home.diet'));
  await app.captureScreenshot('diet-challenge-running');
  await app.pressButton(t('eliminationDiet.challenge.record'));
  await selectRadio(app, t('eliminationDiet.challenge.outcomes.tolerated'));
  await app.captureScreenshot('diet-challenge-result');
  await selectRadio(app, t('eliminationDiet.challenge.outcomes.reacted'));
  await app.pressButton(t('common.save'));
  await app.captureScreenshot('diet-challenge-allergy');
  await app.pressButton(t('eliminationDiet.allergyOffer.cancel'));
  await captureScrolled(app, t('eliminationDiet.challenge.title'), 'diet-challenge-series');
  await app.pressButton(t('eliminationDiet.offer.start'));
  await app.captureScreenshot('diet-challenge-new');
});

test('diet warnings and completion', async ({ app, t }) => {
  const pet = buildPet({ name: 'Mila Wilhelmina von Schnurrhausen-Tatzen' });
  const plan = buildPlan({ petId: pet.id, dayNumber: 40 });
  await openPet(app, t, {
    pet: [pet],
    eliminationPlan: [plan, buildPlan({ petId: pet.id, protein: 'horse', dayNumber: -2 })],
    dailyCheck: buildChecks(plan, '3323.2.332'.repeat(4), '12'.repeat(20)),
    diaryEntry: [buildDiaryEntry({ petId: pet.id, foodText: 'Gouda', tolerance: 'bad' })],
  });
  await app.pressRow(t('home.emergency'));
  await app.captureScreenshot('emergency-card-incomplete');
  await app.pressButton(t('emergencyCard.missing.add'));
  await app.captureScreenshot('emergency-card-missing-facts');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));
  await app.pressRow(t('home.diet'));
  await app.captureScreenshot('diet-warnings');
  await app.pressButton(/horse|Pferd/);
  await app.captureScreenshot('diet-upcoming');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('eliminationDiet.concurrentPlan.keep'));
  await app.pressButton(t('common.moreOptions'));
  await app.captureScreenshot('diet-menu');
  await app.pressButton(t('eliminationDiet.menu.complete'));
  await app.pressButton(t('eliminationDiet.menu.completeConfirm'));
  await captureScrolled(app, t('eliminationDiet.status.done'), 'diet-not-improved');
});

test('diet notice on a result', async ({ app, t }) => {
  const barcode = '2001234567893';
  await app.signInAsNewUser({ records: { ...buildTrialRecords(23), personalFood: [buildPersonalFood({ barcode })] } });
  await scanTypedBarcode(app, t, barcode);
  await app.captureScreenshot('diet-result-outside');
  await app.pressButton(t('eliminationDiet.notice.mark'));
  await app.captureScreenshot('diet-result-trial-food');
});

test('diet of a read-only pet', async ({ app, t }) => {
  const earlierPets = ['Bruno', 'Luna'].map((name) => buildPet({ name }));
  const records = buildTrialRecords(57);
  await openPet(app, t, { ...records, pet: [...earlierPets, ...records.pet] });
  await app.pressRow(t('home.diet'));
  await app.captureScreenshot('diet-read-only');
});
