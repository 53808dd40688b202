import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormDateField, FormSheet, FormSubmitButton, FormTextField } from '@/components';
import { getToday } from '@/domain/dates';
import { usePreferences } from '@/store/hooks';

import { useWeightEditor, type WeightEditorOptions } from '../hooks/useWeightEditor';

export function WeightSheet({ petId, entry, onClose }: WeightEditorOptions): ReactElement {
  const { t } = useTranslation();
  const { weightUnit } = usePreferences();
  const { formik, removeEntry } = useWeightEditor({ petId, entry, onClose });

  return (
    <FormikProvider value={formik}>
      <FormSheet title={t(entry ? 'healthRecords.weight.edit' : 'healthRecords.weight.add')} onClose={onClose}>
        <FormTextField
          name="weight"
          label={t('healthRecords.weight.field', { unit: weightUnit })}
          suffix={weightUnit}
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
        <FormDateField name="date" label={t('healthRecords.date')} maxDate={getToday()} />
        <FormSubmitButton label={t('common.save')} />
        {entry && (
          <Button
            variant="destructiveText"
            label={t('healthRecords.weight.delete')}
            onPress={() => removeEntry(entry)}
          />
        )}
      </FormSheet>
    </FormikProvider>
  );
}
