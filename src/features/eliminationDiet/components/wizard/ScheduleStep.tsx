import { useFormikContext } from 'formik';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Chip, FormDateField, FormTextField, ListRow, RowGroup, WrapRow } from '@/components';
import { addLocalDays, DAYS_PER_WEEK } from '@/domain/dates';
import { MAX_PLAN_LENGTH_DAYS, MIN_PLAN_LENGTH_DAYS } from '@/domain/limits';
import { formatDisplayDate } from '@/i18n/format';
import { useToday } from '@/services/useToday';

import { StepHeading } from './StepHeading';
import { getPlannedEndDate } from '../../utils/dietDays';
import { RECOMMENDED_LENGTH_DAYS } from '../../utils/dietRules';
import type { PlanFormValues } from '../../utils/planForm';

const SUGGESTED_LENGTHS_DAYS = [RECOMMENDED_LENGTH_DAYS, 70, MAX_PLAN_LENGTH_DAYS];
const RULES = [
  { key: 'noTreats', icon: Ban },
  { key: 'checkIn', icon: CalendarCheck },
  { key: 'challenge', icon: FlaskConical },
] as const;

export function ScheduleStep(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { values, setFieldValue } = useFormikContext<PlanFormValues>();
  const lengthDays = Number(values.lengthDays);
  const isInRange = lengthDays >= MIN_PLAN_LENGTH_DAYS && lengthDays <= MAX_PLAN_LENGTH_DAYS;
  const endDate = isInRange ? getPlannedEndDate({ startDate: values.startDate, lengthDays }) : undefined;

  return (
    <>
      <StepHeading
        title={t('eliminationDiet.wizard.scheduleTitle')}
        message={t('eliminationDiet.wizard.scheduleMessage')}
      />
      <FormDateField
        name="startDate"
        label={t('eliminationDiet.startDate')}
        minDate={addLocalDays(today, -MAX_PLAN_LENGTH_DAYS)}
        maxDate={addLocalDays(today, MAX_PLAN_LENGTH_DAYS)}
      />
      <FormTextField
        name="lengthDays"
        label={t('eliminationDiet.wizard.length')}
        suffix={t('eliminationDiet.wizard.lengthUnit')}
        hint={endDate && t('eliminationDiet.untilDate', { date: formatDisplayDate(endDate, 'long') })}
        inputMode="numeric"
      />
      <WrapRow>
        {SUGGESTED_LENGTHS_DAYS.map((dayCount) => (
          <Chip
            key={dayCount}
            role="radio"
            label={t('eliminationDiet.weeks', { weekCount: dayCount / DAYS_PER_WEEK })}
            isSelected={dayCount === lengthDays}
            onPress={() => setFieldValue('lengthDays', String(dayCount))}
          />
        ))}
      </WrapRow>
      {isInRange && lengthDays < RECOMMENDED_LENGTH_DAYS && (
        <Banner
          tone="warning"
          message={t('eliminationDiet.wizard.shortLength', { lengthDays: RECOMMENDED_LENGTH_DAYS })}
        />
      )}
      <RowGroup>
        {RULES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`eliminationDiet.wizard.${key}.title`)}
            subtitle={t(`eliminationDiet.wizard.${key}.message`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
