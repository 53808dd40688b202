import { type BrowserContext, test as base } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import sirv from 'sirv';

import { resources } from '@/i18n/resources';

import { AppDriver } from './AppDriver';
import { startLocalServer } from './localServer';
import { startTestServer, type TestServer } from './testServer';

export { expect } from '@playwright/test';

interface TestFixtures {
  /** Translates into the language of the project's locale. */
  t: TFunction;
  app: AppDriver;
  /** A second phone, with storage of its own. */
  secondApp: AppDriver;
}

interface WorkerFixtures {
  server: TestServer;
  previewUrl: string;
}

async function provideDriver(
  context: BrowserContext,
  server: TestServer,
  t: TFunction,
  provide: (driver: AppDriver) => Promise<void>,
): Promise<void> {
  await context.addInitScript((apiUrl) => Object.assign(window, { apiUrl }), server.url);
  const page = await context.newPage();
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  await provide(new AppDriver(page, server, t));
  base.expect(uncaughtErrors).toEqual([]);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  previewUrl: [
    async ({}, provide) => {
      const preview = await startLocalServer(sirv('dev/dist', { single: true }));
      await provide(preview.url);
      preview.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  t: async ({ locale }, provide) =>
    provide(await createInstance().init({ resources, lng: locale, interpolation: { escapeValue: false } })),
  app: ({ context, server, t }, provide) => provideDriver(context, server, t, provide),
  async secondApp({ browser, server, t }, provide) {
    const context = await browser.newContext();
    await provideDriver(context, server, t, provide);
    await context.close();
  },
});
