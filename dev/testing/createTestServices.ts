import type { AppServices } from '@/services/AppServices';
import type { DocumentService } from '@/services/documents/DocumentService';
import type { FileStorage } from '@/services/files/FileStorage';

import { createMemoryFileStorage } from './createMemoryFileStorage';
import { createMemorySqlDriver } from './createMemorySqlDriver';
import { FakeBilling } from '../FakeBilling';
import { FakeNotifications } from '../FakeNotifications';
import { createFakeServer, type FakeServer } from '../fakeServer';
import { FakeTextRecognizer } from '../FakeTextRecognizer';

export interface TestServices extends AppServices {
  server: FakeServer;
  billing: FakeBilling;
  documents: jest.Mocked<DocumentService>;
  notifications: FakeNotifications;
  textRecognizer: FakeTextRecognizer;
  openSystemSettings: jest.Mock;
}

export function createTestServices(): TestServices {
  const server = createFakeServer();
  const fileStorages = new Map<string, FileStorage>();
  let storedToken: string | null = null;

  return {
    server,
    httpOptions: { baseURL: 'https://api.bowlwise.test', adapter: server.adapter },
    sqlDriver: createMemorySqlDriver(),
    tokenStorage: {
      getToken: async () => storedToken,
      async setToken(token) {
        storedToken = token;
      },
      async deleteToken() {
        storedToken = null;
      },
    },
    billing: new FakeBilling(),
    documents: { openFile: jest.fn(), shareFile: jest.fn(), shareText: jest.fn(), sharePdf: jest.fn() },
    notifications: new FakeNotifications(),
    textRecognizer: new FakeTextRecognizer(),
    openFileStorage(userId) {
      const files = fileStorages.get(userId) ?? createMemoryFileStorage();
      fileStorages.set(userId, files);
      return files;
    },
    openSystemSettings: jest.fn(),
    setColorScheme: jest.fn(),
  };
}
