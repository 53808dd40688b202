import { readFile } from 'node:fs/promises';

import type { Download } from '@playwright/test';
import { extractText } from 'unpdf';

import { buildPetHistory } from '@dev/testing/buildPetHistory';
import { listRecords } from '@dev/testing/RecordSet';

import type { AppDriver } from './support/AppDriver';
import { buildTrialRecords } from './support/dietRecords';
import { expect, test } from './support/fixtures';

const DISCLAIMER = 'Bowlwise compares ingredient lists only and does not replace veterinary advice.';
const MAX_PUSH_SIZE = 500;

async function openDocument(app: AppDriver, title: string): Promise<void> {
  await app.pressButton(/Mila.*Cat/);
  await app.pressRow(title);
}

async function downloadExport(app: AppDriver, buttonName: string): Promise<Download> {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton(buttonName)]);
  return download;
}

/** Prints the HTML that a phone would print, and reads the PDF's text back. */
async function exportPdf(app: AppDriver): Promise<{ text: string; pageCount: number }> {
  const download = await downloadExport(app, 'Share PDF');
  const page = await app.page.context().newPage();
  await page.setContent(await readFile(await download.path(), 'utf8'));
  const pdf = await page.pdf({ path: test.info().outputPath('document.pdf'), preferCSSPageSize: true });
  const { text, totalPages } = await extractText(new Uint8Array(pdf), { mergePages: true });
  return { text: text.replace(/\s+/g, ' '), pageCount: totalPages };
}

test('acceptance check 11: the emergency card PDF lists allergy, medication and disclaimer', async ({ app }) => {
  await app.signInAsNewUser({ records: buildTrialRecords(23) });
  await openDocument(app, 'Emergency card');
  await app.page.context().setOffline(true);

  const { text, pageCount } = await exportPdf(app);

  expect(text).toContain('Chicken vet-confirmed');
  expect(text).toContain('Prednisolone 2.5 mg, daily at 08:00');
  expect(text).toContain(DISCLAIMER);
  expect(pageCount).toBe(1);
});

for (const title of ['Emergency card', 'Vet report']) {
  test(`${title} prints markup in a name as text`, async ({ app }) => {
    const name = '<b>Mila</b> & "Co"';
    await app.signInAsNewUser({ records: buildTrialRecords(23, { name }) });
    await openDocument(app, title);

    const { text } = await exportPdf(app);

    expect(text).toContain(name);
  });
}

test('the shared image holds the whole card on a screen that is too short for it', async ({ app }) => {
  const viewport = { width: 320, height: 568 };
  await app.page.setViewportSize(viewport);
  await app.signInAsNewUser({ records: buildTrialRecords(23) });
  await openDocument(app, 'Emergency card');

  const imagePath = test.info().outputPath('card.png');
  await (await downloadExport(app, 'Share image')).saveAs(imagePath);

  const image = await readFile(imagePath);
  const header = { format: image.toString('ascii', 1, 4), height: image.readUInt32BE(20) };
  expect(header.format).toBe('PNG');
  expect(header.height).toBeGreaterThan(viewport.height);
});

test('the vet report PDF holds every section', async ({ app }) => {
  await app.signInAsNewUser({ records: buildTrialRecords(85) });
  await openDocument(app, 'Vet report');

  const { text } = await exportPdf(app);

  expect(text).toContain('Chicken Vet-confirmed');
  expect(text).toContain('Prednisolone 2.5 mg, daily at 08:00');
  expect(text).toMatch(/Diet of rabbit and potato.+Day 1 Day 13.+Fish.+Tolerated Beef.+Reacted/);
  expect(text).toContain('Country Pâté Bad Scratched her ears all night');
  expect(text).toContain('4.15 kg 4.2 kg');
  expect(text).toContain(DISCLAIMER);
});

test('the vet report stays short with five years of records', async ({ app }) => {
  const records = buildTrialRecords(85);
  const { http } = await app.signInAsNewUser({ records });
  const history = listRecords(buildPetHistory(records.pet[0].id, 5));
  while (history.length > 0) {
    await http.post('/sync', {
      since: null,
      householdJoinedAt: null,
      knownPetIds: [],
      records: history.splice(0, MAX_PUSH_SIZE),
    });
  }
  await app.page.reload();
  await openDocument(app, 'Vet report');
  await app.page.getByRole('radio', { name: 'Everything' }).click();
  await expect(app.getByText('94 foods · 160 reactions')).toBeVisible({ timeout: 80_000 });

  const { text, pageCount } = await exportPdf(app);

  expect(text).toContain('Showing 25 of 160');
  expect(pageCount).toBeLessThanOrEqual(5);
});
