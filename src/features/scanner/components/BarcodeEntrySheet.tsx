import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { object } from 'yup';

import { Button, Sheet } from '@/components';
import { BarcodeField, createBarcodeSchema } from '@/features/products';

interface BarcodeEntrySheetProps {
  isVisible: boolean;
  onClose: () => void;
  onSubmit: (barcode: string) => void;
}

/** The typed digits are kept while the sheet is closed, until they are submitted. */
export function BarcodeEntrySheet({ isVisible, onClose, onSubmit }: BarcodeEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const formik = useFormik({
    initialValues: { barcode: '' },
    validationSchema: object({ barcode: createBarcodeSchema().required(t('products.barcode.required')) }),
    onSubmit({ barcode }, { resetForm }) {
      Keyboard.dismiss();
      onClose();
      onSubmit(barcode);
      resetForm();
    },
    // The field loses its focus after the reset, which must not report the empty value as an error.
    validateOnBlur: false,
    validateOnChange: false,
  });

  return (
    <FormikProvider value={formik}>
      <Sheet isVisible={isVisible} title={t('scanner.typeBarcode')} onClose={onClose}>
        <BarcodeField
          autoFocus
          hint={t('scanner.barcodeHint')}
          enterKeyHint="search"
          onChange={() => formik.setErrors({})}
          onSubmitEditing={formik.submitForm}
        />
        <Button label={t('scanner.checkBarcode')} onPress={formik.submitForm} />
      </Sheet>
    </FormikProvider>
  );
}
