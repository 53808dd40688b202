import { type FormikProps, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { number, object } from 'yup';

import { createTextSchema, useMutationFeedback } from '@/components';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import type { DailyCheck, EliminationPlan, LocalDate } from '@/domain/records';
import { trimToNull } from '@/domain/text';
import { useSaveDailyCheckMutation } from '@/store/eliminationDietApi';

export interface DailyCheckValues {
  itch: number | null;
  stool: number | null;
  appetite: DailyCheck['appetite'];
  note: string;
}

interface DailyCheckFormOptions {
  plan: EliminationPlan;
  date: LocalDate;
  /** The saved check of `date`. */
  check?: DailyCheck;
  onSaved?: () => void;
}

export function useDailyCheckForm({
  plan,
  date,
  check,
  onSaved,
}: DailyCheckFormOptions): FormikProps<DailyCheckValues> {
  const { t } = useTranslation();
  const reportMutation = useMutationFeedback();
  const [saveDailyCheck] = useSaveDailyCheckMutation();
  const scoreSchema = number().required(t('eliminationDiet.check.scoreRequired'));

  return useFormik<DailyCheckValues>({
    initialValues: {
      itch: check?.itch ?? null,
      stool: check?.stool ?? null,
      appetite: check?.appetite ?? 'normal',
      note: check?.note ?? '',
    },
    validationSchema: object({ itch: scoreSchema, stool: scoreSchema, note: createTextSchema(MAX_NOTE_LENGTH) }),
    async onSubmit({ itch, stool, appetite, note }, { resetForm }) {
      const mutation = saveDailyCheck({
        petId: plan.petId,
        planId: plan.id,
        date,
        itch: scoreSchema.cast(itch),
        stool: scoreSchema.cast(stool),
        appetite,
        note: trimToNull(note),
      });
      const isSaved = await reportMutation(mutation, { message: t('eliminationDiet.check.saved') });
      if (!isSaved) return;
      resetForm();
      onSaved?.();
    },
  });
}
