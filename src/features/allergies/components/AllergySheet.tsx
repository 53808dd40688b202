import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  Button,
  createTextSchema,
  FormSegmentedControl,
  FormSheet,
  FormSubmitButton,
  FormTextField,
  useMutationFeedback,
} from '@/components';
import type { AllergenChoice } from '@/domain/allergenChoices';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { mergeEdits } from '@/domain/mergeEdits';
import { type Allergy, ALLERGY_STATUSES } from '@/domain/records';
import { trimToNull } from '@/domain/text';
import { formatAllergy } from '@/i18n/allergens';
import { createRecordId } from '@/services/ids';
import { useDeleteAllergyMutation, useSaveAllergyMutation } from '@/store/allergiesApi';

interface AllergySheetProps {
  petId: string;
  choice: AllergenChoice;
  /** The pet's existing allergy for `choice`. */
  allergy: Allergy | undefined;
  onClose: () => void;
  onSaved: () => void;
}

export function AllergySheet({ petId, choice, allergy, onClose, onSaved }: AllergySheetProps): ReactElement {
  const { t } = useTranslation();
  const reportMutation = useMutationFeedback();
  const [saveAllergy] = useSaveAllergyMutation();
  const [deleteAllergy] = useDeleteAllergyMutation();
  const [id] = useState(() => allergy?.id ?? createRecordId());
  const allergen = formatAllergy(choice);
  const latestValues = { status: allergy?.status ?? 'suspected', note: allergy?.note ?? '' };
  const [initialValues] = useState(latestValues);

  const formik = useFormik({
    initialValues,
    validationSchema: object({ note: createTextSchema(MAX_NOTE_LENGTH) }),
    async onSubmit(values) {
      const { status, note } = mergeEdits({ original: initialValues, edited: values, latest: latestValues });
      const mutation = saveAllergy({ ...choice, id, petId, status, note: trimToNull(note) });
      if (await reportMutation(mutation, { message: t('allergies.saved', { allergen }) })) onSaved();
    },
  });

  async function removeAllergy(removedAllergy: Allergy): Promise<void> {
    onClose();
    await reportMutation(deleteAllergy(id), {
      message: t('allergies.removed', { allergen }),
      onUndo: () => reportMutation(saveAllergy(removedAllergy)),
    });
  }

  return (
    <FormikProvider value={formik}>
      <FormSheet title={allergen} onClose={onClose}>
        <FormSegmentedControl
          name="status"
          label={t('allergies.statusLabel')}
          hint={t('allergies.statusHint')}
          options={ALLERGY_STATUSES.map((value) => ({ value, label: t(`allergies.status.${value}`) }))}
        />
        <FormTextField
          name="note"
          label={t('allergies.note')}
          placeholder={t('allergies.notePlaceholder')}
          multiline
          isOptional
        />
        <FormSubmitButton label={t('common.save')} />
        {allergy && (
          <Button variant="destructiveText" label={t('allergies.remove')} onPress={() => removeAllergy(allergy)} />
        )}
      </FormSheet>
    </FormikProvider>
  );
}
