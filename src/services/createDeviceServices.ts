import { openSettings } from 'expo-linking';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Appearance } from 'react-native';

import type { AppServices } from './AppServices';
import { nativeDocuments } from './documents/nativeDocuments';
import { openNativeFileStorage } from './files/openNativeFileStorage';
import { createNativeNotifications } from './notifications/createNativeNotifications';
import { nativeTextRecognizer } from './textRecognition/nativeTextRecognizer';
import { secureTokenStorage } from './TokenStorage';

/** The services that need neither the server nor a store. */
export type DeviceServices = Omit<AppServices, 'httpOptions' | 'billing'>;

export function createDeviceServices(): DeviceServices {
  return {
    sqlDriver: { openDatabaseAsync, deleteDatabaseAsync },
    tokenStorage: secureTokenStorage,
    documents: nativeDocuments,
    notifications: createNativeNotifications(),
    textRecognizer: nativeTextRecognizer,
    openFileStorage: openNativeFileStorage,
    openSystemSettings: openSettings,
    setColorScheme: Appearance.setColorScheme,
  };
}
