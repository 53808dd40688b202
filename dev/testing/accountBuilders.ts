import type { ApiSchemas } from '@/types/ApiSchemas';

import { buildAccount, buildSyncFields } from './builders';

export function buildHouseholdMember(displayName: string): ApiSchemas['HouseholdMember'] {
  const { id, createdAt } = buildSyncFields();
  return { id, displayName, joinedAt: createdAt };
}

/** The membership of the user that `renderApp` signs in. */
export const TEST_MEMBER = { ...buildHouseholdMember(buildAccount().displayName), id: buildAccount().id };

/** The first member is the creator. */
export function buildHousehold({
  members = [TEST_MEMBER],
  ...fields
}: Partial<ApiSchemas['Household']> = {}): ApiSchemas['Household'] {
  return {
    id: buildSyncFields().id,
    creatorId: (members[0] ?? TEST_MEMBER).id,
    members,
    memberIds: members.map((member) => member.id),
    inviteCode: 'K7M2QX',
    inviteExpiresAt: '2100-01-01T00:00:00.000Z',
    isCreatorPro: true,
    ...fields,
  };
}
