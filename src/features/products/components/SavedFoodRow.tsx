import { useNavigation } from '@react-navigation/native';
import Barcode from 'lucide-react-native/icons/barcode';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, RowGroup } from '@/components';
import type { PersonalFood } from '@/domain/records';

import { formatExcerpt } from '../utils/formatExcerpt';

const PREVIEW_LENGTH = 56;

export function SavedFoodRow({ food }: { food: PersonalFood }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        icon={food.barcode ? Barcode : Bookmark}
        title={food.name}
        subtitle={formatExcerpt(food.ingredientsText, PREVIEW_LENGTH)}
        onPress={() => navigation.navigate('ScanResult', { personalFoodId: food.id })}
        action={
          <IconButton
            icon={Pencil}
            variant="plain"
            label={t('products.savedFoods.editNamed', { name: food.name })}
            onPress={() => navigation.navigate('SavedFoodEditor', { personalFoodId: food.id })}
          />
        }
      />
    </RowGroup>
  );
}
