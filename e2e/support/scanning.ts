import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppDriver } from './AppDriver';

/** Leads from the Scanner to the result for `barcode`. */
export async function submitTypedBarcode(app: AppDriver, t: TFunction, barcode: string): Promise<void> {
  await app.pressButton(t('scanner.typeBarcode'));
  await app.page.getByRole('textbox', { name: t('products.barcode.label') }).fill(barcode);
  await app.pressButton(t('scanner.checkBarcode'));
  await expect(app.page.getByRole('button', { name: t('products.scanNext') })).toBeVisible();
}

/** Leads from any tab to the result for `barcode`. */
export async function scanTypedBarcode(app: AppDriver, t: TFunction, barcode: string): Promise<void> {
  await app.pressTab('Scan');
  await submitTypedBarcode(app, t, barcode);
}

/** Leads from the Scanner's ingredient mode to the check of a picked photo in which `lines` are recognized. */
export async function pickLabelPhoto(
  app: AppDriver,
  t: TFunction,
  lines: string[],
  photoPath = 'assets/icon.png',
): Promise<void> {
  await app.page.evaluate((recognizedLines) => window.standIns.textRecognizer.setLines(recognizedLines), lines);
  await app.chooseFile(photoPath, () => app.pressButton(t('photos.library')));
}

/** Leads from the ingredient check to its result. */
export async function confirmIngredientList(app: AppDriver, t: TFunction): Promise<void> {
  await app.page.getByRole('checkbox', { name: t('scanner.check.wholeList') }).click();
  await app.pressButton(t('scanner.check.submit'));
}
