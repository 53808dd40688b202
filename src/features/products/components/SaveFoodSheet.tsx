import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, FormSheet, FormSubmitButton, FormTextField } from '@/components';

import { BarcodeField } from './BarcodeField';
import { type SavedFoodDraft, useSavedFoodForm } from '../hooks/useSavedFoodForm';
import type { ResolvedFood } from '../utils/resolveFood';

interface SaveFoodSheetProps {
  food: ResolvedFood;
  checkedList: { draftId: string; ingredientsText: string };
  onClose: () => void;
  onSaved: (food: SavedFoodDraft) => void;
}

/** Saves a checked list as a new food, or as the new list of the food that is already saved for its barcode. */
export function SaveFoodSheet({ food, checkedList, onClose, onSaved }: SaveFoodSheetProps): ReactElement {
  const { t } = useTranslation();
  const { savedFood, reference } = food;
  const draft = {
    id: savedFood?.id ?? checkedList.draftId,
    name: food.name,
    barcode: reference.productBarcode,
    ingredientsText: checkedList.ingredientsText,
  };
  const formik = useSavedFoodForm(draft, onSaved);

  return (
    <FormikProvider value={formik}>
      <FormSheet title={t('products.savedFoods.save')} onClose={onClose}>
        <AppText tone="muted">
          {savedFood ? t('products.savedFoods.replaces', { name: savedFood.name }) : t('products.savedFoods.private')}
        </AppText>
        <FormTextField
          name="name"
          label={t('products.savedFoods.name')}
          placeholder={t('products.savedFoods.namePlaceholder')}
          autoCapitalize="words"
        />
        {!reference.productBarcode && <BarcodeField isOptional hint={t('products.savedFoods.barcodeHint')} />}
        <FormSubmitButton label={t('common.save')} />
      </FormSheet>
    </FormikProvider>
  );
}
