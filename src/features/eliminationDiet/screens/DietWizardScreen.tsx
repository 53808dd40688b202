import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { ErrorState, LoadingState, NavigationHeader, Screen } from '@/components';
import { MissingPetScreen } from '@/features/pets';
import { useGetDietHistoryQuery } from '@/store/eliminationDietApi';
import { usePet } from '@/store/petHooks';
import type { ScreenProps } from '@/types/navigation';

import { DietWizard } from '../components/wizard/DietWizard';

export function DietWizardScreen({ route }: ScreenProps<'DietWizard'>): ReactElement {
  const { petId, restartedPlanId: planId } = route.params;
  const pet = usePet(petId);
  const { currentData: history, isError, refetch } = useGetDietHistoryQuery(planId ? { petId, planId } : skipToken);
  if (!pet) return <MissingPetScreen />;
  if (planId && !history) {
    return (
      <Screen header={<NavigationHeader leading="close" />}>
        {isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }

  return <DietWizard petId={petId} restartedDiet={history?.diet ?? null} />;
}
