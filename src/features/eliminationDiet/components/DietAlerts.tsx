import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, useMutationFeedback } from '@/components';
import { addLocalDays } from '@/domain/dates';
import type { EliminationPlan } from '@/domain/records';
import { useToday } from '@/services/useToday';
import { useCompleteOtherPlansMutation } from '@/store/eliminationDietApi';

import { DiaryWarnings } from './DiaryWarnings';
import type { DietProps } from './DietProps';
import { NotEatingBanner } from './NotEatingBanner';
import { formatPlanFood } from '../utils/dietLabels';
import { computeDietOutcome, getDietStage } from '../utils/dietRules';

export function DietAlerts({ pet, diet, otherPlans }: DietProps & { otherPlans: EliminationPlan[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const reportMutation = useMutationFeedback();
  const [completeOtherPlans] = useCompleteOtherPlansMutation();
  const stage = getDietStage(diet, today);
  const outcome = computeDietOutcome(diet);

  const outcomeBanner = (
    <Banner
      tone={outcome === 'improved' ? 'success' : 'warning'}
      title={t(`eliminationDiet.outcome.${outcome}.title`, { name: pet.name })}
      message={t(`eliminationDiet.outcome.${outcome}.message`, { name: pet.name })}
      action={{
        icon: FileText,
        label: t('vetReport.title'),
        onPress: () => navigation.navigate('VetReport', { petId: pet.id }),
      }}
    />
  );
  if (stage === 'done') return outcomeBanner;

  const lastCheck = diet.checks.at(-1);
  const isNotEating = lastCheck?.appetite === 'none' && lastCheck.date >= addLocalDays(today, -1);
  const concurrentPlan = otherPlans.find((plan) => plan.phase !== 'done');
  const keepAction = {
    label: t('eliminationDiet.concurrentPlan.keep'),
    onPress: () => reportMutation(completeOtherPlans(diet.plan), { message: t('eliminationDiet.concurrentPlan.kept') }),
  };

  return (
    <>
      {isNotEating && <NotEatingBanner pet={pet} />}
      {concurrentPlan && (
        <Banner
          tone="warning"
          title={t('eliminationDiet.concurrentPlan.title')}
          message={t('eliminationDiet.concurrentPlan.message', { food: formatPlanFood(concurrentPlan) })}
          action={pet.isReadOnly ? undefined : keepAction}
        />
      )}
      {stage === 'lengthOver' && diet.challenges.length === 0 && outcomeBanner}
      <DiaryWarnings pet={pet} diet={diet} />
    </>
  );
}
