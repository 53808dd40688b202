import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard, useMutationFeedback } from '@/components';
import type { Diet } from '@/services/database/diets';
import { createRecordId } from '@/services/ids';
import { useStartPlanMutation } from '@/store/eliminationDietApi';
import type { ScreenProps } from '@/types/navigation';

import { formatPlanFood } from '../utils/dietLabels';
import { createPlanFormValues, createPlanSchema, parsePlanFormValues, type PlanFormValues } from '../utils/planForm';

export const WIZARD_STEPS = ['foodType', 'food', 'schedule'] as const;

interface DietWizard {
  formik: FormikProps<PlanFormValues>;
  stepIndex: number;
  openNextStep: () => Promise<void>;
}

export function useDietWizard(petId: string, restartedDiet: Diet | null): DietWizard {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'DietWizard'>['navigation']>();
  const reportMutation = useMutationFeedback();
  const [startPlan] = useStartPlanMutation();
  const [planId] = useState(createRecordId);
  const [stepIndex, setStepIndex] = useState(0);

  const formik = useFormik({
    initialValues: createPlanFormValues(petId, restartedDiet?.plan),
    validationSchema: createPlanSchema,
    async onSubmit(values) {
      const plan = parsePlanFormValues(planId, values);
      const hasSameFood = restartedDiet !== null && formatPlanFood(restartedDiet.plan) === formatPlanFood(plan);
      const mutation = startPlan({ plan, trialFoods: hasSameFood ? restartedDiet.trialFoods : [] });
      const isSaved = await reportMutation(mutation, { message: t('eliminationDiet.wizard.saved') });
      if (isSaved) navigation.popTo('EliminationDiet', { petId: plan.petId });
    },
  });

  // After the first step, every way of going back returns to the previous step.
  usePreventRemove(stepIndex > 0 && !formik.isSubmitting, () => setStepIndex(stepIndex - 1));
  useDiscardGuard({ dirty: formik.dirty && stepIndex === 0, isSubmitting: formik.isSubmitting });

  async function openNextStep(): Promise<void> {
    if (WIZARD_STEPS[stepIndex] === 'food') {
      await formik.setTouched({ protein: true, carb: true, prescribedFood: true }, false);
      const errors = await formik.validateForm();
      if (errors.protein || errors.carb || errors.prescribedFood) return;
    }
    setStepIndex(stepIndex + 1);
  }

  return { formik, stepIndex, openNextStep };
}
