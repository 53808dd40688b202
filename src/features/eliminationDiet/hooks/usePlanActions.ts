import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm, useMutationFeedback } from '@/components';
import type { EliminationPlan } from '@/domain/records';
import { useCompletePlanMutation, useDeleteDietMutation, useUpdatePlanMutation } from '@/store/eliminationDietApi';

interface PlanActions {
  extendPlan: (lengthDays: number) => Promise<unknown>;
  restartPlan: () => void;
  reopenPlan: () => Promise<unknown>;
  confirmCompletion: () => Promise<void>;
  confirmDeletion: () => Promise<void>;
}

export function usePlanActions({ id, petId }: EliminationPlan): PlanActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const reportMutation = useMutationFeedback();
  const [updatePlan] = useUpdatePlanMutation();
  const [completePlan] = useCompletePlanMutation();
  const [deleteDiet] = useDeleteDietMutation();

  return {
    extendPlan: (lengthDays) =>
      reportMutation(updatePlan({ id, lengthDays }), { message: t('eliminationDiet.menu.extended', { lengthDays }) }),
    restartPlan: () => navigation.navigate('DietWizard', { petId, restartedPlanId: id }),
    reopenPlan: () =>
      reportMutation(updatePlan({ id, phase: 'elimination', completedOn: null }), {
        message: t('eliminationDiet.menu.reopened'),
      }),
    async confirmCompletion() {
      const isConfirmed = await confirm({
        title: t('eliminationDiet.menu.completeTitle'),
        message: t('eliminationDiet.menu.completeMessage'),
        confirmLabel: t('eliminationDiet.menu.completeConfirm'),
      });
      if (isConfirmed) await reportMutation(completePlan(id), { message: t('eliminationDiet.menu.completed') });
    },
    async confirmDeletion() {
      const isConfirmed = await confirm({
        title: t('eliminationDiet.menu.deleteTitle'),
        message: t('eliminationDiet.menu.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const isDeleted = await reportMutation(deleteDiet(id), { message: t('eliminationDiet.menu.deleted') });
      if (isDeleted) navigation.goBack();
    },
  };
}
