import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useMutationFeedback } from '@/components';
import { getToday } from '@/domain/dates';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '@/domain/limits';
import type { LocalDate, WeightEntry } from '@/domain/records';
import { formatDisplayNumber } from '@/i18n/format';
import { createRecordId } from '@/services/ids';
import { useDeleteWeightEntryMutation, useSaveWeightEntryMutation } from '@/store/healthRecordsApi';
import { usePreferences } from '@/store/hooks';

import { convertFromKg, formatWeight, parseWeight } from '../utils/weights';

export interface WeightEditorOptions {
  petId: string;
  /** Undefined for a new entry. */
  entry: WeightEntry | undefined;
  onClose: () => void;
}

interface WeightEditor {
  formik: FormikProps<{ weight: string; date: LocalDate }>;
  removeEntry: (entry: WeightEntry) => Promise<void>;
}

export function useWeightEditor({ petId, entry, onClose }: WeightEditorOptions): WeightEditor {
  const { t } = useTranslation();
  const { weightUnit } = usePreferences();
  const reportMutation = useMutationFeedback();
  const [saveEntry] = useSaveWeightEntryMutation();
  const [deleteEntry] = useDeleteWeightEntryMutation();
  const [id] = useState(() => entry?.id ?? createRecordId());
  const initialWeight = entry ? formatDisplayNumber(convertFromKg(entry.kg, weightUnit)) : '';

  const weightSchema = string().test((text, { createError }) => {
    const kg = parseWeight(text ?? '', weightUnit);
    if (kg === null) return createError({ message: t('healthRecords.weight.invalid') });
    if (kg >= MIN_WEIGHT_KG && kg <= MAX_WEIGHT_KG) return true;
    const range = { min: formatWeight(MIN_WEIGHT_KG, weightUnit), max: formatWeight(MAX_WEIGHT_KG, weightUnit) };
    return createError({ message: t('healthRecords.weight.outOfRange', range) });
  });

  const formik = useFormik({
    initialValues: { weight: initialWeight, date: entry?.date ?? getToday() },
    validationSchema: object({ weight: weightSchema }),
    async onSubmit({ weight, date }) {
      // The displayed weight is rounded, so parsing it again would change an untouched value.
      const kg = entry && weight === initialWeight ? entry.kg : parseWeight(weight, weightUnit);
      if (kg === null) throw new Error(`weight ${weight} is invalid: validate the form first`);
      const message = t('healthRecords.weight.saved');
      if (await reportMutation(saveEntry({ id, petId, date, kg }), { message })) onClose();
    },
  });

  async function removeEntry(removedEntry: WeightEntry): Promise<void> {
    onClose();
    await reportMutation(deleteEntry(removedEntry.id), {
      message: t('healthRecords.weight.deleted'),
      onUndo: () => reportMutation(saveEntry(removedEntry)),
    });
  }

  return { formik, removeEntry };
}
