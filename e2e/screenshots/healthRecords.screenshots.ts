import { writeFile } from 'node:fs/promises';

import { buildPet } from '@dev/testing/builders';
import { buildAttachment, buildFinding, buildVaccination, buildWeightEntry } from '@dev/testing/careBuilders';

import { expect, test } from '../support/fixtures';
import { openHealthRecords } from '../support/healthRecords';

const WEIGHTS = {
  '2025-11-02': 4.6,
  '2026-02-14': 4.7,
  '2026-07-20': 4.35,
  '2026-10-30': 4,
  '2026-11-20': 4.05,
  '2026-12-12': 4.1,
  '2027-01-08': 4.2,
};

test.beforeEach(({ app }) => app.page.clock.install({ time: '2027-01-09T12:30' }));

test('empty health records and their forms', async ({ app, t }) => {
  await app.signInAsNewUser({ records: { pet: [buildPet()] } });
  await openHealthRecords(app, t, 'Mila', 'findings');
  await app.captureScreenshot('health-findings-empty');
  await app.page.getByRole('radio', { name: t('healthRecords.weight.tab') }).click();
  await app.captureScreenshot('health-weight-empty');
  await app.pressButton(t('healthRecords.weight.add'));
  await app.fillField(t('healthRecords.weight.field', { unit: 'kg' }), '4200');
  await app.pressButton(t('common.save'));
  await app.captureScreenshot('health-weight-invalid');
  await app.fillField(t('healthRecords.weight.field', { unit: 'kg' }), '4,2');
  await app.pressButton(t('common.save'));
  await app.captureScreenshot('health-weight-first');
  await app.page.getByRole('radio', { name: t('healthRecords.vaccinations.tab') }).click();
  await expect(app.getByText(t('healthRecords.weight.saved'))).toBeHidden();
  await app.captureScreenshot('health-vaccinations-empty');
  await app.pressButton(t('healthRecords.vaccinations.add'));
  await app.page.getByRole('radio', { name: t('healthRecords.vaccinations.names.rabies') }).click();
  await app.page.getByRole('radio', { name: t('healthRecords.vaccinations.interval', { count: 3 }) }).click();
  await app.captureScreenshot('health-vaccination-sheet');
});

test('filled health records', async ({ app, t }, testInfo) => {
  const pet = buildPet();
  const petId = pet.id;
  const attachment = buildAttachment({ petId });
  const pdfPath = testInfo.outputPath('Lab-report.pdf');
  await writeFile(pdfPath, '%PDF-1.4\n%%EOF\n');
  await app.signInAsNewUser({
    records: {
      pet: [pet],
      weightEntry: Object.entries(WEIGHTS).map(([date, kg]) => buildWeightEntry({ petId, date, kg })),
      vaccination: [
        buildVaccination({ petId, name: 'FeLV', givenOn: '2025-12-10', dueOn: '2026-12-10' }),
        buildVaccination({ petId, name: 'FVRCP', givenOn: '2026-01-28', dueOn: '2027-01-28' }),
        buildVaccination({ petId, givenOn: '2025-06-03', dueOn: '2028-06-03' }),
        buildVaccination({ petId, givenOn: '2022-08-15', dueOn: '2025-08-15' }),
      ],
      finding: [
        buildFinding({
          petId,
          date: '2026-12-12',
          note: 'Eosinophils slightly raised. Repeat after the diet trial.',
          attachmentIds: [attachment.id],
        }),
        buildFinding({ petId, title: 'Rash behind the ears', date: '2026-10-30' }),
      ],
      attachment: [attachment],
    },
  });
  await openHealthRecords(app, t, 'Mila', 'weight');
  await app.captureScreenshot('health-weight');
  await app.page.getByRole('radio', { name: t('healthRecords.vaccinations.tab') }).click();
  await app.page
    .getByRole('button', { name: t('healthRecords.vaccinations.remind') })
    .first()
    .click();
  await app.captureScreenshot('health-vaccinations');
  await app.page.getByRole('radio', { name: t('healthRecords.findings.tab') }).click();
  await app.captureScreenshot('health-findings');
  await app.pressRow('Blood test');
  await app.pressButton(t('healthRecords.findings.edit'));
  await app.chooseFile(pdfPath, () => app.pressButton(t('healthRecords.files.addPdf')));
  await app.pressButton(t('healthRecords.files.addPhoto'));
  await app.chooseFile('assets/icon.png', () => app.pressButton(t('photos.library')));
  await app.captureScreenshot('health-finding-editor');
  await app.pressButton(t('common.save'));
  await app.captureScreenshot('health-finding');
  await app.pressRow(t('photos.title'));
  await app.captureScreenshot('health-photo');
});
