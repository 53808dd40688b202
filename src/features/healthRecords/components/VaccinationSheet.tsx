import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, FormDateField, FormSheet, FormSubmitButton, FormTextField, WrapRow } from '@/components';
import { addLocalMonths, getToday } from '@/domain/dates';

import { useVaccinationEditor, type VaccinationEditorOptions } from '../hooks/useVaccinationEditor';

const COMMON_VACCINES = {
  dog: ['dogCore', 'leptospirosis', 'rabies'],
  cat: ['catCore', 'leukaemia', 'rabies'],
} as const;
const INTERVAL_YEAR_COUNTS = [1, 3];
const MONTHS_PER_YEAR = 12;

export function VaccinationSheet(options: VaccinationEditorOptions): ReactElement {
  const { t } = useTranslation();
  const { pet, vaccination, onClose } = options;
  const { formik, confirmDeletion } = useVaccinationEditor(options);
  const { values, initialValues, setFieldValue } = formik;
  const suggestedNames = COMMON_VACCINES[pet.species].map((key) => t(`healthRecords.vaccinations.names.${key}`));

  return (
    <FormikProvider value={formik}>
      <FormSheet
        title={t(vaccination ? 'healthRecords.vaccinations.edit' : 'healthRecords.vaccinations.add')}
        onClose={onClose}
      >
        <FormTextField name="name" label={t('healthRecords.vaccinations.name')} autoCorrect={false} />
        {initialValues.name === '' && (
          <WrapRow>
            {suggestedNames.map((name) => (
              <Chip
                key={name}
                role="radio"
                label={name}
                isSelected={values.name === name}
                onPress={() => setFieldValue('name', name)}
              />
            ))}
          </WrapRow>
        )}
        <FormDateField name="givenOn" label={t('healthRecords.vaccinations.givenOn')} maxDate={getToday()} />
        <FormDateField name="dueOn" label={t('healthRecords.vaccinations.dueOn')} minDate={values.givenOn} isOptional />
        <WrapRow>
          {INTERVAL_YEAR_COUNTS.map((count) => {
            const dueOn = addLocalMonths(values.givenOn, count * MONTHS_PER_YEAR);
            return (
              <Chip
                key={count}
                role="radio"
                label={t('healthRecords.vaccinations.interval', { count })}
                isSelected={values.dueOn === dueOn}
                onPress={() => setFieldValue('dueOn', dueOn)}
              />
            );
          })}
        </WrapRow>
        <FormSubmitButton label={t('common.save')} />
        {vaccination && (
          <Button variant="destructiveText" label={t('healthRecords.vaccinations.delete')} onPress={confirmDeletion} />
        )}
      </FormSheet>
    </FormikProvider>
  );
}
