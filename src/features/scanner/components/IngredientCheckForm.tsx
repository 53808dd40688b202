import { StackActions, useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { FormikProvider, useFormik } from 'formik';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { boolean, object } from 'yup';

import { Button, ButtonRow, FormSubmitButton, NavigationHeader, Screen, useDiscardGuard, useToast } from '@/components';
import { createIngredientsSchema, IngredientsField, WholeListField } from '@/features/products';
import { createRecordId } from '@/services/ids';

import { LabelPhoto } from './LabelPhoto';
import { SpellingHint } from './SpellingHint';

interface IngredientCheckFormProps {
  recognizedText: string;
  photoUri: string | undefined;
  barcode: string | undefined;
}

export function IngredientCheckForm({ recognizedText, photoUri, barcode }: IngredientCheckFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [draftId] = useState(createRecordId);
  const formik = useFormik({
    initialValues: { ingredientsText: recognizedText, isWholeList: false },
    validationSchema: object({
      ingredientsText: createIngredientsSchema(),
      isWholeList: boolean().isTrue(t('scanner.check.wholeListRequired')),
    }),
    onSubmit(values, { resetForm }) {
      Keyboard.dismiss();
      // The form stays under the result for corrections. The reset lets "Scan next" close it without a question.
      resetForm({ values });
      const checkedList = { draftId, ingredientsText: values.ingredientsText.trim(), photoUri };
      navigation.navigate('ScanResult', { barcode, checkedList, isNewScan: true });
    },
  });
  useDiscardGuard(formik);
  const { ingredientsText } = formik.values;

  async function pasteText(): Promise<void> {
    const text = await getStringAsync().catch(() => '');
    if (text.trim() === '') showToast({ message: t('scanner.check.clipboardEmpty'), tone: 'neutral' });
    else await formik.setFieldValue('ingredientsText', text);
  }

  return (
    <FormikProvider value={formik}>
      <Screen
        header={<NavigationHeader title={t('scanner.check.title')} />}
        footer={<FormSubmitButton label={t('scanner.check.submit')} />}
      >
        {photoUri !== undefined && <LabelPhoto uri={photoUri} />}
        <IngredientsField hint={t(recognizedText ? 'scanner.check.compareHint' : 'products.ingredients.hint')} />
        {recognizedText !== '' && <SpellingHint text={ingredientsText} />}
        {ingredientsText === '' && (
          <ButtonRow>
            <Button variant="tonal" icon={ClipboardPaste} label={t('scanner.check.paste')} onPress={pasteText} />
            <Button
              variant="tonal"
              icon={Camera}
              label={t('scanner.check.usePhoto')}
              onPress={() => navigation.dispatch(StackActions.popTo('Scanner', { mode: 'ingredients', barcode }))}
            />
          </ButtonRow>
        )}
        <WholeListField />
      </Screen>
    </FormikProvider>
  );
}
