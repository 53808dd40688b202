import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { type Browser, expect, test } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ApiSchemas } from '@/types/ApiSchemas';
import { buildAllergy, buildPet } from '@dev/testing/builders';
import { buildSubmissionRequest } from '@dev/testing/communityBuilders';

import type { AppDriver } from './AppDriver';
import type { TestServer, TestUser } from './testServer';

type Submission = ApiSchemas['Submission'];

/** Signs in as the owner of the cat Mila, who is allergic to chicken. */
export function signInAsCatOwner(
  app: AppDriver,
  account: Partial<Pick<ApiSchemas['Account'], 'isPro' | 'role'>> = {},
): Promise<TestUser> {
  const pet = buildPet();
  return app.signInAsNewUser({ ...account, records: { pet: [pet], allergy: [buildAllergy({ petId: pet.id })] } });
}

/** Draws an ingredient panel, and returns the path of its JPEG file. */
export async function createPanelPhoto(browser: Browser, ingredientsText: string): Promise<string> {
  const page = await browser.newPage({ viewport: { width: 1200, height: 900 } });
  await page.setContent(`
    <body style="display: grid; place-items: center; height: 100vh; margin: 0; background: darkolivegreen">
      <div style="width: 900px; padding: 30px 60px; rotate: -2deg; background: ivory; font: 42px/1.4 sans-serif">
        <p><b>Composition:</b> ${ingredientsText}.</p>
        <p><b>Analytical constituents:</b> crude protein 10.5%, crude fat 6%, crude ash 2%, moisture 79%.</p>
      </div>
    </body>`);
  const path = test.info().outputPath('panel.jpg');
  await page.screenshot({ path });
  await page.close();
  return path;
}

export async function choosePanelPhoto(app: AppDriver, t: TFunction, photoPath: string): Promise<void> {
  await app.pressRow(t('submissions.photo.add'));
  await app.chooseFile(photoPath, () => app.pressButton(t('photos.library')));
  await expect(app.getByText(t('submissions.photo.change'))).toBeVisible();
}

export async function postSubmission(
  { http }: TestUser,
  fields: Partial<ApiSchemas['SubmissionRequest']>,
  photoPath?: string,
): Promise<Submission> {
  const { data } = await http.post<Submission>('/products', buildSubmissionRequest({ id: randomUUID(), ...fields }));
  if (photoPath) {
    const headers = { 'Content-Type': 'application/octet-stream' };
    await http.put(`/submissions/${data.id}/photo`, await readFile(photoPath), { headers });
  }
  return data;
}

/** Approves `submission` as a new moderator, or rejects it if `reason` is given. */
export async function postDecision(server: TestServer, submission: Submission, reason?: string): Promise<void> {
  const { account, http } = await server.signIn();
  await server.runSql(`UPDATE users SET role = 'moderator' WHERE id = $1`, [account.id]);
  const action = reason ? 'reject' : 'approve';
  await http.post(`/moderation/${submission.barcode}`, { action, reason, submissionId: submission.id });
}

export async function openProfileRow(app: AppDriver, title: string): Promise<void> {
  await app.pressTab('Account');
  await app.pressRow(title);
}
