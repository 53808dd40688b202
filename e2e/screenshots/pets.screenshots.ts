import { buildAllergy, buildPet } from '@dev/testing/builders';

import { expect, test } from '../support/fixtures';
import { createTestEmail } from '../support/testServer';

test('sign-in and introduction', async ({ app, t }) => {
  await app.page.goto('/');
  await expect(app.getByText(t('auth.headline'))).toBeVisible();
  await app.captureScreenshot('auth-welcome');
  await app.pressButton(t('auth.sendCode'));
  await app.captureScreenshot('auth-welcome-invalid');
  await app.fillField(t('auth.email'), createTestEmail());
  await app.page.context().setOffline(true);
  await app.pressButton(t('auth.sendCode'));
  await app.captureScreenshot('auth-welcome-offline');
  await app.page.context().setOffline(false);

  const code = await app.requestSignInCode(createTestEmail());
  await app.fillField(t('auth.code'), '12');
  await app.captureScreenshot('auth-code');
  await app.fillField(t('auth.code'), code === '123456' ? '654321' : '123456');
  await expect(app.getByText(t('auth.errors.codeIncorrect'))).toBeVisible();
  await app.captureScreenshot('auth-code-incorrect');
  await app.fillField(t('auth.code'), code);

  for (const step of ['hello', 'verdicts', 'care'] as const) {
    await expect(app.getByText(t(`auth.intro.${step}.title`))).toBeVisible();
    await app.captureScreenshot(`auth-intro-${step}`);
    await app.pressButton(t(step === 'care' ? 'auth.intro.start' : 'common.next'));
  }
});

test('first pet and its allergies', async ({ app, t }) => {
  await app.signInAsNewUser();
  await app.captureScreenshot('pets-empty');
  await app.pressButton(t('pets.empty.action'));
  await app.pressButton(t('common.save'));
  await app.captureScreenshot('pets-editor-invalid');
  await app.fillField(t('pets.name'), 'Mila');
  await app.page.getByRole('radio', { name: t('common.species.cat') }).click();
  await app.captureScreenshot('pets-editor');
  await app.pressButton(t('common.back'));
  await app.captureScreenshot('pets-editor-discard');
  await app.pressButton(t('common.discard.cancel'));
  await app.pressButton(t('common.save'));
  await app.captureScreenshot('allergies-empty');
  await app.pressButton(t('allergies.add'));
  await app.captureScreenshot('allergies-picker');
  await app.fillField(t('allergies.search'), 'poul');
  await app.captureScreenshot('allergies-search');
  await app.pressButton(/^(Chicken|Huhn)$/);
  await app.captureScreenshot('allergies-sheet');
  await app.pressButton(t('common.save'));
  await app.captureScreenshot('allergies-list');
  await app.pressButton(t('common.back'));
  await app.pressRow('Mila');
  await app.captureScreenshot('pets-overview-new');
  await app.pressButton(t('pets.editTitle'));
  await app.pressButton(t('pets.delete'));
  await app.captureScreenshot('pets-delete');
});

test('Pet List and overview with records', async ({ app, t }) => {
  await app.signIn('pro@bowlwise.test');
  await expect(app.getByText(t('home.checkIn', { name: 'Mila' }))).toBeVisible();
  await app.captureScreenshot('pets-list');
  await app.getByText(t('scanHistory.recent')).evaluate((element) => element.scrollIntoView());
  await app.captureScreenshot('pets-list-scans');
  await app.pressRow('Mila');
  await app.captureScreenshot('pets-overview');
});

test('a read-only pet with a long name and many allergies', async ({ app, t }) => {
  const pet = buildPet({ name: 'Sir Reginald Fluffington of Westminster.', species: 'dog' });
  const allergenIds = ['beef', 'dairy', 'chicken', 'wheat', 'soy', 'lamb'];
  await app.signInAsNewUser({
    records: {
      pet: [buildPet(), buildPet({ name: 'Luna' }), pet],
      allergy: allergenIds.map((allergenId) => buildAllergy({ petId: pet.id, allergenId })),
    },
  });
  await expect(app.getByText(t('pets.readOnly.label'))).toBeVisible();
  await app.getByText(t('pets.readOnly.label')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('pets-list-read-only');
  await app.pressRow(pet.name);
  await app.captureScreenshot('pets-overview-read-only');
  await app.pressRow(t('allergies.title'));
  await app.captureScreenshot('allergies-read-only');
});
