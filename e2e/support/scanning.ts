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
