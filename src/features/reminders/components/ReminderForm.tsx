import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormDateField,
  FormSegmentedControl,
  FormSubmitButton,
  FormTextField,
  NavigationHeader,
  Screen,
  SegmentedControl,
} from '@/components';
import { parseLocalDate } from '@/domain/dates';
import type { Reminder } from '@/domain/records';
import { MissingPetScreen, ReadOnlyBanner } from '@/features/pets';
import { usePet } from '@/store/petHooks';

import { ReminderPetField } from './ReminderPetField';
import { ReminderTimesField } from './ReminderTimesField';
import { useReminderEditor } from '../hooks/useReminderEditor';
import { MIN_DAYS_PER_MONTH } from '../utils/occurrences';
import { createDefaultSchedule, isSameSchedule, type ReminderFormValues } from '../utils/reminderForm';
import { REMINDER_ICONS, REMINDER_TYPES } from '../utils/reminderTypes';

const REPEAT_RULES: Reminder['repeat'][] = ['none', 'daily', 'weekly', 'monthly'];

interface ReminderFormProps {
  /** Undefined for a new reminder. */
  reminder?: Reminder;
  initialValues: ReminderFormValues;
}

export function ReminderForm({ reminder, initialValues }: ReminderFormProps): ReactElement {
  const { t } = useTranslation();
  const formik = useReminderEditor(reminder, initialValues);
  const { values } = formik;
  const savedPet = usePet(reminder?.petId);
  const selectedPet = usePet(values.petId);
  if (!selectedPet) return <MissingPetScreen />;

  const readOnlyPet = [savedPet, selectedPet].find((pet) => pet?.isReadOnly);
  const isMedication = values.type === 'medication';
  const isRepeating = values.repeat !== 'none';
  const isClamped = values.repeat === 'monthly' && parseLocalDate(values.startDate).getDate() > MIN_DAYS_PER_MONTH;

  function changeType(type: Reminder['type']): void {
    const isScheduleUntouched = !reminder && isSameSchedule(values, createDefaultSchedule(values.type));
    void formik.setValues({ ...values, ...(isScheduleUntouched && createDefaultSchedule(type)), type });
  }

  return (
    <FormikProvider value={formik}>
      <Screen
        header={<NavigationHeader title={t(reminder ? 'reminders.editor.editTitle' : 'reminders.editor.newTitle')} />}
        footer={!readOnlyPet && <FormSubmitButton label={t('common.save')} />}
      >
        <SegmentedControl
          label={t('reminders.editor.type')}
          isLabelHidden
          options={REMINDER_TYPES.map((value) => ({
            value,
            label: t(`reminders.${value}.name`),
            icon: REMINDER_ICONS[value],
          }))}
          value={values.type}
          onChange={changeType}
        />
        <ReminderPetField />
        {readOnlyPet && <ReadOnlyBanner pet={readOnlyPet} />}
        <FormTextField
          name="title"
          label={t(`reminders.${values.type}.titleLabel`)}
          placeholder={t(`reminders.${values.type}.titlePlaceholder`)}
          autoCorrect={!isMedication}
        />
        {isMedication && (
          <FormTextField
            name="dose"
            label={t('reminders.editor.dose')}
            placeholder={t('reminders.editor.dosePlaceholder')}
            autoCapitalize="none"
            autoCorrect={false}
            isOptional
          />
        )}
        <FormSegmentedControl
          name="repeat"
          label={t('reminders.editor.repeat')}
          hint={isClamped ? t('reminders.editor.monthEndHint') : undefined}
          options={REPEAT_RULES.map((value) => ({ value, label: t(`reminders.repeat.${value}`) }))}
        />
        <FormDateField
          name="startDate"
          label={t(isRepeating ? 'reminders.editor.startDate' : 'reminders.editor.date')}
        />
        <ReminderTimesField isMedication={isMedication} />
        {isRepeating && (
          <FormDateField
            name="endDate"
            label={t('reminders.editor.endDate')}
            placeholder={t('reminders.editor.noEndDate')}
            minDate={values.startDate}
            isOptional
          />
        )}
      </Screen>
    </FormikProvider>
  );
}
