import { type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet } from 'react-native';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

interface CameraPreviewProps {
  ref: Ref<CameraView>;
  isTorchOn: boolean;
  /** Barcode detection runs only while this is set. */
  onDetect: ((data: string) => void) | undefined;
  onMountError: () => void;
}

export function CameraPreview({ ref, isTorchOn, onDetect, onMountError }: CameraPreviewProps): ReactElement {
  const [isReady, setIsReady] = useState(false);

  return (
    <CameraView
      ref={ref}
      facing="back"
      enableTorch={isTorchOn && isReady}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onDetect && (({ data }) => onDetect(data))}
      onCameraReady={() => setIsReady(true)}
      onMountError={onMountError}
      style={StyleSheet.absoluteFill}
    />
  );
}
