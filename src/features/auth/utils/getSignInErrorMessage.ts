import { i18n } from '@/i18n';
import { getErrorCode } from '@/services/api/AppError';
import { getErrorMessage } from '@/services/api/getErrorMessage';

export function getSignInErrorMessage(error: unknown): string {
  switch (getErrorCode(error)) {
    case 'network_error':
      return i18n.t('auth.errors.offline');
    case 'invalid_request':
      return i18n.t('auth.emailInvalid');
    case 'mail_unavailable':
      return i18n.t('auth.errors.mailUnavailable');
    case 'code_incorrect':
      return i18n.t('auth.errors.codeIncorrect');
    case 'code_expired':
      return i18n.t('auth.errors.codeExpired');
    case 'too_many_attempts':
      return i18n.t('auth.errors.tooManyAttempts');
    default:
      return getErrorMessage(error);
  }
}
