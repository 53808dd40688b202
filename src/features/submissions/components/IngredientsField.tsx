import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components';

export function IngredientsField(): ReactElement {
  const { t } = useTranslation();

  return (
    <FormTextField
      name="ingredientsText"
      label={t('submissions.form.ingredients')}
      hint={t('submissions.form.ingredientsHint')}
      placeholder={t('submissions.form.ingredientsPlaceholder')}
      multiline
      // Autocorrection would replace the words of a label in another language.
      autoCorrect={false}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 140 },
});
