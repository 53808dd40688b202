import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { AppText, Mascot } from '@/components';
import { heroColors, overlayColors, radii, spacing, useAppTheme } from '@/theme';

const CURVE_HEIGHT = 30;
const COMPACT_WINDOW_HEIGHT = 700;

export function WelcomeHero({ greeting }: { greeting: string }): ReactElement {
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <LinearGradient colors={heroColors.gradient} style={[styles.hero, { paddingTop: top + spacing.lg }]}>
      <View style={styles.bubble}>
        <AppText variant="row" align="center" color={overlayColors.onSurface}>
          {greeting}
        </AppText>
      </View>
      <Mascot mood="happy" size={isCompact ? 110 : 240} />
      <Svg width="100%" height={CURVE_HEIGHT} viewBox="0 0 100 30" preserveAspectRatio="none" style={styles.curve}>
        <Path d="M0 0Q50 56 100 0V30H0Z" fill={colors.background} />
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, paddingBottom: spacing.xxl },
  bubble: {
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: overlayColors.surface,
  },
  curve: { position: 'absolute', left: 0, bottom: -1 },
});
