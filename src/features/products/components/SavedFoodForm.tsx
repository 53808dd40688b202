import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormSubmitButton,
  FormTextField,
  NavigationHeader,
  Screen,
  useDiscardGuard,
  useMutationFeedback,
} from '@/components';
import type { PersonalFood } from '@/domain/records';
import { useDeletePersonalFoodMutation, useSavePersonalFoodMutation } from '@/store/personalFoodsApi';

import { BarcodeField } from './BarcodeField';
import { IngredientsField } from './IngredientsField';
import { useSavedFoodForm } from '../hooks/useSavedFoodForm';

export function SavedFoodForm({ food }: { food: PersonalFood }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportMutation = useMutationFeedback();
  const [savePersonalFood] = useSavePersonalFoodMutation();
  const [deletePersonalFood, deletion] = useDeletePersonalFoodMutation();
  const formik = useSavedFoodForm(food, () => navigation.goBack());
  useDiscardGuard({
    dirty: formik.dirty,
    isSubmitting: formik.isSubmitting || deletion.isLoading || deletion.isSuccess,
  });

  async function deleteFood(): Promise<void> {
    const isDeleted = await reportMutation(deletePersonalFood(food.id), {
      message: t('products.savedFoods.deleted', { name: food.name }),
      onUndo: () => reportMutation(savePersonalFood(food)),
    });
    if (isDeleted) navigation.goBack();
  }

  return (
    <FormikProvider value={formik}>
      <Screen
        header={<NavigationHeader title={t('products.savedFoods.edit')} />}
        footer={<FormSubmitButton label={t('common.save')} />}
      >
        <FormTextField name="name" label={t('products.savedFoods.name')} autoCapitalize="words" />
        <BarcodeField isOptional hint={t('products.savedFoods.barcodeHint')} />
        <IngredientsField hint={t('products.ingredients.hint')} />
        <Button variant="destructiveText" label={t('products.savedFoods.delete')} onPress={deleteFood} />
      </Screen>
    </FormikProvider>
  );
}
