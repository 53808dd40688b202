import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, useAppTheme } from '@/theme';

import { SelectionIndicator } from './SelectionIndicator';
import { ListRow } from '../ListRow';
import { Touchable, type PressHandler } from '../Touchable';

interface OptionCardProps {
  title: string;
  subtitle?: string | null;
  trailing?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: PressHandler;
}

/** One radio button of a group, drawn as a card. */
export function OptionCard({ isSelected, isDisabled, onPress, ...rowProps }: OptionCardProps): ReactElement {
  const { colors } = useAppTheme();
  const borderStyle = isSelected
    ? { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` }
    : { borderColor: colors.outlineVariant };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface }, borderStyle]}
    >
      <ListRow {...rowProps} leading={<SelectionIndicator type="radio" isSelected={isSelected} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, borderRadius: radii.card, borderWidth: 1 },
});
