import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useToast } from './overlays/ToastProvider';

/** Returns `openUrl`, which shows a toast if the phone cannot open `url`. */
export function useOpenUrl(): (url: string) => Promise<unknown> {
  const { t } = useTranslation();
  const showToast = useToast();
  return (url) => openURL(url).catch(() => showToast({ message: t('common.errorMessage'), tone: 'error' }));
}
