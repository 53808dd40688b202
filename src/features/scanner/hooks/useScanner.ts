import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { CameraView } from 'expo-camera';
import { type RefObject, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhotoPicker, useToast } from '@/components';
import { playTapHaptic } from '@/services/haptics';
import { normalizePhoto } from '@/services/photos';

import { BarcodeFilter } from '../utils/BarcodeFilter';

export type ScanMode = 'barcode' | 'ingredients';

interface Scanner {
  isCapturing: boolean;
  handleDetection: (data: string) => void;
  openResult: (barcode: string) => void;
  openIngredientCheck: (photoUri?: string) => void;
  capturePhoto: () => Promise<void>;
  choosePhoto: () => Promise<void>;
}

/** `listBarcode` identifies the food whose ingredient list is checked. */
export function useScanner(cameraRef: RefObject<CameraView | null>, listBarcode: string | undefined): Scanner {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const requestPhoto = usePhotoPicker();
  const [barcodeFilter] = useState(() => new BarcodeFilter());
  const [isCapturing, setIsCapturing] = useState(false);

  useFocusEffect(useCallback(() => barcodeFilter.start(), [barcodeFilter]));

  function openResult(barcode: string): void {
    navigation.navigate('ScanResult', { barcode, isNewScan: true });
  }

  function handleDetection(data: string): void {
    const barcode = barcodeFilter.acceptDetection(data);
    if (barcode && navigation.isFocused()) openResult(barcode);
  }

  function openIngredientCheck(photoUri?: string): void {
    // The user can close the Scanner while a photo is being processed.
    if (navigation.isFocused()) navigation.navigate('IngredientCheck', { photoUri, barcode: listBarcode });
  }

  async function capturePhoto(): Promise<void> {
    playTapHaptic();
    setIsCapturing(true);
    try {
      const picture = await cameraRef.current?.takePictureAsync();
      if (picture) openIngredientCheck((await normalizePhoto(picture)).uri);
    } catch {
      showToast({ message: t('scanner.captureFailed'), tone: 'error' });
    }
    setIsCapturing(false);
  }

  async function choosePhoto(): Promise<void> {
    const photo = await requestPhoto('library');
    if (photo) openIngredientCheck(photo.uri);
  }

  return { isCapturing, handleDetection, openResult, openIngredientCheck, capturePhoto, choosePhoto };
}
