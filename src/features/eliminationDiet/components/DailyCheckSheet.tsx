import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormSheet, useMutationFeedback } from '@/components';
import type { DailyCheck, LocalDate } from '@/domain/records';
import { formatRelativeDay } from '@/i18n/format';
import { useDeleteDailyCheckMutation, useSaveDailyCheckMutation } from '@/store/eliminationDietApi';

import { DailyCheckFields } from './DailyCheckFields';
import type { DietProps } from './DietProps';
import { useDailyCheckForm } from '../hooks/useDailyCheckForm';

interface DailyCheckSheetProps extends DietProps {
  date: LocalDate;
  onClose: () => void;
}

export function DailyCheckSheet({ pet, diet, date, onClose }: DailyCheckSheetProps): ReactElement {
  const { t } = useTranslation();
  const reportMutation = useMutationFeedback();
  const [saveDailyCheck] = useSaveDailyCheckMutation();
  const [deleteDailyCheck] = useDeleteDailyCheckMutation();
  const check = diet.checks.find((candidate) => candidate.date === date);
  const formik = useDailyCheckForm({ plan: diet.plan, date, check, onSaved: onClose });

  async function removeCheck(removedCheck: DailyCheck): Promise<void> {
    onClose();
    await reportMutation(deleteDailyCheck(removedCheck.id), {
      message: t('eliminationDiet.check.deleted'),
      onUndo: () => reportMutation(saveDailyCheck(removedCheck)),
    });
  }

  return (
    <FormikProvider value={formik}>
      <FormSheet title={formatRelativeDay(date)} onClose={onClose}>
        <DailyCheckFields pet={pet} />
        {check && (
          <Button
            variant="destructiveText"
            label={t('eliminationDiet.check.delete')}
            onPress={() => removeCheck(check)}
          />
        )}
      </FormSheet>
    </FormikProvider>
  );
}
