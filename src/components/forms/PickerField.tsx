import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing, useAppTheme } from '@/theme';

import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

interface PickerFieldProps extends FieldProps {
  icon: LucideIcon;
  /** The formatted value, or null to show `placeholder`. */
  text: string | null;
  placeholder: string;
  onPress: () => void;
  /** Adds a clear button while the field has a value. */
  onClear?: () => void;
  isDisabled?: boolean;
}

/** A field that opens a picker or a sheet. Its accessible name is "label, text". */
export function PickerField({
  icon: Icon,
  text,
  placeholder,
  onPress,
  onClear,
  isDisabled,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { label, error } = fieldProps;

  return (
    <Field {...fieldProps}>
      <InputFrame isFocused={false} hasError={Boolean(error)}>
        <Touchable
          aria-label={`${label}, ${text ?? placeholder}`}
          isDisabled={isDisabled}
          onPress={onPress}
          style={styles.trigger}
        >
          <Icon size={sizes.icon} color={colors.onSurfaceVariant} />
          <AppText tone={text === null ? 'muted' : 'neutral'} style={styles.text}>
            {text ?? placeholder}
          </AppText>
        </Touchable>
        {onClear && text !== null && (
          <IconButton
            icon={X}
            variant="plain"
            label={t('common.clearField', { label })}
            isDisabled={isDisabled}
            onPress={onClear}
          />
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  trigger: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, fontSize: 16 },
});
