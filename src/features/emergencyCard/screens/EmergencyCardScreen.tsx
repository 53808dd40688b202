import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, LoadingState, NavigationHeader, Screen } from '@/components';
import { MissingPetScreen } from '@/features/pets';
import type { ScreenProps } from '@/types/navigation';

import { ShareableCard } from '../components/ShareableCard';
import { useCardFacts } from '../hooks/useCardFacts';

export function EmergencyCardScreen({ route }: ScreenProps<'EmergencyCard'>): ReactElement {
  const { t } = useTranslation();
  const card = useCardFacts(route.params.petId);
  if (card.status === 'missingPet') return <MissingPetScreen />;

  const header = <NavigationHeader title={t('emergencyCard.title')} />;
  if (card.status === 'ready') return <ShareableCard facts={card.facts} header={header} />;
  return (
    <Screen header={header}>
      {card.status === 'error' ? <ErrorState onRetry={card.refetch} /> : <LoadingState />}
    </Screen>
  );
}
