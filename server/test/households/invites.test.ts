import { describe, expect, it } from 'vitest';
import { createTestApp, createTestClock } from '../support/app.js';
import { createSignedInClient } from '../support/clients.js';
import { PET_TYPE_NAMES } from '../sync/recordBuilders.js';
import { postSync, pullAllRecords, pullRecord, pushRecordSet } from '../sync/syncRequests.js';
import { addMember, createHousehold, deleteMember, expirePro, postJoin } from './householdBuilders.js';

const INVITE_TTL_MS = 48 * 60 * 60 * 1000;

describe('joining', () => {
  it('accepts a code in lower case with spaces and a hyphen', async () => {
    const { id, inviteCode } = await createHousehold();
    const typedCode = ` ${inviteCode.slice(0, 3)} - ${inviteCode.slice(3)} `.toLowerCase();

    expect((await postJoin(await createSignedInClient(), typedCode)).body.id).toBe(id);
  });

  it('makes the next pull a full one', async () => {
    const household = await createHousehold();
    const client = await createSignedInClient();
    const response = await postSync(client);

    await postJoin(client, household.inviteCode);

    expect((await pullAllRecords(client, response)).map((pulled) => pulled.type)).toEqual(PET_TYPE_NAMES);
  });

  it("keeps the joiner's pets personal", async () => {
    const household = await createHousehold();
    const client = await createSignedInClient();
    const { pet } = await pushRecordSet(client);

    await postJoin(client, household.inviteCode).expect(200);

    expect(await pullRecord(household.creator, pet)).toBeUndefined();
  });

  it('succeeds on a retry', async () => {
    const household = await createHousehold();
    const member = await addMember(household);

    expect((await postJoin(member, household.inviteCode)).body.memberIds).toHaveLength(2);
  });

  it('admits no fifth member among concurrent joins', async () => {
    const household = await createHousehold();
    const clients = await Promise.all(Array.from({ length: 8 }, () => createSignedInClient()));

    const responses = await Promise.all(clients.map((client) => postJoin(client, household.inviteCode)));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 200, 200, 409, 409, 409, 409, 409]);
  });

  it('returns 409 for a member of another household', async () => {
    const [household, otherHousehold] = [await createHousehold(), await createHousehold()];

    const response = await postJoin(otherHousehold.creator, household.inviteCode);

    expect(response).toMatchObject({ status: 409, body: { code: 'already_in_household' } });
  });

  it.each(['000000', '', 'AB\0CDE'])('returns 404 for the code %j', async (inviteCode) => {
    expect((await postJoin(await createSignedInClient(), inviteCode)).status).toBe(404);
  });

  it.each([
    [INVITE_TTL_MS - 1, 200],
    [INVITE_TTL_MS, 410],
  ])('responds to a code of age %i ms with %i', async (ageMs, expectedStatus) => {
    const clock = createTestClock();
    const app = createTestApp({ clock });
    const { inviteCode } = await createHousehold(app);

    clock.advance(ageMs);

    expect((await postJoin(await createSignedInClient({ app }), inviteCode)).status).toBe(expectedStatus);
  });

  it("stops when the creator's Pro ends", async () => {
    const household = await createHousehold();
    await expirePro(household.creator);

    const response = await postJoin(await createSignedInClient(), household.inviteCode);

    expect(response).toMatchObject({ status: 403, body: { code: 'creator_pro_required' } });
  });

  it('refuses the code that a removed member knows', async () => {
    const household = await createHousehold();
    const member = await addMember(household);
    await deleteMember(household.creator, household, member);

    expect((await postJoin(member, household.inviteCode)).status).toBe(404);
  });

  it('returns 429 for the eleventh attempt in an hour', async () => {
    const { inviteCode } = await createHousehold();
    const client = await createSignedInClient();
    await Promise.all(Array.from({ length: 10 }, () => postJoin(client, '000000').expect(404)));

    const response = await postJoin(client, inviteCode);

    expect(response).toMatchObject({ status: 429, headers: { 'retry-after': expect.any(String) } });
  });
});

describe('renewing the code', () => {
  it('returns a valid code after the previous one has expired', async () => {
    const clock = createTestClock();
    const app = createTestApp({ clock });
    const { creator, path } = await createHousehold(app);
    clock.advance(INVITE_TTL_MS);

    const { body } = await creator.post(`${path}/invite`);

    expect((await postJoin(await createSignedInClient({ app }), body.inviteCode)).status).toBe(200);
  });

  it('invalidates the previous code', async () => {
    const { creator, path, inviteCode } = await createHousehold();

    await creator.post(`${path}/invite`);

    expect((await postJoin(await createSignedInClient(), inviteCode)).status).toBe(404);
  });

  it('requires the creator', async () => {
    const household = await createHousehold();
    const member = await addMember(household);

    expect((await member.post(`${household.path}/invite`)).body.code).toBe('creator_required');
  });

  it('requires Pro', async () => {
    const { creator, path } = await createHousehold();
    await expirePro(creator);

    expect((await creator.post(`${path}/invite`)).body.code).toBe('pro_required');
  });
});
