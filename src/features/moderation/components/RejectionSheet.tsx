import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Chip, createTextSchema, FormSheet, FormSubmitButton, FormTextField, WrapRow } from '@/components';
import { MAX_NOTE_LENGTH } from '@/domain/limits';

const PRESET_KEYS = ['unreadable', 'mismatch', 'incomplete', 'notPetFood'] as const;

interface RejectionSheetProps {
  onReject: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function RejectionSheet({ onReject, onClose }: RejectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const formik = useFormik({
    initialValues: { reason: '' },
    validationSchema: object({
      reason: createTextSchema(MAX_NOTE_LENGTH).required(t('moderation.rejection.reasonRequired')),
    }),
    onSubmit: ({ reason }) => onReject(reason.trim()),
  });

  async function appendSentence(sentence: string): Promise<void> {
    const { reason } = formik.values;
    if (!reason.includes(sentence)) await formik.setFieldValue('reason', `${reason.trim()} ${sentence}`.trim());
  }

  return (
    <FormikProvider value={formik}>
      <FormSheet title={t('moderation.rejection.title')} onClose={onClose}>
        <WrapRow>
          {PRESET_KEYS.map((key) => (
            <Chip
              key={key}
              label={t(`moderation.rejection.presets.${key}.label`)}
              onPress={() => appendSentence(t(`moderation.rejection.presets.${key}.sentence`))}
            />
          ))}
        </WrapRow>
        <FormTextField
          name="reason"
          label={t('moderation.rejection.reason')}
          hint={t('moderation.rejection.reasonHint')}
          multiline
        />
        <FormSubmitButton variant="destructive" label={t('moderation.rejection.confirm')} />
      </FormSheet>
    </FormikProvider>
  );
}
