import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import type { Submission } from '../src/modules/submissions/schemas.js';
import { createSignedInClient } from './support/clients.js';
import { database } from './support/database.js';
import { decideSubmission, JPEG, submitProduct, uploadPhoto } from './support/products.js';
import { buildRecord, buildRecords } from './sync/recordBuilders.js';
import { pushRecords, pushRecordSet, uploadContent } from './sync/syncRequests.js';

const MEGABYTE = 1024 * 1024;

const client = await createSignedInClient();
const { pet, attachment } = await pushRecordSet(client);
const petId = pet.record.id;

describe('with 1,020 MB of attachments and 4 MB of photos', () => {
  let submission: Submission;

  beforeAll(async () => {
    await uploadContent(client, attachment, Buffer.concat([JPEG], 10 * MEGABYTE)).expect(204);
    await pushRecords(client, buildRecords(101, 'attachment', { petId }));
    // PostgreSQL copies the compressed value, so 1,020 MB take about 12 MB.
    await database.execute(sql`
      insert into attachment_contents (pet_id, attachment_id, uploader_id, mime_type, content)
      select pet_id, attachments.id, uploader_id, attachments.mime_type, content
      from attachments join attachment_contents using (pet_id)
      on conflict do nothing`);
    submission = await submitProduct(client);
    await uploadPhoto(client, submission.id, Buffer.concat([JPEG], 4 * MEGABYTE)).expect(204);
  });

  it('refuses another attachment', async () => {
    const excessAttachment = buildRecord('attachment', { petId });
    await pushRecords(client, [excessAttachment]);

    expect((await uploadContent(client, excessAttachment)).body).toMatchObject({ status: 413, code: 'storage_full' });
  });

  it('refuses another photo', async () => {
    const { id } = await submitProduct(client);

    expect((await uploadPhoto(client, id, JPEG)).body).toMatchObject({ status: 413, code: 'storage_full' });
  });

  it('accepts the retry of a stored attachment', async () => {
    expect((await uploadContent(client, attachment)).status).toBe(204);
  });

  it("accepts the retry of a decided submission's photo", async () => {
    await decideSubmission(submission);

    expect((await uploadPhoto(client, submission.id, JPEG)).status).toBe(204);
  });

  it("accepts another user's attachment", async () => {
    const otherClient = await createSignedInClient();
    const recordSet = await pushRecordSet(otherClient);

    expect((await uploadContent(otherClient, recordSet.attachment)).status).toBe(204);
  });
});
