import { type FormikContextType, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { useMutationFeedback } from '@/components';
import { normalizeBarcode } from '@/domain/barcodes';
import type { RecordDraft } from '@/services/database/records';
import { useSavePersonalFoodMutation } from '@/store/personalFoodsApi';

import { createSavedFoodSchema } from '../utils/foodSchemas';

export type SavedFoodDraft = RecordDraft<'personalFood'>;

interface SavedFoodValues {
  name: string;
  barcode: string;
  ingredientsText: string;
}

export function useSavedFoodForm(
  draft: SavedFoodDraft,
  onSaved: (food: SavedFoodDraft) => void,
): FormikContextType<SavedFoodValues> {
  const { t } = useTranslation();
  const reportMutation = useMutationFeedback();
  const [savePersonalFood] = useSavePersonalFoodMutation();

  return useFormik({
    initialValues: { name: draft.name, barcode: draft.barcode ?? '', ingredientsText: draft.ingredientsText },
    validationSchema: createSavedFoodSchema(),
    async onSubmit(values) {
      const food = {
        id: draft.id,
        name: values.name.trim(),
        barcode: normalizeBarcode(values.barcode),
        ingredientsText: values.ingredientsText.trim(),
      };
      const message = t('products.savedFoods.saved', { name: food.name });
      if (await reportMutation(savePersonalFood(food), { message })) onSaved(food);
    },
  });
}
