import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText, Field } from '@/components';
import { radii, spacing, useAppTheme } from '@/theme';

import { SIGN_IN_CODE_LENGTH } from '../utils/signInCode';

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** One input lies over the six cells, so that autofill and paste work as in any text field. */
export function CodeField({ code, error, onChangeText }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  function getBorderColor(index: number): string {
    if (error) return colors.error;
    return index === code.length ? colors.primary : colors.outlineVariant;
  }

  return (
    <Field label={t('auth.code')} isLabelHidden error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.cell, { backgroundColor: colors.surface, borderColor: getBorderColor(index) }]}
            >
              <AppText variant="heading" maxFontSizeMultiplier={1.4}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.code')}
          value={code}
          onChangeText={onChangeText}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          style={[styles.input, { color: colors.surface }]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1.5,
  },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02 },
});
