import { createContext, use } from 'react';
import type { ColorSchemeName } from 'react-native';

import type { HttpOptions } from './api/httpClient';
import type { BillingService } from './billing/BillingService';
import type { SqlDriver } from './database/Database';
import type { DocumentService } from './documents/DocumentService';
import type { FileStorage } from './files/FileStorage';
import type { NotificationService } from './notifications/NotificationService';
import type { TextRecognizer } from './textRecognition/TextRecognizer';
import type { TokenStorage } from './TokenStorage';

/** The capabilities that an entry point hands to the app. */
export interface AppServices {
  httpOptions: HttpOptions;
  sqlDriver: SqlDriver;
  tokenStorage: TokenStorage;
  billing: BillingService;
  documents: DocumentService;
  notifications: NotificationService;
  textRecognizer: TextRecognizer;
  openFileStorage(userId: string): FileStorage;
  openSystemSettings(): Promise<void>;
  /** Sets the appearance of native UI, such as pickers and the share sheet. `unspecified` follows the system. */
  setColorScheme(colorScheme: ColorSchemeName): void;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useServices was called outside AppServicesContext');
  return services;
}
