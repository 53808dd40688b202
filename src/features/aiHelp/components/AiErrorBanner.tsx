import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { getErrorCode } from '@/services/api/AppError';

const TRANSLATED_ERROR_CODES = [
  'ai_timeout',
  'ai_not_configured',
  'network_error',
  'pro_required',
  'rate_limited',
] as const;

interface AiErrorBannerProps {
  error: unknown;
  /** Says how to go on without AI help. */
  fallbackMessage: string;
}

export function AiErrorBanner({ error, fallbackMessage }: AiErrorBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const code = TRANSLATED_ERROR_CODES.find((translatedCode) => translatedCode === getErrorCode(error)) ?? 'ai_failed';
  const paywallAction = {
    label: t('aiHelp.showPro'),
    onPress: () => navigation.navigate('Paywall', { reason: 'aiHelp' }),
  };

  return (
    <Banner
      tone="error"
      message={`${t(`aiHelp.errors.${code}`)} ${fallbackMessage}`}
      action={code === 'pro_required' ? paywallAction : undefined}
    />
  );
}
