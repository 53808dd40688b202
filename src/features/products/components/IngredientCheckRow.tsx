import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';

import { useOpenScanner } from '../hooks/useOpenScanner';

export function IngredientCheckRow({ barcode }: { barcode: string | null }): ReactElement {
  const { t } = useTranslation();
  const openScanner = useOpenScanner();

  return (
    <ListRow
      icon={ScanText}
      title={t('products.checkList.title')}
      subtitle={t('products.checkList.message')}
      onPress={() => openScanner({ mode: 'ingredients', barcode: barcode ?? undefined })}
    />
  );
}
