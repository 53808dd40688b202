import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { playTapHaptic } from '@/services/haptics';
import { sizes, spacing, useAppTheme } from '@/theme';

import { Field, type FieldProps } from './Field';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

// The segments' minimum widths add up to this share of the track. Long labels take the rest, then wrap to a new row.
const EQUAL_SHARE_PERCENT = 84;
// With more options, a short label's share would make a long label wrap on a narrow phone.
const MAX_EQUAL_SHARE_COUNT = 3;
const TRACK_PADDING = 3;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

export interface SegmentedControlProps<Value> extends FieldProps {
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value>({
  options,
  value: selectedValue,
  onChange,
  isDisabled,
  ...fieldProps
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const minWidth: DimensionValue =
    options.length > MAX_EQUAL_SHARE_COUNT ? sizes.touchTarget : `${EQUAL_SHARE_PERCENT / options.length}%`;

  function handleSelect(value: Value): void {
    playTapHaptic();
    onChange(value);
  }

  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
      >
        {options.map(({ value, label, icon: Icon }) => {
          const isSelected = value === selectedValue;
          const color = isSelected ? colors.inverseOnSurface : colors.onSurfaceVariant;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              isDisabled={isDisabled}
              onPress={() => handleSelect(value)}
              style={[styles.segment, { minWidth }]}
            >
              <View
                style={[styles.thumb, { backgroundColor: isSelected ? colors.inverseSurface : colors.surfaceVariant }]}
              >
                {Icon && <Icon size={18} color={color} />}
                <AppText variant="captionStrong" color={color} align="center" style={styles.label}>
                  {label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: sizes.touchTarget / 2 },
  segment: { flexGrow: 1, maxWidth: '100%', padding: TRACK_PADDING },
  thumb: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    padding: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
  },
  label: { flexShrink: 1 },
});
