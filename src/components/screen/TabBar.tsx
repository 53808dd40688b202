import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useAppTheme } from '@/theme';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export interface TabBarItem {
  key: string;
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isSelected?: boolean;
  /** Draws the icon on a purple pill. */
  isHighlighted?: boolean;
}

function Tab({ item }: { item: TabBarItem }): ReactElement {
  const { colors } = useAppTheme();
  const { label, icon: Icon, onPress, isSelected = false, isHighlighted = false } = item;
  const color = isSelected ? colors.primary : colors.onSurfaceVariant;

  return (
    <Touchable role="tab" aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={[styles.icon, isHighlighted && { backgroundColor: colors.primary }]}>
        <Icon size={23} color={isHighlighted ? colors.onPrimary : color} strokeWidth={isSelected ? 2.4 : 1.9} />
      </View>
      <AppText variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ items }: { items: readonly TabBarItem[] }): ReactElement {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.outlineVariant,
          paddingBottom: Math.max(bottom, spacing.sm),
        },
      ]}
    >
      {items.map((item) => (
        <Tab key={item.key} item={item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  // Tabs have no fixed width, so a long label takes space from its neighbours instead of truncating.
  tab: { flexGrow: 1, flexShrink: 1, minWidth: '19%', alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  icon: { width: 54, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
