import type { Household } from '@/store/householdApi';

export const MAX_MEMBER_COUNT = 4;
export const INVITE_CODE_LENGTH = 6;

/** The shared invitation ends with a colon and the code, and messengers copy a message only as a whole. */
const INVITATION_PREFIX_PATTERN = /^[^:]*:/;
const SEPARATOR_PATTERN = /[^A-Z0-9]/g;

export function parseInviteCode(text: string): string {
  return text.replace(INVITATION_PREFIX_PATTERN, '').toUpperCase().replace(SEPARATOR_PATTERN, '');
}

export function getInviteStatus(household: Household, currentTime: number): 'valid' | 'expired' | 'full' | 'suspended' {
  if (!household.isCreatorPro) return 'suspended';
  if (household.members.length >= MAX_MEMBER_COUNT) return 'full';
  return Date.parse(household.inviteExpiresAt) > currentTime ? 'valid' : 'expired';
}
