import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { joinDetails } from '@/domain/text';
import { analyzeFood } from '@/domain/verdict';
import { describeFoodRow } from '@/features/products';
import { buildFoodInput } from '@/services/database/foodSources';
import type { ScannedFood } from '@/services/database/scans';
import { usePetSelection } from '@/store/petHooks';

/** Shows the verdict for today's allergies of the pet that the food was scanned for, or else of the selected pet. */
export function ScanRow({ scan, sources, action }: ScannedFood & { action?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pets, selectedPet, selectPet } = usePetSelection();
  const analysis = useMemo(() => analyzeFood(buildFoodInput(sources)), [sources]);
  const pet = pets.find(({ id }) => id === scan.scannedPetId) ?? selectedPet;
  const { icon, tone, title } = describeFoodRow(analysis, pet);
  const name = sources.personalFoods[0]?.name || sources.product?.name || scan.name;

  function formatSubtitle(): string {
    if (!pet || pet.allergies.length === 0) return title;
    return joinDetails([tone === 'success' ? t('scanHistory.green') : title, pet.name]);
  }

  function openResult(): void {
    if (pet) selectPet(pet.id);
    navigation.navigate('ScanResult', {
      barcode: scan.productBarcode ?? undefined,
      personalFoodId: scan.personalFoodId ?? undefined,
    });
  }

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={name === scan.productBarcode ? t('scanHistory.unnamed', { barcode: name }) : name}
      subtitle={formatSubtitle()}
      action={action}
      onPress={openResult}
    />
  );
}
