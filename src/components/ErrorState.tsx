import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';
import type { PressHandler } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  onRetry: PressHandler;
  title?: string;
  message?: string;
  secondaryAction?: ButtonAction;
  isCompact?: boolean;
}

export function ErrorState({ onRetry, title, message, ...emptyStateProps }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const displayTitle = title ?? t('common.errorTitle');
  useAnnouncement(displayTitle);

  return (
    <EmptyState
      mood="worried"
      title={displayTitle}
      message={message ?? t('common.errorMessage')}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
      {...emptyStateProps}
    />
  );
}
