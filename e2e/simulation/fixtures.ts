import type { ApiSchemas } from '@/types/ApiSchemas';

import { SimulatedDevice } from './SimulatedDevice';
import { test as base } from '../support/fixtures';
import type { TestServer, TestUser } from '../support/testServer';

type DeviceFactory = (user: TestUser, getCurrentTime?: () => number) => SimulatedDevice;

export const test = base.extend<{ createDevice: DeviceFactory }>({
  // These tests use no browser, so they need no build of the preview.
  baseURL: ({ server }, provide) => provide(server.url),
  async createDevice({ server }, provide) {
    const devices: SimulatedDevice[] = [];
    await provide((user, getCurrentTime) => {
      const device = new SimulatedDevice(server, user, getCurrentTime);
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.terminateApp()));
  },
});

export async function setIsPro(server: TestServer, user: TestUser, isPro: boolean): Promise<void> {
  await server.runSql("UPDATE users SET is_pro = $1, pro_expires_at = now() + interval '1 day' WHERE id = $2", [
    isPro,
    user.account.id,
  ]);
}

/** Makes `creator` Pro, and returns the id of a new household of `creator` and `members`. */
export async function createHousehold(server: TestServer, creator: TestUser, members: TestUser[]): Promise<string> {
  await setIsPro(server, creator, true);
  const { data: household } = await creator.http.post<ApiSchemas['Household']>('/households');
  for (const member of members) await member.http.post('/households/join', { inviteCode: household.inviteCode });
  return household.id;
}
