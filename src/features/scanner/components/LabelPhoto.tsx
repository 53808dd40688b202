import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ZoomablePhoto } from '@/components';

/** Leaves room for the recognized text below the photo. */
const WINDOW_HEIGHT_RATIO = 0.28;

export function LabelPhoto({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;

  return <ZoomablePhoto uri={uri} label={t('scanner.check.photo')} height={height} />;
}
