import { i18n } from '@/i18n';
import { getErrorCode } from '@/services/api/AppError';
import { getErrorMessage } from '@/services/api/getErrorMessage';

export function getHouseholdErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  switch (code) {
    case 'already_in_household':
    case 'creator_pro_required':
    case 'creator_required':
    case 'household_full':
    case 'household_not_empty':
    case 'household_not_found':
    case 'invite_expired':
    case 'invite_not_found':
    case 'member_not_found':
    case 'pet_not_found':
    case 'pro_required':
    case 'sole_member':
      return i18n.t(`household.errors.${code}`);
    default:
      return getErrorMessage(error);
  }
}
