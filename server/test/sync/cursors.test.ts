import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { deleteExpiredRows } from '../../src/cleanup.js';
import { DAY_MS } from '../../src/durations.js';
import { issuedTimestamps } from '../../src/modules/sync/tables.js';
import { createTestApp, createTestClock } from '../support/app.js';
import { createSignedInClient, type SignedInClient } from '../support/clients.js';
import { database } from '../support/database.js';
import { buildRecord, buildRecords } from './recordBuilders.js';
import { postSync, pullNextPage, pushRecords } from './syncRequests.js';

let clock: ReturnType<typeof createTestClock>;
let client: SignedInClient;

beforeEach(async () => {
  clock = createTestClock();
  client = await createSignedInClient({ app: createTestApp({ clock }) });
});

function runCleanupAfter(dayCount: number) {
  clock.advance(dayCount * DAY_MS);
  return deleteExpiredRows(database, clock.now());
}

it('accepts the since that it returned to a user without records', async () => {
  const response = await pullNextPage(client, await postSync(client));

  expect(response.isFullPushRequired).toBe(false);
});

it('requires a full push and restarts the pull when a restore has lost since', async () => {
  const scan = buildRecord('scan');
  const response = await postSync(client, { records: [scan] });
  await database.delete(issuedTimestamps).where(eq(issuedTimestamps.since, new Date(response.since)));

  expect(await pullNextPage(client, response)).toMatchObject({ isFullPushRequired: true, records: [scan] });
});

it('requires exactly one full push after 91 days without a sync', async () => {
  const response = await postSync(client, { records: [buildRecord('scan')] });
  await runCleanupAfter(91);

  const firstResponse = await pullNextPage(client, response);
  const secondResponse = await pullNextPage(client, firstResponse);

  expect([firstResponse.isFullPushRequired, secondResponse.isFullPushRequired]).toEqual([true, false]);
});

it('keeps only the cursor that is still in use', async () => {
  await pushRecords(client, [buildRecord('scan')]);
  const response = await postSync(client, { records: [buildRecord('scan')] });
  await runCleanupAfter(60);
  await pullNextPage(client, response);

  await runCleanupAfter(60);

  const cursors = await database.select().from(issuedTimestamps).where(eq(issuedTimestamps.userId, client.user.id));
  expect(cursors).toMatchObject([{ since: new Date(response.since) }]);
});

it('pages through records that are older than every cursor', async () => {
  for (const count of [500, 500, 1]) {
    await pushRecords(client, buildRecords(count, 'scan'));
  }
  await runCleanupAfter(91);

  const secondPage = await pullNextPage(client, await postSync(client));

  expect(secondPage).toMatchObject({ isFullPushRequired: false, records: [{ type: 'scan' }] });
});
