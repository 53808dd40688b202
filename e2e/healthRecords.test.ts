import { readFile, writeFile } from 'node:fs/promises';

import { buildPet } from '@dev/testing/builders';

import { expect, test } from './support/fixtures';
import { openHealthRecords } from './support/healthRecords';

const PDF_CONTENT = '%PDF-1.4\n1 0 obj << /Type /Catalog >> endobj\ntrailer << /Root 1 0 R >>\n%%EOF\n';

test('a weight typed as "4,2" survives a relaunch', async ({ app, t }) => {
  await app.signInAsNewUser({ records: { pet: [buildPet()] } });
  await openHealthRecords(app, t, 'Mila', 'weight');

  await app.pressButton(t('healthRecords.weight.add'));
  await app.fillField('Weight in kg', '4,2');
  await app.pressButton(t('common.save'));
  await expect(app.getByText(t('healthRecords.weight.saved'))).toBeVisible();
  await app.page.goto('/');
  await openHealthRecords(app, t, 'Mila', 'weight');

  await expect(app.page.getByRole('button', { name: '4.2 kg' })).toBeVisible();
});

test('a finding’s PDF and photo open on a second phone', async ({ app, secondApp, t }, testInfo) => {
  const pdfPath = testInfo.outputPath('report.pdf');
  await writeFile(pdfPath, PDF_CONTENT);
  let uploadCount = 0;
  app.page.on('response', (response) => {
    if (response.request().method() === 'PUT' && response.ok()) uploadCount += 1;
  });
  const { account } = await app.signInAsNewUser({ records: { pet: [buildPet()] } });
  await openHealthRecords(app, t, 'Mila', 'findings');
  await app.pressButton(t('healthRecords.findings.add'));
  await app.fillField(t('healthRecords.findings.title'), 'Blood test');
  await app.chooseFile(pdfPath, () => app.pressButton(t('healthRecords.files.addPdf')));
  await app.pressButton(t('healthRecords.files.addPhoto'));
  await app.chooseFile('assets/icon.png', () => app.pressButton(t('photos.library')));
  await expect(app.page.getByRole('button', { name: /^Remove/ })).toHaveCount(2);
  await app.pressButton(t('common.save'));
  await expect.poll(() => uploadCount).toBe(2);

  await secondApp.signIn(account.email);
  await openHealthRecords(secondApp, t, 'Mila', 'findings');
  await secondApp.pressRow('Blood test');
  const [download] = await Promise.all([secondApp.page.waitForEvent('download'), secondApp.pressRow('report.pdf')]);
  await secondApp.pressRow(t('photos.title'));

  expect(await readFile(await download.path(), 'utf8')).toBe(PDF_CONTENT);
  await expect(secondApp.page.getByAltText(t('healthRecords.files.photoLabel'))).toHaveJSProperty('naturalWidth', 1024);
});
