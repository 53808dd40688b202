import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormSubmitButton, NavigationHeader, Screen, StepProgress } from '@/components';
import { MissingPetScreen, ReadOnlyBanner } from '@/features/pets';
import type { Diet } from '@/services/database/diets';
import { usePet } from '@/store/petHooks';

import { FoodStep } from './FoodStep';
import { FoodTypeStep } from './FoodTypeStep';
import { ScheduleStep } from './ScheduleStep';
import { useDietWizard, WIZARD_STEPS } from '../../hooks/useDietWizard';

export function DietWizard({ petId, restartedDiet }: { petId: string; restartedDiet: Diet | null }): ReactElement {
  const { t } = useTranslation();
  const { formik, stepIndex, openNextStep } = useDietWizard(petId, restartedDiet);
  const pet = usePet(formik.values.petId);
  if (!pet) return <MissingPetScreen />;

  const step = WIZARD_STEPS[stepIndex];
  const title = t(restartedDiet ? 'eliminationDiet.wizard.restartTitle' : 'eliminationDiet.wizard.title');

  return (
    <FormikProvider value={formik}>
      <Screen
        // The key resets the scroll offset for each step.
        key={step}
        header={<NavigationHeader title={title} leading={stepIndex === 0 ? 'close' : 'back'} />}
        footer={
          step === 'schedule' ? (
            <FormSubmitButton label={t('eliminationDiet.wizard.submit')} isDisabled={pet.isReadOnly} />
          ) : (
            <Button label={t('common.continue')} onPress={openNextStep} />
          )
        }
      >
        <StepProgress step={stepIndex + 1} stepCount={WIZARD_STEPS.length} />
        <ReadOnlyBanner pet={pet} />
        {step === 'foodType' && <FoodTypeStep pet={pet} canChangePet={!restartedDiet} />}
        {step === 'food' && <FoodStep pet={pet} restartedPlan={restartedDiet?.plan} />}
        {step === 'schedule' && <ScheduleStep />}
      </Screen>
    </FormikProvider>
  );
}
