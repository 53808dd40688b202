import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { PickedFile } from './database/attachments';
import { createRecordId } from './ids';

/** Keeps small print readable, and a JPEG far below the attachment limit. */
const MAX_PHOTO_EDGE_PX = 2400;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';
export type PhotoResult = { status: 'picked'; file: PickedFile } | { status: 'cancelled' } | { status: 'denied' };

/** Re-encodes a photo as an upright JPEG of bounded size, without its EXIF data. */
export async function normalizePhoto(photo: { uri: string; width: number; height: number }): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(photo.uri);
  if (Math.max(photo.width, photo.height) > MAX_PHOTO_EDGE_PX) {
    context.resize(photo.width > photo.height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { id: createRecordId(), uri, fileName: 'photo.jpg', mimeType: 'image/jpeg' };
}

/** The system's photo picker needs no permission, so only the camera can be denied. */
export async function pickPhoto(source: PhotoSource): Promise<PhotoResult> {
  if (source === 'camera') {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker({ mediaTypes: 'images' });
  return assets?.[0] ? { status: 'picked', file: await normalizePhoto(assets[0]) } : { status: 'cancelled' };
}
