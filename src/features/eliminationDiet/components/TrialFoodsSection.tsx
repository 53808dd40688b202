import { useNavigation } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Utensils from 'lucide-react-native/icons/utensils';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, RowGroup, Section } from '@/components';
import { usePetSelection } from '@/store/petHooks';

import type { DietProps } from './DietProps';
import { useTrialFoodActions } from '../hooks/useTrialFoodActions';

export function TrialFoodsSection({ pet, diet, isEditable }: DietProps & { isEditable: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectPet } = usePetSelection();
  const { unmarkTrialFood } = useTrialFoodActions();
  if (!isEditable && diet.trialFoods.length === 0) return null;

  function openScanner(): void {
    selectPet(pet.id);
    navigation.navigate('Scanner', undefined, { pop: true });
  }

  return (
    <Section title={t('eliminationDiet.trialFoods.title')}>
      <RowGroup>
        {diet.trialFoods.map((food) => (
          <ListRow
            key={food.id}
            icon={Utensils}
            title={food.name}
            action={
              isEditable && (
                <IconButton
                  variant="plain"
                  icon={X}
                  label={t('eliminationDiet.trialFoods.remove', { food: food.name })}
                  onPress={() => unmarkTrialFood(food)}
                />
              )
            }
          />
        ))}
        {isEditable && (
          <ListRow
            icon={ScanBarcode}
            title={t('eliminationDiet.trialFoods.scan')}
            subtitle={t('eliminationDiet.trialFoods.scanHint')}
            onPress={openScanner}
          />
        )}
      </RowGroup>
    </Section>
  );
}
