import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { createTextSchema, useConfirm, useMutationFeedback } from '@/components';
import { getToday } from '@/domain/dates';
import { MAX_LINE_LENGTH } from '@/domain/limits';
import type { Pet, Vaccination } from '@/domain/records';
import { createRecordId } from '@/services/ids';
import { useDeleteVaccinationMutation, useSaveVaccinationMutation } from '@/store/healthRecordsApi';

export interface VaccinationEditorOptions {
  pet: Pet;
  /** Undefined for a new vaccination. */
  vaccination?: Vaccination;
  /** The name of the vaccination that a new one renews. */
  initialName?: string;
  onClose: () => void;
}

interface VaccinationEditor {
  formik: FormikProps<Pick<Vaccination, 'name' | 'givenOn' | 'dueOn'>>;
  confirmDeletion: () => Promise<void>;
}

export function useVaccinationEditor({
  pet,
  vaccination,
  initialName = '',
  onClose,
}: VaccinationEditorOptions): VaccinationEditor {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const reportMutation = useMutationFeedback();
  const [saveVaccination] = useSaveVaccinationMutation();
  const [deleteVaccination] = useDeleteVaccinationMutation();
  const [id] = useState(() => vaccination?.id ?? createRecordId());

  const formik = useFormik({
    initialValues: {
      name: vaccination?.name ?? initialName,
      givenOn: vaccination?.givenOn ?? getToday(),
      dueOn: vaccination?.dueOn ?? null,
    },
    validationSchema: object({
      name: createTextSchema(MAX_LINE_LENGTH).required(t('healthRecords.vaccinations.nameRequired')),
      dueOn: string()
        .nullable()
        .test(
          'isAfterGivenOn',
          t('healthRecords.vaccinations.dueTooEarly'),
          (dueOn, { parent }) => !dueOn || dueOn > parent.givenOn,
        ),
    }),
    async onSubmit(values) {
      const mutation = saveVaccination({ ...values, id, petId: pet.id, name: values.name.trim() });
      if (await reportMutation(mutation, { message: t('healthRecords.vaccinations.saved') })) onClose();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('healthRecords.vaccinations.deleteTitle'),
      message: t('healthRecords.vaccinations.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await reportMutation(deleteVaccination(id), { message: t('healthRecords.vaccinations.deleted') })) onClose();
  }

  return { formik, confirmDeletion };
}
