import type { AppServices } from '@/services/AppServices';

import { FakeBilling } from './FakeBilling';
import { createFakeServer } from './fakeServer';

export const DEV_SERVER_PORT = process.env.EXPO_PUBLIC_SERVER_PORT ?? '3000';

export const billing = new FakeBilling();

/** Null unless the app was started with `npm run dev:fake`. */
export const fakeServer = process.env.EXPO_PUBLIC_FAKE_SERVER === 'true' ? createFakeServer() : null;

export function createRemoteServices(baseURL: string): Pick<AppServices, 'httpOptions' | 'billing'> {
  return { httpOptions: { baseURL, adapter: fakeServer?.adapter }, billing };
}
