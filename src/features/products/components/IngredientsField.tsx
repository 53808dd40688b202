import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components';

/** The Formik field `ingredientsText`. Autocorrection is off, because it rewrites words of other languages. */
export function IngredientsField({ hint }: { hint?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="ingredientsText"
      label={t('products.ingredients.title')}
      placeholder={t('products.ingredients.placeholder')}
      hint={hint}
      autoCorrect={false}
      multiline
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 160 },
});
