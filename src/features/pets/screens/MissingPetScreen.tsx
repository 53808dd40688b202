import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NavigationHeader, Screen } from '@/components';

/** Replaces a screen whose pet was deleted or revoked while it was open. */
export function MissingPetScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // The screens below this one usually show the same pet.
  function openPetList(): void {
    navigation.navigate('Tabs', { screen: 'Pets', params: { screen: 'PetList', pop: true } }, { pop: true });
  }

  return (
    <Screen header={<NavigationHeader />}>
      <EmptyState
        mood="searching"
        title={t('pets.missing.title')}
        message={t('pets.missing.message')}
        action={{ label: t('common.close'), onPress: openPetList }}
      />
    </Screen>
  );
}
