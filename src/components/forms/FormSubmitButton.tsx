import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';

/** Submits the Formik form. After a rejected submit it says so, because the invalid field may be scrolled away. */
export function FormSubmitButton(buttonProps: Omit<ButtonProps, 'onPress' | 'isLoading'>): ReactElement {
  const { t } = useTranslation();
  const { submitForm, isSubmitting, isValid, submitCount } = useFormikContext();

  return (
    <View style={styles.container}>
      {submitCount > 0 && !isValid && (
        <AppText variant="caption" tone="error" align="center">
          {t('common.formInvalid')}
        </AppText>
      )}
      <Button {...buttonProps} isLoading={isSubmitting} onPress={submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
