import { useNavigation } from '@react-navigation/native';
import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useDiscardGuard, useMutationFeedback } from '@/components';
import { mergeEdits } from '@/domain/mergeEdits';
import { isSharedPet, type Pet } from '@/domain/records';
import { createRecordId } from '@/services/ids';
import { useAccount } from '@/store/hooks';
import { usePetSelection } from '@/store/petHooks';
import { useDeletePetMutation, useSavePetMutation } from '@/store/petsApi';
import type { ScreenProps } from '@/types/navigation';

import { usePetAllowance } from './usePetAllowance';
import { createPetFormValues, createPetSchema, parsePetFormValues, type PetFormValues } from '../utils/petForm';

interface PetEditor {
  formik: FormikProps<PetFormValues>;
  confirmDeletion: () => Promise<void>;
}

/** `pet` is undefined for a new pet. */
export function usePetEditor(pet: Pet | undefined): PetEditor {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'PetEditor'>['navigation']>();
  const confirm = useConfirm();
  const reportMutation = useMutationFeedback();
  const { selectPet } = usePetSelection();
  const { householdId } = useAccount();
  const { canAddHouseholdPet } = usePetAllowance();
  const [savePet] = useSavePetMutation();
  const [deletePet] = useDeletePetMutation();
  const [petId] = useState(() => pet?.id ?? createRecordId());
  const latestValues = createPetFormValues(pet, canAddHouseholdPet);
  const [initialValues] = useState(latestValues);

  const formik = useFormik({
    initialValues,
    validationSchema: createPetSchema,
    async onSubmit(values) {
      const details = parsePetFormValues(mergeEdits({ original: initialValues, edited: values, latest: latestValues }));
      const mutation = savePet({
        id: petId,
        details,
        photo: values.photo,
        householdId: values.isShared ? householdId : null,
      });
      const isSaved = await reportMutation(mutation, { message: t('pets.saved', { name: details.name }) });
      if (!isSaved) return;
      selectPet(petId);
      if (pet) navigation.goBack();
      else navigation.replace('AllergyProfile', { petId });
    },
  });
  useDiscardGuard(formik);

  async function confirmDeletion(): Promise<void> {
    if (!pet) return;
    const isConfirmed = await confirm({
      title: t('pets.deleteTitle', { name: pet.name }),
      message: t(isSharedPet(pet) ? 'pets.deleteSharedMessage' : 'pets.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    formik.resetForm();
    const isDeleted = await reportMutation(deletePet(pet.id), { message: t('pets.deleted', { name: pet.name }) });
    if (isDeleted) navigation.popTo('Tabs', { screen: 'Pets', params: { screen: 'PetList', pop: true } });
  }

  return { formik, confirmDeletion };
}
