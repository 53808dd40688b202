import { useNavigation } from '@react-navigation/native';
import { type FormikProps, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard, useMutationFeedback } from '@/components';
import { useDeleteDiaryEntryMutation, useSaveDiaryEntryMutation } from '@/store/diaryApi';

import {
  applyEntryFormValues,
  createEntryFormValues,
  createEntrySchema,
  type EntryDraft,
  type EntryFormValues,
} from '../utils/entryForm';

interface EntryEditor {
  formik: FormikProps<EntryFormValues>;
  removeEntry: () => Promise<void>;
}

export function useEntryEditor(entry: EntryDraft, petName: string): EntryEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportMutation = useMutationFeedback();
  const [saveEntry] = useSaveDiaryEntryMutation();
  const [deleteEntry] = useDeleteDiaryEntryMutation();

  const formik = useFormik({
    initialValues: createEntryFormValues(entry),
    validationSchema: createEntrySchema,
    async onSubmit(values) {
      const mutation = saveEntry({ original: entry, edited: applyEntryFormValues(entry, values) });
      if (await reportMutation(mutation, { message: t('diary.editor.saved', { name: petName }) })) navigation.goBack();
    },
  });
  useDiscardGuard(formik);

  async function removeEntry(): Promise<void> {
    formik.resetForm();
    const isDeleted = await reportMutation(deleteEntry(entry.id), {
      message: t('diary.editor.deleted'),
      onUndo: () => reportMutation(saveEntry({ original: entry, edited: entry })),
    });
    if (isDeleted) navigation.goBack();
  }

  return { formik, removeEntry };
}
