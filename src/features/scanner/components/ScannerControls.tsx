import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Button, IconButton, SegmentedControl, Touchable } from '@/components';
import { cameraColors, overlayColors, radii, sizes, spacing } from '@/theme';

import type { ScanMode } from '../hooks/useScanner';

const MODES: ScanMode[] = ['barcode', 'ingredients'];
const SHUTTER_SIZE = 72;

interface ScannerControlsProps {
  mode: ScanMode;
  /** Without a camera, typing becomes the main action. */
  hasCamera: boolean;
  isCapturing: boolean;
  onModeChange: (mode: ScanMode) => void;
  onCapture: () => Promise<void>;
  onChoosePhoto: () => Promise<void>;
  onType: () => void;
}

export function ScannerControls({
  mode,
  hasCamera,
  isCapturing,
  onModeChange,
  onCapture,
  onChoosePhoto,
  onType,
}: ScannerControlsProps): ReactElement {
  const { t } = useTranslation();
  const typeLabel = t(mode === 'barcode' ? 'scanner.typeBarcode' : 'scanner.typeList');
  const libraryButton = mode === 'ingredients' && (
    <IconButton icon={Images} label={t('photos.library')} variant="overlay" onPress={onChoosePhoto} />
  );

  return (
    <View style={styles.controls}>
      {hasCamera && mode === 'ingredients' && (
        <View style={styles.captureRow}>
          {libraryButton}
          <Touchable
            aria-label={t('scanner.capture')}
            aria-busy={isCapturing}
            onPress={onCapture}
            style={styles.shutter}
          >
            <View style={styles.shutterCore}>
              {isCapturing && <ActivityIndicator color={overlayColors.onSurface} />}
            </View>
          </Touchable>
          <View style={styles.spacer} />
        </View>
      )}
      <SegmentedControl
        label={t('scanner.mode')}
        isLabelHidden
        options={MODES.map((value) => ({ value, label: t(`scanner.modes.${value}.label`) }))}
        value={mode}
        onChange={onModeChange}
      />
      {hasCamera ? (
        <Touchable aria-label={typeLabel} onPress={onType} style={styles.typeRow}>
          <Keyboard size={sizes.icon} color={cameraColors.foreground} />
          <AppText variant="button" style={styles.typeLabel}>
            {typeLabel}
          </AppText>
        </Touchable>
      ) : (
        <View style={styles.typeRow}>
          <Button label={typeLabel} icon={Keyboard} variant="tonal" onPress={onType} style={styles.typeButton} />
          {libraryButton}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignSelf: 'center', gap: spacing.md, width: '100%', maxWidth: 300 },
  captureRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around', marginBottom: spacing.xs },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: cameraColors.foreground,
  },
  shutterCore: { flex: 1, justifyContent: 'center', borderRadius: radii.pill, backgroundColor: overlayColors.surface },
  spacer: { width: sizes.touchTarget },
  typeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
  },
  typeLabel: { flexShrink: 1 },
  typeButton: { flex: 1 },
});
