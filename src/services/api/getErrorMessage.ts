import { i18n } from '@/i18n';

import { isAppError } from './AppError';

/** Returns the message for the `error` codes that any endpoint can return. A feature handles its own codes first. */
export function getErrorMessage(error: unknown): string {
  if (!isAppError(error)) return i18n.t('common.errorMessage');
  switch (error.code) {
    case 'network_error':
      return i18n.t('errors.network');
    case 'rate_limited':
      return i18n.t('errors.rateLimited', { count: Math.ceil((error.retryAfterSeconds ?? 60) / 60) });
    case 'device_error':
      return i18n.t('errors.device');
    default:
      return i18n.t(error.status ? 'errors.server' : 'common.errorMessage');
  }
}
