import type { TFunction } from 'i18next';

import type { ApiSchemas } from '@/types/ApiSchemas';

import type { AppDriver } from './AppDriver';
import { expect } from './fixtures';
import type { TestUser } from './testServer';

export async function openHousehold(app: AppDriver, t: TFunction): Promise<void> {
  await app.pressTab('Account');
  await app.pressRow(t('household.title'));
}

/** Creates the household on the open Household screen, and returns it as the server describes it. */
export async function createHousehold(
  app: AppDriver,
  t: TFunction,
  { http }: TestUser,
): Promise<ApiSchemas['Household']> {
  await app.pressButton(t('household.create.action'));
  await app.pressButton(t('household.create.confirm'));
  await expect(app.getByText(t('household.invite.share'))).toBeVisible();
  const { data: account } = await http.get<ApiSchemas['Account']>('/me');
  return (await http.get<ApiSchemas['Household']>(`/households/${account.householdId}`)).data;
}

/** Joins on the open Household screen. */
export async function joinHousehold(app: AppDriver, t: TFunction, inviteCode: string): Promise<void> {
  await app.pressButton(t('household.join.action'));
  await app.fillField(t('household.invite.title'), inviteCode);
  await app.pressButton(t('household.join.confirm'));
  await expect(app.getByText(t('household.leave.action'))).toBeVisible();
}
