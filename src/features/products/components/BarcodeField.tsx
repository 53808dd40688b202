import Barcode from 'lucide-react-native/icons/barcode';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components';

/** The Formik field `barcode`. */
export function BarcodeField(props: Partial<ComponentProps<typeof FormTextField>>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="barcode"
      label={t('products.barcode.label')}
      icon={Barcode}
      inputMode="numeric"
      autoComplete="off"
      {...props}
    />
  );
}
