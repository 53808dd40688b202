import type { OwnerScope, Pet } from '@/domain/records';
import { createRecordId } from '@/services/ids';
import type { ApiSchemas } from '@/types/ApiSchemas';

import { FakeProblem, type FakeRequest, type FakeRoute } from '../FakeRoute';
import type { FakeServerState } from '../state';

const INVITE_TTL_MS = 48 * 60 * 60 * 1000;
const MAX_MEMBER_COUNT = 4;

type Household = ApiSchemas['Household'];
type Invite = Pick<Household, 'inviteCode' | 'inviteExpiresAt'>;
type HouseholdRow = Pick<Household, 'id' | 'creatorId'> & Invite;

function createInvite(): Invite {
  return {
    inviteCode: createRecordId().slice(0, 6).toUpperCase(),
    inviteExpiresAt: new Date(Date.now() + INVITE_TTL_MS).toISOString(),
  };
}

/** Members and invites only. Delivering one member's records to another needs the real server. */
export function createHouseholdRoutes({ accounts, recordLog }: FakeServerState): FakeRoute[] {
  const rows: HouseholdRow[] = [];

  function describeHousehold(row: HouseholdRow): Household {
    const members = accounts.filter((account) => account.householdId === row.id);
    const creator = members.find((member) => member.id === row.creatorId) ?? members[0];
    return {
      ...row,
      creatorId: creator?.id ?? row.creatorId,
      isCreatorPro: creator?.isPro ?? false,
      memberIds: members.map((member) => member.id),
      members: members.map(({ id, displayName, createdAt }) => ({ id, displayName, joinedAt: createdAt })),
    };
  }

  function getRow({ getAccount, parameters }: FakeRequest): HouseholdRow {
    const row = rows.find(({ id }) => id === parameters.id && id === getAccount().householdId);
    if (!row) throw new FakeProblem(404, 'household_not_found');
    return row;
  }

  /** Moves the pet with `petId`, or all of the user's pets. */
  function movePets(userId: string, ownerScope: OwnerScope, petId?: string): void {
    const petsById = new Map<string, Pet>();
    for (const entry of recordLog) {
      if (entry.type === 'pet' && entry.userId === userId) petsById.set(entry.record.id, entry.record);
    }
    for (const pet of petsById.values()) {
      if (!petId || pet.id === petId) recordLog.push({ userId, type: 'pet', record: { ...pet, ownerScope } });
    }
  }

  function createHousehold({ getAccount }: FakeRequest): Household {
    const account = getAccount();
    if (!account.isPro) throw new FakeProblem(403, 'pro_required');
    const row = { id: createRecordId(), creatorId: account.id, ...createInvite() };
    rows.push(row);
    account.householdId = row.id;
    movePets(account.id, { householdId: row.id });
    return describeHousehold(row);
  }

  function joinHousehold({ getAccount, body }: FakeRequest): Household {
    const row = rows.find(({ inviteCode }) => inviteCode === (body as Invite).inviteCode);
    if (!row) throw new FakeProblem(404, 'invite_not_found');
    if (Date.parse(row.inviteExpiresAt) <= Date.now()) throw new FakeProblem(410, 'invite_expired');
    if (describeHousehold(row).members.length >= MAX_MEMBER_COUNT) throw new FakeProblem(409, 'household_full');
    getAccount().householdId = row.id;
    return describeHousehold(row);
  }

  function renewInvite(request: FakeRequest): Household {
    return describeHousehold(Object.assign(getRow(request), createInvite()));
  }

  function removeMember(request: FakeRequest): void {
    const row = getRow(request);
    const member = accounts.find(({ id, householdId }) => id === request.parameters.userId && householdId === row.id);
    if (!member) throw new FakeProblem(404, 'member_not_found');
    member.householdId = null;
  }

  function dissolveHousehold(request: FakeRequest): void {
    rows.splice(rows.indexOf(getRow(request)), 1);
    const account = request.getAccount();
    account.householdId = null;
    movePets(account.id, { userId: account.id });
  }

  function sharePet(request: FakeRequest): void {
    movePets(request.getAccount().id, { householdId: getRow(request).id }, (request.body as { petId: string }).petId);
  }

  return [
    { method: 'post', path: '/households', handle: createHousehold },
    { method: 'post', path: '/households/join', handle: joinHousehold },
    { method: 'get', path: '/households/{id}', handle: (request) => describeHousehold(getRow(request)) },
    { method: 'delete', path: '/households/{id}', handle: dissolveHousehold },
    { method: 'post', path: '/households/{id}/invite', handle: renewInvite },
    { method: 'delete', path: '/households/{id}/members/{userId}', handle: removeMember },
    { method: 'post', path: '/households/{id}/pets', handle: sharePet },
  ];
}
