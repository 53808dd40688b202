import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { createAppError } from '@/services/api/AppError';
import type { ApiSchemas } from '@/types/ApiSchemas';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';
import { accountUpdated, type SessionState } from './sessionSlice';
import type { StoreContext } from './StoreContext';
import { runSync } from './syncThunks';

export type Household = ApiSchemas['Household'];
export type HouseholdMember = ApiSchemas['HouseholdMember'];

// A refused request invalidates these too, because it shows that the cached membership or plan is stale.
const MEMBERSHIP_TAGS = ['account', 'household'] as const;

/** Syncs before it updates the cached account, so that a screen shows the new membership together with its pets. */
function applyMembership(
  householdId: string | null,
): ThunkAction<Promise<void>, { session: SessionState }, StoreContext, UnknownAction> {
  return async (dispatch, getState) => {
    await dispatch(runSync());
    const { account } = getState().session;
    if (account) dispatch(accountUpdated({ ...account, householdId }));
  };
}

/** Resolves to null if the user is no longer a member. */
async function fetchHousehold(householdId: string, { http, dispatch }: EndpointContext): Promise<Household | null> {
  try {
    return (await http.get<Household>(`/households/${householdId}`)).data;
  } catch (error) {
    if (createAppError(error).code !== 'household_not_found') throw error;
    // The sync removes the household's pets and refreshes the account.
    void dispatch(runSync());
    return null;
  }
}

async function createHousehold(_argument: void, { http, dispatch }: EndpointContext): Promise<void> {
  // The server moves only the pets that it has received.
  await dispatch(runSync());
  const { data: household } = await http.post<Household>('/households');
  await dispatch(applyMembership(household.id));
}

async function joinHousehold(inviteCode: string, { http, dispatch }: EndpointContext): Promise<void> {
  const { data: household } = await http.post<Household>('/households/join', { inviteCode });
  await dispatch(applyMembership(household.id));
}

async function leaveHousehold(householdId: string, { http, dispatch, userId }: EndpointContext): Promise<void> {
  await http.delete(`/households/${householdId}/members/${userId}`);
  await dispatch(applyMembership(null));
}

async function dissolveHousehold(householdId: string, { http, dispatch }: EndpointContext): Promise<void> {
  await http.delete(`/households/${householdId}`);
  await dispatch(applyMembership(null));
}

async function renewInvite(householdId: string, { http }: EndpointContext): Promise<void> {
  await http.post(`/households/${householdId}/invite`);
}

async function removeMember(
  { householdId, memberId }: { householdId: string; memberId: string },
  { http }: EndpointContext,
): Promise<void> {
  await http.delete(`/households/${householdId}/members/${memberId}`);
}

async function sharePet(
  { householdId, petId }: { householdId: string; petId: string },
  { http, dispatch }: EndpointContext,
): Promise<void> {
  // The server must have received the pet and its records, because the move can make it read-only.
  await dispatch(runSync());
  await http.post(`/households/${householdId}/pets`, { petId });
  await dispatch(runSync());
}

export const {
  useCreateHouseholdMutation,
  useDissolveHouseholdMutation,
  useGetHouseholdQuery,
  useJoinHouseholdMutation,
  useLeaveHouseholdMutation,
  useRemoveMemberMutation,
  useRenewInviteMutation,
  useSharePetMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getHousehold: build.query({ queryFn: createQueryFn(fetchHousehold), providesTags: ['household'] }),
    createHousehold: build.mutation({ queryFn: createQueryFn(createHousehold), invalidatesTags: MEMBERSHIP_TAGS }),
    joinHousehold: build.mutation({ queryFn: createQueryFn(joinHousehold), invalidatesTags: MEMBERSHIP_TAGS }),
    leaveHousehold: build.mutation({ queryFn: createQueryFn(leaveHousehold), invalidatesTags: MEMBERSHIP_TAGS }),
    dissolveHousehold: build.mutation({ queryFn: createQueryFn(dissolveHousehold), invalidatesTags: MEMBERSHIP_TAGS }),
    renewInvite: build.mutation({ queryFn: createQueryFn(renewInvite), invalidatesTags: MEMBERSHIP_TAGS }),
    removeMember: build.mutation({ queryFn: createQueryFn(removeMember), invalidatesTags: MEMBERSHIP_TAGS }),
    sharePet: build.mutation({ queryFn: createQueryFn(sharePet), invalidatesTags: MEMBERSHIP_TAGS }),
  }),
});
