import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Mascot, type MascotMood } from '@/components';
import { overlayColors, radii, spacing, typography } from '@/theme';

const NARROW_WINDOW_WIDTH = 360;
const BACKDROP_SIZES = { regular: 128, narrow: 88 };
/** A heading's average glyph width, as a share of its font size. */
const GLYPH_WIDTH_RATIO = 0.55;
const MAX_FULL_LINE_COUNT = 2.6;

export interface ResultHeadlineProps {
  icon: LucideIcon;
  label: string;
  title: string;
  mood: MascotMood;
  color: string;
}

/** Returns the largest variant in which `title` takes about three lines and no word is broken. */
function selectTitleVariant(title: string, lineWidth: number): keyof typeof typography {
  const longestWordLength = Math.max(...title.split(' ').map((word) => word.length));
  const requiredLineLength = Math.max(longestWordLength, title.length / MAX_FULL_LINE_COUNT);
  const maxFontSize = lineWidth / requiredLineLength / GLYPH_WIDTH_RATIO;
  return (
    (['verdict', 'title', 'heading'] as const).find((name) => typography[name].fontSize <= maxFontSize) ?? 'section'
  );
}

export function ResultHeadline({ icon: Icon, label, title, mood, color }: ResultHeadlineProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const backdropSize = BACKDROP_SIZES[windowWidth / fontScale < NARROW_WINDOW_WIDTH ? 'narrow' : 'regular'];
  const lineWidth = windowWidth - 2 * spacing.gutter - spacing.sm - backdropSize;

  return (
    <View style={styles.headline}>
      <View style={styles.text}>
        <View style={styles.labelRow}>
          <Icon size={18} color={color} strokeWidth={2.25} />
          <AppText variant="label" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
            {label}
          </AppText>
        </View>
        <AppText role="heading" variant={selectTitleVariant(title, lineWidth / fontScale)} color={color}>
          {title}
        </AppText>
      </View>
      <View style={[styles.backdrop, { width: backdropSize, height: backdropSize }]}>
        <Mascot mood={mood} size={Math.round(backdropSize * 0.88)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  text: { flex: 1, gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: overlayColors.mascotBackdrop,
  },
});
