import { useNavigation } from '@react-navigation/native';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import type { Product } from '@/services/database/products';

import type { ResolvedFood } from '../utils/resolveFood';

interface SubmissionRowProps {
  barcode: string | null;
  food?: ResolvedFood;
  photoUri?: string;
}

function getSubmissionKind(product: Product | null | undefined): 'addProduct' | 'addIngredients' | 'correct' {
  if (!product) return 'addProduct';
  return product.ingredientsText.trim() === '' ? 'addIngredients' : 'correct';
}

/** Opens the submission form, prefilled with everything that is known about the food. */
export function SubmissionRow({ barcode, food, photoUri }: SubmissionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kind = getSubmissionKind(food?.product);

  function openSubmission(): void {
    navigation.navigate('ProductSubmission', {
      barcode: barcode ?? undefined,
      name: food?.product?.name || food?.savedFood?.name,
      brand: food?.product?.brand,
      species: food?.product?.species ?? undefined,
      ingredientsText: food?.analysis.displayText,
      photoUri,
    });
  }

  return (
    <ListRow
      icon={kind === 'correct' ? PencilLine : PackagePlus}
      title={t(`products.submission.${kind}.title`)}
      subtitle={t(`products.submission.${kind}.message`)}
      onPress={openSubmission}
    />
  );
}
