import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useConfirm } from '@/components';
import { useAccount, useAppDispatch, usePreferences } from '@/store/hooks';
import { updatePreferences } from '@/store/preferencesSlice';

/**
 * Returns `requestAccess`, which resolves to true if text may be sent to the model. It opens the paywall for a free
 * user, and asks for consent before a user's first request.
 */
export function useAiAccess(): () => Promise<boolean> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const account = useAccount();
  const { aiConsentUserId } = usePreferences();

  return async function requestAccess() {
    Keyboard.dismiss();
    if (!account.isPro) {
      navigation.navigate('Paywall', { reason: 'aiHelp' });
      return false;
    }
    if (aiConsentUserId === account.id) return true;
    const hasConsented = await confirm({
      title: t('aiHelp.consent.title'),
      message: t('aiHelp.consent.message'),
      confirmLabel: t('aiHelp.consent.confirm'),
      cancelLabel: t('aiHelp.consent.cancel'),
    });
    if (hasConsented) dispatch(updatePreferences({ aiConsentUserId: account.id }));
    return hasConsented;
  };
}
