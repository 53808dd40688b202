import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Chevron } from './Chevron';
import { IconTile } from './IconTile';
import { Touchable, type PressHandler } from './Touchable';

export interface RowContent {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  /** The icon tile's tone. */
  tone?: Tone;
  /** Replaces the icon tile, for example with an Avatar. */
  leading?: ReactNode;
}

interface ListRowProps extends RowContent {
  /** Non-interactive content before the chevron. A string is rendered as a muted value. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, outside its press target. */
  action?: ReactNode;
  onPress?: PressHandler;
  /** Defaults to true for a pressable row without an `action`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

/** Has no horizontal padding: place it in a RowGroup, Card or Sheet. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !action,
  isDestructive = false,
  isDisabled,
  'aria-label': ariaLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'error' : tone} />)}
      <View style={styles.text}>
        <AppText variant="row" tone={isDestructive ? 'error' : 'neutral'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {typeof trailing === 'string' ? (
        <AppText variant="caption" tone="muted" align="right" style={styles.value}>
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
      {hasChevron && <Chevron />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-label={ariaLabel} isDisabled={isDisabled} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View aria-label={ariaLabel} style={styles.content}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '40%' },
});
