import type { LucideIcon } from 'lucide-react-native';
import { useContext, useState, type ElementType, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type BlurEvent, type FocusEvent, type TextInputProps } from 'react-native';

import { fontFamilies, sizes, spacing, useAppTheme } from '@/theme';

import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';
import { SheetTextInput } from './SheetTextInput';
import { AppText } from '../AppText';
import { SheetOpenContext } from '../overlays/SheetOpenContext';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: LucideIcon;
  /** A unit after the text, such as "kg". */
  suffix?: string;
  /** A control at the end of the field, usually a plain IconButton. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  icon: Icon,
  suffix,
  action,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input: ElementType = useContext(SheetOpenContext) ? SheetTextInput : TextInput;

  function handleFocus(event: FocusEvent): void {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent): void {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} isLabelHidden={isLabelHidden} isOptional={isOptional} hint={hint} error={error}>
      <InputFrame isFocused={isFocused} hasError={Boolean(error)}>
        {Icon && (
          <View style={styles.adornment}>
            <Icon size={sizes.icon} color={colors.onSurfaceVariant} />
          </View>
        )}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.onSurface }, style]}
          {...inputProps}
        />
        {suffix ? (
          <AppText variant="row" tone="muted" style={styles.adornment}>
            {suffix}
          </AppText>
        ) : null}
        {action}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: 14,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    // InputFrame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, maxHeight: 240, lineHeight: 22, textAlignVertical: 'top' },
  adornment: { marginRight: spacing.md },
});
