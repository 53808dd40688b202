import { useNavigation } from '@react-navigation/native';
import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';

import { createTextSchema, useDiscardGuard, useMutationFeedback } from '@/components';
import { getToday } from '@/domain/dates';
import { MAX_FINDING_ATTACHMENT_COUNT, MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from '@/domain/limits';
import type { Finding, LocalDate } from '@/domain/records';
import { trimToNull } from '@/domain/text';
import type { PickedFile } from '@/services/database/attachments';
import { createRecordId } from '@/services/ids';
import { useSaveFindingMutation } from '@/store/healthRecordsApi';

export interface FindingFormValues {
  title: string;
  date: LocalDate;
  note: string;
  addedFiles: PickedFile[];
  removedAttachmentIds: string[];
}

/** `finding` is undefined for a new finding. */
export function useFindingEditor(petId: string, finding: Finding | undefined): FormikProps<FindingFormValues> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportMutation = useMutationFeedback();
  const [saveFinding] = useSaveFindingMutation();
  const [id] = useState(() => finding?.id ?? createRecordId());

  // Sync can add attachments to `finding` during the edit.
  function isWithinFileLimit({ addedFiles, removedAttachmentIds }: FindingFormValues): boolean {
    const keptIds = finding?.attachmentIds.filter((attachmentId) => !removedAttachmentIds.includes(attachmentId)) ?? [];
    return keptIds.length + addedFiles.length <= MAX_FINDING_ATTACHMENT_COUNT;
  }

  const formik = useFormik<FindingFormValues>({
    initialValues: {
      title: finding?.title ?? '',
      date: finding?.date ?? getToday(),
      note: finding?.note ?? '',
      addedFiles: [],
      removedAttachmentIds: [],
    },
    validationSchema: object({
      title: createTextSchema(MAX_LINE_LENGTH).required(t('healthRecords.findings.titleRequired')),
      note: createTextSchema(MAX_NOTE_LENGTH),
      addedFiles: array().test(
        'isWithinFileLimit',
        t('healthRecords.files.limit', { max: MAX_FINDING_ATTACHMENT_COUNT }),
        (_files, { parent }) => isWithinFileLimit(parent),
      ),
    }),
    async onSubmit({ title, date, note, ...attachmentChanges }) {
      const details = { id, petId, date, title: title.trim(), note: trimToNull(note) };
      const message = t('healthRecords.findings.saved');
      if (await reportMutation(saveFinding({ details, ...attachmentChanges }), { message })) navigation.goBack();
    },
  });
  useDiscardGuard(formik);
  return formik;
}
