import { openURL } from 'expo-linking';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, useToast } from '@/components';
import type { Pet } from '@/domain/records';

// "(0)" is the trunk prefix in "+49 (0)30", which is not dialled after a country code.
const NON_DIALABLE_PATTERN = /(?!^)\(0\)|[^\d+]/g;

export function NotEatingBanner({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { name, species, vetPhone } = pet;

  async function callVet(phoneNumber: string): Promise<void> {
    try {
      await openURL(`tel:${phoneNumber.replace(NON_DIALABLE_PATTERN, '')}`);
    } catch {
      showToast({ tone: 'neutral', message: t('eliminationDiet.notEating.callFailed', { phoneNumber }) });
    }
  }

  return (
    <Banner
      tone={species === 'cat' ? 'error' : 'warning'}
      title={t(`eliminationDiet.notEating.${species}.title`)}
      message={t(`eliminationDiet.notEating.${species}.message`, { name })}
      action={
        vetPhone
          ? { icon: Phone, label: t('eliminationDiet.notEating.call'), onPress: () => callVet(vetPhone) }
          : undefined
      }
    />
  );
}
