import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, OptionSheet, type SheetOption } from '@/components';
import { DAYS_PER_WEEK } from '@/domain/dates';
import { MAX_PLAN_LENGTH_DAYS } from '@/domain/limits';
import type { EliminationPlan } from '@/domain/records';
import { formatDisplayDate } from '@/i18n/format';

import { usePlanActions } from '../hooks/usePlanActions';
import { useOpenDiet } from '../hooks/useRunningDiet';
import { getPlannedEndDate } from '../utils/dietDays';

const EXTENDED_LENGTHS_DAYS = [49, 56, 63, 70, 77, MAX_PLAN_LENGTH_DAYS];

export function PlanMenu({ plan }: { plan: EliminationPlan }): ReactElement {
  const { t } = useTranslation();
  const actions = usePlanActions(plan);
  const openDiet = useOpenDiet(plan.petId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isExtending, setIsExtending] = useState(false);
  const hasMaxLength = plan.lengthDays >= MAX_PLAN_LENGTH_DAYS;

  const handlers = {
    extend: () => setIsExtending(true),
    complete: actions.confirmCompletion,
    reopen: actions.reopenPlan,
    restart: actions.restartPlan,
    delete: actions.confirmDeletion,
  };
  const options: SheetOption<keyof typeof handlers>[] = [];
  if (plan.phase !== 'done') {
    options.push(
      {
        value: 'extend',
        icon: CalendarPlus,
        label: t('eliminationDiet.menu.extend'),
        subtitle: hasMaxLength ? t('eliminationDiet.menu.maxLength') : null,
        isDisabled: hasMaxLength,
      },
      { value: 'complete', icon: CircleCheck, label: t('eliminationDiet.menu.complete') },
    );
  } else if (!openDiet) {
    options.push({ value: 'reopen', icon: Play, label: t('eliminationDiet.menu.reopen') });
  }
  options.push(
    {
      value: 'restart',
      icon: RotateCcw,
      label: t('eliminationDiet.menu.restart'),
      subtitle: t('eliminationDiet.menu.restartHint'),
    },
    { value: 'delete', icon: Trash, label: t('eliminationDiet.menu.delete'), isDestructive: true },
  );

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreOptions')} onPress={() => setIsMenuVisible(true)} />
      <OptionSheet
        title={t('eliminationDiet.menu.title')}
        isVisible={isMenuVisible}
        options={options}
        onClose={() => setIsMenuVisible(false)}
        onSelect={(action) => handlers[action]()}
      />
      <OptionSheet
        title={t('eliminationDiet.menu.extendTitle')}
        isVisible={isExtending}
        options={EXTENDED_LENGTHS_DAYS.filter((lengthDays) => lengthDays > plan.lengthDays).map((lengthDays) => ({
          value: lengthDays,
          label: t('eliminationDiet.weeks', { weekCount: lengthDays / DAYS_PER_WEEK }),
          subtitle: t('eliminationDiet.untilDate', {
            date: formatDisplayDate(getPlannedEndDate({ ...plan, lengthDays })),
          }),
        }))}
        onClose={() => setIsExtending(false)}
        onSelect={actions.extendPlan}
      />
    </>
  );
}
