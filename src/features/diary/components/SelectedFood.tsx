import Barcode from 'lucide-react-native/icons/barcode';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, IconButton, ListRow, RowGroup } from '@/components';
import { analyzeFood } from '@/domain/verdict';
import { describeFoodRow } from '@/features/products';
import type { DiaryFood } from '@/services/database/diaryEntries';
import { buildFoodInput } from '@/services/database/foodSources';
import type { PetProfile } from '@/services/database/pets';
import { useGetFoodSourcesQuery } from '@/store/productsApi';

interface SelectedFoodProps {
  pet: PetProfile;
  food: DiaryFood;
  onClear: () => unknown;
}

/** A product or a saved food, with its verdict for the pet. */
export function SelectedFood({ pet, food, onClear }: SelectedFoodProps): ReactElement {
  const { t } = useTranslation();
  const { productBarcode, personalFoodId } = food;
  const { currentData: sources } = useGetFoodSourcesQuery({ productBarcode, personalFoodId });
  const verdict = sources && describeFoodRow(analyzeFood(buildFoodInput(sources)), pet);

  return (
    <Field label={t('diary.editor.food')}>
      <RowGroup>
        <ListRow
          icon={verdict?.icon ?? Barcode}
          tone={verdict?.tone ?? 'neutral'}
          title={food.foodText}
          subtitle={verdict?.title}
          action={<IconButton icon={X} variant="plain" label={t('diary.editor.changeFood')} onPress={onClear} />}
        />
      </RowGroup>
    </Field>
  );
}
