import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components';

import { IngredientCheckRow } from './IngredientCheckRow';
import { SubmissionRow } from './SubmissionRow';
import type { ResolvedFood } from '../utils/resolveFood';

interface FoodActionsProps {
  food: ResolvedFood;
  /** Set when the result follows an ingredient check, which is then the previous screen. */
  checkedList: { photoUri?: string } | undefined;
  onSave: () => void;
}

/** The ways to keep, correct or share a food's ingredient list. */
export function FoodActions({ food, checkedList, onSave }: FoodActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { product, savedFood, unsavedText, reference, analysis } = food;
  const hasOwnList = Boolean(checkedList ?? savedFood);
  const needsList = !hasOwnList && analysis.unknownReason !== null;
  const canSubmit = product?.status !== 'pending';
  if (!hasOwnList && !needsList && !canSubmit) return null;

  return (
    <RowGroup>
      {unsavedText !== null && (
        <ListRow
          icon={BookmarkPlus}
          title={t('products.savedFoods.save')}
          subtitle={t('products.savedFoods.saveMessage')}
          onPress={onSave}
        />
      )}
      {checkedList && <ListRow icon={Pencil} title={t('products.editList')} onPress={navigation.goBack} />}
      {!checkedList && savedFood && (
        <ListRow
          icon={Pencil}
          title={t('products.savedFoods.edit')}
          onPress={() => navigation.navigate('SavedFoodEditor', { personalFoodId: savedFood.id })}
        />
      )}
      {needsList && <IngredientCheckRow barcode={reference.productBarcode} />}
      {canSubmit && <SubmissionRow barcode={reference.productBarcode} food={food} photoUri={checkedList?.photoUri} />}
    </RowGroup>
  );
}
