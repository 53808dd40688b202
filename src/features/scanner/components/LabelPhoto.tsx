import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { radii, useAppTheme } from '@/theme';

/** Leaves room for the recognized text below the photo. */
const WINDOW_HEIGHT_RATIO = 0.28;

export function LabelPhoto({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;

  return (
    <Image
      accessible
      accessibilityLabel={t('scanner.check.photo')}
      source={{ uri }}
      contentFit="contain"
      style={{ height, borderRadius: radii.card, backgroundColor: colors.surfaceVariant }}
    />
  );
}
