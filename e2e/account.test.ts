import { readFile } from 'node:fs/promises';

import { buildAllergy, buildPet } from '@dev/testing/builders';

import appConfig from '../app.json';
import { expect, test } from './support/fixtures';

test('acceptance check 12: tapping the version copies it and shows a toast', async ({ app, context }) => {
  const { version } = appConfig.expo;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.signInAsNewUser();
  await app.pressTab('Account');

  await app.getByText(`Version ${version}`).click();

  await expect(app.getByText('Version number copied')).toBeVisible();
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(version);
});

test('the export holds the records that came from the server', async ({ app }) => {
  const pet = buildPet();
  const allergy = buildAllergy({ petId: pet.id });
  await app.signInAsNewUser({ records: { pet: [pet], allergy: [allergy] } });
  await app.pressTab('Account');

  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressRow('Export my records')]);

  const exportedData: unknown = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(exportedData).toMatchObject({ pets: [{ name: 'Mila' }], allergies: [allergy] });
});

test('deleting the account removes it and its pets from the server', async ({ app, server }) => {
  const pet = buildPet();
  const { account } = await app.signInAsNewUser({ records: { pet: [pet] } });
  await app.pressTab('Account');

  await app.pressButton('Delete account');
  await app.pressButton('Delete my account');
  await app.pressButton('Delete for good');

  await expect(app.getByText('Your account is deleted')).toBeVisible();
  await expect(app.getByText('Send me a code')).toBeVisible();
  expect(await server.runSql('SELECT id FROM users WHERE id = $1', [account.id])).toEqual([]);
  expect(await server.runSql('SELECT id FROM pets WHERE id = $1', [pet.id])).toEqual([]);
});
