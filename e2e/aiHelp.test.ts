import { openProfileRow, signInAsCatOwner } from './support/community';
import { expect, test } from './support/fixtures';

test('a vet report adds only the allergens that the owner confirms', async ({ app }) => {
  await signInAsCatOwner(app, { isPro: true });
  await app.pressRow('Mila');
  await app.pressRow('Allergies');
  await app.pressRow('AI help');
  await app.fillField('Vet report', 'A reaction to milk is confirmed. We suspect wheat. She tolerated rabbit.');

  await app.pressButton('Find allergens');
  await app.pressButton('Agree and send');
  await expect(app.getByText('“A reaction to milk is confirmed.”')).toBeVisible();
  await app.pressButton('Skip Wheat');
  await app.pressButton(/^Add Dairy/);
  await expect(app.getByText('Added · Vet-confirmed')).toBeVisible();
  await app.pressButton('Done');

  await expect(app.getByText('Mila’s allergies')).toBeVisible();
  await expect(app.page.getByRole('button', { name: /Dairy.*Vet-confirmed/ })).toBeVisible();
  await expect(app.getByText('Wheat')).toBeHidden();
});

test('the text of a panel becomes a clean ingredient list', async ({ app }) => {
  await app.signInAsNewUser({ isPro: true });
  await openProfileRow(app, 'My submissions');
  await app.pressButton('Add a product');
  await app.fillField('Ingredients', 'Composition: lamb (40%); pota-\ntoes;\ncereals. Analytical constituents: ash 2%');

  await app.pressButton('Tidy up with AI');
  await app.pressButton('Agree and send');
  await app.pressButton('Use this list');

  await expect(app.page.getByRole('textbox', { name: 'Ingredients' })).toHaveValue('lamb (40%), potatoes, cereals');
});
