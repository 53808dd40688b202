import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';

import { useAddPet } from '../hooks/useAddPet';

export function NoPetsState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const addPet = useAddPet();

  return (
    <EmptyState
      mood="sleepy"
      title={t('pets.empty.title')}
      message={message ?? t('pets.empty.message')}
      action={{ label: t('pets.empty.action'), icon: Plus, onPress: addPet }}
    />
  );
}
