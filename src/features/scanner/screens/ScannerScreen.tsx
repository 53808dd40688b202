import { useIsFocused } from '@react-navigation/native';
import type { CameraView } from 'expo-camera';
import { LinearGradient } from 'expo-linear-gradient';
import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Screen } from '@/components';
import { useIsForeground } from '@/services/appLifecycle';
import { AppThemeProvider, cameraColors, sizes, spacing } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { BarcodeEntrySheet } from '../components/BarcodeEntrySheet';
import { CameraNotice } from '../components/CameraNotice';
import { CameraPreview } from '../components/CameraPreview';
import { PetPicker } from '../components/PetPicker';
import { ScannerControls } from '../components/ScannerControls';
import { Viewfinder } from '../components/Viewfinder';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useScanner } from '../hooks/useScanner';

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>): ReactElement {
  const { t } = useTranslation();
  const { mode = 'barcode', barcode } = route.params ?? {};
  const cameraRef = useRef<CameraView>(null);
  const scanner = useScanner(cameraRef, barcode);
  const { status, requestAccess, reportMountError } = useCameraAccess();
  const [openSheet, setOpenSheet] = useState<'pets' | 'barcode' | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const hasCamera = status === 'granted' || status === 'checking';
  // A hidden camera stays on (iOS) or returns black (Android), so it is unmounted.
  const isCameraActive = status === 'granted' && isFocused && isForeground;
  const closeSheet = (): void => setOpenSheet(null);

  const background = (
    <>
      <LinearGradient colors={cameraColors.gradient} style={StyleSheet.absoluteFill} />
      {isCameraActive && (
        <CameraPreview
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onDetect={mode === 'barcode' && !openSheet ? scanner.handleDetection : undefined}
          onMountError={reportMountError}
        />
      )}
    </>
  );

  const header = (
    <View style={styles.header}>
      <IconButton icon={X} label={t('common.close')} variant="overlay" onPress={navigation.goBack} />
      <PetPicker isOpen={openSheet === 'pets'} onOpen={() => setOpenSheet('pets')} onClose={closeSheet} />
      <View style={styles.torch}>
        {hasCamera && (
          <IconButton
            icon={Flashlight}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            variant={isTorchOn ? 'filled' : 'overlay'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </View>
    </View>
  );

  return (
    <AppThemeProvider appearance="dark">
      <Screen layout="fixed" background={background} header={header}>
        <View style={styles.body}>
          {isCameraActive && <Viewfinder mode={mode} barcode={barcode} />}
          {!hasCamera && <CameraNotice errorStatus={status} onResolve={requestAccess} />}
        </View>
        <ScannerControls
          mode={mode}
          hasCamera={hasCamera}
          isCapturing={scanner.isCapturing}
          onModeChange={(nextMode) => nextMode !== mode && navigation.setParams({ mode: nextMode, barcode: undefined })}
          onCapture={scanner.capturePhoto}
          onChoosePhoto={scanner.choosePhoto}
          onType={() => (mode === 'barcode' ? setOpenSheet('barcode') : scanner.openIngredientCheck())}
        />
      </Screen>
      <BarcodeEntrySheet isVisible={openSheet === 'barcode'} onClose={closeSheet} onSubmit={scanner.openResult} />
    </AppThemeProvider>
  );
}

const styles = StyleSheet.create({
  header: {
    // Above the viewfinder's scrim.
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  torch: { width: sizes.touchTarget },
  body: { flex: 1 },
});
