import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { DateTimePickerContext } from '@/components';
import type { AppServices } from '@/services/AppServices';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserDocuments } from './browserDocuments';
import { openBrowserFileStorage } from './openBrowserFileStorage';
import { DevMenu } from '../DevMenu';
import { FakeNotifications } from '../FakeNotifications';
import { FakeTextRecognizer } from '../FakeTextRecognizer';
import { billing, createRemoteServices, DEV_SERVER_PORT } from '../standIns';

const standIns = {
  billing,
  notifications: new FakeNotifications(),
  textRecognizer: new FakeTextRecognizer(),
  settingsOpenCount: 0,
};

declare global {
  interface Window {
    /** End-to-end tests set the address of their own server, and control the stand-ins. */
    apiUrl?: string;
    standIns: typeof standIns;
  }
}
window.standIns = standIns;

const services: AppServices = {
  ...createRemoteServices(window.apiUrl ?? `http://${location.hostname}:${DEV_SERVER_PORT}`),
  sqlDriver: { openDatabaseAsync, deleteDatabaseAsync },
  tokenStorage: {
    getToken: async () => localStorage.getItem('token'),
    setToken: async (token) => localStorage.setItem('token', token),
    deleteToken: async () => localStorage.removeItem('token'),
  },
  documents: browserDocuments,
  notifications: standIns.notifications,
  textRecognizer: standIns.textRecognizer,
  openFileStorage: openBrowserFileStorage,
  async openSystemSettings() {
    standIns.settingsOpenCount += 1;
  },
  setColorScheme(colorScheme) {
    document.documentElement.style.colorScheme = colorScheme === 'unspecified' ? 'light dark' : colorScheme;
  },
};

export default function BrowserApp(): ReactElement {
  return (
    <DateTimePickerContext value={BrowserDateTimePicker}>
      <App services={services} />
      {__DEV__ && <DevMenu />}
    </DateTimePickerContext>
  );
}
