import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { AppText, Mascot } from '@/components';
import { cameraColors, radii, spacing } from '@/theme';

import { ScanLine } from './ScanLine';
import type { ScanMode } from '../hooks/useScanner';

const MIN_MASCOT_WINDOW_HEIGHT = 660;
const CORNER_WIDTH = 4;
const CORNER_OFFSET = -CORNER_WIDTH / 2;
const CORNER_POSITIONS: ViewStyle[] = [
  { top: CORNER_OFFSET, left: CORNER_OFFSET },
  { top: CORNER_OFFSET, right: CORNER_OFFSET, transform: [{ rotate: '90deg' }] },
  { bottom: CORNER_OFFSET, right: CORNER_OFFSET, transform: [{ rotate: '180deg' }] },
  { bottom: CORNER_OFFSET, left: CORNER_OFFSET, transform: [{ rotate: '270deg' }] },
];

interface ViewfinderProps {
  mode: ScanMode;
  /** Identifies the food whose ingredient list is photographed. */
  barcode: string | undefined;
}

export function Viewfinder({ mode, barcode }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  // The frame's shadow dims the rest of the preview, which keeps the controls readable.
  const scrimStyle = { boxShadow: `0 0 0 ${windowHeight}px ${cameraColors.scrim}` };

  return (
    <View style={styles.viewfinder}>
      <View style={styles.hint}>
        <AppText role="heading" variant="navigation" align="center" maxFontSizeMultiplier={1.3}>
          {t(`scanner.modes.${mode}.hint`)}
        </AppText>
        {barcode !== undefined && (
          <AppText variant="caption" align="center" maxFontSizeMultiplier={1.3}>
            {t('products.barcode.value', { barcode })}
          </AppText>
        )}
      </View>
      <View style={[styles.frame, mode === 'barcode' ? styles.barcodeFrame : styles.listFrame, scrimStyle]}>
        {CORNER_POSITIONS.map((position, index) => (
          <View key={index} style={[styles.corner, position]} />
        ))}
        {mode === 'barcode' && <ScanLine />}
      </View>
      {mode === 'barcode' && windowHeight >= MIN_MASCOT_WINDOW_HEIGHT && <Mascot mood="searching" size={104} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl, paddingVertical: spacing.sm },
  hint: { zIndex: 1 },
  frame: { justifyContent: 'center', width: '100%', borderRadius: radii.card },
  barcodeFrame: { flexShrink: 1, height: 200, maxWidth: 300, marginVertical: spacing.md },
  listFrame: { flex: 1, maxWidth: 420, maxHeight: 440 },
  corner: {
    position: 'absolute',
    width: 38,
    height: 38,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radii.card - CORNER_OFFSET,
    borderColor: cameraColors.frame,
  },
});
