import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorState, LoadingState, NavigationHeader, Screen } from '@/components';
import { MissingPetScreen, ReadOnlyBanner } from '@/features/pets';
import { useGetDietHistoryQuery } from '@/store/eliminationDietApi';
import { useAppDispatch } from '@/store/hooks';
import { usePet } from '@/store/petHooks';
import { runSync } from '@/store/syncThunks';
import type { ScreenProps } from '@/types/navigation';

import { DietDetails } from '../components/DietDetails';
import { MissingDietState } from '../components/MissingDietState';
import { PlanMenu } from '../components/PlanMenu';

export function EliminationDietScreen({ navigation, route }: ScreenProps<'EliminationDiet'>): ReactElement {
  const { t } = useTranslation();
  const { petId, planId } = route.params;
  const pet = usePet(petId);
  const dispatch = useAppDispatch();
  const { currentData: history, isError, refetch } = useGetDietHistoryQuery({ petId, planId });
  if (!pet) return <MissingPetScreen />;

  const menu = history?.diet && !pet.isReadOnly && <PlanMenu plan={history.diet.plan} />;
  const header = <NavigationHeader title={t('eliminationDiet.title')} action={menu} />;
  if (!history) return <Screen header={header}>{isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}</Screen>;

  const { diet, otherPlans } = history;
  if (!diet && planId) {
    return (
      <Screen header={header}>
        <MissingDietState />
      </Screen>
    );
  }

  const startAction = {
    icon: Plus,
    label: t('eliminationDiet.start'),
    onPress: () => navigation.navigate('DietWizard', { petId }),
  };
  const isEveryPlanDone = diet !== null && [diet.plan, ...otherPlans].every(({ phase }) => phase === 'done');

  return (
    <Screen
      key={diet?.plan.id}
      header={header}
      footer={isEveryPlanDone && !pet.isReadOnly && <Button {...startAction} />}
      onRefresh={() => dispatch(runSync())}
    >
      <ReadOnlyBanner pet={pet} />
      {diet ? (
        <DietDetails pet={pet} diet={diet} otherPlans={otherPlans} />
      ) : (
        <EmptyState
          mood="searching"
          title={t('eliminationDiet.empty.title', { name: pet.name })}
          message={t('eliminationDiet.empty.message')}
          action={pet.isReadOnly ? undefined : startAction}
        />
      )}
    </Screen>
  );
}
