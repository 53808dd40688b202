import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '@/components';
import type { EliminationPlan } from '@/domain/records';
import type { ScreenProps } from '@/types/navigation';

import { formatDateRange, formatPlanFood } from '../utils/dietLabels';

export function OtherPlansSection({ plans }: { plans: EliminationPlan[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'EliminationDiet'>['navigation']>();
  if (plans.length === 0) return null;

  return (
    <Section title={t('eliminationDiet.otherPlans')}>
      <RowGroup>
        {plans.map((plan) => (
          <ListRow
            key={plan.id}
            icon={plan.phase === 'done' ? Archive : CalendarClock}
            tone={plan.phase === 'done' ? 'neutral' : 'primary'}
            title={t('eliminationDiet.planName', { food: formatPlanFood(plan) })}
            subtitle={formatDateRange(plan.startDate, plan.completedOn)}
            onPress={() => navigation.push('EliminationDiet', { petId: plan.petId, planId: plan.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
