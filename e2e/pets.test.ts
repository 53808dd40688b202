import { expect, test } from './support/fixtures';

test('a pet, its photo and its allergy reach a second phone', async ({ app, secondApp }) => {
  const { account } = await app.signInAsNewUser();
  await app.pressButton('Add your first pet');
  await app.fillField('Name', 'Mila');
  await app.page.getByRole('radio', { name: 'Cat' }).click();
  await app.pressButton('Add a photo');
  await app.chooseFile('assets/icon.png', () => app.pressButton('Choose from library'));
  await expect(app.getByText('Change photo')).toBeVisible();
  const photoUpload = app.page.waitForResponse((response) => response.request().method() === 'PUT');
  await app.pressButton('Save');
  await app.pressButton('Add allergen');
  await app.pressButton('Chicken');
  await app.page.getByRole('textbox', { name: 'Note' }).pressSequentially('Itchy ears');
  const allergyPush = app.page.waitForResponse(
    (response) => response.request().postData()?.includes('Itchy ears') === true,
  );
  await app.pressButton('Save');
  await Promise.all([photoUpload, allergyPush]);

  await secondApp.signIn(account.email);

  await expect(secondApp.getByText('Cat · 1 allergen')).toBeVisible();
  await expect(secondApp.page.locator('img[src^="blob:"]').first()).toBeVisible();
});
