import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { getToneColors, typography, useAppTheme, type Tone } from '@/theme';

// Headings start large, so they scale less: a long German word must still fit a 320 px line.
const HEADING_MIN_FONT_SIZE = 19;
const HEADING_MAX_SCALE = 1.3;
const BODY_MAX_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone | 'muted';
  /** Overrides `tone`, for text on a gradient or another fixed colour. */
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  tone = 'neutral',
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  const toneColor = tone === 'muted' ? colors.onSurfaceVariant : getToneColors(colors, tone).foreground;
  const variantStyle = typography[variant];

  return (
    <Text
      maxFontSizeMultiplier={variantStyle.fontSize >= HEADING_MIN_FONT_SIZE ? HEADING_MAX_SCALE : BODY_MAX_SCALE}
      style={[variantStyle, { color: color ?? toneColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}
