import type { SyncRecord } from '../../src/modules/records/recordTypes.js';
import type { SyncRequest, SyncResponse } from '../../src/modules/sync/schemas.js';
import type { SignedInClient } from '../support/clients.js';
import { buildRecordSet } from './recordBuilders.js';

export const PDF_CONTENT = Buffer.from('%PDF-1.7\n%%EOF\n');

export async function postSync(client: SignedInClient, request: Partial<SyncRequest> = {}): Promise<SyncResponse> {
  const response = await client.post('/sync').send(request).expect(200);
  return response.body;
}

export async function pushRecords(client: SignedInClient, records: SyncRequest['records']) {
  return (await postSync(client, { records })).results;
}

/** Pulls the page that follows the response `previous`. */
export function pullNextPage(client: SignedInClient, previous: SyncResponse) {
  return postSync(client, { since: previous.since, householdJoinedAt: previous.householdJoinedAt });
}

export async function pullAllRecords(client: SignedInClient, previous?: SyncResponse): Promise<SyncRecord[]> {
  const page = await (previous ? pullNextPage(client, previous) : postSync(client));
  return page.hasMore ? [...page.records, ...(await pullAllRecords(client, page))] : page.records;
}

export async function pullRecord(client: SignedInClient, { record }: SyncRecord) {
  return (await pullAllRecords(client)).find((pulled) => pulled.record.id === record.id)?.record;
}

/** Pushes a personal pet and one record of each other type. */
export async function pushRecordSet(client: SignedInClient) {
  const recordSet = buildRecordSet({ ownerScope: { userId: client.user.id } });
  await pushRecords(client, Object.values(recordSet));
  return recordSet;
}

export function uploadContent(client: SignedInClient, attachment: SyncRecord, content: Buffer = PDF_CONTENT) {
  return client.put(`/attachments/${attachment.record.id}/content`).type('application/octet-stream').send(content);
}

export function downloadContent(client: SignedInClient, attachment: SyncRecord) {
  return client.get(`/attachments/${attachment.record.id}/content`).responseType('blob');
}
