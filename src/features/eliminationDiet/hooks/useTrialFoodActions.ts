import { useTranslation } from 'react-i18next';

import { useMutationFeedback } from '@/components';
import { MAX_LINE_LENGTH } from '@/domain/limits';
import type { EliminationPlan, FoodReference, TrialFood } from '@/domain/records';
import { useDeleteTrialFoodMutation, useSaveTrialFoodMutation } from '@/store/eliminationDietApi';

interface TrialFoodActions {
  markTrialFood: (plan: EliminationPlan, food: FoodReference & { name: string }) => Promise<boolean>;
  unmarkTrialFood: (trialFood: TrialFood) => Promise<boolean>;
}

export function useTrialFoodActions(): TrialFoodActions {
  const { t } = useTranslation();
  const reportMutation = useMutationFeedback();
  const [saveTrialFood] = useSaveTrialFoodMutation();
  const [deleteTrialFood] = useDeleteTrialFoodMutation();

  return {
    markTrialFood: ({ id: planId, petId }, { productBarcode, personalFoodId, name }) =>
      reportMutation(
        saveTrialFood({ petId, planId, productBarcode, personalFoodId, name: name.trim().slice(0, MAX_LINE_LENGTH) }),
        { message: t('eliminationDiet.notice.marked') },
      ),
    unmarkTrialFood: (trialFood) =>
      reportMutation(deleteTrialFood(trialFood.id), {
        message: t('eliminationDiet.notice.unmarked'),
        onUndo: () => reportMutation(saveTrialFood(trialFood)),
      }),
  };
}
