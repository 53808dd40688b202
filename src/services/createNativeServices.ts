import Constants from 'expo-constants';

import type { AppServices } from './AppServices';
import { createStoreBilling } from './billing/createStoreBilling';
import { createDeviceServices } from './createDeviceServices';

export function createNativeServices(): AppServices {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('extra.apiUrl is missing: build the app with API_URL set');
  return { ...createDeviceServices(), httpOptions: { baseURL: apiUrl }, billing: createStoreBilling() };
}
