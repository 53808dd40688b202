import { expect, type Locator, type Page, test } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ApiSchemas } from '@/types/ApiSchemas';
import { listRecords, type RecordSet } from '@dev/testing/RecordSet';

import type { TestServer, TestUser } from './testServer';

const ANIMATION_DURATION_MS = 700;

interface UserOptions {
  records?: RecordSet;
  displayName?: string;
  isPro?: boolean;
  role?: ApiSchemas['Account']['role'];
}

/** Operates the browser preview of one phone. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly server: TestServer,
    private readonly t: TFunction,
  ) {}

  /** Ignores the screens that are covered by the current one. */
  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** A string must be the whole accessible name. */
  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  /** Presses the row or card whose accessible name contains `text`. */
  async pressRow(text: string): Promise<void> {
    await this.page.getByRole('button', { name: text }).first().click();
  }

  async pressTab(name: 'Pets' | 'Diary' | 'Scan' | 'Reminders' | 'Account'): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`home.tabs.${name}`) }).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  async chooseFile(filePath: string, openPicker: () => Promise<void>): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await fileChooser.setFiles(filePath);
  }

  async requestSignInCode(email: string): Promise<string> {
    await this.fillField(this.t('auth.email'), email);
    return this.server.captureSignInCode(email, () => this.pressButton(this.t('auth.sendCode')));
  }

  async signIn(email: string): Promise<void> {
    await this.page.goto('/');
    await this.fillField(this.t('auth.code'), await this.requestSignInCode(email));
    await expect(this.page.getByLabel(this.t('auth.code'))).toBeHidden();
  }

  /** Creates an account on the server with `records`, and signs in to it past the introduction. */
  async signInAsNewUser({
    records = {},
    displayName = 'Sam',
    isPro = false,
    role = 'user',
  }: UserOptions = {}): Promise<TestUser> {
    const user = await this.server.signIn();
    await user.http.patch('/me', { displayName, introSeen: true });
    await this.server.runSql(
      `UPDATE users SET role = $2, is_pro = $3, pro_expires_at = CASE WHEN $3 THEN now() + interval '1 year' END WHERE id = $1`,
      [user.account.id, role, isPro],
    );
    const request = {
      since: null,
      householdJoinedAt: null,
      knownPetIds: [],
      records: listRecords(records),
    };
    const { data } = await user.http.post<ApiSchemas['SyncResponse']>('/sync', request);
    expect(data.results.filter(({ status }) => status === 'refused')).toEqual([]);

    await this.signIn(user.account.email);
    await expect(this.getByText(records.pet?.[0]?.name ?? this.t('pets.empty.title')).first()).toBeVisible();
    return user;
  }

  /** Writes screenshots/<project>/<name>.png. */
  async captureScreenshot(name: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
  }
}
