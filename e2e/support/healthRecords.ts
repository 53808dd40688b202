import type { TFunction } from 'i18next';

import type { AppDriver } from './AppDriver';

/** Goes from Pet List to a tab of the pet's health records. */
export async function openHealthRecords(
  app: AppDriver,
  t: TFunction,
  petName: string,
  tab: 'weight' | 'vaccinations' | 'findings',
): Promise<void> {
  await app.pressRow(petName);
  await app.pressRow(t('home.health'));
  await app.page.getByRole('radio', { name: t(`healthRecords.${tab}.tab`) }).click();
}
