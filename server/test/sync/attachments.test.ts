import { beforeEach, expect, it } from 'vitest';
import { attachmentContents } from '../../src/modules/attachments/tables.js';
import type { SyncRecord } from '../../src/modules/records/recordTypes.js';
import { addMember, createHousehold } from '../households/householdBuilders.js';
import { createSignedInClient, type SignedInClient } from '../support/clients.js';
import { database } from '../support/database.js';
import { buildRecord, buildTombstone } from './recordBuilders.js';
import {
  downloadContent,
  PDF_CONTENT,
  postSync,
  pullAllRecords,
  pushRecords,
  pushRecordSet,
  uploadContent,
} from './syncRequests.js';

const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;

let client: SignedInClient;
let pet: SyncRecord;
let attachment: SyncRecord;

beforeEach(async () => {
  client = await createSignedInClient();
  ({ pet, attachment } = await pushRecordSet(client));
});

it.each([
  ['application/pdf', PDF_CONTENT],
  ['image/jpeg', Buffer.from('ffd8ffe000104a464946000101', 'hex')],
  [
    'image/png',
    Buffer.from('89504e470d0a1a0a0000000d4948445200000001000000010800000000000000000000000049444154', 'hex'),
  ],
])('returns %s content with its detected type', async (type, content) => {
  await uploadContent(client, attachment, content).expect(204);

  expect(await downloadContent(client, attachment)).toMatchObject({ type, body: content });
});

it("lets a member download a household pet's attachment", async () => {
  const household = await createHousehold();
  await uploadContent(household.creator, household.recordSet.attachment);

  const response = await downloadContent(await addMember(household), household.recordSet.attachment);

  expect(response.body).toEqual(PDF_CONTENT);
});

it('keeps the first content on a repeated upload', async () => {
  await uploadContent(client, attachment);

  await uploadContent(client, attachment, Buffer.from('%PDF-1.4 other')).expect(204);

  expect((await downloadContent(client, attachment)).body).toEqual(PDF_CONTENT);
});

it('delivers the record again after its content was uploaded', async () => {
  const response = await postSync(client);

  await uploadContent(client, attachment);

  expect(await pullAllRecords(client, response)).toEqual([attachment]);
});

it('lists the pushed attachments that lack content', async () => {
  const emptyAttachment = buildRecord('attachment', { petId: pet.record.id });
  await uploadContent(client, attachment);

  const response = await postSync(client, { records: [attachment, emptyAttachment] });

  expect(response.missingContentIds).toEqual([emptyAttachment.record.id]);
});

it('returns 404 before the content is uploaded', async () => {
  expect((await downloadContent(client, attachment)).status).toBe(404);
});

it('returns 415 for content of another type', async () => {
  expect((await uploadContent(client, attachment, Buffer.from('<html></html>'))).status).toBe(415);
});

it.each([
  [MAX_ATTACHMENT_BYTES, 204],
  [MAX_ATTACHMENT_BYTES + 1, 413],
])('responds to an upload of %i bytes with %i', async (byteCount, expectedStatus) => {
  const response = await uploadContent(client, attachment, Buffer.concat([PDF_CONTENT], byteCount));

  expect(response.status).toBe(expectedStatus);
});

it.each(['attachment', 'pet'] as const)('deletes the content with its %s', async (type) => {
  const initialCount = await database.$count(attachmentContents);
  await uploadContent(client, attachment).expect(204);

  await pushRecords(client, [buildTombstone({ attachment, pet }[type])]);

  expect(await database.$count(attachmentContents)).toBe(initialCount);
});
