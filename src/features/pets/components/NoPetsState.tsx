import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';
import { useAccount } from '@/store/hooks';
import { useSyncStatus } from '@/store/syncHooks';

import { useAddPet } from '../hooks/useAddPet';

export function NoPetsState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { householdId } = useAccount();
  const addPet = useAddPet();
  const { isPullComplete, state } = useSyncStatus();

  // On a new phone the account's pets may still be on the server.
  if (!isPullComplete) {
    return (
      <EmptyState
        mood="searching"
        title={t('pets.restoring.title')}
        message={t(state === 'offline' ? 'pets.restoring.offlineMessage' : 'pets.restoring.message')}
        secondaryAction={{ label: t('home.addPet'), onPress: addPet }}
      />
    );
  }

  // An invited partner would otherwise add a second copy of the household's pet.
  const joinAction = { label: t('pets.empty.joinHousehold'), onPress: () => navigation.navigate('Household') };
  return (
    <EmptyState
      mood="sleepy"
      title={t('pets.empty.title')}
      message={message ?? t('pets.empty.message')}
      action={{ label: t('pets.empty.action'), icon: Plus, onPress: addPet }}
      secondaryAction={householdId ? undefined : joinAction}
    />
  );
}
