import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import { radii, sizes, useAppTheme } from '@/theme';

const LARGE_SIZE = 60;

/** The first letter of `name` in a circle. Decorative, so hidden from screen readers. */
export function UserAvatar({ name, isLarge = false }: { name: string; isLarge?: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const size = isLarge ? LARGE_SIZE : sizes.iconTile;
  // Destructuring reads a whole code point, so it does not split an emoji's surrogate pair.
  const [initial = ''] = name;

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: colors.primaryContainer }]}>
      <AppText variant={isLarge ? 'heading' : 'navigation'} tone="primary" allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
